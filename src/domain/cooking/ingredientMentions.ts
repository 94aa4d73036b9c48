import {getNameKey} from '../text/normalizeText';

export interface IngredientMention {
  ingredientIndex: number;
  /** UTF-16 offsets in the step's text; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
}

interface Word {
  key: string;
  startIndex: number;
  endIndex: number;
}

interface SearchPhrase {
  ingredientIndex: number;
  wordKeys: string[];
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const MIN_KEYWORD_LENGTH = 3;
// Stems of words that qualify an ingredient or join a sentence, and so never stand for one.
const STOP_WORDS = new Set(
  'and aux avec bien des for fresh frai gro grosse grand grande large les petit petite pour small the une with'.split(
    ' ',
  ),
);

const splitWords = (text: string): Word[] =>
  Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    key: getNameKey(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));

/** Longer phrases claim their words first, so "huile rouge" is not also a mention of "huile". */
const findPhraseMentions = (words: Word[], phrases: SearchPhrase[]): IngredientMention[] => {
  const mentions: IngredientMention[] = [];
  const longestFirst = [...phrases].sort((first, second) => second.wordKeys.length - first.wordKeys.length);
  for (const {ingredientIndex, wordKeys} of longestFirst) {
    words.forEach(({startIndex}, wordIndex) => {
      if (!wordKeys.every((key, offset) => words[wordIndex + offset]?.key === key)) {
        return;
      }
      const endIndex = words[wordIndex + wordKeys.length - 1]?.endIndex ?? startIndex;
      if (mentions.every((mention) => endIndex <= mention.startIndex || mention.endIndex <= startIndex)) {
        mentions.push({ingredientIndex, startIndex, endIndex});
      }
    });
  }
  return mentions.sort((first, second) => first.startIndex - second.startIndex);
};

const buildNamePhrases = (ingredientNames: string[]): SearchPhrase[] =>
  ingredientNames
    .map((name, ingredientIndex) => ({ingredientIndex, wordKeys: splitWords(name).map(({key}) => key)}))
    .filter(({wordKeys}) => wordKeys.length > 0);

/** For each step, where it gives the whole name of an ingredient, singular or plural. */
export const findFullNameMentions = (stepTexts: string[], ingredientNames: string[]): IngredientMention[][] => {
  const phrases = buildNamePhrases(ingredientNames);
  return stepTexts.map((text) => findPhraseMentions(splitWords(text), phrases));
};

/**
 * For each step, where it names an ingredient. An ingredient that no step names in full, as is common in
 * family recipes ("oignons émincés"), is found by the first keyword of its name.
 */
export const findIngredientMentions = (stepTexts: string[], ingredientNames: string[]): IngredientMention[][] => {
  const fullyNamedIndexes = new Set(
    findFullNameMentions(stepTexts, ingredientNames).flatMap((mentions) =>
      mentions.map(({ingredientIndex}) => ingredientIndex),
    ),
  );
  const phrases = buildNamePhrases(ingredientNames).flatMap((phrase) => {
    if (fullyNamedIndexes.has(phrase.ingredientIndex)) {
      return [phrase];
    }
    const keyword = phrase.wordKeys.find((key) => key.length >= MIN_KEYWORD_LENGTH && !STOP_WORDS.has(key));
    return keyword === undefined ? [] : [{...phrase, wordKeys: [keyword]}];
  });
  return stepTexts.map((text) => findPhraseMentions(splitWords(text), phrases));
};
