import type {Language} from '../language/language';
import {formatUnit} from '../quantity/units';
import type {IngredientContent, Recipe, RecipeDraft, Step} from '../recipe/recipe';
import {DURATION_MINUTES_RANGE} from '../recipe/recipeLimits';
import {formatQuantityInput} from './formatQuantityInput';
import {proposeCategory} from './proposeCategory';
import type {EditorContent, IngredientRow, RecipeForm, StepRow} from './recipeForm';

const DEFAULT_SERVINGS = 4;

export const buildBlankIngredientRow = (id: string): IngredientRow => ({id, quantity: '', unit: '', name: ''});
export const buildBlankStepRow = (id: string): StepRow => ({id, text: '', timerMin: ''});

const EMPTY_FORM: RecipeForm = {
  name: '',
  category: 'everyday',
  difficulty: 1,
  prepMin: '',
  cookMin: '',
  servings: String(DEFAULT_SERVINGS),
  description: '',
  region: '',
  moodTags: [],
  ingredients: [buildBlankIngredientRow('ingredient-0')],
  steps: [buildBlankStepRow('step-0')],
  originUrl: null,
  baseRecipe: null,
};

const formatMinutes = (minutes: number | null): string => (minutes ? String(minutes) : '');

const buildIngredientRows = (ingredients: IngredientContent[], language: Language): IngredientRow[] =>
  ingredients.map((ingredient, index) => ({
    id: `ingredient-${index}`,
    quantity: formatQuantityInput(ingredient, language),
    unit: ingredient.unit === null ? '' : formatUnit(ingredient.unit, null, language),
    name: ingredient.name,
  }));

const buildStepRows = (steps: (Omit<Step, 'id'> & {id?: string})[]): StepRow[] =>
  steps.map(({id, text, timerMin}, index) => ({id: id ?? `step-${index}`, text, timerMin: formatMinutes(timerMin)}));

/** The sum of the step timers, for a draft that gives neither time. A preparation time may already include them. */
const proposeCookMin = ({prepMin, steps}: RecipeDraft): number | null => {
  const timerSum = steps.reduce((sum, {timerMin}) => sum + (timerMin ?? 0), 0);
  return prepMin === null && timerSum <= DURATION_MINUTES_RANGE.max ? timerSum : null;
};

/** Keeps all of a pasted or imported recipe, even beyond the limits that Save applies. */
export const buildImportedForm = (draft: RecipeDraft, language: Language): RecipeForm => ({
  ...EMPTY_FORM,
  name: draft.name,
  category: proposeCategory(draft.name) ?? EMPTY_FORM.category,
  prepMin: formatMinutes(draft.prepMin),
  cookMin: formatMinutes(draft.cookMin ?? proposeCookMin(draft)),
  servings: String(draft.servings ?? DEFAULT_SERVINGS),
  description: draft.description ?? '',
  ingredients: draft.ingredients.length > 0 ? buildIngredientRows(draft.ingredients, language) : EMPTY_FORM.ingredients,
  steps: draft.steps.length > 0 ? buildStepRows(draft.steps) : EMPTY_FORM.steps,
  originUrl: draft.originUrl,
});

/** Steps keep their ids, which running timers refer to. */
export const buildRecipeForm = (recipe: Recipe, language: Language): RecipeForm => {
  const {category, course, country, servedWith, difficulty, region, moodTags} = recipe;
  return {
    ...buildImportedForm(recipe, language),
    category,
    difficulty,
    region: region ?? '',
    moodTags,
    baseRecipe: {category, course, country, servedWith},
  };
};

/** What the editor shows when there is no draft: the saved recipe, or an empty form. */
export const buildSavedContent = (recipe: Recipe | null, language: Language): EditorContent => ({
  photoPath: recipe?.photoPath ?? null,
  form: recipe ? buildRecipeForm(recipe, language) : EMPTY_FORM,
});
