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
