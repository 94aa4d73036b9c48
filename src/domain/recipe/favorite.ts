import type {RecipeSummary} from './recipe';

export interface Favorite {
  recipeId: string;
  /** ISO timestamp. */
  createdAt: string;
}

export type FavoriteRecipe = RecipeSummary & Pick<Favorite, 'createdAt'>;
