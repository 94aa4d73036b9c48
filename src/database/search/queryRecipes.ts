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
}

const buildMatchedAlias = ({searchMode, words}: ParsedQuery, bind: BindParameter): string =>
  searchMode === 'name' && words.length > 0
    ? `iif(${buildAllTermsCondition('searchName', words, bind)}, NULL,
        (SELECT aliases ->> (key - 1) FROM json_each(searchNames) WHERE ${buildAllTermsCondition('value', words, bind)}))`
    : 'NULL';

const buildMatchedIngredientNames = ({ingredientTerms}: ParsedQuery, bind: BindParameter): string =>
  ingredientTerms.length > 0
    ? `(SELECT json_group_array(name ORDER BY position) FROM ingredients
        WHERE recipeId = recipes.id
          AND ${buildPatternCondition('searchName', ingredientTerms.flatMap(getSubstringPatterns), bind)})`
    : "'[]'";

const toSearchResult = (
  {moodTagMask, alias, ingredientNames, ...summary}: ResultRow,
  query: ParsedQuery,
): SearchResult => ({
  ...summary,
  matchReason: {
    ingredientNames: [...new Set(JSON.parse(ingredientNames) as string[])],
    alias,
    moodTags: query.moodTags.filter((tag) => moodTagMask & toMoodTagMask([tag])),
  },
});

/** One page of the unarchived recipes that match, with the count of all of them. */
export const queryRecipes = async (
  executor: SqlExecutor,
  {query: queryText, searchMode, sortOrder, filters, limit, offset}: SearchRequest,
): Promise<SearchPage> => {
  const query = parseQuery(queryText, searchMode);
  const rows = await executor.getAll<ResultRow>(
    ...buildStatement(
      (bind) => `
        SELECT ${RECIPE_SUMMARY_COLUMNS}, moodTagMask, ${buildMatchedAlias(query, bind)} AS alias,
          ${buildMatchedIngredientNames(query, bind)} AS ingredientNames
        FROM (
          SELECT recipes.rowid AS recipeRowid ${buildMatchClauses(query, filters, bind)}
          ORDER BY ${buildOrderTerms(query, sortOrder, bind)} LIMIT ${bind(limit)} OFFSET ${bind(offset)}
        ) CROSS JOIN recipes ON recipes.rowid = recipeRowid`,
    ),
  );
  const isLastPage = rows.length < limit && (rows.length > 0 || offset === 0);
  return {
    recipes: rows.map((row) => toSearchResult(row, query)),
    totalCount: isLastPage ? offset + rows.length : await countRecipes(executor, query, filters),
  };
};
