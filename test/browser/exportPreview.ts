import {execSync} from 'node:child_process';
import path from 'node:path';
import {REPOSITORY_ROOT, runExpoCli} from '../../scripts/runExpoCli';

export const PREVIEW_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** Builds the catalog and a production web bundle of dev/, unless PREVIEW_URL names a running preview. */
export const exportPreview = (): void => {
  if (process.env.PREVIEW_URL) return;
  execSync('npm run catalog:build -- --output dev/public/catalog', {cwd: REPOSITORY_ROOT, stdio: 'inherit'});
  const exitCode = runExpoCli(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY]);
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
};
