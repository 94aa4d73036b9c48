import {buildRecipeWithIngredients, openSearchDatabase} from '../../../test/searchFixtures';
import {completeIngredient} from './completeIngredient';

const RECIPES = [
  buildRecipeWithIngredients('Moyo', ['tomates', 'piments verts', 'poudre de piment']),
  buildRecipeWithIngredients('Dja', ['tomate', 'piments verts', 'poudre de piment']),
  buildRecipeWithIngredients('Ata', ['piment vert', 'poudre de piment', 'épinards']),
  buildRecipeWithIngredients('Pintade', ['pintade', 'poudre de piment']),
];

describe('completeIngredient', () => {
  it.each([
    ['pi', ['piments verts', 'pintade', 'poudre de piment']],
    ['piments v', ['piments verts']],
    ['EPI', ['épinards']],
    ['tomate, pi', ['piments verts', 'poudre de piment']],
    ['piment vert, pi', ['poudre de piment']],
    ['tomates', []],
    ['tomate, ', []],
    ['%', []],
  ])('completes "%s" with %j', async (query, expectedNames) => {
    const completions = await completeIngredient(await openSearchDatabase(RECIPES), {query, filters: {}});

    expect(completions.map(({name}) => name)).toEqual(expectedNames);
  });

  it('keeps the earlier terms as typed', async () => {
    const completions = await completeIngredient(await openSearchDatabase(RECIPES), {
      query: 'Tomate,,pou',
      filters: {},
    });

    expect(completions).toEqual([{name: 'poudre de piment', query: 'Tomate, poudre de piment'}]);
  });

  it('offers only ingredients of the filtered recipes', async () => {
    const database = await openSearchDatabase(RECIPES, ['Moyo']);

    expect(await completeIngredient(database, {query: 'pin', filters: {favoritesOnly: true}})).toEqual([]);
  });
});
