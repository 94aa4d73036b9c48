import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import * as z from 'zod';
import {findLeakedSources} from './findLeakedSources';

export const PLATFORMS = ['android', 'ios'] as const;

const metadataSchema = z.object({
  fileMetadata: z.record(
    z.enum(PLATFORMS),
    z.object({bundle: z.string(), assets: z.array(z.object({path: z.string()}))}),
  ),
});
const sourceMapSchema = z.object({sources: z.array(z.string())});

const readJson = (filePath: string): unknown => JSON.parse(readFileSync(filePath, 'utf8'));

/** Reads the sizes and leaked sources of one platform from the output of `expo export --source-maps`. */
export const inspectExport = (exportDirectory: string, platform: (typeof PLATFORMS)[number]) => {
  const {bundle, assets} = metadataSchema.parse(readJson(path.join(exportDirectory, 'metadata.json'))).fileMetadata[
    platform
  ];
  const {sources} = sourceMapSchema.parse(readJson(path.join(exportDirectory, `${bundle}.map`)));
  const getByteCount = (filePath: string) => statSync(path.join(exportDirectory, filePath)).size;
  // Assets are named by content hash, so identical files share one path.
  const assetPaths = [...new Set(assets.map((asset) => asset.path))];

  return {
    bytecodeByteCount: getByteCount(bundle),
    assetByteCount: assetPaths.reduce((total, assetPath) => total + getByteCount(assetPath), 0),
    leakedSources: findLeakedSources(sources),
  };
};
