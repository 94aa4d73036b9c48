import {MOOD_TAGS, type MoodTag} from '../recipe/recipe';
import {normalizeText, stemText} from '../text/normalizeText';
import {
  AFFIRMATIVE_PHRASES,
  FILLER_WORDS,
  MOOD_KEYWORDS,
  NEGATED_KEYWORDS,
  NEGATION_WORDS,
  OPPOSITE_TAGS,
} from './cravingWords';

const MIN_PREFIX_LENGTH = 3;
const CLAUSE_SEPARATOR = /[,;.!?\n]/;

interface Keyword {
  normalizedText: string;
  tag?: MoodTag;
  negatedTag?: MoodTag;
}

const KEYWORDS = MOOD_TAGS.flatMap((tag): Keyword[] => [
  ...MOOD_KEYWORDS[tag].map((text) => ({normalizedText: normalizeText(text), tag, negatedTag: OPPOSITE_TAGS[tag]})),
  ...(NEGATED_KEYWORDS[tag] ?? []).map((text) => ({normalizedText: normalizeText(text), negatedTag: tag})),
]);

/** The same key for "épicé", "épicée" and "épicées". */
const getKeywordKey = (normalizedText: string): string => stemText(normalizedText).replace(/e{1,2}$/, '');

const KEYWORDS_BY_KEY = new Map(KEYWORDS.map((keyword) => [getKeywordKey(keyword.normalizedText), keyword]));

const findKeywords = (normalizedText: string, allowsPrefix: boolean): Keyword[] => {
  const keyword = KEYWORDS_BY_KEY.get(getKeywordKey(normalizedText));
  if (keyword) {
    return [keyword];
  }
  return allowsPrefix && normalizedText.length >= MIN_PREFIX_LENGTH
    ? KEYWORDS.filter((candidate) => candidate.normalizedText.startsWith(normalizedText))
    : [];
};

const findClauseTags = (clause: string, allowsPrefix: boolean): MoodTag[] => {
  const words = normalizeText(clause).split(' ');
  const tags: (MoodTag | undefined)[] = [];
  let isNegated = false;
  for (let index = 0; index < words.length; index += 1) {
    const word = words[index] ?? '';
    const pair = index + 1 < words.length ? `${word} ${words[index + 1]}` : '';
    const pairKeywords = findKeywords(pair, false);
    if (pairKeywords.length > 0 || AFFIRMATIVE_PHRASES.has(pair)) {
      tags.push(...pairKeywords.map(({tag}) => tag));
      isNegated = false;
      index += 1;
    } else if (NEGATION_WORDS.has(word)) {
      isNegated = true;
    } else if (!FILLER_WORDS.has(word)) {
      const keywords = findKeywords(word, allowsPrefix && index === words.length - 1);
      tags.push(...keywords.map(({tag, negatedTag}) => (isNegated ? negatedTag : tag)));
      isNegated = false;
    }
  }
  return tags.filter((tag) => tag !== undefined);
};

const findQueryTags = (query: string, allowsPrefix: boolean): MoodTag[] => {
  const clauses = query.split(CLAUSE_SEPARATOR);
  const tags = new Set(
    clauses.flatMap((clause, index) => findClauseTags(clause, allowsPrefix && index === clauses.length - 1)),
  );
  return MOOD_TAGS.filter((tag) => tags.has(tag));
};

/** The tags that a French or English craving asks for, in `MOOD_TAGS` order. The last word may be partly typed. */
export const findMoodTags = (query: string): MoodTag[] => findQueryTags(query, true);

/** As `findMoodTags`, but a partly typed word asks for nothing. */
export const findCompleteMoodTags = (query: string): MoodTag[] => findQueryTags(query, false);
