import fc from 'fast-check';
import {strToU8, zipSync, type Unzipped} from 'fflate';
import {
  buildBackupFile,
  createPhone,
  editContent,
  rezipFile,
  SAMPLE_RECORDS,
  TRANSFER_OPTIONS,
} from '../../test/backupFixtures';
import {pickBackup} from './pickBackup';

const CONTENT_NAME = 'wadunu-backup.json';
const PHOTO_NAME = 'photos/own.jpg';
const HEADER_FIELD_OFFSETS = {flags: 8, method: 10, crc: 16, compressedByteCount: 20, byteCount: 24, headerOffset: 42};

let file: Uint8Array;

beforeAll(async () => {
  file = await buildBackupFile();
});

const addEntry = (name: string, bytes = strToU8('x')) => rezipFile(file, (entries) => ({...entries, [name]: bytes}));
const replaceJson = (search: string | RegExp, text: string) => editContent(file, (json) => json.replace(search, text));
const renameEntries = (entries: Unzipped, getName: (name: string) => string) =>
  Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [getName(name), bytes]));

const setHeaderField = (zip: Uint8Array, name: string, field: keyof typeof HEADER_FIELD_OFFSETS, value: number) => {
  const bytes = Buffer.from(zip);
  const offset = bytes.lastIndexOf(name) - 46 + HEADER_FIELD_OFFSETS[field];
  bytes.writeUIntLE(value, offset, field === 'flags' || field === 'method' ? 2 : 4);
  return bytes;
};

const flipBit = (offset: number, bitIndex = 0) =>
  file.map((byte, index) => byte ^ (Number(index === offset) << bitIndex));

it('says what the file holds, and changes nothing yet', async () => {
  const phone = await createPhone();

  const result = await phone.pickFile(file);

  expect(result).toEqual({
    status: 'picked',
    createdAt: expect.stringMatching(/^\d{4}-.*Z$/),
    counts: {recipeCount: 1, draftCount: 1, noteCount: 1, favoriteCount: 1, planEntryCount: 1, shoppingItemCount: 1},
  });
  expect(await phone.readState()).toEqual(await (await createPhone()).readState());
});

it.each<[string, string, () => Uint8Array]>([
  ['an empty file', 'truncated', () => new Uint8Array()],
  ['half of a file', 'truncated', () => file.slice(0, file.length / 2)],
  ['a file without its last byte', 'truncated', () => file.slice(0, -1)],
  ['a text file', 'foreign', () => strToU8('Gboma dessi : 500 g de feuilles de gboma')],
  ['another zip file', 'foreign', () => zipSync({'recipes.json': strToU8('{}')})],
  ['two backups in one file', 'foreign', () => addEntry(`old/${CONTENT_NAME}`)],
  ['another format', 'foreign', () => replaceJson('wadunu-backup', 'other')],
  ['a newer version', 'newerVersion', () => replaceJson(/"version":1.*/, '"version":2}')],
  ['broken JSON', 'invalidContent', () => replaceJson(/}$/, '')],
  ['JSON that is not UTF-8', 'invalidContent', () => addEntry(CONTENT_NAME, Buffer.from('"maïs"', 'latin1'))],
  ['a note above the limit', 'invalidContent', () => replaceJson('Moins de sel', 'a'.repeat(2001))],
  ['a date that does not exist', 'invalidContent', () => replaceJson('"date":"2027-01-11"', '"date":"2027-02-30"')],
  ['a repeated recipe id', 'invalidContent', () => replaceJson(/gboma-dessi/g, 'own-recipe')],
  ['a note without its recipe', 'invalidContent', () => replaceJson('"id":"gboma-dessi"', '"id":"other"')],
  ['a parent segment', 'unsafePath', () => addEntry('photos/../../wadunu.db')],
  ['a parent segment with backslashes', 'unsafePath', () => addEntry('photos\\..\\wadunu.db')],
  ['an absolute path', 'unsafePath', () => addEntry('/photos/own.jpg')],
  ['a drive letter', 'unsafePath', () => addEntry('C:/photos/own.jpg')],
  ['a photoPath in another directory', 'unsafePath', () => replaceJson(PHOTO_NAME, 'SQLite/wadunu.db')],
  ['a photoPath with an escaped parent', 'unsafePath', () => replaceJson(PHOTO_NAME, 'photos/%2e%2e%2fx')],
  ['a changed photo byte', 'damaged', () => flipBit(Buffer.from(file).indexOf('Photo at photos/draft'))],
  ['a changed JSON byte', 'damaged', () => flipBit(200)],
  ['a wrong JSON checksum', 'damaged', () => setHeaderField(file, CONTENT_NAME, 'crc', 0)],
  ['an overstated size', 'damaged', () => setHeaderField(file, PHOTO_NAME, 'byteCount', 4000)],
  ['an overstated compressed size', 'damaged', () => setHeaderField(file, PHOTO_NAME, 'compressedByteCount', 2e9)],
  ['an offset past the end', 'damaged', () => setHeaderField(file, PHOTO_NAME, 'headerOffset', 2e9)],
  [
    'an understated size',
    'damaged',
    () => setHeaderField(addEntry(PHOTO_NAME, new Uint8Array(6e6)), PHOTO_NAME, 'byteCount', 20_000),
  ],
  ['a password', 'unsupportedZip', () => setHeaderField(file, CONTENT_NAME, 'flags', 1)],
  ['LZMA', 'unsupportedZip', () => setHeaderField(file, PHOTO_NAME, 'method', 14)],
  ['Zip64', 'unsupportedZip', () => setHeaderField(file, PHOTO_NAME, 'byteCount', 0xffffffff)],
  ['too much JSON', 'jsonTooLarge', () => setHeaderField(file, CONTENT_NAME, 'byteCount', 50_000_001)],
  ['too large a photo', 'photoTooLarge', () => setHeaderField(file, PHOTO_NAME, 'byteCount', 5_000_001)],
  ['5,001 recipes', 'tooManyRecipes', () => replaceJson('"recipes":[', `"recipes":[${'{},'.repeat(4999)}`)],
])('refuses %s as %s, and keeps no file', async (_description, reason, buildFile) => {
  const phone = await createPhone();

  expect(await phone.pickFile(buildFile())).toMatchObject({status: 'refused', reason});
  expect(phone.files.paths).toEqual([]);
});

