import {buildAlternation} from '../parsing/cleanText';
import type {Category} from '../recipe/recipe';
import {normalizeText} from '../text/normalizeText';

// The patterns match a normalized name. French puts the kind of dish first, and English and Fon put it last.

const ARTICLE = '^(?:recette )?(?:(?:de|du|des|la|le|les|ma|mon|mes) )*';
const SNACK_OR_DRINK = buildAlternation(
  'beignets? gateaux? crepes? biscuits? bouillie puff_puff chin_chin doko akara degue bissap zobo cakes? pancakes?',
  'cookies? buns juice drink smoothie',
);
/** What follows these words accompanies the dish: "rice and stew" is not a stew. */
const ACCOMPANIMENT = / (?:et|avec|and|with|in) .*/;

// The first pattern that matches is used.
const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['sauce', new RegExp(`${ARTICLE}(?:sauce|soupe|ragout)\\b|\\b(?:soup|stew|dessi|nusunnu)\\b|sauce$`)],
  ['other', new RegExp(`${ARTICLE}jus\\b|\\b${SNACK_OR_DRINK}\\b`)],
  ['grill', /\b(?:(?:brais|grill)ee?s?|grilled|grillades?|brochettes?|suya|barbecue|bbq)\b/],
];

/** The category that a recipe's name suggests. */
export const proposeCategory = (name: string): Category | undefined => {
  const dishName = normalizeText(name.replace('&', ' and ')).replace(ACCOMPANIMENT, '');
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(dishName))?.[0];
};
