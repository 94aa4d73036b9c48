import {buildSampleFiles} from '../../dev/catalogHost/sampleCatalog';
import {
  createSyncFixture,
  insertUserData,
  installCatalog,
  readCatalogState,
  readUserData,
  stopCatalogHosts,
  VERSION_2_FILES,
  type SyncFixture,
} from '../../test/catalogSyncFixtures';
import {openFailingDatabase} from '../../test/openFailingDatabase';
import {listPhotoPaths} from '../database/catalogRepository';

const prepareFirstDownload = async () => {
  const {database, writes} = await openFailingDatabase();
  return {...(await createSyncFixture(undefined, database)), writes};
};

const prepareUpdate = async () => {
  const fixture = await prepareFirstDownload();
  await installCatalog(fixture);
  await insertUserData(fixture.database, 'gboma-dessi');
  await insertUserData(fixture.database, 'pate-blanche');
  fixture.host.publishFiles(VERSION_2_FILES);
  return fixture;
};

type PrepareFixture = typeof prepareFirstDownload;
type InjectFailure = (fixture: Awaited<ReturnType<PrepareFixture>>) => void;

const readState = async ({database, files}: SyncFixture) => {
  const photoPaths = (await listPhotoPaths(database)).sort();
  const hashes = await Promise.all(photoPaths.map((path) => files.hashFile(path)));
  return {
    catalog: await readCatalogState(database),
    userData: await readUserData(database),
    photoPaths,
    corruptPhotoPaths: photoPaths.filter((path, index) => path !== `catalog/${hashes[index]}.webp`),
    filePaths: files.paths,
  };
};

const runWithoutFailure = async (prepareFixture: PrepareFixture) => {
  const fixture = await prepareFixture();
  const oldState = await readState(fixture);
  const initialFileWriteCount = fixture.files.writeCount;
  const initialDatabaseWriteCount = fixture.writes.count;
  await fixture.runSync();
  return {
    oldState,
    newState: await readState(fixture),
    fileWriteCount: fixture.files.writeCount - initialFileWriteCount,
    databaseWriteCount: fixture.writes.count - initialDatabaseWriteCount,
  };
};

const expectRecovery = async (prepareFixture: PrepareFixture, injectFailure: InjectFailure) => {
  const {oldState, newState} = await runWithoutFailure(prepareFixture);
  const fixture = await prepareFixture();
  injectFailure(fixture);

  const result = await fixture.runSync();
  const interruptedState = await readState(fixture);
  fixture.host.clearFaults();
  const retryResult = await fixture.runSync();

  expect(result.status).toBe('failed');
  expect([oldState.catalog, newState.catalog]).toContainEqual(interruptedState.catalog);
  expect(interruptedState).toMatchObject({userData: oldState.userData, corruptPhotoPaths: []});
  expect(interruptedState.photoPaths.length).toBeGreaterThanOrEqual(oldState.photoPaths.length);
  expect(retryResult.status).not.toBe('failed');
  expect(await readState(fixture)).toEqual(newState);
};

/** The number of writes is known only at run time, so `it.each` cannot list them. */
const expectRecoveryFromEachWrite = async (
  prepareFixture: PrepareFixture,
  writeCount: number,
  createFailure: (writeNumber: number) => InjectFailure,
) => {
  expect(writeCount).toBeGreaterThan(4);
  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
    await expectRecovery(prepareFixture, createFailure(writeNumber));
  }
};

afterEach(stopCatalogHosts);

describe.each([
  ['a first download', prepareFirstDownload, buildSampleFiles()],
  ['an update', prepareUpdate, VERSION_2_FILES],
])('%s leaves the old or the new state, and a retry completes', (_description, prepareFixture, hostFiles) => {
  describe.each([...hostFiles.keys()])('when %s', (path) => {
    it.each(['refuse', 'disconnect', 'corrupt'] as const)('has the fault %s', async (fault) => {
      await expectRecovery(prepareFixture, ({host}) => host.setFault(path, fault));
    });
  });

  it('when any one file write fails', async () => {
    const {fileWriteCount} = await runWithoutFailure(prepareFixture);

    await expectRecoveryFromEachWrite(prepareFixture, fileWriteCount, (writeNumber) => ({files}) => {
      files.failWrite(writeNumber);
    });
  });

  it('when any one database write fails', async () => {
    const {databaseWriteCount} = await runWithoutFailure(prepareFixture);

    await expectRecoveryFromEachWrite(prepareFixture, databaseWriteCount, (writeNumber) => ({writes}) => {
      writes.failingCount = writes.count + writeNumber;
    });
  });
});
