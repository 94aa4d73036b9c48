import type {Favorite, FavoriteRecipe} from '../domain/recipe/favorite';
import {RECIPE_SUMMARY_COLUMNS} from './recipeRepository';
import type {SqlExecutor} from './sqlConnection';

/** Newest first, archived recipes included. */
export const listFavorites = (executor: SqlExecutor): Promise<FavoriteRecipe[]> =>
  executor.getAll(
    `SELECT ${RECIPE_SUMMARY_COLUMNS}, favorites.createdAt
     FROM favorites JOIN recipes ON recipes.id = favorites.recipeId
     ORDER BY favorites.createdAt DESC, favorites.rowid DESC`,
  );

export const insertFavorite = async (executor: SqlExecutor, {recipeId, createdAt}: Favorite): Promise<void> => {
  await executor.run('INSERT INTO favorites (recipeId, createdAt) VALUES (?, ?) ON CONFLICT DO NOTHING', [
    recipeId,
    createdAt,
  ]);
};

export const deleteFavorite = async (executor: SqlExecutor, recipeId: string): Promise<void> => {
  await executor.run('DELETE FROM favorites WHERE recipeId = ?', [recipeId]);
};
