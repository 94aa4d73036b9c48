import type {ParsedQuery} from '../../domain/search/parseQuery';
import type {SortOrder} from '../../domain/search/search';
import {getExactPatterns, getPrefixPatterns, getWholeWordPatterns} from '../../domain/search/searchPatterns';
import {buildNameCondition, buildPatternCondition} from './matchSql';
import {toMoodTagMask} from './moodTagMask';
import type {BindParameter} from './statement';

const TIE_BREAKERS = 'isBeninese DESC, nameNormalized, id';

const buildNameScore = ({searchMode, normalizedText, words}: ParsedQuery, bind: BindParameter): string => {
  const matchScore = `CASE WHEN ${buildPatternCondition('searchName', getPrefixPatterns(normalizedText), bind)}
    THEN iif(${buildPatternCondition('searchName', getExactPatterns(normalizedText), bind)}, 3, 2) ELSE 1 END`;
  return searchMode === 'name' ? matchScore : `iif(${buildNameCondition(words, bind)}, ${matchScore}, 0)`;
};

const buildRelevanceKeys = (query: ParsedQuery, bind: BindParameter): string[] => {
  const tagScores = query.moodTags.map((tag) => `iif(moodTagMask & ${bind(toMoodTagMask([tag]))}, 0.5, 0)`);
  const wholeWordCounts = query.ingredientTerms.map(
    (term) => `(${buildPatternCondition('searchIngredients', getWholeWordPatterns(term), bind)} > 0)`,
  );
  return [[buildNameScore(query, bind), ...tagScores], wholeWordCounts]
    .filter(({length}) => length > 0)
    .map((addends) => `${addends.join(' + ')} DESC`);
};

/** The terms of an ORDER BY clause. Each order ends with the id, so pages neither repeat nor skip a recipe. */
export const buildOrderTerms = (query: ParsedQuery, sortOrder: SortOrder, bind: BindParameter): string => {
  switch (sortOrder) {
    case 'relevance':
      return [...(query.isBlank ? [] : buildRelevanceKeys(query, bind)), TIE_BREAKERS].join(', ');
    case 'totalTime':
      return `totalMin, ${TIE_BREAKERS}`;
    case 'difficulty':
      return `difficulty, ${TIE_BREAKERS}`;
    case 'name':
      return 'nameNormalized, isBeninese DESC, id';
  }
};
