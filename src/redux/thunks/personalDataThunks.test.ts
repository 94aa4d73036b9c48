import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {insertUserData} from '../../../test/catalogSyncFixtures';
import {createFakeServices} from '../../../test/fakes/createFakeServices';
import {openTestDatabase} from '../../../test/openTestDatabase';
import {buildOwnRecipe, buildRecipe, insertRecipes} from '../../../test/recipeFixtures';
import {countPersonalData} from '../../database/personalDataRepository';
import {readSettings} from '../../device/settingsStorage';
import {DEFAULT_SETTINGS} from '../../domain/settings/settings';
import {createStore, disposeStore} from '../createStore';
import {timerApi} from '../endpoints/timerEndpoints';
import {deleteAllPersonalData} from './personalDataThunks';

const PERSONAL_TEXT_PATTERN = /maman|Moins de sel|brouillon|savon|crevette|ancienne/gi;
const STORED_PATHS = [
  'catalog/archived.webp',
  'catalog/current.webp',
  'photos/own.jpg',
  'temporary/export/backup.zip',
  'temporary/photo.jpg',
  'temporary/restore/backup.zip',
];

const createFixture = async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'wadunu-'));
  const databasePath = path.join(directory, 'wadunu.db');
  const services = {...createFakeServices(), database: await openTestDatabase(databasePath)};
  const {database, files} = services;
  await insertRecipes(database, [
    buildRecipe({photoPath: 'catalog/current.webp'}),
    buildRecipe({id: 'old', name: 'Ancienne', archivedAt: '2027-01-02', photoPath: 'catalog/archived.webp'}),
    buildOwnRecipe({photoPath: 'photos/own.jpg'}),
  ]);
  await insertUserData(database, 'gboma-dessi');
  await database.execute(`
    PRAGMA wal_checkpoint;
    INSERT INTO drafts VALUES ('new', NULL, '{"name":"Brouillon"}', '2027-01-01');
    INSERT INTO shoppingItems VALUES ('item', '2027-01-04', 'Savon', 0, '2027-01-01');
    INSERT INTO shoppingChecks VALUES ('2027-01-04', 'crevette', '{}');
  `);
  await Promise.all(STORED_PATHS.map((storedPath) => files.writeBytes(storedPath, Uint8Array.of(1))));
  const store = createStore(services, {...DEFAULT_SETTINGS, householdSize: 7});
  return {
    ...services,
    store,
    findPersonalText: () => {
      const text = [databasePath, `${databasePath}-wal`].map((file) => readFileSync(file, 'latin1')).join();
      return new Set(text.toLowerCase().match(PERSONAL_TEXT_PATTERN));
    },
    dispose: async () => {
      disposeStore(store);
      await database.close();
      rmSync(directory, {recursive: true});
    },
  };
};

let fixture: Awaited<ReturnType<typeof createFixture>>;

beforeEach(async () => {
  jest.useFakeTimers();
  fixture = await createFixture();
});

afterEach(() => fixture.dispose());

const deleteAllData = async () => {
  await fixture.store.dispatch(deleteAllPersonalData()).unwrap();
  await jest.advanceTimersByTimeAsync(100);
};

it('counts what it will delete, without the catalog', async () => {
  expect(await countPersonalData(fixture.database)).toEqual({
    recipeCount: 1,
    draftCount: 1,
    noteCount: 1,
    favoriteCount: 1,
    planEntryCount: 1,
    shoppingItemCount: 1,
  });
});

it('leaves no personal text in the bytes of the database file or its log', async () => {
  expect(fixture.findPersonalText().size).toBe(6);

  await deleteAllData();

  expect([...fixture.findPersonalText()]).toEqual([]);
});

it('keeps only the current catalog and its picture', async () => {
  await deleteAllData();

  expect(await fixture.database.getAll('SELECT id FROM recipes')).toEqual([{id: 'gboma-dessi'}]);
  expect(fixture.files.paths).toEqual(['catalog/current.webp']);
});

it('clears the cache', async () => {
  await deleteAllData();

  expect(fixture.files.clearCacheCount).toBe(1);
});

it('resets the settings, in storage too', async () => {
  await deleteAllData();

  expect([fixture.store.getState().settings, await readSettings()]).toEqual([DEFAULT_SETTINGS, DEFAULT_SETTINGS]);
});

it('cancels scheduled notifications', async () => {
  const {store, notifications} = fixture;
  await store.dispatch(timerApi.endpoints.getTimers.initiate());
  const timer = {recipeId: 'gboma-dessi', stepId: 'step-1', servings: 4, timerMin: 10};
  await store.dispatch(timerApi.endpoints.startTimer.initiate(timer));
  await jest.advanceTimersByTimeAsync(100);
  expect(await notifications.listIds()).toHaveLength(1);

  await deleteAllData();

  expect(await notifications.listIds()).toEqual([]);
});
