import type {Amount} from '../quantity/amount';
import {findCountUnit} from '../quantity/units';
import {foldText, getOriginalSuffix} from './cleanText';
import {evaluateRange} from './parseQuantity';
import {parseUnit, readUnit} from './parseUnit';
import {readRange, readRangeEnd, type RangeToken} from './readNumber';
import {COMPOUND_NAME, CONTAINER_UNIT, UNIT_MODIFIER} from './unitVocabulary';

export interface AmountToken {
  amount: Amount;
  /** Words that qualify the amount and belong after the name: "rase", "400 g". */
  notes: string[];
  rest: string;
}

interface UnitPhrase {
  unit: string | null;
  isExact: boolean;
  notes: string[];
  rest: string;
}

const APPROXIMATION = /^(?:(?:environ|env\.?|a peu pres|about|around|approx(?:imately|\.)?|roughly) |[~≈±] ?)/;
const UNIT_PREFIX = /^(?:-| ?(?:de |of )?)/;
const LEADING_MODIFIER = new RegExp(`^${UNIT_MODIFIER} `);
const TRAILING_MODIFIER = new RegExp(`^ (?:bien )?${UNIT_MODIFIER}(?= d[e']| of |$)`);
const COMPOUND_NAME_START = new RegExp(`^(?:${UNIT_MODIFIER} )?${COMPOUND_NAME}\\b`);
const QUOTED_UNIT = /^ [«“] ?([^»”]{1,80}?) ?[»”]/;
// English recipes tell the two spoons apart by letter case; in Quebec "1 t. de" is a cup.
const SPOON_INITIAL = /^ ?([Tt])\.?(?= (?!d[e'’]))/;
const SIZE = '\\d[\\d.,]{0,5}[ –-]{0,3}(?:k?g|[mc]?l|(?:fl )?oz|ounces?|lbs?|pound)\\b';
const PACKAGE_SIZE_FORMS = [
  /^ ?[([]([^()[\]]{0,12}[\d½¼¾][^()[\]]{0,24})[)\]]/,
  /^ \(([^()]{1,40})\)(?= d[e'’]| of )/,
  new RegExp(`^ ?[x×] ?(${SIZE}(?: ?/ ?${SIZE})?)`),
  new RegExp(`^,? (${SIZE}\\.?)(?= ${CONTAINER_UNIT}\\b)`),
];
const COUNT_BEFORE_PACKAGE_SIZE = new RegExp(`^\\d(?= \\d{3} ?(?:g|ml) ${CONTAINER_UNIT}\\b)`);
const HALF_AFTER_UNIT = /^(?: et demie?| and a half|(?: et)? ?(?:1\/2|½))(?= |$)/;
const GRAMS_AFTER_KILOGRAMS = /^ ?(\d{3})(?= d[e']|$)/;

/** Applies `pattern` to the folded text, and returns the original text of the match and of what follows. */
const splitPrefix = (text: string, pattern: RegExp): [prefix: string, rest: string] => {
  const length = pattern.exec(foldText(text))?.[0].length ?? 0;
  return [text.slice(0, length), text.slice(length)];
};

const toSingular = (unit: string): string => findCountUnit(unit.toLowerCase())?.singular ?? unit;

const readKnownUnit = (text: string): UnitPhrase | null => {
  const [, phrase] = splitPrefix(text, UNIT_PREFIX);
  const foldedPhrase = foldText(phrase);
  const [modifier, unitStart] = readUnit(foldedPhrase) ? ['', phrase] : splitPrefix(phrase, LEADING_MODIFIER);
  const token = COMPOUND_NAME_START.test(foldedPhrase) ? null : readUnit(foldText(unitStart));
  if (!token) {
    return null;
  }
  const [trailingModifier, rest] = splitPrefix(getOriginalSuffix(unitStart, token.rest), TRAILING_MODIFIER);
  if (token.standardUnit) {
    return {unit: token.standardUnit, isExact: true, notes: [modifier.trim(), trailingModifier.trim()], rest};
  }
  const typedUnit = phrase.slice(0, phrase.length - rest.length).replace(/\(e?s\)/, '');
  return {unit: toSingular(typedUnit), isExact: token.isExact, notes: [], rest};
};

const readUnitPhrase = (text: string): UnitPhrase => {
  const quotedUnit = QUOTED_UNIT.exec(text);
  if (quotedUnit) {
    return {
      unit: parseUnit(toSingular(quotedUnit[1] ?? '')),
      isExact: false,
      notes: [],
      rest: text.slice(quotedUnit[0].length),
    };
  }
  const initial = SPOON_INITIAL.exec(text);
  if (initial) {
    return {unit: initial[1] === 'T' ? 'tbsp' : 'tsp', isExact: true, notes: [], rest: text.slice(initial[0].length)};
  }
  return readKnownUnit(text) ?? {unit: null, isExact: false, notes: [], rest: text};
};

/** Reads the size in "1 (14 oz) can" or "2 x 400 g tins". */
const readPackageSize = (text: string): [size: string, rest: string] => {
  const match = PACKAGE_SIZE_FORMS.map((pattern) => pattern.exec(text)).find((candidate) => candidate !== null);
  return match ? [match[1] ?? '', text.slice(match[0].length)] : ['', text];
};

/** Skips a number and a unit of fixed size, or returns `null` when `text` starts with something else. */
const skipMeasure = (text: string): string | null => {
  const range = readRange(foldText(text).replace(APPROXIMATION, ''));
  const unit = range && readUnit(range.rest.trimStart().replace(/^t\b/, 'tasse'));
  return unit?.isExact ? getOriginalSuffix(text, unit.rest) : null;
};

/** Drops the conversion in "150g/5oz" or "1 cup (240 ml)", which would be wrong once the recipe is scaled. */
const skipConversion = (text: string): string => {
  const [separator, alternative] = splitPrefix(text, /^ ?(?:[/|(] ?|(?:or|ou|soit) )/);
  const afterMeasure = separator === '' ? null : skipMeasure(alternative);
  if (afterMeasure === null) {
    return text;
  }
  const rest = skipMeasure(afterMeasure.replace(/^ ?[/;,]? ?/, '')) ?? afterMeasure;
  if (!separator.includes('(')) {
    return rest;
  }
  return rest.startsWith(')') ? rest.slice(1) : text;
};

/** Reads the size in "1 can (14 oz)" or "1 boîte de 400 g". */
const readContainerSize = (text: string): [size: string, rest: string] => {
  const [preposition, size] = splitPrefix(text, /^ (?:de |of )?(?=\d)/);
  const rest = preposition === '' ? null : skipMeasure(size);
  return rest === null ? readPackageSize(text) : [size.slice(0, size.length - rest.length), skipConversion(rest)];
};

/** Reads the part of the number that follows the unit: "1 kg 500", "un verre et demi". */
const readAddend = ({unit, rest}: UnitPhrase): [addend: number, rest: string] => {
  const grams = unit === 'kg' ? GRAMS_AFTER_KILOGRAMS.exec(foldText(rest)) : null;
  if (grams) {
    return [Number(grams[1]) / 1000, rest.slice(grams[0].length)];
  }
  const [half, afterHalf] = splitPrefix(rest, HALF_AFTER_UNIT);
  return half !== '' && skipMeasure(rest.trimStart()) === null ? [0.5, afterHalf] : [0, rest];
};

/** Completes a range that repeats its unit: "200 g à 250 g". */
const extendRange = (range: RangeToken, phrase: UnitPhrase): [RangeToken, UnitPhrase] => {
  const max = phrase.unit === null || range.max ? null : readRangeEnd(foldText(phrase.rest));
  const repeatedPhrase = max && readKnownUnit(getOriginalSuffix(phrase.rest, max.rest));
  return repeatedPhrase?.unit === phrase.unit ? [{...range, max}, repeatedPhrase] : [range, phrase];
};

const readLeadingRange = (text: string): RangeToken | null => {
  const foldedText = foldText(text).replace(APPROXIMATION, '');
  // "2 400 g tins" is two tins, not 2400 g.
  const count = COUNT_BEFORE_PACKAGE_SIZE.exec(foldedText)?.[0];
  const range = readRange(count ?? foldedText);
  return range && count ? {...range, rest: foldedText.slice(count.length)} : range;
};

/** Reads the quantity and the optional unit that a clean line starts with. */
export const readAmount = (text: string): AmountToken | null => {
  const leadingRange = readLeadingRange(text);
  if (!leadingRange) {
    return null;
  }
  const [packageSize, afterSize] = readPackageSize(getOriginalSuffix(text, leadingRange.rest));
  const [range, phrase] = extendRange(leadingRange, readUnitPhrase(afterSize));
  const result = evaluateRange(range, phrase.unit);
  if (result.status !== 'parsed') {
    return null;
  }
  const [addend, afterUnit] = phrase.unit === null || range.max ? [0, phrase.rest] : readAddend(phrase);
  const [containerSize, rest] = phrase.isExact
    ? readPackageSize(skipConversion(afterUnit))
    : readContainerSize(afterUnit);
  return {
    amount: {quantity: result.quantity + addend, quantityMax: result.quantityMax, unit: phrase.unit},
    // "Deux (2) oignons" only repeats its number.
    notes: [...phrase.notes, packageSize, containerSize].filter(
      (note) => note !== '' && Number(note) !== result.quantity,
    ),
    rest,
  };
};
