import type {EditorDraft} from '../domain/editor/recipeForm';
import type {RecipeInput, RecipeSummary} from '../domain/recipe/recipe';
import type {Database} from './database';
import {deleteDraft, upsertDrafts} from './draftRepository';
import {RECIPE_SUMMARY_COLUMNS} from './recipeRepository';
import {upsertRecipes} from './recipeWrites';
import type {SqlExecutor} from './sqlConnection';

/** Own and imported recipes, from A to Z. */
export const listOwnRecipes = (executor: SqlExecutor): Promise<RecipeSummary[]> =>
  executor.getAll(
    `SELECT ${RECIPE_SUMMARY_COLUMNS} FROM recipes WHERE source <> 'catalog' ORDER BY nameNormalized, id`,
  );

/** Archived recipes whose note Favorites does not lead to. A plan entry does not count: it may be years old. */
export const listNotedArchivedRecipes = (executor: SqlExecutor): Promise<RecipeSummary[]> =>
  executor.getAll(
    `SELECT ${RECIPE_SUMMARY_COLUMNS} FROM notes JOIN recipes ON recipes.id = notes.recipeId
     WHERE archivedAt IS NOT NULL AND recipes.id NOT IN (SELECT recipeId FROM favorites)
     ORDER BY nameNormalized, recipes.id`,
  );

/** Those of `photoPaths` that no recipe and no draft uses. */
export const filterUnusedPhotos = async (executor: SqlExecutor, photoPaths: string[]): Promise<string[]> => {
  const rows = await executor.getAll<{value: string}>(
    `SELECT value FROM json_each(?)
     EXCEPT SELECT photoPath FROM drafts
     EXCEPT SELECT photoPath FROM recipes WHERE source <> 'catalog'`,
    [JSON.stringify(photoPaths)],
  );
  return rows.map(({value}) => value);
};

/** Runs `write` in a transaction. Resolves to the photo paths of `recipeId` that it left unused. */
const runRecipeWrite = (
  database: Database,
  recipeId: string,
  write: (transaction: SqlExecutor) => Promise<void>,
): Promise<string[]> =>
  database.runTransaction(async (transaction) => {
    const rows = await transaction.getAll<{photoPath: string | null}>(
      `SELECT photoPath FROM drafts WHERE recipeId = ?
       UNION SELECT photoPath FROM recipes WHERE id = ? AND source <> 'catalog'`,
      [recipeId, recipeId],
    );
    await write(transaction);
    return filterUnusedPhotos(
      transaction,
      rows.flatMap(({photoPath}) => photoPath ?? []),
    );
  });

// Each write below resolves to the paths of the photo files that its caller must now delete.

export const saveDraft = (database: Database, draft: EditorDraft): Promise<string[]> =>
  runRecipeWrite(database, draft.recipeId, (transaction) => upsertDrafts(transaction, [draft]));

export const discardDraft = (database: Database, recipeId: string): Promise<string[]> =>
  runRecipeWrite(database, recipeId, (transaction) => deleteDraft(transaction, recipeId));

/** Also deletes the recipe's draft. */
export const saveOwnRecipe = (database: Database, recipe: RecipeInput): Promise<string[]> =>
  runRecipeWrite(database, recipe.id, async (transaction) => {
    await upsertRecipes(transaction, [recipe]);
    await deleteDraft(transaction, recipe.id);
  });

/** Also deletes its draft and, by cascade, its note, favorite, plan entries and timers. Leaves a catalog recipe alone. */
export const deleteOwnRecipe = (database: Database, recipeId: string): Promise<string[]> =>
  runRecipeWrite(database, recipeId, async (transaction) => {
    await transaction.run("DELETE FROM recipes WHERE id = ? AND source <> 'catalog'", [recipeId]);
    await deleteDraft(transaction, recipeId);
  });
