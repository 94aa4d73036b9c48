import {findGlossaryEntry, type Aisle, type Glossary, type GlossaryEntry} from '../glossary/glossary';
import {scaleAmount} from '../quantity/amount';
import {isPluralQuantity} from '../quantity/units';
import type {IngredientContent} from '../recipe/recipe';
import {getNameKey} from '../text/normalizeText';
import {removeQualifiers} from './removeQualifiers';
import {sumAmounts, type MeasuredAmount, type Totals} from './sumAmounts';

/** An ingredient of a planned dish, at the recipe's own servings. */
export interface PlannedIngredient extends IngredientContent {
  recipeName: string;
  recipeServings: number;
  plannedServings: number;
}

export interface MergedLine {
  /** The same for every spelling of the name. */
  key: string;
  name: string;
  aisle: Aisle;
  amounts: MeasuredAmount[];
  totals: Totals;
  recipeNames: string[];
}

// Matches name keys. "Eau de coco" and "eau gazeuse" are bought, so only these qualifiers are accepted.
const TAP_WATER_KEY = new RegExp(
  '^(?:(?:un peu d|de l|d|l) )?eau(?: (?:bien|tre|chaude|tiede|froide|fraiche|glacee|bouillante|salee|potable|' +
    'de cuisson|de trempage|du robinet|a volonte|au besoin|pour .*))*$|' +
    '^(?:(?:hot|warm|lukewarm|cold|iced?|boiling|salted|tap) )*water(?: (?:as needed|for .*|to .*))?$',
);

/** The spelling that agrees in number with a counted total. */
const findAgreeingName = (
  ingredients: PlannedIngredient[],
  amounts: MeasuredAmount[],
  entry: GlossaryEntry | null,
): string | undefined => {
  const count = amounts.find(({unit}) => unit === null);
  if (!count) {
    return undefined;
  }
  const isPlural = amounts.length > 1 || isPluralQuantity(count.quantityMax ?? count.quantity, 'fr');
  if (entry) {
    return isPlural ? entry.plural : entry.singular;
  }
  // Without the glossary, the spelling of a recipe whose own quantity has the same number.
  return ingredients.find(
    ({quantity, quantityMax, unit}) =>
      quantity !== null && (unit !== null || isPluralQuantity(quantityMax ?? quantity, 'fr')) === isPlural,
  )?.name;
};

const groupByNameKey = (ingredients: PlannedIngredient[]) => {
  // A week repeats a few names many times, and normalizing is the costly step.
  const keysByName = new Map<string, string>();
  const groups = new Map<string, [PlannedIngredient, ...PlannedIngredient[]]>();
  for (const ingredient of ingredients) {
    // A name without letters, such as an emoji, has an empty name key.
    const key = keysByName.get(ingredient.name) ?? (getNameKey(ingredient.name) || ingredient.name);
    keysByName.set(ingredient.name, key);
    const group = groups.get(key);
    if (group) {
      group.push(ingredient);
    } else {
      groups.set(key, [ingredient]);
    }
  }
  return [...groups];
};

/** A name that the glossary has is already that of a product. */
const groupByProduct = (ingredients: PlannedIngredient[], glossary: Glossary) =>
  groupByNameKey(
    groupByNameKey(ingredients).flatMap(([key, group]) =>
      Object.hasOwn(glossary, key) ? group : group.map(removeQualifiers),
    ),
  );

/** One line for each ingredient except water, at the planned servings, in alphabetical order. */
export const mergeIngredients = (ingredients: PlannedIngredient[], glossary: Glossary): MergedLine[] =>
  groupByProduct(ingredients, glossary)
    .filter(([key]) => !TAP_WATER_KEY.test(key))
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([key, group]) => {
      const [{name: firstName}] = group;
      const entry = findGlossaryEntry(glossary, firstName);
      const {amounts, totals} = sumAmounts(
        group.map((ingredient) => scaleAmount(ingredient, ingredient.recipeServings, ingredient.plannedServings)),
      );
      return {
        key,
        name: findAgreeingName(group, amounts, entry) ?? firstName,
        aisle: entry?.aisle ?? 'other',
        amounts,
        totals,
        recipeNames: [...new Set(group.map(({recipeName}) => recipeName))],
      };
    });
