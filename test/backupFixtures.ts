import {strFromU8, strToU8, unzipSync, zipSync, type Unzipped} from 'fflate';
import {exportBackup} from '../src/backup/exportBackup';
import {pickBackup} from '../src/backup/pickBackup';
import {restoreBackup} from '../src/backup/restoreBackup';
import {readPersonalRecords, writePersonalRecords} from '../src/database/backupRepository';
import type {Database} from '../src/database/database';
import {CONTENT_ENTRY_NAME} from '../src/domain/backup/backupContent';
import type {PersonalRecords} from '../src/domain/backup/personalRecords';
import {listRecordPhotoPaths} from '../src/domain/backup/recordPhotos';
import type {EditorDraft} from '../src/domain/editor/recipeForm';
import type {PlanEntry} from '../src/domain/plan/planEntry';
import {DEFAULT_SETTINGS, type Settings} from '../src/domain/settings/settings';
import {FakeFileStore} from './fakes/FakeFileStore';
import {FakeSharingService} from './fakes/FakeSharingService';
import {openTestDatabase} from './openTestDatabase';
import {buildIngredient, buildOwnRecipe, buildRecipe} from './recipeFixtures';

export const TIMESTAMP = '2027-01-01T00:00:00.000Z';
export const TRANSFER_OPTIONS = {signal: new AbortController().signal, onProgress: () => undefined};

export const buildRecords = (overrides: Partial<PersonalRecords> = {}): PersonalRecords => ({
  recipes: [],
  drafts: [],
  notes: [],
  favorites: [],
  planEntries: [],
  shoppingItems: [],
  shoppingChecks: [],
  ...overrides,
});

export const buildNote = (text: string, recipeId = 'own-recipe') => ({recipeId, text, updatedAt: TIMESTAMP});

export const buildLunchEntry = (recipeId: string, position = 0): PlanEntry => ({
  id: `lunch-${recipeId}`,
  date: '2027-01-11',
  slot: 'lunch',
  position,
  recipeId,
  servings: 4,
});

export const buildDraft = (name: string, overrides: Partial<EditorDraft> = {}): EditorDraft => ({
  recipeId: 'new-recipe',
  photoPath: null,
  updatedAt: TIMESTAMP,
  form: {
    name,
    category: 'sauce',
    difficulty: 1,
    prepMin: '',
    cookMin: '2o',
    servings: '4',
    description: '',
    region: '',
    moodTags: [],
    ingredients: [{id: 'row-1', quantity: '1½', unit: '', name: 'oignon'}],
    steps: [],
    originUrl: null,
    baseRecipe: null,
  },
  ...overrides,
});

/** One record of each kind, and three photos. */
export const SAMPLE_RECORDS = buildRecords({
  recipes: [
    buildOwnRecipe({
      photoPath: 'photos/own.jpg',
      ingredients: [buildIngredient({quantity: 2, unit: 'tongolos', name: 'maïs'})],
    }),
    buildRecipe({photoPath: 'catalog/gboma.webp', archivedAt: TIMESTAMP}),
  ],
  drafts: [buildDraft('Amiwɔ̌', {photoPath: 'photos/draft.jpg'})],
  notes: [buildNote('Moins de sel', 'gboma-dessi')],
  favorites: [{recipeId: 'gboma-dessi', createdAt: TIMESTAMP}],
  planEntries: [buildLunchEntry('own-recipe')],
  shoppingItems: [{id: 'item', weekStart: '2027-01-11', name: 'Savon', isChecked: true, createdAt: TIMESTAMP}],
  shoppingChecks: [{weekStart: '2027-01-11', lineKey: 'mais', checkedAmounts: {tongolo: 2}}],
});

/** A phone that holds `records`. Each photo's content is `photoText` followed by its path. */
export const createPhone = async (
  records: Partial<PersonalRecords> = {},
  photoText = 'Photo at ',
  existingDatabase?: Database,
) => {
  const database = existingDatabase ?? (await openTestDatabase());
  const files = new FakeFileStore();
  const services = {database, files, sharing: new FakeSharingService(files), catalogUrl: 'https://catalog.invalid'};
  await database.runTransaction((transaction) => writePersonalRecords(transaction, buildRecords(records)));
  for (const path of listRecordPhotoPaths(buildRecords(records))) {
    await files.writeBytes(path, strToU8(`${photoText}${path}`));
  }

  const pickFile = (bytes: Uint8Array) => {
    services.sharing.nextPickedFile = bytes;
    return pickBackup(services, TRANSFER_OPTIONS);
  };
  return {
    ...services,
    pickFile,
    exportFile: async (settings: Settings = DEFAULT_SETTINGS) => {
      const result = await exportBackup(services, settings, TRANSFER_OPTIONS);
      if (result.status === 'refused') throw new Error(`exportBackup refused: ${result.reason}`);
      return files.readBytes(result.path);
    },
    restoreFile: async (bytes: Uint8Array) => {
      const result = await pickFile(bytes);
      if (result.status !== 'picked') throw new Error(`pickBackup returned ${JSON.stringify(result)}`);
      return restoreBackup(services, {...TRANSFER_OPTIONS, onCommit: () => undefined});
    },
    /** The records, and the content of every file that is not temporary. */
    readState: async () => {
      const paths = files.paths.filter((path) => !path.startsWith('temporary/'));
      const photos = await Promise.all(paths.map(async (path) => [path, await files.readText(path)] as const));
      return {...(await readPersonalRecords(database)), photos: Object.fromEntries(photos)};
    },
  };
};

export const buildBackupFile = async (records: Partial<PersonalRecords> = SAMPLE_RECORDS, settings?: Settings) =>
  (await createPhone(records)).exportFile(settings);

/** Extracts `file`, and zips the entries that `changeEntries` returns, deflated. */
export const rezipFile = (file: Uint8Array, changeEntries: (entries: Unzipped) => Unzipped) =>
  zipSync(changeEntries(unzipSync(file)));

export const editContent = (file: Uint8Array, changeJson: (json: string) => string) =>
  rezipFile(file, ({[CONTENT_ENTRY_NAME]: content = new Uint8Array(), ...photos}) => ({
    [CONTENT_ENTRY_NAME]: strToU8(changeJson(strFromU8(content))),
    ...photos,
  }));
