// Letters that NFD does not decompose. Fon text often has the Greek ε for ɛ, and the Icelandic or Slavic letter for ɖ.
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ɔ: 'o',
  ɛ: 'e',
  ε: 'e',
  ɖ: 'd',
  đ: 'd',
  ð: 'd',
  ŋ: 'n',
  ɓ: 'b',
  ɗ: 'd',
  ƙ: 'k',
  ﬁ: 'fi',
  ﬂ: 'fl',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
// Combining marks, and the soft hyphen and zero-width characters that pasted text carries inside words.
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\u00ad\u200b-\u200d\u2060\ufeff]/g;
// U+02BC, an apostrophe, is a letter to Unicode.
const SEPARATORS = /(?:[^\p{L}\p{N}]|\u02bc)+/gu;

// Applied in order. The last three repair English plurals that have already lost their "s".
const PLURAL_RULES: [ending: RegExp, replacement: string][] = [
  [/(\S{2}[^ey ])aux(?= |$)/g, '$1al'],
  [/(\S{3})[sx](?= |$)/g, '$1'],
  [/(tomato|potato|mango|chill?i|radish|peach|sandwich)e(?= |$)/g, '$1'],
  [/(berr|cherr|curr|anchov)ie(?= |$)/g, '$1y'],
  [/(lea|loa)ve(?= |$)/g, '$1f'],
];

/** Lowercase words without accents or punctuation, separated by one space. Serves stored text and queries alike. */
export const normalizeText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();

/**
 * Removes the plural ending of each word of normalized text. A stem is not always a word ("pois" gives "poi"),
 * so compare stems as whole words only.
 */
export const stemText = (normalizedText: string): string =>
  PLURAL_RULES.reduce((text, [ending, replacement]) => text.replace(ending, replacement), normalizedText);

/** The same key for every spelling of a name, singular or plural. */
export const getNameKey = (name: string): string => stemText(normalizeText(name));
