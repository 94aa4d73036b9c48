import {completeIngredient} from '../../database/search/completeIngredient';
import {countFilterOptions} from '../../database/search/countFilterOptions';
import {countRecipes} from '../../database/search/countRecipes';
import {queryRecipes} from '../../database/search/queryRecipes';
import {suggestSearches} from '../../database/search/suggestSearches';
import {parseQuery} from '../../domain/search/parseQuery';
import type {
  FilterCounts,
  IngredientCompletion,
  Search,
  SearchCriteria,
  SearchPage,
  SearchSuggestions,
} from '../../domain/search/search';
import {baseApi, createQueryFn} from './baseApi';

const PAGE_SIZE = 30;

/** A page names its search, because it stays on display while the next search runs. */
interface ResultPage extends SearchPage {
  search: Search;
}

// Each pause in typing creates a cache entry, so an entry is dropped with its last subscriber.
const SEARCH_CACHE_OPTIONS = {keepUnusedDataFor: 0, providesTags: ['Recipe', 'Favorite']} as const;

export const {
  useSearchRecipesInfiniteQuery,
  useGetFilterCountsQuery,
  useGetIngredientCompletionsQuery,
  useGetSearchSuggestionsQuery,
  useGetRecipeCountQuery,
} = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    searchRecipes: builder.infiniteQuery<ResultPage, Search, number>({
      ...SEARCH_CACHE_OPTIONS,
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({totalCount}, _pages, offset) =>
          offset + PAGE_SIZE < totalCount ? offset + PAGE_SIZE : undefined,
      },
      queryFn: createQueryFn(async ({database}, {queryArg: search, pageParam: offset}) => ({
        ...(await queryRecipes(database, {...search, limit: PAGE_SIZE, offset})),
        search,
      })),
      providesTags: (_result, _error, {filters}) => (filters.favoritesOnly ? ['Recipe', 'Favorite'] : ['Recipe']),
    }),
    getFilterCounts: builder.query<FilterCounts, SearchCriteria>({
      ...SEARCH_CACHE_OPTIONS,
      queryFn: createQueryFn(({database}, criteria) => countFilterOptions(database, criteria)),
    }),
    getIngredientCompletions: builder.query<IngredientCompletion[], Omit<SearchCriteria, 'searchMode'>>({
      ...SEARCH_CACHE_OPTIONS,
      queryFn: createQueryFn(({database}, criteria) => completeIngredient(database, criteria)),
    }),
    getSearchSuggestions: builder.query<SearchSuggestions, SearchCriteria>({
      ...SEARCH_CACHE_OPTIONS,
      queryFn: createQueryFn(({database}, criteria) => suggestSearches(database, criteria)),
    }),
    getRecipeCount: builder.query<number, void>({
      queryFn: createQueryFn(({database}) => countRecipes(database, parseQuery('', 'name'), {})),
      providesTags: ['Recipe'],
    }),
  }),
});
