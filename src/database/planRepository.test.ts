import {randomUUID} from 'node:crypto';
import {openTestDatabase} from '../../test/openTestDatabase';
import {buildPlanEntry, MONDAY, MONDAY_LUNCH, planMondayLunch} from '../../test/planFixtures';
import {buildRecipe, insertRecipes} from '../../test/recipeFixtures';
import type {Database} from './database';
import {insertFavorite} from './favoriteRepository';
import {listCandidates} from './planCandidateRepository';
import {
  addPlanEntry,
  copyPreviousWeek,
  deletePlanEntry,
  fillEmptySlots,
  insertPlanEntries,
  movePlanEntry,
  readWeekPlan,
  reorderPlanEntries,
} from './planRepository';

const NEXT_MONDAY = '2027-01-18';
const NEW_ENTRY = {id: 'new', ...MONDAY_LUNCH, recipeId: 'gboma-dessi', servings: null};

let database: Database;

const listRecipeIds = async (weekStart = MONDAY) =>
  (await readWeekPlan(database, weekStart)).dishes.map(({recipeId}) => recipeId);

beforeEach(async () => {
  database = await openTestDatabase();
  await insertRecipes(database, [buildRecipe({servings: 6})]);
});

describe('readWeekPlan', () => {
  it('returns the week only, lunch before dinner', async () => {
    const entries = [
      buildPlanEntry({date: '2027-01-10'}),
      buildPlanEntry({slot: 'dinner'}),
      buildPlanEntry({slot: 'lunch'}),
      buildPlanEntry({date: NEXT_MONDAY}),
    ];
    await insertPlanEntries(database, entries);

    expect((await readWeekPlan(database, MONDAY)).dishes).toMatchObject([entries[2], entries[1]]);
  });

  it.each([
    {plannedDates: [MONDAY], canCopyPreviousWeek: true},
    {plannedDates: [MONDAY, NEXT_MONDAY], canCopyPreviousWeek: false},
    {plannedDates: ['2027-01-10'], canCopyPreviousWeek: false},
  ])('has canCopyPreviousWeek $canCopyPreviousWeek with $plannedDates', async ({plannedDates, canCopyPreviousWeek}) => {
    await insertPlanEntries(
      database,
      plannedDates.map((date) => buildPlanEntry({date})),
    );

    expect(await readWeekPlan(database, NEXT_MONDAY)).toMatchObject({canCopyPreviousWeek});
  });
});

describe('addPlanEntry', () => {
  it('appends the entry, at the servings of its recipe by default', async () => {
    await planMondayLunch(database, ['Ablo']);

    await addPlanEntry(database, NEW_ENTRY);

    expect((await readWeekPlan(database, MONDAY)).dishes).toMatchObject([{id: 'Ablo'}, {id: 'new', servings: 6}]);
  });

  it('gives the last free position to one of two concurrent calls', async () => {
    await planMondayLunch(database, ['Ablo', 'Moyo']);
    await insertRecipes(database, [buildRecipe({id: 'atassi'})]);

    const results = await Promise.all([
      addPlanEntry(database, NEW_ENTRY),
      addPlanEntry(database, {...NEW_ENTRY, id: 'other', recipeId: 'atassi'}),
    ]);

    expect(results).toEqual([{status: 'placed'}, {status: 'slotFull'}]);
  });

  it('refuses a recipe that the slot already has', async () => {
    await addPlanEntry(database, NEW_ENTRY);

    expect(await addPlanEntry(database, {...NEW_ENTRY, id: 'other'})).toEqual({status: 'alreadyPlanned'});
  });

  it('restores a removed entry at its position, even after another entry took it', async () => {
    await planMondayLunch(database, ['Ablo', 'Moyo']);
    await deletePlanEntry(database, 'Moyo');
    await addPlanEntry(database, NEW_ENTRY);

    await addPlanEntry(database, buildPlanEntry({recipeId: 'Moyo', position: 1}));

    expect(await listRecipeIds()).toEqual(['Ablo', 'Moyo', 'gboma-dessi']);
  });
});

describe('movePlanEntry', () => {
  it.each([
    {slotRecipes: ['Ablo'], status: 'placed', slot: 'lunch'},
    {slotRecipes: ['Ablo', 'Moyo', 'Piron'], status: 'slotFull', slot: 'dinner'},
  ])('returns $status for a slot with $slotRecipes', async ({slotRecipes, status, slot}) => {
    const entry = buildPlanEntry({slot: 'dinner'});
    await planMondayLunch(database, slotRecipes);
    await insertPlanEntries(database, [entry]);

    const result = await movePlanEntry(database, entry, MONDAY_LUNCH);

    expect(result).toEqual({status});
    expect((await readWeekPlan(database, MONDAY)).dishes.at(-1)).toMatchObject({id: entry.id, slot});
  });
});

describe('reorderPlanEntries', () => {
  it('stores the given order', async () => {
    await planMondayLunch(database, ['Ablo', 'Moyo', 'Piron']);

    await reorderPlanEntries(database, ['Piron', 'Ablo', 'Moyo']);

    expect(await listRecipeIds()).toEqual(['Piron', 'Ablo', 'Moyo']);
  });
});

describe('copyPreviousWeek', () => {
  it('copies once for two concurrent calls, and keeps the source week', async () => {
    await planMondayLunch(database, ['Moyo', 'Ablo']);

    await Promise.all([1, 2].map(() => copyPreviousWeek(database, NEXT_MONDAY, randomUUID)));

    expect(await listRecipeIds(NEXT_MONDAY)).toEqual(['Moyo', 'Ablo']);
    expect(await listRecipeIds(MONDAY)).toEqual(['Moyo', 'Ablo']);
  });
});

describe('fillEmptySlots', () => {
  it('skips a slot that is no longer empty', async () => {
    await planMondayLunch(database, ['Ablo']);

    await fillEmptySlots(database, MONDAY, [buildPlanEntry({slot: 'lunch'}), buildPlanEntry({slot: 'dinner'})]);

    expect((await readWeekPlan(database, MONDAY)).dishes).toMatchObject([{recipeId: 'Ablo'}, {slot: 'dinner'}]);
  });
});

describe('listCandidates', () => {
  it('marks favorites, and leaves out archived recipes and drinks', async () => {
    await insertRecipes(database, [
      buildRecipe({id: 'archived', archivedAt: '2027-01-02T00:00:00.000Z'}),
      buildRecipe({id: 'bissap', course: 'drink'}),
    ]);
    await insertFavorite(database, {recipeId: 'gboma-dessi', createdAt: '2027-01-02T00:00:00.000Z'});

    expect(await listCandidates(database)).toMatchObject([{id: 'gboma-dessi', isFavorite: true, isBeninese: true}]);
  });
});
