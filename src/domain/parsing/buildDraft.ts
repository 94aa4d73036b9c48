import type {RecipeDraft} from '../recipe/recipe';
import {buildIngredients} from './buildIngredients';
import {buildSteps} from './buildSteps';
import {classifyLines} from './classifyLines';
import type {TextLine} from './readTextLines';

/** Builds everything of a draft but its name and link from the lines of its body. */
export const buildDraft = (lines: TextLine[]): Omit<RecipeDraft, 'name' | 'originUrl'> => {
  const {figures, descriptionLines, ingredientLines, stepLines} = classifyLines(lines);
  const {ingredients, descriptionLines: ingredientNotes} = buildIngredients(ingredientLines);
  const {steps, descriptionLines: stepNotes} = buildSteps(stepLines);
  return {
    description: [...descriptionLines, ...ingredientNotes, ...stepNotes].join('\n') || null,
    servings: figures.servings ?? null,
    prepMin: figures.prepMin ?? null,
    cookMin: figures.cookMin ?? null,
    ingredients,
    steps,
  };
};
