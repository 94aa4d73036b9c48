import {MOOD_KEYWORDS, NEGATED_KEYWORDS} from '../../domain/search/cravingWords';
import {listRespellings} from '../../domain/search/listRespellings';
import {listRewordings} from '../../domain/search/listRewordings';
import {parseQuery} from '../../domain/search/parseQuery';
import {SEARCH_MODES, type SearchCriteria, type SearchSuggestions} from '../../domain/search/search';
import type {SqlExecutor} from '../sqlConnection';
import {countRecipes} from './countRecipes';
import {buildMatchClauses} from './matchSql';
import {buildStatement} from './statement';

const MAX_QUERY_LENGTH = 120;
// One letter turns most short words into a keyword: "soup" into "sour".
const MIN_RESPELLED_KEYWORD_LENGTH = 5;

// Over a table `filtered` of recipes. The order decides between equally near spellings.
const NAME_QUERIES = {
  name: 'SELECT name FROM filtered UNION ALL SELECT value FROM filtered, json_each(aliases)',
  ingredient: `SELECT ingredients.name FROM filtered CROSS JOIN ingredients ON recipeId = filtered.id
    GROUP BY ingredients.name ORDER BY count(*) DESC`,
};

/** The texts that a query in `searchMode` can match under `filters`. */
const listSearchableNames = async (executor: SqlExecutor, {searchMode, filters}: SearchCriteria): Promise<string[]> => {
  if (searchMode === 'craving') {
    return [...Object.values(MOOD_KEYWORDS), ...Object.values(NEGATED_KEYWORDS)]
      .flat()
      .filter(({length}) => length >= MIN_RESPELLED_KEYWORD_LENGTH);
  }
  const rows = await executor.getAll<{name: string}>(
    ...buildStatement(
      (bind) => `
        WITH filtered AS (SELECT id, name, aliases ${buildMatchClauses(parseQuery('', searchMode), filters, bind)})
        ${NAME_QUERIES[searchMode]}`,
    ),
  );
  return rows.map(({name}) => name);
};

const findQueryWithResults = async (
  executor: SqlExecutor,
  queries: string[],
  criteria: SearchCriteria,
): Promise<SearchSuggestions['spelling']> => {
  for (const query of queries) {
    const totalCount = await countRecipes(executor, parseQuery(query, criteria.searchMode), criteria.filters);
    if (totalCount > 0) {
      return {query, totalCount};
    }
  }
  return null;
};

const findNearestSpelling = async (executor: SqlExecutor, criteria: SearchCriteria) => {
  if (criteria.query.length > MAX_QUERY_LENGTH) {
    return null;
  }
  const rewordings = listRewordings(criteria.query, criteria.searchMode).filter((query) => query !== '');
  return (
    (await findQueryWithResults(executor, rewordings, criteria)) ??
    findQueryWithResults(executor, listRespellings(rewordings, await listSearchableNames(executor, criteria)), criteria)
  );
};

/** What to offer when `criteria` has no result. */
export const suggestSearches = async (executor: SqlExecutor, criteria: SearchCriteria): Promise<SearchSuggestions> => {
  const otherModes = await Promise.all(
    SEARCH_MODES.filter((searchMode) => searchMode !== criteria.searchMode).map(async (searchMode) => ({
      searchMode,
      totalCount: await countRecipes(executor, parseQuery(criteria.query, searchMode), criteria.filters),
    })),
  );
  return {
    spelling: await findNearestSpelling(executor, criteria),
    otherModes: otherModes.filter(({totalCount}) => totalCount > 0),
  };
};
