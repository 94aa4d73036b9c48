import {
  buildSampleCatalog,
  buildSampleFiles,
  buildSampleImage,
  SAMPLE_SAUCE,
} from '../../dev/catalogHost/sampleCatalog';
import {buildRealCatalogFiles} from '../../dev/catalogHost/realCatalog';
import {createCatalogFiles, getTotalByteCount} from '../../scripts/catalog/catalogFiles';
import {
  ADDED_IMAGE_PATH,
  createSyncFixture,
  installCatalog,
  NEW_SAUCE_IMAGE,
  SAUCE_IMAGE_PATH,
  SIDE_IMAGE_PATH,
  stopCatalogHosts,
  VERSION_2_FILES,
} from '../../test/catalogSyncFixtures';
import {findRecipe} from '../database/recipeRepository';
import {syncCatalog} from './syncCatalog';

afterEach(stopCatalogHosts);

describe('first download', () => {
  it('stores the recipes and their pictures, and leaves no temporary file', async () => {
    const {runSync, readRecipeImage, files} = await createSyncFixture();

    const result = await runSync();

    expect(result).toEqual({status: 'updated', version: 1, addedCount: 2, changedCount: 0, removedCount: 0});
    expect(await readRecipeImage('gboma-dessi')).toEqual(buildSampleImage('gboma-dessi'));
    expect(files.paths).toEqual(Array(2).fill(expect.stringMatching(/^catalog\/[0-9a-f]{64}\.webp$/)));
  });

  it('requests an uncached manifest, then each file by its hash', async () => {
    const {runSync, host} = await createSyncFixture();

    await runSync();

    expect(host.requests.slice(0, 3)).toMatchObject([
      {url: '/catalog/manifest.json', headers: {'cache-control': 'no-cache'}},
      {url: expect.stringMatching(/^\/catalog\/catalog\.json\?sha256=[0-9a-f]{64}$/)},
      {url: expect.stringMatching(/^\/catalog\/images\/.+\?sha256=[0-9a-f]{64}$/)},
    ]);
  });

  it('accepts a catalog URL with a trailing slash', async () => {
    const {services, host} = await createSyncFixture();

    expect(await syncCatalog({...services, catalogUrl: `${host.url}/`}, jest.fn())).toMatchObject({status: 'updated'});
  });

  it('downloads the first picture of each Home row first, Beninese dishes before others', async () => {
    const recipes = [
      {...SAMPLE_SAUCE, id: 'drink', category: 'other'},
      {...SAMPLE_SAUCE, id: 'mafe', country: 'Mali'},
      {...SAMPLE_SAUCE, id: 'sauce1'},
      {...SAMPLE_SAUCE, id: 'sauce2'},
      {...SAMPLE_SAUCE, id: 'grill1', category: 'grill'},
    ];
    const {runSync, files} = await createSyncFixture(buildSampleFiles(buildSampleCatalog({recipes})));

    await runSync();

    const requestedIds = files.requestedUrls.slice(2).map((url) => /(\w+)\.webp/.exec(url)?.[1]);
    expect(requestedIds).toEqual(['sauce1', 'grill1', 'sauce2', 'mafe', 'drink']);
  });

  it('downloads a picture that two recipes share once', async () => {
    const sharedImages = {'gboma-dessi': NEW_SAUCE_IMAGE, 'pate-blanche': NEW_SAUCE_IMAGE};
    const {runSync, host, readRecipeImage} = await createSyncFixture(buildSampleFiles(undefined, sharedImages));

    await runSync();

    expect(host.requests).toHaveLength(3);
    expect(await readRecipeImage('gboma-dessi')).toEqual(NEW_SAUCE_IMAGE);
    expect(await readRecipeImage('pate-blanche')).toEqual(NEW_SAUCE_IMAGE);
  });

  it('reports the images phase for a catalog without pictures', async () => {
    const {runSync, progressReports} = await createSyncFixture(createCatalogFiles(buildSampleCatalog(), new Map()));

    await runSync();

    expect(progressReports.at(-1)).toMatchObject({phase: 'images', totalImageCount: 0});
  });

  it('downloads each file once when two runs overlap', async () => {
    const {runSync, runResume, host} = await createSyncFixture();

    const results = await Promise.all([runSync(), runResume(), runSync()]);

    expect(results).toMatchObject([{status: 'updated'}, {status: 'upToDate'}, {status: 'upToDate'}]);
    expect(host.requests.filter(({path}) => path !== 'manifest.json')).toHaveLength(3);
  });

  it('downloads the real catalog, and reports every byte', async () => {
    const hostFiles = buildRealCatalogFiles();
    const {runSync, progressReports} = await createSyncFixture(hostFiles);
    const totalByteCount = getTotalByteCount(hostFiles) - (hostFiles.get('manifest.json')?.length ?? 0);
    const recipeCount = hostFiles.size - 2;

    const result = await runSync();

    expect(result).toMatchObject({status: 'updated', addedCount: recipeCount});
    expect(progressReports[0]).toMatchObject({phase: 'recipes', receivedByteCount: 0, totalByteCount});
    expect(progressReports.at(-1)).toEqual({
      phase: 'images',
      receivedByteCount: totalByteCount,
      totalByteCount,
      savedImageCount: recipeCount,
      totalImageCount: recipeCount,
    });
  });
});

