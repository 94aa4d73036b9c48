import {spawnSync} from 'node:child_process';
import path from 'node:path';

/** Evaluates the release configuration and its plugins as a native build does, ignoring local .env files. */
export const runExpoConfig = (catalogUrl: string | undefined) =>
  spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: path.join(__dirname, '../..'),
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_CATALOG_URL: catalogUrl,
    },
  });
