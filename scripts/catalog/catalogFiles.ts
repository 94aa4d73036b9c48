import {createHash} from 'node:crypto';
import type {CatalogContent} from '../../src/domain/catalog/catalog';
import {CATALOG_PATH, MANIFEST_PATH, type ManifestContent} from '../../src/domain/catalog/manifest';

/** What a host serves, by path under `/catalog/`. */
export type CatalogFiles = Map<string, Buffer>;

/** Lists the manifest last, so that writing the files in order never announces one that is not there yet. */
export const createCatalogFiles = (catalog: CatalogContent, images: CatalogFiles): CatalogFiles => {
  const files: CatalogFiles = new Map([[CATALOG_PATH, Buffer.from(JSON.stringify(catalog))], ...images]);
  const manifest: ManifestContent = {
    version: catalog.version,
    files: [...files].map(([path, bytes]) => ({
      path,
      byteCount: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    })),
  };
  return files.set(MANIFEST_PATH, Buffer.from(JSON.stringify(manifest)));
};

export const getTotalByteCount = (files: CatalogFiles): number =>
  [...files.values()].reduce((byteCount, bytes) => byteCount + bytes.length, 0);
