import fc from 'fast-check';
import {scanRecipeIds} from '../../../test/plainSearch';
import {buildIngredient, buildRecipe} from '../../../test/recipeFixtures';
import {openSearchDatabase} from '../../../test/searchFixtures';
import {BENIN, CATEGORIES, DIFFICULTIES, MOOD_TAGS, RECIPE_SOURCES} from '../../domain/recipe/recipe';
import {MAX_TOTAL_MIN_OPTIONS, SEARCH_MODES, SORT_ORDERS, SOURCE_FILTERS} from '../../domain/search/search';
import type {SearchFilters} from '../../domain/search/search';
import {countFilterOptions} from './countFilterOptions';
import {queryRecipes} from './queryRecipes';

const SEED = 20_270_110;
// Words that contain one another, differ in number or accent, or are also cravings.
const WORDS = `tomate Tomates piment piments vert verts pois poivre poisson noix noisette ail volaille œuf œufs bœuf
  d’arachide Amiwɔ̌ amiwo bocal bocaux fumé fumées épicé doux léger`.split(/\s+/);

const wordArbitrary = fc.constantFrom(...WORDS);
const phraseArbitrary = fc.array(wordArbitrary, {minLength: 1, maxLength: 3}).map((words) => words.join(' '));

const RECIPES = fc
  .sample(
    fc.record({
      name: phraseArbitrary,
      aliases: fc.array(phraseArbitrary, {maxLength: 2}),
      ingredients: fc.array(
        phraseArbitrary.map((name) => buildIngredient({name})),
        {minLength: 1, maxLength: 6},
      ),
      moodTags: fc.subarray([...MOOD_TAGS], {maxLength: 5}),
      category: fc.constantFrom(...CATEGORIES),
      difficulty: fc.constantFrom(...DIFFICULTIES),
      source: fc.constantFrom(...RECIPE_SOURCES),
      country: fc.constantFrom(BENIN, 'Togo', null),
      cookMin: fc.constantFrom(0, 15, 30, 45, 200),
      archivedAt: fc.constantFrom(null, null, null, null, '2027-01-02T00:00:00.000Z'),
    }),
    {seed: SEED, numRuns: 120, unbiased: true},
  )
  .map((fields, index) => buildRecipe({...fields, id: `recipe-${index}`}));
const FAVORITE_IDS = RECIPES.filter((_, index) => index % 2 === 0).map(({id}) => id);

const termArbitrary = fc.oneof(
  wordArbitrary,
  phraseArbitrary,
  fc.constantFrom(...RECIPES.map(({name}) => name)),
  fc.tuple(phraseArbitrary, fc.nat(2), fc.nat(14)).map(([phrase, start, end]) => phrase.slice(start, end)),
);

const filtersArbitrary: fc.Arbitrary<SearchFilters> = fc.record(
  {
    categories: fc.subarray([...CATEGORIES]),
    difficulties: fc.subarray([...DIFFICULTIES]),
    maxTotalMin: fc.constantFrom(...MAX_TOTAL_MIN_OPTIONS),
    sources: fc.subarray([...SOURCE_FILTERS]),
    favoritesOnly: fc.boolean(),
  },
  {requiredKeys: []},
);

const requestArbitrary = fc.record({
  query: fc.oneof(
    {weight: 5, arbitrary: termArbitrary},
    {weight: 3, arbitrary: fc.array(termArbitrary, {maxLength: 2}).map((terms) => terms.join(', '))},
    {weight: 1, arbitrary: fc.string({unit: fc.constantFrom(...'ae %_\'"|,[\\'), maxLength: 4})},
  ),
  searchMode: fc.constantFrom(...SEARCH_MODES),
  sortOrder: fc.oneof(fc.constant('relevance' as const), fc.constantFrom(...SORT_ORDERS)),
  filters: fc.oneof(fc.constant({}), filtersArbitrary),
  limit: fc.constantFrom(0, 5, 200, 200),
  offset: fc.constantFrom(0, 0, 0, 5),
});

describe('the search SQL', () => {
  it('returns the same recipes in the same order as a plain scan', async () => {
    const database = await openSearchDatabase(RECIPES, FAVORITE_IDS);

    await fc.assert(
      fc.asyncProperty(requestArbitrary, async (request) => {
        const expectedIds = scanRecipeIds(RECIPES, FAVORITE_IDS, request);

        const {recipes, totalCount} = await queryRecipes(database, request);

        expect(recipes.map(({id}) => id)).toEqual(expectedIds.slice(request.offset, request.offset + request.limit));
        expect(totalCount).toBe(expectedIds.length);
      }),
      {seed: SEED, numRuns: 300},
    );
  });

  it('gives each filter option the count of a plain scan', async () => {
    const database = await openSearchDatabase(RECIPES, FAVORITE_IDS);

    await fc.assert(
      fc.asyncProperty(requestArbitrary, async (request) => {
        const countMatches = (option: SearchFilters) =>
          scanRecipeIds(RECIPES, FAVORITE_IDS, {...request, filters: {...request.filters, ...option}}).length;

        expect(await countFilterOptions(database, request)).toMatchObject({
          totalCount: countMatches({}),
          categories: {sauce: countMatches({categories: ['sauce']}), other: countMatches({categories: ['other']})},
          difficulties: {2: countMatches({difficulties: [2]})},
          maxTotalMin: {45: countMatches({maxTotalMin: 45})},
          sources: {catalog: countMatches({sources: ['catalog']}), mine: countMatches({sources: ['mine']})},
          favoritesOnly: countMatches({favoritesOnly: true}),
        });
      }),
      {seed: SEED, numRuns: 20},
    );
  });
});
