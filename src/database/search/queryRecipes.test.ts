import {insertRecipes} from '../../../test/recipeFixtures';
import {
  buildNamedRecipe,
  buildRecipeWithIngredients,
  buildSearchRequest,
  openSearchDatabase,
  queryRecipeIds,
} from '../../../test/searchFixtures';
import type {SearchFilters, SortOrder} from '../../domain/search/search';
import {queryRecipes} from './queryRecipes';

const RECIPES = [
  buildNamedRecipe('Yassa', {category: 'everyday', difficulty: 2, prepMin: 15, cookMin: 30}),
  buildNamedRecipe('Ébà', {country: 'Nigeria', category: 'everyday', difficulty: 1, prepMin: 5, cookMin: 5}),
  buildNamedRecipe('Moyo', {source: 'user', category: 'sauce', difficulty: 3, prepMin: 16, cookMin: 30}),
  buildNamedRecipe('Suya', {source: 'imported', category: 'grill', difficulty: 1, prepMin: 60, cookMin: 60}),
];

describe('relevance', () => {
  it('ranks exact, then prefix, then contains or alias', async () => {
    const database = await openSearchDatabase([
      buildNamedRecipe('Èba', {aliases: ['Piron']}),
      buildNamedRecipe('Gros piron'),
      buildNamedRecipe('Piron rouge'),
      buildNamedRecipe('Piron', {country: 'Togo'}),
    ]);

    expect(await queryRecipeIds(database, {query: 'piron'})).toEqual(['Piron', 'Piron rouge', 'Èba', 'Gros piron']);
  });

  it('adds half a point for a matched tag outside Craving mode', async () => {
    const database = await openSearchDatabase([
      buildNamedRecipe('Bar fumé'),
      buildNamedRecipe('Thon fumé', {moodTags: ['smoky']}),
      buildNamedRecipe('Fumé de maman'),
    ]);

    expect(await queryRecipeIds(database, {query: 'fumé'})).toEqual(['Fumé de maman', 'Thon fumé', 'Bar fumé']);
  });

  it('puts whole-word ingredient matches first among equal scores', async () => {
    const database = await openSearchDatabase([
      buildRecipeWithIngredients('Amiwo', ['volaille']),
      buildRecipeWithIngredients('Moyo', ['gousses d’ail']),
    ]);

    expect(await queryRecipeIds(database, {query: 'ail', searchMode: 'ingredient'})).toEqual(['Moyo', 'Amiwo']);
  });

  it('breaks ties by country, then name, then id', async () => {
    const database = await openSearchDatabase([
      buildNamedRecipe('Attiéké', {country: 'Côte d’Ivoire'}),
      buildNamedRecipe('Moyo', {id: 'moyo-2'}),
      buildNamedRecipe('Moyo', {id: 'moyo-1'}),
      buildNamedRecipe('Dja', {id: 'tomato-sauce'}),
    ]);

    expect(await queryRecipeIds(database)).toEqual(['tomato-sauce', 'moyo-1', 'moyo-2', 'Attiéké']);
  });
});

describe('queryRecipes', () => {
  it.each<[SortOrder, string[]]>([
    ['name', ['Ébà', 'Moyo', 'Suya', 'Yassa']],
    ['totalTime', ['Ébà', 'Yassa', 'Moyo', 'Suya']],
    ['difficulty', ['Suya', 'Ébà', 'Yassa', 'Moyo']],
  ])('sorts by %s', async (sortOrder, expectedIds) => {
    expect(await queryRecipeIds(await openSearchDatabase(RECIPES), {sortOrder})).toEqual(expectedIds);
  });

  it.each<[SearchFilters, string[]]>([
    [{categories: ['sauce', 'grill']}, ['Moyo', 'Suya']],
    [{difficulties: [2, 3]}, ['Moyo', 'Yassa']],
    [{maxTotalMin: 45}, ['Yassa', 'Ébà']],
    [{sources: ['mine']}, ['Moyo', 'Suya']],
    [{sources: ['catalog']}, ['Yassa', 'Ébà']],
    [{favoritesOnly: true}, ['Suya']],
    [{categories: ['everyday'], difficulties: [1]}, ['Ébà']],
    [{categories: [], sources: [], favoritesOnly: false}, ['Moyo', 'Suya', 'Yassa', 'Ébà']],
  ])('applies the filters %j', async (filters, expectedIds) => {
    expect(await queryRecipeIds(await openSearchDatabase(RECIPES, ['Suya']), {filters})).toEqual(expectedIds);
  });

  it.each([
    [0, ['Moyo', 'Suya', 'Yassa']],
    [3, ['Ébà']],
    [6, []],
  ])('counts every match at offset %d', async (offset, expectedIds) => {
    const page = await queryRecipes(await openSearchDatabase(RECIPES), buildSearchRequest({limit: 3, offset}));

    expect(page).toMatchObject({recipes: expectedIds.map((id) => ({id})), totalCount: 4});
  });

  it.each<SearchFilters>([{}, {favoritesOnly: true}])('leaves out an archived favorite with %j', async (filters) => {
    const database = await openSearchDatabase(RECIPES, ['Suya']);

    await database.run("UPDATE recipes SET archivedAt = '2027-01-02T00:00:00.000Z' WHERE id = 'Suya'");

    expect(await queryRecipeIds(database, {query: 'suya', filters})).toEqual([]);
  });

  it('finds an edited recipe by its new text only', async () => {
    const database = await openSearchDatabase([buildRecipeWithIngredients('Moyo', ['crabe'])]);

    await insertRecipes(database, [buildRecipeWithIngredients('Moyo', ['gombo'])]);

    expect(await queryRecipeIds(database, {query: 'gombo', searchMode: 'ingredient'})).toEqual(['Moyo']);
    expect(await queryRecipeIds(database, {query: 'crabe', searchMode: 'ingredient'})).toEqual([]);
  });
});
