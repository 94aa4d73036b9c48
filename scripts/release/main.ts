import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {inspectExport, PLATFORMS} from './inspectExport';

const EXPORT_DIRECTORY = 'dist/release';
const BYTES_PER_MEGABYTE = 1_000_000;

const formatMegabytes = (byteCount: number) => `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;

const exportBundles = () => {
  // Metro caches modules in TMPDIR with their variables inlined; a real build must never reuse the `.invalid` URL.
  const cacheDirectory = path.join(tmpdir(), 'wadunu-release-check');
  mkdirSync(cacheDirectory, {recursive: true});
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...platformOptions, '--source-maps', '--output-dir', EXPORT_DIRECTORY],
    {
      stdio: 'inherit',
      env: {...process.env, TMPDIR: cacheDirectory, EXPO_PUBLIC_CATALOG_URL: 'https://catalog.invalid'},
    },
  );
};

exportBundles();

for (const platform of PLATFORMS) {
  const {bytecodeByteCount, assetByteCount, leakedSources} = inspectExport(EXPORT_DIRECTORY, platform);
  console.log(
    `${platform}: bytecode ${formatMegabytes(bytecodeByteCount)}, assets ${formatMegabytes(assetByteCount)}, ` +
      `total ${formatMegabytes(bytecodeByteCount + assetByteCount)}`,
  );
  if (leakedSources.length > 0) {
    console.error(`The ${platform} bundle contains development or test files:\n  ${leakedSources.join('\n  ')}`);
    process.exitCode = 1;
  }
}
