import {normalizeText} from '../text/normalizeText';

// Control and zero-width characters, soft hyphens and direction marks. The joiner U+200D stays inside emoji sequences.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]|\u200d(?![\u2600-\u27bf\ud83c-\ud83e])/g;

// `normalize` takes quadratic time on a run of combining marks, so a run is cut to Unicode's stream-safe limit of 30.
const EXCESS_COMBINING_MARKS = /(\p{M}{30})\p{M}+/gu;

/** Trimmed, in NFC and without invisible characters. */
export const trimLine = (line: string): string =>
  line.replace(INVISIBLE_CHARACTERS, '').replace(EXCESS_COMBINING_MARKS, '$1').normalize('NFC').trim();

/** As `trimLine`, with every run of white space reduced to one space. */
export const cleanLine = (line: string): string => trimLine(line).replace(/\s+/g, ' ');

export const splitLines = (text: string): string[] => text.split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/);

const PUNCTUATION_FOLDS: Record<string, string> = {
  '’': "'",
  '‘': "'",
  ʼ: "'",
  '´': "'",
  '`': "'",
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '⁄': '/',
  '∕': '/',
  '：': ':',
};

const foldedCharacters = new Map(Object.entries(PUNCTUATION_FOLDS));

const foldCharacter = (character: string): string => {
  const foldedCharacter = foldedCharacters.get(character) ?? (normalizeText(character).charAt(0) || character);
  foldedCharacters.set(character, foldedCharacter);
  return foldedCharacter;
};

/**
 * Lowercase, without accents, and with ASCII apostrophes and dashes: the text that the parsers' patterns match.
 * Unlike `normalizeText` it keeps the length, so an index in the result is an index in `text`.
 */
export const foldText = (text: string): string => text.replace(/[A-Z`\u00b4-\u2212\uff1a]/g, foldCharacter);

/** The end of `text` that corresponds to `foldedSuffix`. */
export const getOriginalSuffix = (text: string, foldedSuffix: string): string =>
  text.slice(text.length - foldedSuffix.length);

/** A non-capturing group of the patterns in `lists`, each list being separated by spaces. `_` stands for a space. */
export const buildAlternation = (...lists: string[]): string =>
  `(?:${lists.join(' ').replaceAll(' ', '|').replaceAll('_', ' ')})`;
