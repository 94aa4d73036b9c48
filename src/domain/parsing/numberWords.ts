import {buildAlternation} from './cleanText';

// Every pattern matches folded text.

/** Gives the words, separated by spaces, the values `increment`, 2 × `increment` and so on. */
export const buildWordValues = (words: string, increment: number) =>
  words.split(' ').map((word, index) => [word, (index + 1) * increment] as const);

const FRENCH_ONES = 'un deux trois quatre cinq six sept huit neuf';
const FRENCH_TEENS = 'dix onze douze treize quatorze quinze seize';
const FRENCH_TENS = 'vingt trente quarante cinquante soixante';
const ENGLISH_ONES = 'one two three four five six seven eight nine';
const ENGLISH_TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const WORD_VALUES = new Map([
  ...buildWordValues(`${FRENCH_ONES} ${FRENCH_TEENS}`, 1),
  ...buildWordValues(`${ENGLISH_ONES} ${ENGLISH_TEENS}`, 1),
  ...buildWordValues(`dix ${FRENCH_TENS}`, 10),
  ...buildWordValues(`ten ${ENGLISH_TENS}`, 10),
  ...Object.entries({une: 1, a: 1, an: 1}),
]);

/** One word for a number below 100. */
export const NUMBER_WORD = buildAlternation(...WORD_VALUES.keys());

const ONES = buildAlternation(FRENCH_ONES, 'une', ENGLISH_ONES);
const TEENS = buildAlternation('dix[_-](?:sept|huit|neuf)', FRENCH_TEENS);
export const BELOW_HUNDRED = `${buildAlternation(
  `(?:soixante|quatre[_-]vingts?)[_-](?:et[_-])?${TEENS}\\b ${TEENS}`,
  `${buildAlternation('quatre[_-]vingts?', FRENCH_TENS, ENGLISH_TENS)}(?:[_-](?:et[_-])?${ONES}\\b)?`,
  NUMBER_WORD,
)}\\b`;

// A "mille-feuille" is a pastry.
const MULTIPLIER = '(?:cents?|hundred|mille(?![ -](?:feuille|trou))|thousand)\\b';
// Folded, the "à" of "cent à deux cents" would read as the article "a".
const AFTER_MULTIPLIER = `(?:[ -](?:and )?(?!an?\\b)(?:${MULTIPLIER}|${BELOW_HUNDRED})){0,4}`;

/** A whole number in words: "quatre-vingt-dix", "two hundred and fifty". */
export const SPELLED_NUMBER = `(?:(?:(?:\\d{1,2}|${BELOW_HUNDRED})[ -])?${MULTIPLIER}${AFTER_MULTIPLIER}|${BELOW_HUNDRED})`;

/** The value of digits, or of a match of `SPELLED_NUMBER`. */
export const evaluateCount = (text = '1'): number => {
  let thousands = 0;
  let remainder = 0;
  for (const word of text.replace(/quatre[ -]vingts?/g, '80').split(/[ -]/)) {
    if (/^(?:mille|thousand)/.test(word)) {
      thousands = (remainder || 1) * 1000;
      remainder = 0;
    } else if (/^(?:cent|hundred)/.test(word)) {
      remainder = (remainder || 1) * 100;
    } else {
      // "et" and "and" add nothing.
      remainder += WORD_VALUES.get(word) ?? (Number(word) || 0);
    }
  }
  return thousands + remainder;
};
