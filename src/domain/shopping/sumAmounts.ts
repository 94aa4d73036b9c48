import {PRICE_UNIT} from '../parsing/unitVocabulary';
import type {Amount} from '../quantity/amount';
import {findCountUnit} from '../quantity/units';
import {getNameKey} from '../text/normalizeText';

/** The most that a line asks for, by group of compatible units: in g, in ml, or in the group's only unit. */
export type Totals = Record<string, number>;

export type MeasuredAmount = Amount & {quantity: number};

const METRIC_UNITS = new Map([
  ['g', {baseUnit: 'g', largestUnit: 'kg', factor: 1}],
  ['kg', {baseUnit: 'g', largestUnit: 'kg', factor: 1000}],
  ['ml', {baseUnit: 'ml', largestUnit: 'l', factor: 1}],
  ['cl', {baseUnit: 'ml', largestUnit: 'l', factor: 10}],
  ['dl', {baseUnit: 'ml', largestUnit: 'l', factor: 100}],
  ['l', {baseUnit: 'ml', largestUnit: 'l', factor: 1000}],
]);
const LARGEST_UNIT_FACTOR = 1000;
// In g or ml, largest first.
const METRIC_INCREMENTS = [
  {minTotal: 2000, increment: 100},
  {minTotal: 1000, increment: 50},
  {minTotal: 100, increment: 10},
  {minTotal: 20, increment: 5},
];
// The smallest coin in common use.
const PRICE_INCREMENT = 25;
// These count units measure a loose product, whereas a "botte" or a "gousse" is bought whole.
const MEASURING_UNITS = ['bol', 'louche', 'tasse', 'verre', 'bowl', 'cup', 'glass'];

const findMetricUnit = (unit: string | null) => (unit === null ? undefined : METRIC_UNITS.get(unit));
const getFactor = (unit: string | null): number => findMetricUnit(unit)?.factor ?? 1;

const getGroupKey = (unit: string | null): string =>
  unit === null ? '' : (findMetricUnit(unit)?.baseUnit ?? getNameKey(findCountUnit(unit)?.singular ?? unit));

const isWholeItem = (unit: string | null): boolean => {
  const countUnit = unit === null ? undefined : findCountUnit(unit);
  return unit === null || (countUnit !== undefined && !MEASURING_UNITS.includes(countUnit.singular));
};

const getIncrement = (total: number, unit: string | null): number => {
  if (findMetricUnit(unit)) {
    return METRIC_INCREMENTS.find(({minTotal}) => total >= minTotal)?.increment ?? 1;
  }
  if (unit === PRICE_UNIT) {
    return PRICE_INCREMENT;
  }
  return isWholeItem(unit) || unit === 'tbsp' || unit === 'tsp' ? 1 : 0.25;
};

/** Rounds up to a quantity that can be bought. */
const roundTotal = (total: number, unit: string | null): number => {
  const increment = getIncrement(total, unit);
  // Three thirds must make 1, whatever their binary error.
  return Math.ceil(Number((total / increment).toPrecision(12))) * increment;
};

const sumGroup = (amounts: MeasuredAmount[]): {amount: MeasuredAmount; total: number} => {
  const smallestUnit = amounts
    .map(({unit}) => unit)
    .reduce((smallest, unit) => (getFactor(unit) < getFactor(smallest) ? unit : smallest));
  const sumQuantities = (getQuantity: (amount: MeasuredAmount) => number) =>
    roundTotal(
      amounts.reduce((sum, amount) => sum + getQuantity(amount) * getFactor(amount.unit), 0),
      smallestUnit,
    );
  const minTotal = sumQuantities(({quantity}) => quantity);
  const maxTotal = sumQuantities(({quantity, quantityMax}) => quantityMax ?? quantity);
  const metricUnit = findMetricUnit(smallestUnit);
  const unit = metricUnit && minTotal >= LARGEST_UNIT_FACTOR ? metricUnit.largestUnit : smallestUnit;
  const factor = getFactor(unit);
  return {
    amount: {quantity: minTotal / factor, quantityMax: maxTotal > minTotal ? maxTotal / factor : null, unit},
    total: maxTotal,
  };
};

/** One amount for each group of compatible units. An amount without a quantity adds nothing. */
export const sumAmounts = (amounts: Amount[]): {amounts: MeasuredAmount[]; totals: Totals} => {
  const groups = new Map<string, MeasuredAmount[]>();
  for (const {quantity, quantityMax, unit} of amounts) {
    if (quantity !== null) {
      const groupKey = getGroupKey(unit);
      groups.set(groupKey, [...(groups.get(groupKey) ?? []), {quantity, quantityMax, unit}]);
    }
  }
  const sums = Array.from(groups, ([groupKey, groupAmounts]) => ({groupKey, ...sumGroup(groupAmounts)}));
  return {
    amounts: sums.map(({amount}) => amount),
    totals: Object.fromEntries(sums.map(({groupKey, total}) => [groupKey, total])),
  };
};

/** Divides summed `amounts` into what `boughtTotals` covers and what is left to buy. */
export const splitAmounts = (
  amounts: MeasuredAmount[],
  boughtTotals: Totals,
): {bought: MeasuredAmount[]; remaining: MeasuredAmount[]} => {
  const bought: MeasuredAmount[] = [];
  const remaining: MeasuredAmount[] = [];
  for (const {quantity, quantityMax, unit} of amounts) {
    // A part of "1,25 kg" reads better as "250 g" than as "0,25 kg".
    const partUnit = getFactor(unit) === LARGEST_UNIT_FACTOR ? getGroupKey(unit) : unit;
    const toAmounts = (total: number) =>
      total > 0 ? [sumGroup([{quantity: total / getFactor(partUnit), quantityMax: null, unit: partUnit}]).amount] : [];
    const boughtTotal = boughtTotals[getGroupKey(unit)] ?? 0;
    bought.push(...toAmounts(boughtTotal));
    remaining.push(...toAmounts(roundTotal((quantityMax ?? quantity) * getFactor(unit), unit) - boughtTotal));
  }
  return {bought, remaining};
};
