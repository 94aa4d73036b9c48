import {strToU8} from 'fflate';
import {buildSampleCatalog} from '../../dev/catalogHost/sampleCatalog';
import {
  buildBackupFile,
  buildDraft,
  buildLunchEntry,
  buildNote,
  createPhone,
  rezipFile,
  SAMPLE_RECORDS,
  TIMESTAMP,
} from '../../test/backupFixtures';
import {buildOwnRecipe, buildRecipe} from '../../test/recipeFixtures';
import {importCatalog} from '../database/catalogImport';
import {queryRecipes} from '../database/search/queryRecipes';
import type {PersonalRecords} from '../domain/backup/personalRecords';
import {erasePersonalData} from './erasePersonalData';

const OWN_RECIPE = buildOwnRecipe({photoPath: 'photos/own.jpg'});
const buildOwnRecipes = (ids: string[]) => ids.map((id) => buildOwnRecipe({id, name: `Recette ${id}`}));

/** Restores twice, and proves that the second time changes nothing. */
const restoreBackupTwice = async (phoneRecords: Partial<PersonalRecords>, file: Uint8Array, photoText?: string) => {
  const phone = await createPhone(phoneRecords, photoText);
  const report = await phone.restoreFile(file);
  const state = await phone.readState();
  await phone.restoreFile(file);
  expect(await phone.readState()).toEqual(state);
  return {...phone, ...state, report};
};

it('restores on a fresh install, with photos and an unknown unit identical', async () => {
  const {recipes, photos, files} = await restoreBackupTwice({}, await buildBackupFile());

  expect(recipes[0]).toMatchObject({
    photoPath: 'photos/own.jpg',
    ingredients: [{quantity: 2, quantityMax: null, unit: 'tongolos', name: 'maïs'}],
  });
  expect(photos['photos/own.jpg']).toBe('Photo at photos/own.jpg');
  expect(files.paths).toEqual(['catalog/gboma.webp', 'photos/draft.jpg', 'photos/own.jpg']);
});

it('restores more recipes than one batch', async () => {
  const ids = Array.from({length: 501}, (_, index) => `${index}`);

  const {recipes} = await restoreBackupTwice({}, await buildBackupFile({recipes: buildOwnRecipes(ids)}));

  expect(recipes.map(({id}) => id)).toEqual(ids);
});

it('makes a restored recipe searchable', async () => {
  const {database} = await restoreBackupTwice({}, await buildBackupFile());

  const search = {
    query: 'mais',
    searchMode: 'ingredient',
    sortOrder: 'name',
    filters: {},
    limit: 5,
    offset: 0,
  } as const;

  expect((await queryRecipes(database, search)).recipes).toMatchObject([{id: 'own-recipe'}]);
});

it('gives exactly 3 recipes after backing up 3 and deleting 1', async () => {
  const phone = await createPhone({recipes: buildOwnRecipes(['a', 'b', 'c'])});
  const file = await phone.exportFile();
  await phone.database.run("DELETE FROM recipes WHERE id = 'b'");

  await phone.restoreFile(file);

  expect((await phone.readState()).recipes.map(({id}) => id)).toEqual(['a', 'c', 'b']);
});

it('brings back an archived favorite, with its note and picture, after Delete all', async () => {
  const phone = await createPhone(SAMPLE_RECORDS);
  const file = await phone.exportFile();
  await erasePersonalData(phone, () => undefined);

  await phone.restoreFile(file);

  expect(await phone.readState()).toMatchObject({
    recipes: [{id: 'own-recipe'}, {id: 'gboma-dessi', archivedAt: TIMESTAMP, photoPath: 'catalog/gboma.webp'}],
    favorites: [{recipeId: 'gboma-dessi'}],
    notes: [{recipeId: 'gboma-dessi', text: 'Moins de sel'}],
    photos: {'catalog/gboma.webp': 'Photo at catalog/gboma.webp'},
  });
});

describe('a copy of a catalog recipe', () => {
  const records = {recipes: [buildRecipe({name: 'Ancien nom'})], notes: [buildNote('Bon', 'gboma-dessi')]};

  it('is archived until the catalog replaces it', async () => {
    const {recipes, database, readState} = await restoreBackupTwice({}, await buildBackupFile(records));

    await importCatalog(database, buildSampleCatalog());

    expect(recipes).toMatchObject([{name: 'Ancien nom', archivedAt: expect.any(String)}]);
    expect(await readState()).toMatchObject({recipes: [{name: 'Gboma dessi', archivedAt: null}], notes: records.notes});
  });

  it('never replaces the recipe of the phone', async () => {
    const {recipes} = await restoreBackupTwice({recipes: [buildRecipe()]}, await buildBackupFile(records));

    expect(recipes).toMatchObject([{name: 'Gboma dessi', archivedAt: null}]);
  });
});

