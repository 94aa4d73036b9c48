import type {Glossary} from '../glossary/glossary';
import type {Language} from '../language/language';
import {splitLines} from '../parsing/cleanText';
import {scaleAmount} from '../quantity/amount';
import {formatDuration} from '../recipe/formatDuration';
import type {Recipe, StepContent} from '../recipe/recipe';
import {formatIngredientLine} from './formatIngredientLine';
import {formatCreditLines, SHARED_TEXT_LABELS, TIMER_PREFIX, type SharedTextLabels} from './sharedTextLayout';

export type SharedRecipe = Pick<
  Recipe,
  'name' | 'description' | 'servings' | 'prepMin' | 'cookMin' | 'ingredients' | 'originUrl'
> & {steps: StepContent[]};

interface RecipeTextOptions {
  /** The quantities are scaled to this number. */
  servings: number;
  language: Language;
  glossary: Glossary;
}

const formatFigures = ({prepMin, cookMin}: SharedRecipe, servings: number, labels: SharedTextLabels): string =>
  [
    labels.formatServings(servings),
    ...(prepMin > 0 ? [labels.prepTime + formatDuration(prepMin)] : []),
    ...(cookMin > 0 ? [labels.cookTime + formatDuration(cookMin)] : []),
  ].join(' · ');

const formatStep = ({text, timerMin}: StepContent, index: number): string => {
  const step = `${index + 1}. ${splitLines(text.trim()).join('\n   ')}`;
  return timerMin === null ? step : `${step}\n${TIMER_PREFIX}${formatDuration(timerMin)}`;
};

/** The message that Share sends. `parseRecipeText` reads it back as the same recipe. */
export const formatRecipeText = (recipe: SharedRecipe, {servings, language, glossary}: RecipeTextOptions): string => {
  const labels = SHARED_TEXT_LABELS[language];
  const ingredientLines = recipe.ingredients.map(
    (ingredient) =>
      `• ${formatIngredientLine(scaleAmount(ingredient, recipe.servings, servings), {language, glossary})}`,
  );
  return [
    [`*${recipe.name}*`, ...(recipe.description ? [recipe.description] : [])],
    [formatFigures(recipe, servings, labels)],
    [labels.ingredients, ...ingredientLines],
    [labels.steps, recipe.steps.map(formatStep).join('\n\n')],
    [...formatCreditLines(recipe.originUrl, labels), labels.signature],
  ]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
};
