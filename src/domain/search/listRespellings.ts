import {normalizeText} from '../text/normalizeText';
import {getEditDistance} from './editDistance';
import {getSubstringPatterns, matchesPatterns, toSearchText} from './searchPatterns';
import {splitAtWords} from './splitAtWords';

const MAX_RESPELLING_COUNT = 12;
const MIN_WORD_LENGTH = 3;

interface Spelling {
  text: string;
  distance: number;
}

/** Maps each normalized word to its first spelling. Whole names count too, so "gbomadessi" gives "gboma dessi". */
const buildVocabulary = (names: string[]): Map<string, string> => {
  const spellings = new Set<string>();
  for (const name of names) {
    const lowercaseName = name.toLowerCase();
    splitAtWords(lowercaseName).forEach((token) => spellings.add(token));
    spellings.add(lowercaseName);
  }
  const vocabulary = new Map<string, string>();
  for (const spelling of spellings) {
    const word = normalizeText(spelling);
    if (word.length >= MIN_WORD_LENGTH && !vocabulary.has(word)) {
      vocabulary.set(word, spelling);
    }
  }
  return vocabulary;
};

const selectNearestSpellings = (spellings: Spelling[]): Spelling[] =>
  spellings.sort((first, second) => first.distance - second.distance).slice(0, MAX_RESPELLING_COUNT);

const listTokenSpellings = (token: string, vocabulary: Map<string, string>): Spelling[] => {
  const unchanged = {text: token, distance: 0};
  const typedWord = normalizeText(token);
  if (typedWord.length < MIN_WORD_LENGTH) {
    return [unchanged];
  }
  const maxDistance = typedWord.length <= 4 ? 1 : 2;
  const corrections = [...vocabulary]
    .filter(([word]) => word !== typedWord && Math.abs(word.length - typedWord.length) <= maxDistance)
    .map(([word, text]) => ({
      text,
      distance: getEditDistance(typedWord, word),
      isSameInitial: word[0] === typedWord[0],
    }))
    // Two edits that include the first letter give an unrelated word: "vegan" and "lean".
    .filter(({distance, isSameInitial}) => distance <= (isSameInitial ? maxDistance : 1));
  const patterns = getSubstringPatterns(typedWord);
  const isKnown = [...vocabulary.keys()].some((word) => matchesPatterns(toSearchText(word), patterns));
  return selectNearestSpellings(isKnown || corrections.length === 0 ? [unchanged, ...corrections] : corrections);
};

/** Other spellings of each of `queries` made of the words of `names`, nearest first; equally near ones follow `names`. */
export const listRespellings = (queries: string[], names: string[]): string[] => {
  const vocabulary = buildVocabulary(names);
  return queries.flatMap((query) => {
    let respellings: Spelling[] = [{text: '', distance: 0}];
    for (const token of splitAtWords(query.trim())) {
      const tokenSpellings = listTokenSpellings(token, vocabulary);
      respellings = selectNearestSpellings(
        respellings.flatMap((head) =>
          tokenSpellings.map(({text, distance}) => ({text: head.text + text, distance: head.distance + distance})),
        ),
      );
    }
    return respellings.filter(({distance}) => distance > 0).map(({text}) => text);
  });
};
