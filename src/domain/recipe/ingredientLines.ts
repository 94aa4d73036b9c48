import {findGlossaryEntry, type Glossary, type GlossaryEntry} from '../glossary/glossary';
import type {Language} from '../language/language';
import {formatAmount, inflectIngredientName, scaleAmount} from '../quantity/amount';
import type {Recipe} from './recipe';

export interface IngredientLine {
  ingredientIndex: number;
  /** Empty for an ingredient without quantity or unit. */
  amountText: string;
  name: string;
  glossaryEntry: GlossaryEntry | null;
}

/** A recipe's ingredients as they are displayed for `servings`. */
export const buildIngredientLines = (
  recipe: Pick<Recipe, 'ingredients' | 'servings'>,
  {servings, glossary, language}: {servings: number; glossary: Glossary; language: Language},
): IngredientLine[] =>
  recipe.ingredients.map((ingredient, ingredientIndex) => {
    const scaledIngredient = scaleAmount(ingredient, recipe.servings, servings);
    const glossaryEntry = findGlossaryEntry(glossary, ingredient.name);
    return {
      ingredientIndex,
      amountText: formatAmount(scaledIngredient, language),
      name: inflectIngredientName(scaledIngredient, glossaryEntry),
      glossaryEntry,
    };
  });
