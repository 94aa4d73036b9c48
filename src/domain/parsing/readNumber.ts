import {buildAlternation} from './cleanText';
import {buildWordValues, evaluateCount, NUMBER_WORD, SPELLED_NUMBER} from './numberWords';

export interface NumberToken {
  value: number;
  /** The value if the separator marks thousands: 1250 for "1,250". Otherwise equal to `value`. */
  thousandsValue: number;
  /** The text after the number. */
  rest: string;
}

export interface RangeToken {
  min: NumberToken;
  max: NumberToken | null;
  rest: string;
}

const FRACTION_CHARACTERS: Record<string, number> = {
  '½': 1 / 2,
  '⅓': 1 / 3,
  '⅔': 2 / 3,
  '¼': 1 / 4,
  '¾': 3 / 4,
  '⅕': 1 / 5,
  '⅙': 1 / 6,
  '⅛': 1 / 8,
  '⅜': 3 / 8,
  '⅝': 5 / 8,
  '⅞': 7 / 8,
};

const GROUP_SIZES = new Map([
  ...buildWordValues('dizaine vingtaine trentaine quarantaine cinquantaine', 10),
  ...Object.entries({douzaine: 12, dozen: 12, quinzaine: 15}),
]);
const DENOMINATORS = new Map(
  Object.entries({demi: 2, demie: 2, moitie: 2, half: 2, tiers: 3, third: 3, quart: 4, quarter: 4}),
);

const FRACTION_CHARACTER = `[${Object.keys(FRACTION_CHARACTERS).join('')}]`;

/** Matches wherever a number may start, for callers that search a sentence. */
export const NUMBER_START = `\\b\\d|${FRACTION_CHARACTER}|\\b(?:${NUMBER_WORD}|cent|mille|demie?|half|quarter)\\b`;

// Folded, the "à" of a range ("1/2 à 1") reads like the article of "1/2 a lemon": only a number follows the first.
const ARTICLE = `(?:(?: of| de)? (?:an?|une?)\\b(?! ?(?:${NUMBER_START}))| d'une?\\b)?`;

const getWholePart = (text = '0'): number => Number(text);

type NumberForm = [pattern: string, evaluate: (groups: (string | undefined)[]) => number];

// The first form that matches is used, so a form comes before any that matches its beginning.
const NUMBER_FORMS: NumberForm[] = [
  [
    `(?:(\\d{1,3})(?: et | and | ?[&+] ?| |-(?=[13]/[2348]|2/3))|)(\\d{1,2}) ?/ ?([1-9]\\d?)(?!\\d)(?:e|eme|th|rd)?(?=\\b|[a-z])${ARTICLE}`,
    ([whole, numerator, denominator]) => getWholePart(whole) + Number(numerator) / Number(denominator),
  ],
  [
    `(?:(\\d{1,3})(?: et | and | ?& ?|[ -]?))?(${FRACTION_CHARACTER})${ARTICLE}`,
    ([whole, character = '']) => getWholePart(whole) + (FRACTION_CHARACTERS[character] ?? 0),
  ],
  [`(\\d{1,3}|${NUMBER_WORD})[ -](?:et demie?|and[ -]a[ -]half)\\b`, ([count]) => evaluateCount(count) + 0.5],
  ['(?:une demie?|half an?|a half|half)[ -](?:douzaine|dozen)\\b', () => 6],
  [
    `(?:(\\d|${NUMBER_WORD}) )?(${buildAlternation(...GROUP_SIZES.keys())})s?\\b( et demie| and a half)?`,
    ([count, group = '', half]) => (evaluateCount(count) + (half ? 0.5 : 0)) * (GROUP_SIZES.get(group) ?? 1),
  ],
  // A quart is a fraction in French ("un quart de", "un quart d'heure") and a unit in English.
  [
    `(?:(?:la|le|(1|${NUMBER_WORD}))[ -])?(demie?|moitie|half|tiers|third|quarter|quart(?=s? d[e']))s?\\b${ARTICLE}`,
    ([count, denominator = '']) => evaluateCount(count) / (DENOMINATORS.get(denominator) ?? 1),
  ],
  [`(${SPELLED_NUMBER})`, ([words]) => evaluateCount(words)],
  ['([1-9]\\d{0,2} \\d{3}(?:[.,]\\d+)?)(?!\\d)', ([digits = '']) => Number(digits.replace(' ', '').replace(',', '.'))],
  ['(\\d*[.,]\\d+|\\d+)', ([digits = '']) => Number(digits.replace(',', '.'))],
];
const COMPILED_FORMS = NUMBER_FORMS.map(([pattern, evaluate]) => ({pattern: new RegExp(`^${pattern}`), evaluate}));

const AMBIGUOUS_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const RANGE_SEPARATOR = /^(?: ?[-~] ?| ?(?:a|to|ou|or) ?(?=\d)| (?:a|to|ou|or) )/;

/** Reads the number, in digits or in French or English words, that `foldedText` starts with. */
export const readNumber = (foldedText: string): NumberToken | null => {
  for (const {pattern, evaluate} of COMPILED_FORMS) {
    const match = pattern.exec(foldedText);
    if (match) {
      const value = evaluate(match.slice(1));
      const thousandsValue = AMBIGUOUS_THOUSANDS.test(match[0]) ? Number(match[0].replace(/[.,]/, '')) : value;
      return {value, thousandsValue, rest: foldedText.slice(match[0].length)};
    }
  }
  return null;
};

/** Before minutes or servings, "30/35" is a range rather than a fraction. */
export const rewriteSlashRange = (foldedText: string): string =>
  foldedText.replace(/^([2-9]|\d\d)\/(?=\d+ ?(?:mi?n|p[aeo]r))/, '$1-');

/** Reads the upper end of a range: " à 3" or "-3". */
export const readRangeEnd = (foldedText: string): NumberToken | null => {
  const separator = RANGE_SEPARATOR.exec(foldedText);
  return separator && readNumber(foldedText.slice(separator[0].length));
};

/** Reads a number or a range, without checking that the range ascends. */
export const readRange = (foldedText: string): RangeToken | null => {
  const min = readNumber(foldedText);
  if (!min) {
    return null;
  }
  const max = readRangeEnd(min.rest);
  return {min, max, rest: (max ?? min).rest};
};
