import type {RecipeInput, StepContent} from './recipe';

type StorageField = 'id' | 'source' | 'photoPath' | 'originUrl' | 'catalogVersion' | 'updatedAt' | 'archivedAt';
type RecipeContent = Omit<RecipeInput, StorageField | 'steps'> & {steps: StepContent[]};

/** The same text for recipes with equal content, whatever their ids, origin, photo and order of keys. */
export const serializeRecipeContent = (recipe: RecipeContent): string =>
  JSON.stringify([
    [recipe.name, recipe.description, recipe.aliases, recipe.country, recipe.region],
    [recipe.category, recipe.course, recipe.moodTags, recipe.servedWith],
    [recipe.difficulty, recipe.prepMin, recipe.cookMin, recipe.servings],
    recipe.ingredients.map(({quantity, quantityMax, unit, name}) => [quantity, quantityMax, unit, name]),
    recipe.steps.map(({text, timerMin}) => [text, timerMin]),
  ]);
