import {THROTTLE_CHUNK_COUNT, THROTTLE_INTERVAL_MS} from '../../dev/catalogHost/hostFaults';
import {buildSampleCatalog, buildSampleFiles, buildSampleImage} from '../../dev/catalogHost/sampleCatalog';
import {
  buildNumberedFiles,
  createSyncFixture,
  installCatalog,
  readCatalogState,
  SAUCE_IMAGE_PATH,
  SIDE_IMAGE_PATH,
  stopCatalogHosts,
  VERSION_2_FILES,
} from '../../test/catalogSyncFixtures';
import type {FakeFileStore} from '../../test/fakes/FakeFileStore';
import {IDLE_TIMEOUT_MS} from '../api/catalogClient';
import {MAX_IMAGE_BYTE_COUNT, MAX_MANIFEST_BYTE_COUNT} from '../domain/catalog/catalogLimits';
import {MAX_CONSECUTIVE_FAILURE_COUNT} from './downloadQueue';

/** Advances the clock after each chunk of `path`, once the client has seen that chunk. */
const advanceTimersAfterChunks = (files: FakeFileStore, path: string, durationMs: number) => {
  const downloadFile = files.downloadFile.bind(files);
  jest.spyOn(files, 'downloadFile').mockImplementation((url, destinationPath, options) =>
    downloadFile(url, destinationPath, {
      ...options,
      onProgress: (receivedByteCount) => {
        options.onProgress(receivedByteCount);
        jest.advanceTimersByTime(url.includes(path) ? durationMs : 0);
      },
    }),
  );
};

const replaceFile = (path: string, bytes: Buffer) => new Map(VERSION_2_FILES).set(path, bytes);

const replaceManifestVersion = (version: number) => {
  const manifest = JSON.parse(String(VERSION_2_FILES.get('manifest.json'))) as object;
  return replaceFile('manifest.json', Buffer.from(JSON.stringify({...manifest, version})));
};

