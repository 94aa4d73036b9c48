import type {Amount} from '../quantity/amount';
import {roundQuantity} from '../quantity/formatQuantity';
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
// From this many g or ml, decimals mean nothing at a market.
const MIN_ROUNDED_BASE_QUANTITY = 10;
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

const roundTotal = (total: number, unit: string | null): number => {
  if (isWholeItem(unit)) {
    // Three thirds must make 1, whatever their binary error.
    return Math.ceil(roundQuantity(total));
  }
  return findMetricUnit(unit) && total >= MIN_ROUNDED_BASE_QUANTITY ? Math.round(total) : roundQuantity(total);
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
