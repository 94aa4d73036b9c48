import {
  buildNamedRecipe,
  buildRecipeWithIngredients,
  buildSearchRequest,
  openSearchDatabase,
  queryRecipeIds,
} from '../../../test/searchFixtures';
import {SEARCH_MODES} from '../../domain/search/search';
import {queryRecipes} from './queryRecipes';

describe('Name mode', () => {
  it.each([
    ['gboma', 'Gboma dessi'],
    ['ablo mais', 'Àblo maïs'],
    ['amiwo', 'Amiwɔ̌'],
    ['doko', 'Ɖoko'],
    ['yεkε', 'Yɛkɛyɛkɛ̀'],
    ['wassa wassa', 'Wassa-wassa'],
    ['sauce arachide', "Sauce d'arachide"],
    ['  ARACHIDE   sauce ', "Sauce d'arachide"],
    ['brochette escargot', 'Brochettes d’escargots'],
    ['poissons frits', 'Poisson frit'],
    ['poissons fr', 'Poisson frit'],
  ])('finds with "%s" the recipe "%s"', async (query, name) => {
    const database = await openSearchDatabase([buildNamedRecipe(name), buildNamedRecipe('Yassa')]);

    expect(await queryRecipeIds(database, {query})).toEqual([name]);
  });

  it.each(['rouge djewo', 'amiwo rouge'])('does not combine two names for "%s"', async (query) => {
    const database = await openSearchDatabase([buildNamedRecipe('Amiwo', {aliases: ['Djèwo', 'Pâte rouge']})]);

    expect(await queryRecipeIds(database, {query})).toEqual([]);
  });

  it.each([
    ['rouges pate', 'Pâte rouge'],
    ['djewo', 'Djèwo'],
    ['wo', null],
  ])('gives for "%s" the alias %s as the reason', async (query, alias) => {
    const database = await openSearchDatabase([buildNamedRecipe('Amiwo', {aliases: ['Djèwo', 'Pâte rouge']})]);

    const {recipes} = await queryRecipes(database, buildSearchRequest({query}));

    expect(recipes[0]?.matchReason.alias).toBe(alias);
  });
});

describe('Ingredient mode', () => {
  it.each([
    ['boeuf', 'pied de bœuf'],
    ['tomates', 'tomate'],
    ['tomate', 'tomates'],
    ['pâte d’arachide', "pâte d'arachide"],
    ['ail', 'volaille'],
    ['piment vert', 'piments verts'],
    ['piments verts', 'piment vert'],
    ['piments ve', 'piment vert'],
    ['piment ve', 'piments verts'],
    ['feuilles de gboma', 'feuille de gboma'],
    ['bocaux', 'bocal de cornichons'],
    ['bay leaves', 'bay leaf'],
  ])('finds with "%s" the ingredient "%s"', async (query, ingredientName) => {
    const database = await openSearchDatabase([
      buildRecipeWithIngredients('Moyo', [ingredientName]),
      buildRecipeWithIngredients('Riz', ['riz']),
    ]);

    expect(await queryRecipeIds(database, {query, searchMode: 'ingredient'})).toEqual(['Moyo']);
  });

  it.each([
    ['pois', ['poivre']],
    ['noix', ['noisette']],
    ['œufs', ['bœuf']],
    ['huile rouge', ['huile', 'rouge de palme']],
  ])('does not find with "%s" the ingredients %j', async (query, ingredientNames) => {
    const database = await openSearchDatabase([buildRecipeWithIngredients('Moyo', ingredientNames)]);

    expect(await queryRecipeIds(database, {query, searchMode: 'ingredient'})).toEqual([]);
  });

  it.each(['tomate, piment', 'tomate,, piment ,', 'piment\ntomates', 'tomate ; piment', 'tomate, piment,'.repeat(500)])(
    'requires both terms of query %#',
    async (query) => {
      const database = await openSearchDatabase([
        buildRecipeWithIngredients('Moyo', ['tomates', 'sel', 'piment vert']),
        buildRecipeWithIngredients('Dja', ['tomates']),
        buildRecipeWithIngredients('Shito', ['piments']),
      ]);

      const {recipes} = await queryRecipes(database, buildSearchRequest({query, searchMode: 'ingredient'}));

      expect(recipes).toMatchObject([{id: 'Moyo', matchReason: {ingredientNames: ['tomates', 'piment vert']}}]);
    },
  );
});

describe('Craving mode', () => {
  it('finds any matched tag and gives the tags as the reason', async () => {
    const database = await openSearchDatabase([
      buildNamedRecipe('Ata', {moodTags: ['spicy', 'crispy']}),
      buildNamedRecipe('Moyo', {moodTags: ['light', 'spicy']}),
      buildNamedRecipe('Riz', {moodTags: ['mild']}),
    ]);

    const {recipes} = await queryRecipes(database, buildSearchRequest({query: 'Épicé, Léger', searchMode: 'craving'}));

    expect(recipes).toMatchObject([
      {id: 'Moyo', matchReason: {moodTags: ['spicy', 'light']}},
      {id: 'Ata', matchReason: {moodTags: ['spicy']}},
    ]);
  });
});

describe.each(SEARCH_MODES)('any text in %s mode', (searchMode) => {
  const buildTerms = (termCount: number) =>
    Array.from({length: termCount}, (_, index) => `mot${index}s longs`).join(',');

  it.each([
    ['%', '%'],
    ["'; --", "'; --"],
    ['separators', '_ | , "'],
    ['a NUL and a lone surrogate', '\0\ud83c'],
    ['one very long word', 'z'.repeat(200_000)],
    ['99 terms', buildTerms(99)],
    ['20,000 terms', buildTerms(20_000)],
  ])('gives no result and no error for %s', async (_, query) => {
    const database = await openSearchDatabase([buildNamedRecipe('Moyo', {moodTags: ['spicy']})]);

    expect(await queryRecipes(database, buildSearchRequest({query, searchMode}))).toEqual({recipes: [], totalCount: 0});
  });

  it('lists everything for a blank query', async () => {
    const database = await openSearchDatabase([buildNamedRecipe('Moyo'), buildNamedRecipe('Ata')]);

    expect(await queryRecipeIds(database, {query: '  ', searchMode})).toEqual(['Ata', 'Moyo']);
  });
});
