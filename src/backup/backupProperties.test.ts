import fc from 'fast-check';
import {buildDraft, buildNote, buildRecords, createPhone, TIMESTAMP} from '../../test/backupFixtures';
import {buildOwnRecipe} from '../../test/recipeFixtures';
import {MEAL_SLOTS} from '../domain/plan/planEntry';
import {MOOD_TAGS, RECIPE_SOURCES} from '../domain/recipe/recipe';
import {erasePersonalData} from './erasePersonalData';

const PARAMETERS = {seed: 2027, numRuns: 40};
// Few ids, so that two generated phones often hold different content under the same one.
const idArbitrary = fc.constantFrom('a', 'b', 'c', 'a~2', "'; --");
const textArbitrary = fc
  .oneof(fc.string({unit: 'grapheme', minLength: 1}), fc.constantFrom('Amiwɔ̌', '"\\%_', '1\n2', 'null', '12', '[1]'))
  .filter((text) => text.trim() !== '');
const quantityArbitrary = fc.option(fc.oneof(fc.constantFrom(1 / 3, 0.1), fc.integer({min: 1, max: 5000})));

const recipeArbitrary = fc.record({
  id: idArbitrary,
  source: fc.constantFrom(...RECIPE_SOURCES),
  name: textArbitrary,
  description: fc.option(textArbitrary),
  moodTags: fc.subarray([...MOOD_TAGS]),
  prepMin: fc.nat(1440),
  ingredients: fc.array(
    fc.record({
      quantity: quantityArbitrary,
      quantityMax: quantityArbitrary,
      unit: fc.option(textArbitrary),
      name: textArbitrary,
    }),
    {minLength: 1, maxLength: 3},
  ),
  steps: fc.uniqueArray(
    fc.record({id: idArbitrary, text: textArbitrary, timerMin: fc.option(fc.integer({min: 1, max: 600}))}),
    {minLength: 1, maxLength: 3, selector: ({id}) => id},
  ),
});

const seedArbitrary = fc.record({
  recipe: recipeArbitrary,
  hasPhoto: fc.boolean(),
  noteText: fc.option(textArbitrary),
  draftName: fc.option(textArbitrary, {freq: 2}),
  slot: fc.constantFrom(...MEAL_SLOTS),
  itemName: textArbitrary,
});

const recordsArbitrary = fc
  .uniqueArray(seedArbitrary, {maxLength: 3, selector: ({recipe}) => recipe.id})
  .map((seeds) => {
    const owners = seeds.map((seed, index) => {
      const isCatalog = seed.recipe.source === 'catalog';
      const photoPath = seed.hasPhoto ? `${isCatalog ? 'catalog' : 'photos'}/${index}.jpg` : null;
      return {...seed, isCatalog, photoPath, recipeId: isCatalog ? `catalog-${seed.recipe.id}` : seed.recipe.id};
    });
    const weekStart = '2027-01-11';
    return buildRecords({
      recipes: owners.map(({recipe, recipeId: id, photoPath, isCatalog}) =>
        buildOwnRecipe({...recipe, id, photoPath, archivedAt: isCatalog ? TIMESTAMP : null}),
      ),
      drafts: owners.flatMap(({draftName, recipeId, photoPath, isCatalog}) =>
        draftName === null || isCatalog ? [] : buildDraft(draftName, {recipeId, photoPath}),
      ),
      notes: owners.flatMap(({noteText, recipeId}) => (noteText === null ? [] : buildNote(noteText, recipeId))),
      favorites: owners.map(({recipeId}) => ({recipeId, createdAt: TIMESTAMP})),
      planEntries: owners.map(({recipeId, slot}, position) => ({
        id: `${slot}-${recipeId}`,
        date: weekStart,
        slot,
        position,
        recipeId,
        servings: 6,
      })),
      shoppingItems: owners.map(({recipeId: id, itemName: name, hasPhoto: isChecked}) => ({
        id,
        weekStart,
        name,
        isChecked,
        createdAt: TIMESTAMP,
      })),
      shoppingChecks: owners.map(({recipeId: lineKey}) => ({weekStart, lineKey, checkedAmounts: {g: 1 / 3}})),
    });
  });

it('gives back the same data after backup, Delete all and restore', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const phone = await createPhone(records);
      const expected = await phone.readState();
      const file = await phone.exportFile();
      await erasePersonalData(phone, () => undefined);
      expect(await phone.readState()).toEqual({...buildRecords(), photos: {}});

      await phone.restoreFile(file);

      expect(await phone.readState()).toEqual(expected);
    }),
    PARAMETERS,
  ));

it('keeps everything on the phone, and changes nothing the second time', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (phoneRecords, backupRecords) => {
      const file = await (await createPhone(backupRecords, 'Backup photo at ')).exportFile();
      const phone = await createPhone(phoneRecords);
      const oldState = await phone.readState();

      await phone.restoreFile(file);
      const newState = await phone.readState();
      await phone.restoreFile(file);

      expect(newState).toMatchObject({
        recipes: expect.arrayContaining(oldState.recipes),
        drafts: expect.arrayContaining(oldState.drafts),
        planEntries: expect.arrayContaining(oldState.planEntries),
        notes: expect.arrayContaining(
          oldState.notes.map(({recipeId, text}) =>
            expect.objectContaining({recipeId, text: expect.stringContaining(text)}),
          ),
        ),
        photos: oldState.photos,
      });
      expect(await phone.readState()).toEqual(newState);
    }),
    PARAMETERS,
  ));
