import {AISLES, type Aisle} from '../glossary/glossary';
import type {Language} from '../language/language';
import {formatAmount} from '../quantity/amount';
import {capitalizeText} from '../text/capitalizeText';
import type {MergedLine, PlannedIngredient} from './mergeIngredients';
import {splitAmounts, type MeasuredAmount, type Totals} from './sumAmounts';

export const MAX_ITEM_NAME_LENGTH = 80;

/** A line that the user added. */
export interface ShoppingItem {
  id: string;
  weekStart: string;
  name: string;
  isChecked: boolean;
  /** ISO timestamp. */
  createdAt: string;
}

export interface ShoppingCheck {
  lineKey: string;
  /** The line's totals when it was checked. */
  totals: Totals;
}

/** What is stored about one week's list. */
export interface ShoppingRecords {
  ingredients: PlannedIngredient[];
  checks: ShoppingCheck[];
  /** Newest first. */
  items: ShoppingItem[];
}

export interface ShoppingLine {
  key: string;
  name: string;
  /** "1,25 kg + 1 bol"; empty without a quantity. */
  amountText: string;
  /** Set on a line that has grown since it was checked. */
  partialPurchase: {boughtText: string; remainingText: string} | null;
  recipeNamesText: string;
  isChecked: boolean;
  origin: {kind: 'plan'; totals: Totals} | {kind: 'item'; item: ShoppingItem};
}

export interface ShoppingSection {
  id: Aisle | 'ownItems';
  lines: ShoppingLine[];
}

/** False once any of `totals` exceeds its value in `checkedTotals`, which unchecks the line. */
const isWithinCheckedTotals = (totals: Totals, checkedTotals: Totals | undefined): boolean =>
  checkedTotals !== undefined &&
  Object.entries(totals).every(([groupKey, total]) => total <= (checkedTotals[groupKey] ?? 0));

/** The user's own items, then each aisle. Empty sections are left out. */
export const buildShoppingSections = (
  mergedLines: MergedLine[],
  {checks, items}: Pick<ShoppingRecords, 'checks' | 'items'>,
  language: Language,
): ShoppingSection[] => {
  const checkedTotalsByKey = new Map(checks.map(({lineKey, totals}) => [lineKey, totals]));
  const formatAmounts = (amounts: MeasuredAmount[]) =>
    amounts.map((amount) => formatAmount(amount, language)).join(' + ');
  const toPlanLine = ({key, name, amounts, totals, recipeNames}: MergedLine): ShoppingLine => {
    const checkedTotals = checkedTotalsByKey.get(key);
    const isChecked = isWithinCheckedTotals(totals, checkedTotals);
    const parts = checkedTotals && !isChecked ? splitAmounts(amounts, checkedTotals) : null;
    return {
      key,
      name: capitalizeText(name),
      amountText: formatAmounts(amounts),
      partialPurchase: parts?.bought.length
        ? {boughtText: formatAmounts(parts.bought), remainingText: formatAmounts(parts.remaining)}
        : null,
      recipeNamesText: recipeNames.join(', '),
      isChecked,
      origin: {kind: 'plan', totals},
    };
  };
  const toItemLine = (item: ShoppingItem): ShoppingLine => ({
    key: item.id,
    name: item.name,
    amountText: '',
    partialPurchase: null,
    recipeNamesText: '',
    isChecked: item.isChecked,
    origin: {kind: 'item', item},
  });
  const sections: ShoppingSection[] = [
    {id: 'ownItems', lines: items.map(toItemLine)},
    ...AISLES.map((id) => ({id, lines: mergedLines.filter(({aisle}) => aisle === id).map(toPlanLine)})),
  ];
  return sections.filter(({lines}) => lines.length > 0);
};