describe('a recipe that differs', () => {
  it('is kept in both versions, each with its own photo file and note', async () => {
    const file = await buildBackupFile({recipes: [OWN_RECIPE], notes: [buildNote('Avant')]});

    const result = await restoreBackupTwice(
      {recipes: [{...OWN_RECIPE, servings: 8}], notes: [buildNote('Après')]},
      file,
    );

    expect(result).toMatchObject({
      recipes: [
        {id: 'own-recipe', servings: 8, photoPath: 'photos/own.jpg'},
        {id: 'own-recipe~2', servings: 4, photoPath: 'photos/2-own.jpg'},
      ],
      notes: [buildNote('Après'), buildNote('Avant', 'own-recipe~2')],
      report: {duplicatedRecipeNames: ['Sauce de maman']},
    });
  });

  it('is kept in both versions when only the photo differs, and no file is overwritten', async () => {
    const {photos} = await restoreBackupTwice(
      {recipes: [OWN_RECIPE]},
      await buildBackupFile({recipes: [OWN_RECIPE]}),
      'Other at ',
    );

    expect(photos).toEqual({
      'photos/own.jpg': 'Other at photos/own.jpg',
      'photos/2-own.jpg': 'Photo at photos/own.jpg',
    });
  });

  it('does not multiply when two phones exchange backups', async () => {
    const firstPhone = await createPhone({recipes: [OWN_RECIPE], notes: [buildNote('Bon')]});
    const secondPhone = await restoreBackupTwice(
      {recipes: [{...OWN_RECIPE, servings: 8}]},
      await firstPhone.exportFile(),
    );

    await firstPhone.restoreFile(await secondPhone.exportFile());

    expect(await firstPhone.readState()).toMatchObject({
      recipes: [{servings: 4}, {servings: 8}],
      notes: [{text: 'Bon'}],
    });
  });
});

it('overwrites no unrelated file that has the name of a photo', async () => {
  const phone = await createPhone();
  await phone.files.writeBytes('catalog/gboma.webp', strToU8('Another picture'));

  await phone.restoreFile(await buildBackupFile());

  expect(await phone.files.readText('catalog/gboma.webp')).toBe('Another picture');
  expect((await phone.readState()).recipes[1]?.photoPath).toBe('catalog/2-gboma.webp');
});

it('restores a recipe without the photo that was removed from the file, and reports it', async () => {
  const file = rezipFile(await buildBackupFile(), ({'photos/own.jpg': _photo, ...entries}) => entries);

  const {recipes, report} = await restoreBackupTwice({}, file);

  expect([recipes[0]?.photoPath, report.missingPhotoCount]).toEqual([null, 1]);
});

it.each([
  ['another draft', {drafts: [buildDraft('Moyo')]}, ['new-recipe', 'new-recipe~2']],
  ['the recipe saved from it', {recipes: buildOwnRecipes(['new-recipe'])}, ['new-recipe~2']],
  ['the same draft', {drafts: [buildDraft('Mo')]}, ['new-recipe']],
])('keeps a draft when the phone has %s', async (_description, phoneRecords, expectedIds) => {
  const {drafts} = await restoreBackupTwice(phoneRecords, await buildBackupFile({drafts: [buildDraft('Mo')]}));

  expect(drafts.map(({recipeId}) => recipeId)).toEqual(expectedIds);
  expect(drafts.at(-1)?.form.name).toBe('Mo');
});

it.each([
  ['appends a different note', 'Pas de sel', 'sel', 'Pas de sel\n\nsel'],
  ['keeps an equal note', 'Bon\n', 'Bon', 'Bon\n'],
  ['adds only the new lines of a longer note', 'Bon', 'Bon\n\nTrès bon', 'Bon\n\nTrès bon'],
  ['appends up to 2,000 code points', '🌶'.repeat(1995), 'Bon', `${'🌶'.repeat(1995)}\n\nBon`],
])('%s', async (_description, phoneText, backupText, expected) => {
  const file = await buildBackupFile({recipes: [OWN_RECIPE], notes: [buildNote(backupText)]});

  const {notes, report} = await restoreBackupTwice({recipes: [OWN_RECIPE], notes: [buildNote(phoneText)]}, file);

  expect([notes[0]?.text, report.oversizeNotes]).toEqual([expected, []]);
});

it('reports the text of a note that does not fit', async () => {
  const phoneNotes = [buildNote('a'.repeat(1996))];
  const file = await buildBackupFile({recipes: [OWN_RECIPE], notes: [buildNote('Bon')]});

  const {notes, report} = await restoreBackupTwice({recipes: [OWN_RECIPE], notes: phoneNotes}, file);

  expect(notes).toEqual(phoneNotes);
  expect(report.oversizeNotes).toEqual([{recipeName: 'Sauce de maman', text: 'Bon'}]);
});

it('fills a slot up to 3 distinct recipes, and reports the entry that it skips', async () => {
  const recipes = buildOwnRecipes(['a', 'b', 'c', 'd']);
  const backupEntries = [{...buildLunchEntry('a'), id: 'other'}, buildLunchEntry('d', 2), buildLunchEntry('c', 1)];
  const file = await buildBackupFile({recipes, planEntries: backupEntries});

  const result = await restoreBackupTwice(
    {recipes, planEntries: [buildLunchEntry('a'), buildLunchEntry('b', 1)]},
    file,
  );

  expect(result.planEntries).toEqual([buildLunchEntry('a'), buildLunchEntry('b', 1), buildLunchEntry('c', 2)]);
  expect(result.report.skippedPlanEntries).toEqual([{date: '2027-01-11', slot: 'lunch', recipeName: 'Recette d'}]);
});

it('unites shopping items, without repeating a name within a week', async () => {
  const item = {weekStart: '2027-01-11', isChecked: false, createdAt: TIMESTAMP};
  const phoneItems = [
    {...item, id: 'a', name: 'savon'},
    {...item, id: 'b', name: 'Gaz'},
  ];
  const newItems = [
    {...item, id: 'c', name: 'Charbon'},
    {...item, id: 'd', name: 'Gaz', weekStart: '2027-01-18'},
  ];
  const file = await buildBackupFile({shoppingItems: [{...item, id: 'e', name: 'Savon'}, ...newItems]});

  const {shoppingItems} = await restoreBackupTwice({shoppingItems: phoneItems}, file);

  expect(shoppingItems).toEqual([...phoneItems, ...newItems]);
});
