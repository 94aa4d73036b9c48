import type {MoodTag} from '../recipe/recipe';
import {MAX_INGREDIENT_COUNT} from '../recipe/recipeLimits';
import {normalizeText} from '../text/normalizeText';
import {findCompleteMoodTags, findMoodTags} from './findMoodTags';
import type {SearchMode} from './search';

/** More distinct terms than a recipe can have ingredients match nothing, which bounds the size of the SQL. */
const MAX_TERM_COUNT = MAX_INGREDIENT_COUNT;

// A pasted list has semicolons or line breaks where a typed one has commas.
const TERM_SEPARATOR = /[,;\n，،]/;

export interface ParsedQuery {
  searchMode: SearchMode;
  /** A blank query lists every recipe, whereas one with no usable term or tag lists none. */
  isBlank: boolean;
  normalizedText: string;
  /** The distinct words of `normalizedText`. */
  words: string[];
  /** The distinct normalized terms; empty outside Ingredient mode. */
  ingredientTerms: string[];
  moodTags: MoodTag[];
}

/** The terms of an ingredient query as typed, blank ones included. */
export const splitTerms = (query: string): string[] => query.split(TERM_SEPARATOR);

/** Longest first: a long term is usually the rarest, so testing it first rejects a recipe soonest. */
const getDistinctTerms = (terms: string[]): string[] => {
  const distinctTerms = [...new Set(terms)].filter((term) => term !== '');
  return distinctTerms.length > MAX_TERM_COUNT
    ? []
    : distinctTerms.sort((first, second) => second.length - first.length);
};

export const parseQuery = (query: string, searchMode: SearchMode): ParsedQuery => {
  const normalizedText = normalizeText(query);
  return {
    searchMode,
    isBlank: query.trim() === '',
    normalizedText,
    words: getDistinctTerms(normalizedText.split(' ')),
    ingredientTerms: searchMode === 'ingredient' ? getDistinctTerms(splitTerms(query).map(normalizeText)) : [],
    // Outside Craving mode, "mil" is millet and not the start of "mild".
    moodTags: searchMode === 'craving' ? findMoodTags(query) : findCompleteMoodTags(query),
  };
};
