import {buildSampleCatalog} from '../../dev/catalogHost/sampleCatalog';
import {buildBackupFile, buildNote, createPhone, TRANSFER_OPTIONS} from '../../test/backupFixtures';
import {openFailingDatabase} from '../../test/openFailingDatabase';
import {buildOwnRecipe} from '../../test/recipeFixtures';
import {deleteUnusedImages} from '../catalogSync/catalogImages';
import {importCatalog} from '../database/catalogImport';
import {restoreBackup} from './restoreBackup';

const PHONE_RECORDS = {
  recipes: [buildOwnRecipe({photoPath: 'photos/own.jpg', servings: 8})],
  notes: [buildNote('Sur le téléphone')],
};
// The copy of the picked file, then a write and a move for each of three photos.
const FILE_WRITE_COUNT = 7;
// BEGIN and COMMIT of the first read and of the merge, five statements for recipes, and one for each other table.
const DATABASE_WRITE_COUNT = 15;

const listNumbers = (count: number) => Array.from({length: count}, (_, index) => index + 1);

const createFailingPhone = async () => {
  const {database, writes} = await openFailingDatabase();
  const phone = await createPhone(PHONE_RECORDS, 'Photo at ', database);
  writes.count = 0;
  phone.files.writeCount = 0;
  return {...phone, writes};
};

type Phone = Awaited<ReturnType<typeof createFailingPhone>>;

let file: Uint8Array;
let oldState: Awaited<ReturnType<Phone['readState']>>;
let newState: typeof oldState;
let phone: Phone;

beforeAll(async () => {
  file = await buildBackupFile();
  const referencePhone = await createPhone(PHONE_RECORDS);
  oldState = await referencePhone.readState();
  await referencePhone.restoreFile(file);
  newState = await referencePhone.readState();
});

beforeEach(async () => {
  phone = await createFailingPhone();
});

const expectOldStateThenRetry = async () => {
  expect(await phone.readState()).toEqual(oldState);
  await phone.restoreFile(file);
  expect(await phone.readState()).toEqual(newState);
};

it('makes no write beyond those that the tests below fail', async () => {
  await phone.restoreFile(file);

  expect([phone.files.writeCount, phone.writes.count]).toEqual([FILE_WRITE_COUNT, DATABASE_WRITE_COUNT]);
});

it.each(listNumbers(FILE_WRITE_COUNT))('keeps the old state when file write %i fails', async (writeNumber) => {
  phone.files.failWrite(writeNumber);

  await expect(phone.restoreFile(file)).rejects.toThrow('ENOSPC');

  await expectOldStateThenRetry();
});

it.each(listNumbers(DATABASE_WRITE_COUNT))('keeps the old state when database write %i fails', async (writeNumber) => {
  phone.writes.failingCount = writeNumber;

  await expect(phone.restoreFile(file)).rejects.toThrow('disk is full');

  await expectOldStateThenRetry();
});

it.each(listNumbers(3))('keeps the old state when aborted after photo %i', async (photoNumber) => {
  const controller = new AbortController();
  await phone.pickFile(file);
  const isAbortPhotoWritten = () => Object.keys(oldState.photos).length + 1 + photoNumber === phone.files.paths.length;

  const result = restoreBackup(phone, {
    signal: controller.signal,
    onProgress: () => isAbortPhotoWritten() && controller.abort(),
    onCommit: () => undefined,
  });

  await expect(result).rejects.toThrow('aborted');
  await expectOldStateThenRetry();
});

it('reuses the photos that a killed app left behind', async () => {
  jest.spyOn(phone.files, 'deleteFile').mockResolvedValue();
  phone.writes.failingCount = DATABASE_WRITE_COUNT;
  await expect(phone.restoreFile(file)).rejects.toThrow('disk is full');

  await phone.restoreFile(file);

  expect(await phone.readState()).toEqual(newState);
});

describe('beside a catalog download', () => {
  /** Runs `interleavedTask` after the last photo is written, before the transaction. */
  const restoreWithInterleavedTask = async (interleavedTask: () => Promise<unknown>) => {
    await phone.pickFile(file);
    const writeBytes = phone.files.writeBytes.bind(phone.files);
    jest
      .spyOn(phone.files, 'writeBytes')
      .mockImplementationOnce(writeBytes)
      .mockImplementationOnce(writeBytes)
      .mockImplementationOnce((path, bytes) => interleavedTask().then(() => writeBytes(path, bytes)));
    await restoreBackup(phone, {...TRANSFER_OPTIONS, onCommit: () => undefined});
  };

  it('writes an archived picture again when the download has deleted it as unused', async () => {
    await restoreWithInterleavedTask(() => deleteUnusedImages(phone));

    expect(await phone.readState()).toEqual(newState);
  });

  it('does not archive a recipe that has just arrived', async () => {
    await restoreWithInterleavedTask(() => importCatalog(phone.database, buildSampleCatalog()));

    expect((await phone.readState()).recipes).toContainEqual(
      expect.objectContaining({id: 'gboma-dessi', archivedAt: null}),
    );
  });
});
