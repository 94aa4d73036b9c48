import * as z from 'zod/v3';
import {positiveIntegerSchema} from '../validation/schemas';
import {assertWithinLimit, CatalogError, validateContent} from './catalogError';
import {MAX_CATALOG_BYTE_COUNT, MAX_IMAGE_BYTE_COUNT} from './catalogLimits';

export const MANIFEST_PATH = 'manifest.json';
export const CATALOG_PATH = 'catalog.json';

// No segment is empty or starts with a dot, and none needs escaping, so a path stays inside the catalog's URL.
const RELATIVE_PATH_PATTERN = /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/;
const IMAGE_PATH_PATTERN = /^images\/([^/]+)\.(webp|jpg)$/;

const manifestFileSchema = z.object({
  path: z.string().regex(RELATIVE_PATH_PATTERN),
  byteCount: positiveIntegerSchema,
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
});
const manifestSchema = z.object({version: positiveIntegerSchema, files: z.array(manifestFileSchema)});

export type ManifestFile = z.output<typeof manifestFileSchema>;
export type ManifestContent = z.input<typeof manifestSchema>;

export interface CatalogImage extends ManifestFile {
  /** The name of the phone's copy. It derives from the hash, so a new picture never overwrites the one in use. */
  fileName: string;
}

export interface Manifest {
  version: number;
  catalogFile: ManifestFile;
  imagesByRecipeId: Map<string, CatalogImage>;
}

/** Validates the content of manifest.json, and ignores files of a kind that this app does not know. */
export const parseManifest = (content: unknown): Manifest => {
  const {version, files} = validateContent(MANIFEST_PATH, manifestSchema, content);
  const catalogFile = files.find(({path}) => path === CATALOG_PATH);
  if (!catalogFile) {
    throw new CatalogError('corrupt', `${MANIFEST_PATH} does not list ${CATALOG_PATH}`);
  }
  assertWithinLimit(`byteCount of ${CATALOG_PATH}`, catalogFile.byteCount, MAX_CATALOG_BYTE_COUNT);

  const imagesByRecipeId = new Map<string, CatalogImage>();
  for (const file of files) {
    const [, recipeId, extension] = IMAGE_PATH_PATTERN.exec(file.path) ?? [];
    if (recipeId && extension) {
      assertWithinLimit(`byteCount of ${file.path}`, file.byteCount, MAX_IMAGE_BYTE_COUNT);
      imagesByRecipeId.set(recipeId, {...file, fileName: `${file.sha256}.${extension}`});
    }
  }
  return {version, catalogFile, imagesByRecipeId};
};
