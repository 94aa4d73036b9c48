import type {Language} from '../language/language';

const DECIMAL_SEPARATORS: Record<Language, string> = {fr: ',', en: '.'};
// The largest argument that toFixed accepts on every engine.
const MAX_DECIMAL_COUNT = 20;

const getDecimalCount = (quantity: number): number =>
  quantity >= 0.1 ? 2 : Math.min(1 - Math.floor(Math.log10(quantity)), MAX_DECIMAL_COUNT);

/** Rounds half up to two decimals, or to two significant digits below 0.1. */
export const roundQuantity = (quantity: number): number => {
  const factor = 10 ** getDecimalCount(quantity);
  // toPrecision removes the binary error that makes 1.005 * 100 fall below 100.5.
  return Math.round(Number((quantity * factor).toPrecision(14))) / factor;
};

export const formatQuantity = (quantity: number, language: Language): string =>
  roundQuantity(quantity)
    .toFixed(getDecimalCount(quantity))
    .replace(/\.?0+$/, '')
    .replace('.', DECIMAL_SEPARATORS[language]);
