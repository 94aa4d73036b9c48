import type {Language} from '../language/language';
import {parseQuantity} from '../parsing/parseQuantity';
import type {Amount} from '../quantity/amount';

const DENOMINATORS = Array.from({length: 98}, (_, index) => index + 2);

const listFractionTexts = (quantity: number): string[] => {
  const denominator = DENOMINATORS.find((value) => Math.abs(quantity * value - Math.round(quantity * value)) < 1e-9);
  if (denominator === undefined) {
    return [];
  }
  const numerator = Math.round(quantity * denominator);
  const fractionText = `${numerator}/${denominator}`;
  return quantity < 1
    ? [fractionText]
    : [`${Math.floor(quantity)} ${numerator % denominator}/${denominator}`, fractionText];
};

const formatExactNumber = (quantity: number, unit: string | null): string => {
  const isExact = (text: string) => {
    const result = parseQuantity(text, unit);
    return result.status === 'parsed' && result.quantity === quantity;
  };
  // The trailing zero keeps 1.001 g from being read as a thousand and one.
  const candidates = [
    String(Number(quantity.toFixed(3))),
    ...listFractionTexts(quantity),
    `${quantity}`,
    `${quantity}0`,
  ];
  return candidates.find(isExact) ?? quantity.toFixed(20);
};

/** The text of the quantity field. Unlike the displayed amount, it parses back to the same number: "1/3", not "0,33". */
export const formatQuantityInput = ({quantity, quantityMax, unit}: Amount, language: Language): string =>
  [quantity, quantityMax]
    .filter((value) => value !== null)
    .map((value) => formatExactNumber(value, unit).replace('.', language === 'fr' ? ',' : '.'))
    .join('-');
