import type {RecipeSummary} from '../../domain/recipe/recipe';
import {parseQuery, type ParsedQuery} from '../../domain/search/parseQuery';
import type {SearchPage, SearchRequest, SearchResult} from '../../domain/search/search';
import {getSubstringPatterns} from '../../domain/search/searchPatterns';
import {RECIPE_SUMMARY_COLUMNS} from '../recipeRepository';
import type {SqlExecutor} from '../sqlConnection';
import {countRecipes} from './countRecipes';
import {buildAllTermsCondition, buildMatchClauses, buildPatternCondition} from './matchSql';
import {toMoodTagMask} from './moodTagMask';
import {buildOrderTerms} from './orderSql';
import {buildStatement, type BindParameter} from './statement';

interface ResultRow extends RecipeSummary {
  moodTagMask: number;
  alias: string | null;
  /** JSON array. */
  ingredientNames: string;
  totalCount: number;
}

const buildMatchedAlias = ({searchMode, words}: ParsedQuery, bind: BindParameter): string =>
  searchMode === 'name' && words.length > 0
    ? `iif(${buildAllTermsCondition('searchName', words, bind)}, NULL,
        (SELECT aliases ->> (key - 1) FROM json_each(searchNames) WHERE ${buildAllTermsCondition('value', words, bind)}))`
    : 'NULL';

const buildMatchedIngredientNames = ({ingredientTerms}: ParsedQuery, bind: BindParameter): string =>
  ingredientTerms.length > 0
    ? `(SELECT json_group_array(name) FROM (
        SELECT name FROM ingredients
        WHERE recipeId = recipes.id
          AND ${buildPatternCondition('searchName', ingredientTerms.flatMap(getSubstringPatterns), bind)}
        ORDER BY position))`
    : "'[]'";

const toSearchResult = (
  {moodTagMask, alias, ingredientNames, totalCount, ...summary}: ResultRow,
  query: ParsedQuery,
): SearchResult => ({
  ...summary,
  matchReason: {
    ingredientNames: [...new Set(JSON.parse(ingredientNames) as string[])],
    alias,
    moodTags: query.moodTags.filter((tag) => moodTagMask & toMoodTagMask([tag])),
  },
});

/**
 * Matching text is most of a search's cost, so it is done once, and the stored matches are both sorted and counted.
 * Any other condition is cheaper to test again in the count than to store, and lets the page stop at its last row.
 */
const buildPageTables = (query: ParsedQuery, request: SearchRequest, bind: BindParameter): string => {
  const matchClauses = buildMatchClauses(query, request.filters, bind);
  const pageClauses = `ORDER BY ${buildOrderTerms(query, request.sortOrder, bind)}
    LIMIT ${bind(request.limit)} OFFSET ${bind(request.offset)}`;
  return query.isBlank || query.searchMode === 'craving'
    ? `matches AS (SELECT 1 ${matchClauses}),
       page AS (SELECT recipes.rowid AS recipeRowid ${matchClauses} ${pageClauses})`
    : `matches AS MATERIALIZED (SELECT recipes.rowid AS recipeRowid ${matchClauses}),
       page AS (SELECT recipeRowid FROM matches CROSS JOIN recipes ON recipes.rowid = recipeRowid ${pageClauses})`;
};

/** One page of the unarchived recipes that match, with the count of all of them. */
export const queryRecipes = async (executor: SqlExecutor, request: SearchRequest): Promise<SearchPage> => {
  const query = parseQuery(request.query, request.searchMode);
  const rows = await executor.getAll<ResultRow>(
    ...buildStatement(
      // CROSS JOIN makes the page the outer loop, so the rows keep its order.
      (bind) => `
        WITH ${buildPageTables(query, request, bind)}
        SELECT ${RECIPE_SUMMARY_COLUMNS}, moodTagMask, ${buildMatchedAlias(query, bind)} AS alias,
          ${buildMatchedIngredientNames(query, bind)} AS ingredientNames, (SELECT count(*) FROM matches) AS totalCount
        FROM page CROSS JOIN recipes ON recipes.rowid = recipeRowid`,
    ),
  );
  // An empty page has no row to carry the count, which is 0 only if the page could have held the first match.
  const needsCount = rows.length === 0 && (request.offset > 0 || request.limit === 0);
  return {
    recipes: rows.map((row) => toSearchResult(row, query)),
    totalCount: needsCount ? await countRecipes(executor, query, request.filters) : (rows[0]?.totalCount ?? 0),
  };
};
