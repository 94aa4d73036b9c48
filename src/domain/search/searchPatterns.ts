import {stemText} from '../text/normalizeText';

/** Substrings of a search text, any one of which is a match. */
export type Patterns = string[];

/**
 * The stored form of a name: "piments verts" gives "| piments verts | piment vert |". The spaces and bars turn word
 * and name boundaries into characters, so every matching rule is a substring test. Normalized text has no bar, so no
 * pattern spans two names.
 */
export const toSearchText = (normalizedName: string): string => {
  const stem = stemText(normalizedName);
  return stem === normalizedName ? `| ${stem} |` : `| ${normalizedName} | ${stem} |`;
};

export const matchesPatterns = (searchText: string, patterns: Patterns): boolean =>
  patterns.some((pattern) => searchText.includes(pattern));

/** A pattern that contains another adds no match. Most terms are left with one pattern, and so one SQL call a row. */
const removeRedundantPatterns = (patterns: Patterns): Patterns =>
  [...new Set(patterns)].filter((pattern) => !patterns.some((other) => other !== pattern && pattern.includes(other)));

/** Stems every word but the last, which may be partly typed. */
const stemLeadingWords = (term: string): string => {
  const lastWordIndex = term.lastIndexOf(' ') + 1;
  return stemText(term.slice(0, lastWordIndex)) + term.slice(lastWordIndex);
};

export const getExactPatterns = (term: string): Patterns => [`| ${stemText(term)} |`];

export const getPrefixPatterns = (term: string): Patterns =>
  removeRedundantPatterns([`| ${term}`, `| ${stemLeadingWords(term)}`, `| ${stemText(term)} `]);

export const getWholeWordPatterns = (term: string): Patterns => [` ${stemText(term)} `];

/** A stem matches only as a whole word, so that "pois" does not find "poivre". */
export const getSubstringPatterns = (term: string): Patterns =>
  removeRedundantPatterns([...getWholeWordPatterns(term), term, ` ${stemLeadingWords(term)}`]);

/**
 * `getSubstringPatterns` as tests that must all pass. A plural has several patterns, so the stem that they share is
 * tested first, which rejects most texts in one pass.
 */
export const getStagedPatterns = (term: string): Patterns[] => {
  const patterns = getSubstringPatterns(term);
  const [firstStem = ''] = stemText(term).split(' ');
  const isShared = patterns.length > 1 && patterns.every((pattern) => pattern.includes(firstStem));
  return isShared ? [[firstStem], patterns] : [patterns];
};

export const getWordStartPatterns = (term: string): Patterns =>
  removeRedundantPatterns([` ${term}`, ` ${stemLeadingWords(term)}`, ...getWholeWordPatterns(term)]);
