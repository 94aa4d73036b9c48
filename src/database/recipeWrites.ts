import {BENIN, type RecipeInput} from '../domain/recipe/recipe';
import type {SqlExecutor} from './sqlConnection';
import {normalizeText} from '../domain/text/normalizeText';
import {insertRows} from './insertRows';

const toRecipeRow = (recipe: RecipeInput) => ({
  ...recipe,
  nameNormalized: normalizeText(recipe.name),
  isBeninese: Number(recipe.country === BENIN),
  moodTags: JSON.stringify(recipe.moodTags),
  aliases: JSON.stringify(recipe.aliases),
  servedWith: JSON.stringify(recipe.servedWith),
});

const RECIPE_COLUMNS = [
  'id',
  'source',
  'name',
  'nameNormalized',
  'category',
  'course',
  'difficulty',
  'prepMin',
  'cookMin',
  'servings',
  'country',
  'isBeninese',
  'region',
  'photoPath',
  'originUrl',
  'catalogVersion',
  'updatedAt',
  'archivedAt',
  'moodTags',
  'aliases',
  'servedWith',
  'description',
] as const;

// INSERT OR REPLACE would delete the row first, and cascade to its favorite, note and plan entries.
const UPDATE_ON_CONFLICT = `ON CONFLICT (id) DO UPDATE SET ${RECIPE_COLUMNS.slice(1)
  .map((column) => `${column} = excluded.${column}`)
  .join(', ')}`;

/** Inserts or replaces recipes with their ingredients and steps. Every write of a recipe goes through here. */
export const upsertRecipes = async (transaction: SqlExecutor, recipes: RecipeInput[]): Promise<void> => {
  const recipeIds = JSON.stringify(recipes.map(({id}) => id));
  await transaction.run('DELETE FROM ingredients WHERE recipeId IN (SELECT value FROM json_each(?))', [recipeIds]);
  await transaction.run('DELETE FROM steps WHERE recipeId IN (SELECT value FROM json_each(?))', [recipeIds]);

  await insertRows(transaction, {
    table: 'recipes',
    columns: RECIPE_COLUMNS,
    rows: recipes.map(toRecipeRow),
    conflictClause: UPDATE_ON_CONFLICT,
  });
  await insertRows(transaction, {
    table: 'ingredients',
    columns: ['recipeId', 'position', 'quantity', 'quantityMax', 'unit', 'name', 'nameNormalized'],
    rows: recipes.flatMap(({id: recipeId, ingredients}) =>
      ingredients.map((ingredient, position) => ({
        ...ingredient,
        recipeId,
        position,
        nameNormalized: normalizeText(ingredient.name),
      })),
    ),
  });
  await insertRows(transaction, {
    table: 'steps',
    columns: ['id', 'recipeId', 'position', 'text', 'timerMin'],
    rows: recipes.flatMap(({id: recipeId, steps}) => steps.map((step, position) => ({...step, recipeId, position}))),
  });
};
