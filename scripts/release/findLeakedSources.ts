import path from 'node:path';

const DEVELOPMENT_DIRECTORY_PATTERN = /^(dev|test|scripts)\//;
const TEST_FILE_PATTERN = /\.(test|spec)\.[cm]?[jt]sx?$|(^|\/)__(tests|mocks)__\//;
const RELEASE_ENTRY_PATH = 'index.ts';

// Expo writes sources relative to the project root, with a leading slash and the host's path separator.
const normalizeSourcePath = (source: string) => path.posix.normalize(source.replaceAll('\\', '/')).replace(/^\//, '');

/** Returns the development and test files among a source map's `sources`. */
export const findLeakedSources = (sources: string[]): string[] => {
  const sourcePaths = sources.map(normalizeSourcePath);
  // Without this check, a change in Expo's path format would make every bundle pass.
  if (!sourcePaths.includes(RELEASE_ENTRY_PATH)) {
    throw new Error(`The source map's sources do not include ${RELEASE_ENTRY_PATH} relative to the project root.`);
  }
  return sourcePaths.filter(
    (sourcePath) => DEVELOPMENT_DIRECTORY_PATTERN.test(sourcePath) || TEST_FILE_PATTERN.test(sourcePath),
  );
};
