import {buildAlternation, foldText} from '../parsing/cleanText';
import type {IngredientContent} from '../recipe/recipe';

// Every pattern but TRAILING_UNIT matches folded text.

const VAGUE_AMOUNT =
  /^(?:(?:un (?:petit )?peu|beaucoup) d(?:e |')|quelques |du |de la |de l'|des |some |a (?:little|few|bit of) )/;
const USAGE_NOTE = buildAlternation(
  '(?:selon|a|au)_(?:le_|votre_|ton_)?gout a_volonte au_juge facultatif to_taste as_needed optional',
  'pour_(?:frire|la_friture) for_frying',
);
// Only after a comma or a parenthesis: "viande hachée" and "chopped tomatoes" are products of their own.
const CUTTING_NOTE = buildAlternation(
  'finement finely roughly thinly hach eminc coup epluch chopped diced sliced peeled',
);
const TRAILING_NOTE = new RegExp(`,? \\(?${USAGE_NOTE}\\)?$|(?:, | \\()${CUTTING_NOTE}[^(]*$`);
// A large and a small chili, or fish, are different products.
const SIZE_WORD =
  /^(?:gros(?:ses?)?|(?:petit|grand)e?s?|large|big|medium(?:[ -]sized?)?|small) (?!piment|pois|fish)| moyen(?:ne)?s?$/;
const TRAILING_UNIT = /^(.+) (cube)s?$|^(garlic) (clove)s?$/i;

const removeMatch = (text: string, pattern: RegExp): string => {
  const match = pattern.exec(foldText(text));
  return match ? text.slice(0, match.index) + text.slice(match.index + match[0].length) : text;
};

/** Leaves the name of what is bought: "un peu de potasse" gives "potasse", and "3 Maggi cubes" 3 cubes of "Maggi". */
export const removeQualifiers = <Ingredient extends IngredientContent>(ingredient: Ingredient): Ingredient => {
  const name = removeMatch(removeMatch(ingredient.name, VAGUE_AMOUNT), TRAILING_NOTE);
  // Only a counted item has a size: "gros sel" is a kind of salt.
  if (ingredient.quantity === null || ingredient.unit !== null) {
    return {...ingredient, name};
  }
  const [product, unit] = TRAILING_UNIT.exec(name)?.slice(1).filter(Boolean) ?? [];
  return {...ingredient, name: product ?? removeMatch(name, SIZE_WORD), unit: unit?.toLowerCase() ?? null};
};
