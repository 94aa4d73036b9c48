import {buildNamedRecipe, buildRecipeWithIngredients, openSearchDatabase} from '../../../test/searchFixtures';
import type {SearchMode} from '../../domain/search/search';
import {suggestSearches} from './suggestSearches';

const RECIPES = [
  buildNamedRecipe('Gboma dessi', {aliases: ['Pâte verte'], moodTags: ['spicy']}),
  buildNamedRecipe('Sauce gombo'),
  buildNamedRecipe('Wassa-wassa'),
  buildRecipeWithIngredients('Moyo', ['tomate', 'piment vert', 'crabes']),
];

describe('suggestSearches', () => {
  it.each<[string, SearchMode, string]>([
    ['gbma', 'name', 'gboma'],
    ['gobma desi', 'name', 'gboma dessi'],
    ['wassawassa', 'name', 'wassa-wassa'],
    ['patte', 'name', 'pâte'],
    ['sauce gbomo', 'name', 'sauce gombo'],
    ['tomatte, pimant', 'ingredient', 'tomate, piment'],
    ['tomate piment', 'ingredient', 'tomate, piment'],
    ['tomate et piment vert', 'ingredient', 'tomate, piment vert'],
    ['tomatte crabes', 'ingredient', 'tomate, crabes'],
    ['tomatoes and crab', 'ingredient', 'tomate, crabe'],
    ['okra', 'name', 'gombo'],
    ['envie de piqant', 'craving', 'envie de piquant'],
  ])('offers for "%s" in %s mode the spelling "%s"', async (query, searchMode, expectedQuery) => {
    const {spelling} = await suggestSearches(await openSearchDatabase(RECIPES), {query, searchMode, filters: {}});

    expect(spelling).toEqual({query: expectedQuery, totalCount: 1});
  });

  it.each<[string, SearchMode]>([
    ['chicken', 'ingredient'],
    ['vegan', 'craving'],
    ['soup', 'craving'],
    [',', 'ingredient'],
  ])('offers no unrelated word for "%s" in %s mode', async (query, searchMode) => {
    const database = await openSearchDatabase([
      buildRecipeWithIngredients('Harira', ['pois chiches']),
      buildNamedRecipe('Moyo', {moodTags: ['light', 'tangy']}),
    ]);

    const {spelling} = await suggestSearches(database, {query, searchMode, filters: {}});

    expect(spelling).toBeNull();
  });

  it('offers no spelling that the filters leave without results', async () => {
    const database = await openSearchDatabase(RECIPES);

    const {spelling} = await suggestSearches(database, {query: 'gbma', searchMode: 'name', filters: {maxTotalMin: 5}});

    expect(spelling).toBeNull();
  });

  it.each([
    ['crabe', 'ingredient'],
    ['piquant', 'craving'],
  ])('offers for "%s" the %s mode', async (query, searchMode) => {
    const database = await openSearchDatabase(RECIPES);

    const {otherModes} = await suggestSearches(database, {query, searchMode: 'name', filters: {}});

    expect(otherModes).toEqual([{searchMode, totalCount: 1}]);
  });

  it.each(['xyzzy', '%', 'gbma '.repeat(10_000)])('offers nothing for query %#', async (query) => {
    const suggestions = await suggestSearches(await openSearchDatabase(RECIPES), {
      query,
      searchMode: 'name',
      filters: {},
    });

    expect(suggestions).toEqual({spelling: null, otherModes: []});
  });
});