beforeEach(() => jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']}));
afterEach(async () => {
  await stopCatalogHosts();
  jest.useRealTimers();
});

describe('a failing host', () => {
  it('is unreachable when the connection is refused', async () => {
    const {host, runSync, files} = await createSyncFixture();
    await host.stop();

    expect(await runSync()).toEqual({status: 'failed', reason: 'unreachable'});
    expect(files.paths).toEqual([]);
  });

  it.each([
    ['manifest.json', 'refuse', 'unreachable'],
    ['manifest.json', 'captivePortal', 'corrupt'],
    ['catalog.json', 'disconnect', 'unreachable'],
    ['catalog.json', 'corrupt', 'corrupt'],
    ['catalog.json', 'captivePortal', 'corrupt'],
    ['catalog.json', 'overflow', 'corrupt'],
  ] as const)('changes nothing when %s has the fault %s', async (path, fault, reason) => {
    const {host, runSync, database} = await installCatalog(await createSyncFixture());
    const expectedState = await readCatalogState(database);
    host.publishFiles(VERSION_2_FILES);
    host.setFault(path, fault);

    expect(await runSync()).toEqual({status: 'failed', reason});
    expect(await readCatalogState(database)).toEqual(expectedState);
  });

  it.each([
    ['an empty catalog', 'corrupt', buildSampleFiles(buildSampleCatalog({version: 2, recipes: []}))],
    ['a catalog older than its manifest', 'corrupt', replaceManifestVersion(3)],
    ['an empty manifest', 'corrupt', replaceFile('manifest.json', Buffer.alloc(0))],
    ['an oversize manifest', 'tooLarge', replaceFile('manifest.json', Buffer.alloc(MAX_MANIFEST_BYTE_COUNT + 1))],
    [
      'an oversize picture',
      'tooLarge',
      buildSampleFiles(buildSampleCatalog({version: 2}), {'gboma-dessi': Buffer.alloc(MAX_IMAGE_BYTE_COUNT + 1)}),
    ],
  ])('changes nothing when it publishes %s', async (_description, reason, hostFiles) => {
    const {host, runSync, database} = await installCatalog(await createSyncFixture());
    const expectedState = await readCatalogState(database);
    host.publishFiles(hostFiles);

    expect(await runSync()).toEqual({status: 'failed', reason});
    expect(await readCatalogState(database)).toEqual(expectedState);
  });

  it.each(['refuse', 'disconnect', 'corrupt', 'overflow'] as const)(
    'is asked again for a picture alone after one %s fault',
    async (fault) => {
      const {host, runSync, getRequestedPaths, readRecipeImage} = await createSyncFixture();
      host.setFault(SAUCE_IMAGE_PATH, fault, 1);

      expect(await runSync()).toMatchObject({status: 'updated'});
      expect(getRequestedPaths()).toEqual([
        'catalog.json',
        SAUCE_IMAGE_PATH,
        SAUCE_IMAGE_PATH,
        SIDE_IMAGE_PATH,
        'manifest.json',
      ]);
      expect(await readRecipeImage('gboma-dessi')).toEqual(buildSampleImage('gboma-dessi'));
    },
  );

  it('still delivers the other pictures when the first three are refused', async () => {
    const {host, runSync, progressReports} = await createSyncFixture(buildNumberedFiles(20));
    host.setFault('images/recipe-0.webp', 'refuse');
    host.setFault('images/recipe-1.webp', 'refuse');
    host.setFault('images/recipe-2.webp', 'refuse');

    expect(await runSync()).toEqual({status: 'failed', reason: 'unreachable'});
    expect(progressReports.at(-1)).toMatchObject({savedImageCount: 17, totalImageCount: 20});
  });

  it('is not asked for every missing picture while it is unreachable', async () => {
    const {host, runResume, files} = await installCatalog(await createSyncFixture(buildNumberedFiles(50)));
    await files.deleteDirectory('catalog');
    await host.stop();
    const previousRequestCount = files.requestedUrls.length;

    expect(await runResume()).toEqual({status: 'failed', reason: 'unreachable'});
    expect(files.requestedUrls.length - previousRequestCount).toBeLessThan(MAX_CONSECUTIVE_FAILURE_COUNT + 3);
  });
});

describe('a slow host', () => {
  it.each(['manifest.json', 'catalog.json'])('times out after 20 s without a byte of %s', async (path) => {
    const {host, runSync} = await createSyncFixture();
    host.setFault(path, 'stall');

    const result = runSync();
    await host.waitForRequest(path);
    jest.advanceTimersByTime(20_000);

    expect(await result).toEqual({status: 'failed', reason: 'timeout'});
  });

  it('times out in the middle of a file, and leaves no partial file', async () => {
    const {host, runSync, files} = await createSyncFixture();
    host.setFault('catalog.json', 'stallMidway');
    advanceTimersAfterChunks(files, 'catalog.json', IDLE_TIMEOUT_MS);

    expect(await runSync()).toEqual({status: 'failed', reason: 'timeout'});
    expect(files.paths).toEqual(['temporary/catalog/manifest.json']);
  });

  it('ends the run after one timeout when every running picture stalls', async () => {
    const {host, runSync} = await createSyncFixture(buildNumberedFiles(20));
    const stalledPaths = Array.from({length: 20}, (_, index) => `images/recipe-${index}.webp`);
    stalledPaths.forEach((path) => host.setFault(path, 'stall'));

    const result = runSync();
    await host.waitForRequest('images/recipe-2.webp');
    jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

    expect(await result).toEqual({status: 'failed', reason: 'timeout'});
  });

  it('finishes a file that takes longer than the timeout but makes progress', async () => {
    const {host, runSync, files} = await createSyncFixture();
    host.setFault('catalog.json', 'throttle');
    advanceTimersAfterChunks(files, 'catalog.json', THROTTLE_INTERVAL_MS);
    const startTime = Date.now();

    expect(await runSync()).toMatchObject({status: 'updated'});
    expect(Date.now() - startTime).toBe(THROTTLE_CHUNK_COUNT * THROTTLE_INTERVAL_MS);
  });
});

describe('a full disk', () => {
  it('ends the run without trying the remaining pictures', async () => {
    const {runResume, files, host} = await installCatalog(await createSyncFixture(buildNumberedFiles(20)));
    await files.deleteDirectory('catalog');
    files.isDiskFull = true;

    expect(await runResume()).toEqual({status: 'failed', reason: 'storageFull'});
    expect(host.requests.length).toBeLessThanOrEqual(3);
  });

  it('is reported when SQLite runs out of pages, and the retry reuses the verified catalog.json', async () => {
    const {runSync, database, getRequestedPaths} = await createSyncFixture(buildNumberedFiles(50));
    await database.execute('PRAGMA max_page_count = 1');
    const firstResult = await runSync();
    await database.execute('PRAGMA max_page_count = 100000');

    const secondResult = await runSync();

    expect(firstResult).toEqual({status: 'failed', reason: 'storageFull'});
    expect(secondResult).toMatchObject({status: 'updated', addedCount: 50});
    expect(getRequestedPaths().filter((path) => path === 'catalog.json')).toHaveLength(1);
  });
});
