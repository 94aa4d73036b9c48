import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.dirname(__dirname);

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Headless mode skips the download of the desktop debugger, but also hides the QR code that a terminal user needs.
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  // The root tsconfig.json covers dev/, where Expo would write another.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Runs `expo` on the dev/ project, with no account or internet, and returns its exit code. */
export const runExpoCli = (cliArguments: string[]): number =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: {...process.env, ...OFFLINE_ENVIRONMENT},
    stdio: 'inherit',
  }).status ?? 1;
