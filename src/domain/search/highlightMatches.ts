import {normalizeText} from '../text/normalizeText';
import {parseQuery} from './parseQuery';
import {getPrefixPatterns, getSubstringPatterns, matchesPatterns, toSearchText} from './searchPatterns';
import {splitAtWords} from './splitAtWords';

// The "d" of "pâte d'arachide" would otherwise highlight every word that has that letter.
const MIN_SUBSTRING_LENGTH = 3;

export interface TextSegment {
  text: string;
  isHighlighted: boolean;
}

/** Splits a name, alias or ingredient into segments that join to `text`, marking each word that `query` matches. */
export const highlightMatches = (text: string, query: string): TextSegment[] => {
  const patterns = parseQuery(query, 'name').words.flatMap((word) =>
    word.length < MIN_SUBSTRING_LENGTH ? getPrefixPatterns(word) : getSubstringPatterns(word),
  );
  const segments: TextSegment[] = [];
  for (const token of splitAtWords(text)) {
    const isHighlighted = matchesPatterns(toSearchText(normalizeText(token)), patterns);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isHighlighted === isHighlighted) {
      lastSegment.text += token;
    } else {
      segments.push({text: token, isHighlighted});
    }
  }
  return segments;
};
