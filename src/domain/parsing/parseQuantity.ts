import {cleanLine, foldText} from './cleanText';
import {parseUnit} from './parseUnit';
import {readRange, type NumberToken, type RangeToken} from './readNumber';
import {PRICE_UNIT} from './unitVocabulary';

const MAX_QUANTITY = 100_000;

export type QuantityError = 'notANumber' | 'notPositive' | 'tooLarge' | 'reversedRange';

export type QuantityResult =
  | {status: 'parsed'; quantity: number; quantityMax: number | null}
  | {status: 'empty'}
  | {status: 'invalid'; error: QuantityError};

/** Three digits after a separator are thousands with g, ml and prices ("1,000 g"), and decimals otherwise ("1,250 kg"). */
export const evaluateRange = ({min, max}: Omit<RangeToken, 'rest'>, unit: string | null): QuantityResult => {
  const getValue = (token: NumberToken) =>
    ['g', 'ml', PRICE_UNIT].includes(unit ?? '') ? token.thousandsValue : token.value;
  const quantity = getValue(min);
  const quantityMax = getValue(max ?? min);
  if (quantity <= 0) {
    return {status: 'invalid', error: 'notPositive'};
  }
  if (quantityMax < quantity) {
    return {status: 'invalid', error: 'reversedRange'};
  }
  if (quantityMax > MAX_QUANTITY) {
    return {status: 'invalid', error: 'tooLarge'};
  }
  return {status: 'parsed', quantity, quantityMax: quantityMax === quantity ? null : quantityMax};
};

/** Parses the editor's quantity field. `unitText` is the unit field, as typed or already parsed. */
export const parseQuantity = (text: string, unitText: string | null): QuantityResult => {
  const foldedText = foldText(cleanLine(text));
  if (foldedText === '') {
    return {status: 'empty'};
  }
  const range = readRange(foldedText);
  return range?.rest === ''
    ? evaluateRange(range, parseUnit(unitText ?? ''))
    : {status: 'invalid', error: 'notANumber'};
};
