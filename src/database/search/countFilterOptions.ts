import {CATEGORIES, DIFFICULTIES} from '../../domain/recipe/recipe';
import {parseQuery} from '../../domain/search/parseQuery';
import {
  MAX_TOTAL_MIN_OPTIONS,
  SOURCE_FILTERS,
  type FilterCounts,
  type SearchCriteria,
  type SearchFilters,
} from '../../domain/search/search';
import type {SqlExecutor} from '../sqlConnection';
import {countRecipes} from './countRecipes';
import {buildFilterCondition, buildMatchClauses} from './matchSql';
import {buildStatement, type BindParameter} from './statement';

/** The counts of the filter sheet. All but the favorites count come from one scan. */
export const countFilterOptions = async (
  executor: SqlExecutor,
  {query: queryText, searchMode, filters}: SearchCriteria,
): Promise<FilterCounts> => {
  const query = parseQuery(queryText, searchMode);
  const buildSql = (bind: BindParameter) => {
    const buildCount = (overrides: SearchFilters) =>
      `count(*) FILTER (WHERE ${buildFilterCondition({...filters, ...overrides}, bind)})`;
    const buildCounts = <Option extends string | number>(
      options: readonly Option[],
      toFilters: (option: Option) => SearchFilters,
    ) =>
      `json_object(${options.map((option) => `${bind(String(option))}, ${buildCount(toFilters(option))}`).join(', ')})`;
    return `SELECT json_object(
        'totalCount', ${buildCount({})},
        'categories', ${buildCounts(CATEGORIES, (category) => ({categories: [category]}))},
        'difficulties', ${buildCounts(DIFFICULTIES, (difficulty) => ({difficulties: [difficulty]}))},
        'maxTotalMin', ${buildCounts(MAX_TOTAL_MIN_OPTIONS, (maxTotalMin) => ({maxTotalMin}))},
        'sources', ${buildCounts(SOURCE_FILTERS, (source) => ({sources: [source]}))}
      ) AS counts
      ${buildMatchClauses(query, {favoritesOnly: filters.favoritesOnly}, bind)}`;
  };
  const row = await executor.getFirst<{counts: string}>(...buildStatement(buildSql));
  return {
    ...(JSON.parse(row?.counts ?? '{}') as Omit<FilterCounts, 'favoritesOnly'>),
    favoritesOnly: await countRecipes(executor, query, {...filters, favoritesOnly: true}),
  };
};
