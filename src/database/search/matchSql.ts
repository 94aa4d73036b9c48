import type {ParsedQuery} from '../../domain/search/parseQuery';
import type {SearchFilters} from '../../domain/search/search';
import {getStagedPatterns, type Patterns} from '../../domain/search/searchPatterns';
import {toMoodTagMask} from './moodTagMask';
import {joinWithAnd, type BindParameter} from './statement';

// On a BLOB, instr() skips the counting of UTF-8 characters, and finds the same matches.
export const buildPatternCondition = (column: string, patterns: Patterns, bind: BindParameter): string =>
  `(${patterns.map((pattern) => `instr(CAST(${column} AS BLOB), CAST(${bind(pattern)} AS BLOB))`).join(' OR ')})`;

const buildTermCondition = (column: string, term: string, bind: BindParameter): string =>
  joinWithAnd(getStagedPatterns(term).map((patterns) => buildPatternCondition(column, patterns, bind)));

export const buildAllTermsCondition = (column: string, terms: string[], bind: BindParameter): string =>
  terms.length === 0 ? 'false' : joinWithAnd(terms.map((term) => buildTermCondition(column, term, bind)));

/** Every word is in the name, or every word is in one alias. */
export const buildNameCondition = (words: string[], bind: BindParameter): string => {
  const isInAnyNames = buildAllTermsCondition('searchNames', words, bind);
  if (words.length <= 1) {
    return isInAnyNames;
  }
  // The first two tests settle most rows, which spares them the JSON parsing.
  return `(${isInAnyNames} AND (${buildAllTermsCondition('recipes.searchName', words, bind)}
    OR EXISTS (SELECT 1 FROM json_each(searchNames) WHERE ${buildAllTermsCondition('value', words, bind)})))`;
};

const buildQueryCondition = (query: ParsedQuery, bind: BindParameter): string => {
  switch (query.searchMode) {
    case 'name':
      return buildNameCondition(query.words, bind);
    case 'ingredient':
      return buildAllTermsCondition('searchIngredients', query.ingredientTerms, bind);
    case 'craving':
      return `moodTagMask & ${bind(toMoodTagMask(query.moodTags))}`;
  }
};

/** Every filter but `favoritesOnly`, which decides the table that `buildMatchClauses` scans. */
export const buildFilterCondition = (
  {categories = [], difficulties = [], maxTotalMin, sources = []}: SearchFilters,
  bind: BindParameter,
): string => {
  const alternativesByFilter = [
    categories.map((category) => `category = ${bind(category)}`),
    difficulties.map((difficulty) => `difficulty = ${bind(difficulty)}`),
    maxTotalMin === undefined ? [] : [`totalMin <= ${bind(maxTotalMin)}`],
    sources.map((source) => (source === 'catalog' ? "source = 'catalog'" : "source <> 'catalog'")),
  ];
  return joinWithAnd(
    alternativesByFilter.filter(({length}) => length > 0).map((alternatives) => `(${alternatives.join(' OR ')})`),
  );
};

/** The FROM and WHERE clauses that give the matching rows of `recipes`. */
export const buildMatchClauses = (query: ParsedQuery, filters: SearchFilters, bind: BindParameter): string => {
  // Without statistics the planner would pick recipesByCategory, and read a table row for each of its entries.
  const source = filters.favoritesOnly
    ? 'favorites CROSS JOIN recipes ON recipes.id = favorites.recipeId'
    : 'recipes INDEXED BY recipesForSearch';
  return `FROM ${source}
    WHERE archivedAt IS NULL AND ${buildFilterCondition(filters, bind)}
      AND ${query.isBlank ? 'true' : buildQueryCondition(query, bind)}`;
};
