import type {GlossaryEntry} from '../glossary/glossary';
import type {Language} from '../language/language';
import type {IngredientContent} from '../recipe/recipe';
import {formatQuantity, roundQuantity} from './formatQuantity';
import {formatUnit, isPluralQuantity} from './units';

export type Amount = Pick<IngredientContent, 'quantity' | 'quantityMax' | 'unit'>;

const RANGE_SEPARATORS: Record<Language, string> = {fr: ' à ', en: '–'};

/** Leaves the result unrounded. Always scale from the stored amount. */
export const scaleAmount = <T extends Amount>(amount: T, recipeServings: number, chosenServings: number): T => {
  const scaleQuantity = (quantity: number | null) =>
    quantity === null ? null : (quantity * chosenServings) / recipeServings;
  return {...amount, quantity: scaleQuantity(amount.quantity), quantityMax: scaleQuantity(amount.quantityMax)};
};

/** The displayed number that the following word agrees with. */
const getAgreementQuantity = ({quantity, quantityMax}: Amount): number | null =>
  quantity === null ? null : roundQuantity(quantityMax ?? quantity);

/** "750 g", "6 à 8" or "2 gousses"; empty for an ingredient without quantity or unit. */
export const formatAmount = (amount: Amount, language: Language): string => {
  const quantityText = [amount.quantity, amount.quantityMax]
    .filter((quantity) => quantity !== null)
    .map((quantity) => formatQuantity(quantity, language))
    .join(RANGE_SEPARATORS[language]);
  const unitText = amount.unit === null ? '' : formatUnit(amount.unit, getAgreementQuantity(amount), language);
  return `${quantityText} ${unitText}`.trim();
};

/** Makes a counted glossary ingredient agree in number ("1 tomate", "3 tomates"); any other name stays as written. */
export const inflectIngredientName = (ingredient: IngredientContent, entry: GlossaryEntry | null): string => {
  const quantity = getAgreementQuantity(ingredient);
  const isGlossarySpelling = entry !== null && [entry.singular, entry.plural].includes(ingredient.name);
  if (!isGlossarySpelling || quantity === null || ingredient.unit !== null) {
    return ingredient.name;
  }
  return isPluralQuantity(quantity, 'fr') ? entry.plural : entry.singular;
};
