import type {RecipeInput} from '../recipe/recipe';
import type {CatalogRecipe} from './catalog';

type StorageFields = Pick<RecipeInput, 'photoPath' | 'catalogVersion' | 'updatedAt'>;

export const toRecipeInput = (recipe: CatalogRecipe, storageFields: StorageFields): RecipeInput => ({
  ...recipe,
  ...storageFields,
  source: 'catalog',
  originUrl: null,
  archivedAt: null,
  // The same position gives the same id in every version, so a running timer keeps its step.
  steps: recipe.steps.map((step, position) => ({...step, id: `${recipe.id}:${position}`})),
});

const serializeContent = (recipe: CatalogRecipe): string =>
  JSON.stringify([
    [recipe.name, recipe.description, recipe.aliases, recipe.country, recipe.region],
    [recipe.category, recipe.course, recipe.moodTags, recipe.servedWith],
    [recipe.difficulty, recipe.prepMin, recipe.cookMin, recipe.servings],
    recipe.ingredients.map(({quantity, quantityMax, unit, name}) => [quantity, quantityMax, unit, name]),
    recipe.steps.map(({text, timerMin}) => [text, timerMin]),
  ]);

/** Compares the fields that the catalog publishes, so either argument may be a stored recipe. */
export const hasSameContent = (first: CatalogRecipe, second: CatalogRecipe): boolean =>
  serializeContent(first) === serializeContent(second);
