import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, render, screen} from '@testing-library/react-native';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {buildSampleCatalog} from '../dev/catalogHost/sampleCatalog';
import {App} from '../src/App';
import {importCatalog} from '../src/database/catalogImport';
import type {Database} from '../src/database/database';
import {writeSettings} from '../src/device/settingsStorage';
import type {CatalogContent} from '../src/domain/catalog/catalog';
import {DEFAULT_SETTINGS, type Settings} from '../src/domain/settings/settings';
import {settleApp} from './appActions';
import {createFakeServices, type FakeServices} from './fakes/createFakeServices';
import {openTestConnection, openTestDatabase} from './openTestDatabase';

/** A Monday, at noon in every time zone. */
const TEST_START_DATE = new Date(2027, 0, 11, 12);

interface AppOptions {
  /** Already on the phone at launch; `null` for a fresh install. By default, Gboma dessi and Pâte blanche. */
  catalog?: CatalogContent | null;
  settings?: Partial<Settings>;
  services?: Partial<FakeServices>;
  /** Writes to the database before launch, after the catalog. */
  seedDatabase?: (database: Database) => Promise<unknown>;
}

export interface RenderedApp extends FakeServices {
  databasePath: string;
  /** Kills the app, which closes the database, and launches it again on the same storage. */
  restartApp: (whileClosed?: () => unknown) => Promise<void>;
  /** Makes every later write fail as it does on a full disk. */
  failDatabaseWrites: () => void;
}

let storageDirectory: string;

beforeEach(async () => {
  // Sockets and streams need the real nextTick and setImmediate.
  jest.useFakeTimers({now: TEST_START_DATE, doNotFake: ['nextTick', 'setImmediate', 'clearImmediate']});
  storageDirectory = mkdtempSync(path.join(tmpdir(), 'wadunu-'));
  await AsyncStorage.clear();
});

afterEach(() => {
  rmSync(storageDirectory, {recursive: true});
});

/** The whole app in English, on a real SQLite file, with fake devices, a fake clock and no network. */
export const renderApp = async ({
  catalog = buildSampleCatalog(),
  settings,
  services: serviceOverrides,
  seedDatabase,
}: AppOptions = {}): Promise<RenderedApp> => {
  const databasePath = path.join(storageDirectory, 'wadunu.db');
  const database = await openTestDatabase(databasePath);
  if (catalog) {
    await importCatalog(database, catalog);
  }
  await seedDatabase?.(database);
  await database.close();
  await writeSettings({...DEFAULT_SETTINGS, ...settings});

  let areWritesFailing = false;
  const services = createFakeServices({
    openSqlConnection: () => {
      const connection = openTestConnection(databasePath);
      return Promise.resolve({
        ...connection,
        run: (sql, parameters) =>
          areWritesFailing ? Promise.reject(new Error('database or disk is full')) : connection.run(sql, parameters),
      });
    },
    ...serviceOverrides,
  });

  const launchApp = async () => {
    render(<App services={services} />);
    await settleApp();
  };
  await launchApp();

  return {
    ...services,
    databasePath,
    restartApp: async (whileClosed) => {
      screen.unmount();
      await settleApp();
      await act(async () => {
        await whileClosed?.();
      });
      await launchApp();
    },
    failDatabaseWrites: () => {
      areWritesFailing = true;
    },
  };
};
