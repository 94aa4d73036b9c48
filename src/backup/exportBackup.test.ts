import {unzipSync} from 'fflate';
import {buildDraft, createPhone, SAMPLE_RECORDS, TRANSFER_OPTIONS} from '../../test/backupFixtures';
import {buildOwnRecipe, buildRecipe} from '../../test/recipeFixtures';
import {DEFAULT_SETTINGS} from '../domain/settings/settings';
import {EXPORT_DIRECTORY} from './backupServices';
import {exportBackup} from './exportBackup';

const buildRecipesWithPhotos = (recipeCount: number) =>
  Array.from({length: recipeCount}, (_, index) => buildOwnRecipe({id: `${index}`, photoPath: `photos/${index}.jpg`}));

it('writes a standard zip file, without the catalog recipes that nothing refers to', async () => {
  const unusedRecipe = buildRecipe({id: 'unused', photoPath: 'catalog/unused.webp'});
  const phone = await createPhone({...SAMPLE_RECORDS, recipes: [...SAMPLE_RECORDS.recipes, unusedRecipe]});

  const entryNames = Object.keys(unzipSync(await phone.exportFile()));

  expect(entryNames).toEqual(['wadunu-backup.json', 'photos/own.jpg', 'catalog/gboma.webp', 'photos/draft.jpg']);
});

it('exports everything else, with one warning, when a photo file is missing', async () => {
  const phone = await createPhone(SAMPLE_RECORDS);
  await phone.files.deleteFile('photos/own.jpg');
  const expected = await phone.readState();
  const newPhone = await createPhone();

  const result = await exportBackup(phone, DEFAULT_SETTINGS, TRANSFER_OPTIONS);
  await newPhone.restoreFile(await phone.exportFile());

  expect(result).toMatchObject({status: 'exported', missingPhotoCount: 1});
  expect(await newPhone.readState()).toEqual({
    ...expected,
    recipes: [{...expected.recipes[0], photoPath: null}, expected.recipes[1]],
  });
});

it('writes each photo before it reads the next one', async () => {
  const phone = await createPhone({recipes: buildRecipesWithPhotos(3)});
  const readBytes = jest.spyOn(phone.files, 'readBytes');
  const reports: number[][] = [];

  await exportBackup(phone, DEFAULT_SETTINGS, {
    ...TRANSFER_OPTIONS,
    onProgress: ({completedCount, totalCount}) =>
      reports.push([readBytes.mock.calls.length, completedCount, totalCount]),
  });

  expect(reports).toEqual([
    [1, 1, 3],
    [2, 2, 3],
    [3, 3, 3],
  ]);
});

it.each([
  ['photoTooLarge', 1, 5_000_001],
  ['fileTooLarge', 400, 5_000_000],
])('refuses with %s for %i photos of %i bytes, before it writes', async (reason, recipeCount, byteCount) => {
  const phone = await createPhone({recipes: buildRecipesWithPhotos(recipeCount)});
  jest.spyOn(phone.files, 'getByteCount').mockResolvedValue(byteCount);
  phone.files.isDiskFull = true;

  expect(await exportBackup(phone, DEFAULT_SETTINGS, TRANSFER_OPTIONS)).toMatchObject({status: 'refused', reason});
});

it.each([
  ['tooManyRecipes', () => ({recipes: Array.from({length: 5001}, (_, index) => buildOwnRecipe({id: `${index}`}))})],
  ['jsonTooLarge', () => ({drafts: [buildDraft('a'.repeat(50_000_000))]})],
])('refuses with %s', async (reason, buildOversizeRecords) => {
  const phone = await createPhone(buildOversizeRecords());

  expect(await exportBackup(phone, DEFAULT_SETTINGS, TRANSFER_OPTIONS)).toMatchObject({status: 'refused', reason});
});

it('leaves no partial file on a full disk', async () => {
  const phone = await createPhone(SAMPLE_RECORDS);
  phone.files.failWrite(6);

  await expect(phone.exportFile()).rejects.toThrow('ENOSPC');

  expect(await phone.files.listFiles(EXPORT_DIRECTORY)).toEqual([]);
});

it('leaves no partial file when aborted', async () => {
  const phone = await createPhone(SAMPLE_RECORDS);
  const controller = new AbortController();

  const result = exportBackup(phone, DEFAULT_SETTINGS, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('aborted');
  expect(await phone.files.listFiles(EXPORT_DIRECTORY)).toEqual([]);
});

it('keeps only the latest backup file', async () => {
  const phone = await createPhone();
  await phone.files.writeBytes(`${EXPORT_DIRECTORY}/previous.zip`, Uint8Array.of(1));

  await phone.exportFile();

  expect(phone.files.paths).toEqual([expect.stringMatching(/^temporary\/export\/wadunu-\d{4}-\d\d-\d\d-\d{6}\.zip$/)]);
});
