import {buildSampleCatalog, buildSampleFiles, buildSampleImage, SAMPLE_SAUCE} from '../dev/catalogHost/sampleCatalog';
import {startCatalogHost, type CatalogHost} from '../dev/catalogHost/startCatalogHost';
import type {CatalogFiles} from '../scripts/catalog/catalogFiles';
import {resumeCatalogImages, syncCatalog} from '../src/catalogSync/syncCatalog';
import type {CatalogSyncProgress} from '../src/catalogSync/syncStatus';
import {readCatalogMeta} from '../src/database/catalogRepository';
import type {Database} from '../src/database/database';
import {readGlossary} from '../src/database/glossaryRepository';
import {findRecipe, findRecipes} from '../src/database/recipeRepository';
import {FakeFileStore} from './fakes/FakeFileStore';
import {openTestDatabase} from './openTestDatabase';

export const SAUCE_IMAGE_PATH = 'images/gboma-dessi.webp';
export const SIDE_IMAGE_PATH = 'images/pate-blanche.webp';
export const ADDED_IMAGE_PATH = 'images/moyo.webp';
export const NEW_SAUCE_IMAGE = buildSampleImage('photograph');

/** Against the sample: the sauce has a new name and picture, the side dish is removed, and a recipe is added. */
export const VERSION_2_FILES = buildSampleFiles(
  buildSampleCatalog({
    version: 2,
    recipes: [
      {...SAMPLE_SAUCE, name: 'Sauce gboma'},
      {...SAMPLE_SAUCE, id: 'moyo', name: 'Moyo'},
    ],
    glossary: [{singular: 'tomate', plural: 'tomates', aisle: 'fruits'}],
  }),
  {'gboma-dessi': NEW_SAUCE_IMAGE},
);

export const buildNumberedFiles = (recipeCount: number): CatalogFiles =>
  buildSampleFiles(
    buildSampleCatalog({
      recipes: Array.from({length: recipeCount}, (_, index) => ({...SAMPLE_SAUCE, id: `recipe-${index}`})),
    }),
  );

const runningHosts: CatalogHost[] = [];

export const stopCatalogHosts = () => Promise.all(runningHosts.splice(0).map((host) => host.stop()));

/** A fresh install and a running host. Pass `stopCatalogHosts` to `afterEach`. */
export const createSyncFixture = async (hostFiles?: CatalogFiles, existingDatabase?: Database) => {
  const host = await startCatalogHost(hostFiles);
  runningHosts.push(host);
  const database = existingDatabase ?? (await openTestDatabase());
  const files = new FakeFileStore();
  const services = {database, files, catalogUrl: host.url};
  const progressReports: CatalogSyncProgress[] = [];
  const recordProgress = (progress: CatalogSyncProgress) => void progressReports.push(progress);
  return {
    host,
    database,
    files,
    services,
    progressReports,
    runSync: () => syncCatalog(services, recordProgress),
    runResume: () => resumeCatalogImages(services, recordProgress),
    getRequestedPaths: () => host.requests.map(({path}) => path).sort(),
    readRecipeImage: async (recipeId: string) => {
      const photoPath = (await findRecipe(database, recipeId))?.photoPath;
      return photoPath ? Buffer.from(await files.readBytes(photoPath)) : null;
    },
  };
};

export type SyncFixture = Awaited<ReturnType<typeof createSyncFixture>>;

/** Downloads what the host serves, then forgets those requests and reports. */
export const installCatalog = async (fixture: SyncFixture): Promise<SyncFixture> => {
  await fixture.runSync();
  fixture.host.clearRequests();
  fixture.progressReports.length = 0;
  return fixture;
};

/** Everything that one catalog transaction writes, without timestamps and without `photoPath`, which follows it. */
export const readCatalogState = async (database: Database) => {
  const rows = await database.getAll<{id: string}>('SELECT id FROM recipes ORDER BY id');
  const recipes = await findRecipes(
    database,
    rows.map(({id}) => id),
  );
  return {
    version: (await readCatalogMeta(database))?.version,
    recipes: recipes.map((recipe) => ({...recipe, photoPath: null, updatedAt: null, archivedAt: !!recipe.archivedAt})),
    images: await database.getAll('SELECT * FROM catalogImages ORDER BY recipeId'),
    glossary: await readGlossary(database),
  };
};

/** A favorite, a note, a plan entry and a timer on the second step of `recipeId`. */
export const insertUserData = async (database: Database, recipeId: string): Promise<void> => {
  const recipe = await findRecipe(database, recipeId);
  const timestamp = '2027-01-01T00:00:00.000Z';
  await database.run('INSERT INTO favorites (recipeId, createdAt) VALUES (?, ?)', [recipeId, timestamp]);
  await database.run("INSERT INTO notes (recipeId, text, updatedAt) VALUES (?, 'Moins de sel', ?)", [
    recipeId,
    timestamp,
  ]);
  await database.run(
    `INSERT INTO planEntries (id, date, slot, position, recipeId, servings)
     VALUES ($recipeId, '2027-01-04', 'lunch', 0, $recipeId, 4)`,
    {$recipeId: recipeId},
  );
  await database.run(
    `INSERT INTO activeTimers (id, recipeId, stepId, servings, state, endsAt, remainingSec)
     VALUES ($recipeId, $recipeId, $stepId, 4, 'running', $timestamp, 600)`,
    {$recipeId: recipeId, $stepId: recipe?.steps[1]?.id ?? null, $timestamp: timestamp},
  );
};

/** A timer is listed only while its step exists. */
export const readUserData = (database: Database) =>
  Promise.all(
    [
      'SELECT * FROM favorites',
      'SELECT * FROM notes',
      'SELECT * FROM planEntries',
      'SELECT timer.* FROM activeTimers AS timer JOIN steps ON steps.id = stepId AND steps.recipeId = timer.recipeId',
    ].map((sql) => database.getAll(`${sql} ORDER BY 1`)),
  );