describe('update', () => {
  it.each([4, 5])('requests only the manifest when the host has version %d and the phone 5', async (version) => {
    const fixture = await installCatalog(await createSyncFixture(buildSampleFiles(buildSampleCatalog({version: 5}))));
    fixture.host.publishFiles(buildSampleFiles(buildSampleCatalog({version, recipes: [SAMPLE_SAUCE]})));

    expect(await fixture.runSync()).toEqual({status: 'upToDate'});
    expect(fixture.getRequestedPaths()).toEqual(['manifest.json']);
  });

  it('downloads and counts only the changed files', async () => {
    const {host, runSync, getRequestedPaths, progressReports} = await installCatalog(await createSyncFixture());
    const catalog = buildSampleCatalog({version: 2});
    host.publishFiles(buildSampleFiles(catalog, {'gboma-dessi': NEW_SAUCE_IMAGE}));

    const result = await runSync();

    expect(result).toEqual({status: 'updated', version: 2, addedCount: 0, changedCount: 1, removedCount: 0});
    expect(getRequestedPaths()).toEqual(['catalog.json', SAUCE_IMAGE_PATH, 'manifest.json']);
    expect(progressReports[0]?.totalByteCount).toBe(
      Buffer.byteLength(JSON.stringify(catalog)) + NEW_SAUCE_IMAGE.length,
    );
  });

  it('deletes a replaced picture, and keeps that of an archived recipe', async () => {
    const {host, runSync, readRecipeImage, files} = await installCatalog(await createSyncFixture());
    host.publishFiles(VERSION_2_FILES);

    await runSync();

    expect(await readRecipeImage('gboma-dessi')).toEqual(NEW_SAUCE_IMAGE);
    expect(await readRecipeImage('pate-blanche')).toEqual(buildSampleImage('pate-blanche'));
    expect(files.paths).toHaveLength(3);
  });

  it('keeps the previous picture while the new one is corrupt', async () => {
    const {host, runSync, readRecipeImage} = await installCatalog(await createSyncFixture());
    host.publishFiles(VERSION_2_FILES);
    host.setFault(SAUCE_IMAGE_PATH, 'corrupt');

    expect(await runSync()).toEqual({status: 'failed', reason: 'corrupt'});
    expect(await readRecipeImage('gboma-dessi')).toEqual(buildSampleImage('gboma-dessi'));
    expect(await readRecipeImage('moyo')).toEqual(VERSION_2_FILES.get(ADDED_IMAGE_PATH));
  });
});

describe('resumeCatalogImages', () => {
  it('makes no request before the first download', async () => {
    const {runResume, files} = await createSyncFixture();

    expect(await runResume()).toEqual({status: 'upToDate'});
    expect(files.requestedUrls).toEqual([]);
  });

  it('makes no request or report when no picture is missing', async () => {
    const {runResume, host, progressReports} = await installCatalog(await createSyncFixture());

    await runResume();

    expect(host.requests).toEqual([]);
    expect(progressReports).toEqual([]);
  });

  it('requests only the missing picture, even when the host has a newer version', async () => {
    const fixture = await createSyncFixture();
    fixture.host.setFault(SIDE_IMAGE_PATH, 'refuse');
    const {host, runResume, getRequestedPaths, readRecipeImage} = await installCatalog(fixture);
    host.clearFaults();
    host.publishFiles(buildSampleFiles(buildSampleCatalog({version: 2})));

    expect(await runResume()).toEqual({status: 'upToDate'});
    expect(getRequestedPaths()).toEqual([SIDE_IMAGE_PATH]);
    expect(await readRecipeImage('pate-blanche')).toEqual(buildSampleImage('pate-blanche'));
  });

  it('downloads a picture again when its file is gone', async () => {
    const {files, runResume, readRecipeImage} = await installCatalog(await createSyncFixture());
    await files.deleteDirectory('catalog');

    await runResume();

    expect(await readRecipeImage('gboma-dessi')).toEqual(buildSampleImage('gboma-dessi'));
  });

  it('replaces the partial file of an interrupted move', async () => {
    const {database, files, runResume, readRecipeImage} = await installCatalog(await createSyncFixture());
    const recipe = await findRecipe(database, 'gboma-dessi');
    await files.writeBytes(recipe?.photoPath ?? '', new Uint8Array(3));
    await database.run('UPDATE recipes SET photoPath = NULL');

    await runResume();

    expect(await readRecipeImage('gboma-dessi')).toEqual(buildSampleImage('gboma-dessi'));
  });
});
