import {parseQuery, splitTerms} from '../../domain/search/parseQuery';
import type {IngredientCompletion, SearchCriteria} from '../../domain/search/search';
import {getPrefixPatterns, getWordStartPatterns} from '../../domain/search/searchPatterns';
import {getNameKey, normalizeText} from '../../domain/text/normalizeText';
import type {SqlExecutor} from '../sqlConnection';
import {buildMatchClauses, buildPatternCondition} from './matchSql';
import {buildStatement} from './statement';

const MAX_COMPLETION_COUNT = 8;

/**
 * Ingredients with a word that starts with the query's last term: names that start with it first, then the most used.
 * They come from the recipes that the query and filters already match, so each completion has results.
 */
export const completeIngredient = async (
  executor: SqlExecutor,
  {query, filters}: Omit<SearchCriteria, 'searchMode'>,
): Promise<IngredientCompletion[]> => {
  const typedTerms = splitTerms(query);
  const lastTerm = normalizeText(typedTerms[typedTerms.length - 1] ?? '');
  if (lastTerm === '') {
    return [];
  }
  const rows = await executor.getAll<{name: string}>(
    ...buildStatement(
      (bind) => `
        SELECT name
        FROM (SELECT recipes.id AS matchId ${buildMatchClauses(parseQuery(query, 'ingredient'), filters, bind)})
        CROSS JOIN ingredients ON recipeId = matchId
        WHERE ${buildPatternCondition('searchName', getWordStartPatterns(lastTerm), bind)}
        GROUP BY name
        ORDER BY ${buildPatternCondition('searchName', getPrefixPatterns(lastTerm), bind)} > 0 DESC, count(*) DESC, name
        LIMIT ${bind(MAX_COMPLETION_COUNT * 4)}`,
    ),
  );
  const earlierTerms = typedTerms
    .slice(0, -1)
    .map((term) => term.trim())
    .filter((term) => term !== '');
  // The extra rows make up for the spellings of one name, and for the terms already typed.
  const usedKeys = new Set([...earlierTerms, lastTerm].map(getNameKey));
  const completions: IngredientCompletion[] = [];
  for (const {name} of rows) {
    const nameKey = getNameKey(name);
    if (!usedKeys.has(nameKey)) {
      usedKeys.add(nameKey);
      completions.push({name, query: [...earlierTerms, name].join(', ')});
    }
  }
  return completions.slice(0, MAX_COMPLETION_COUNT);
};