it('names the invalid field', async () => {
  const result = await (await createPhone()).pickFile(replaceJson('"servings":4', '"servings":21'));

  expect(result).toEqual({status: 'refused', reason: 'invalidContent', location: 'recipes[0].servings'});
});

it('refuses a file above 2 GB without copying it', async () => {
  const phone = await createPhone();
  const pickFile = jest.spyOn(phone.sharing, 'pickFile').mockResolvedValue('tooLarge');

  expect(await pickBackup(phone, TRANSFER_OPTIONS)).toMatchObject({status: 'refused', reason: 'fileTooLarge'});
  expect(pickFile).toHaveBeenCalledWith(expect.any(String), 2_000_000_000);
});

it('gives a result, never an exception, whichever bit is flipped', async () => {
  const phone = await createPhone();

  await fc.assert(
    fc.asyncProperty(fc.nat(file.length - 1), fc.nat(7), async (offset, bitIndex) => {
      expect(['picked', 'refused']).toContain((await phone.pickFile(flipBit(offset, bitIndex))).status);
    }),
    {seed: 7, numRuns: 500},
  );
});

it.each<[string, () => Uint8Array]>([
  [
    'by macOS',
    () =>
      rezipFile(file, (entries) => ({
        'Ma sauvegarde é/': new Uint8Array(),
        'Ma sauvegarde é/.DS_Store': strToU8('x'),
        [`__MACOSX/Ma sauvegarde é/._${CONTENT_NAME}`]: strToU8('x'),
        ...renameEntries(entries, (name) => `Ma sauvegarde é/${name}`),
      })),
  ],
  ['with backslashes', () => rezipFile(file, (entries) => renameEntries(entries, (name) => name.replace('/', '\\')))],
  ['with a time zone offset', () => replaceJson(/T00:00:00.000Z/g, 'T01:00:00+01:00')],
  ['with a byte order mark', () => replaceJson(/^/, '\ufeff')],
])('restores a backup that was zipped again %s', async (_description, buildFile) => {
  const phone = await createPhone();

  await phone.restoreFile(buildFile());

  expect(await phone.readState()).toEqual(await (await createPhone(SAMPLE_RECORDS)).readState());
});
