import {openTestDatabase} from '../../test/openTestDatabase';
import {buildPlanEntry, MONDAY} from '../../test/planFixtures';
import {buildRecipe, insertRecipes} from '../../test/recipeFixtures';
import type {ShoppingItem} from '../domain/shopping/shoppingList';
import type {Database} from './database';
import {insertPlanEntries} from './planRepository';
import {readShoppingRecords, saveShoppingItem, setLineChecked} from './shoppingRepository';

const ITEM: ShoppingItem = {
  id: 'item',
  weekStart: MONDAY,
  name: 'Savon "noir" \'); --',
  isChecked: true,
  createdAt: '2027-01-11T08:00:00.000Z',
};
const CHECK = {weekStart: MONDAY, lineKey: 'tomate', totals: {'': 4}, isChecked: true};

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await insertRecipes(database, [buildRecipe()]);
  await insertPlanEntries(database, [buildPlanEntry({date: '2027-01-17', servings: 6})]);
  await saveShoppingItem(database, ITEM);
  await setLineChecked(database, CHECK);
});

describe('the shopping repository', () => {
  it('reads the planned ingredients, checks and items of a week', async () => {
    expect(await readShoppingRecords(database, MONDAY)).toMatchObject({
      ingredients: [
        {name: 'feuilles de gboma', quantity: 500, unit: 'g', recipeServings: 4, plannedServings: 6},
        {name: 'tomates', recipeName: 'Gboma dessi'},
        {name: 'sel', quantity: null},
      ],
      checks: [{lineKey: 'tomate', totals: {'': 4}}],
      items: [ITEM],
    });
  });

  it('keeps weeks apart', async () => {
    expect(await readShoppingRecords(database, '2027-01-18')).toEqual({ingredients: [], checks: [], items: []});
  });

  it.each([
    {change: {totals: {'': 9}}, expectedChecks: [{lineKey: 'tomate', totals: {'': 9}}]},
    {change: {isChecked: false}, expectedChecks: []},
  ])('applies $change to a checked line', async ({change, expectedChecks}) => {
    await setLineChecked(database, {...CHECK, ...change});

    expect((await readShoppingRecords(database, MONDAY)).checks).toEqual(expectedChecks);
  });

  it('unchecks an item that is added again, instead of repeating it', async () => {
    await saveShoppingItem(database, {...ITEM, id: 'other', isChecked: false});

    expect((await readShoppingRecords(database, MONDAY)).items).toEqual([{...ITEM, isChecked: false}]);
  });
});
