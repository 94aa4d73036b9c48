import {BENIN, type RecipeInput} from '../domain/recipe/recipe';
import type {SqlExecutor} from './sqlConnection';
import {normalizeText} from '../domain/text/normalizeText';
import {toSearchText} from '../domain/search/searchPatterns';
import {insertRows} from './insertRows';
import {toMoodTagMask} from './search/moodTagMask';

type NameIndexer = (name: string) => {nameNormalized: string; searchName: string};

/** Memoized, since a catalog repeats a few hundred ingredient names thousands of times. */
const createNameIndexer = (): NameIndexer => {
  const columnsByName = new Map<string, ReturnType<NameIndexer>>();
  return (name) => {
    let columns = columnsByName.get(name);
    if (!columns) {
      const nameNormalized = normalizeText(name);
      columns = {nameNormalized, searchName: toSearchText(nameNormalized)};
      columnsByName.set(name, columns);
    }
    return columns;
  };
};

const toRecipeRow = (recipe: RecipeInput, indexName: NameIndexer) => ({
  ...recipe,
  ...indexName(recipe.name),
  totalMin: recipe.prepMin + recipe.cookMin,
  isBeninese: Number(recipe.country === BENIN),
  moodTags: JSON.stringify(recipe.moodTags),
  aliases: JSON.stringify(recipe.aliases),
  servedWith: JSON.stringify(recipe.servedWith),
  moodTagMask: toMoodTagMask(recipe.moodTags),
  searchNames: JSON.stringify([recipe.name, ...recipe.aliases].map((name) => indexName(name).searchName)),
  searchIngredients: recipe.ingredients.map(({name}) => indexName(name).searchName).join(''),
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
  'totalMin',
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
  'moodTagMask',
  'searchName',
  'searchNames',
  'searchIngredients',
] as const;

// INSERT OR REPLACE would delete the row first, and cascade to its favorite, note and plan entries.
const UPDATE_ON_CONFLICT = `ON CONFLICT (id) DO UPDATE SET ${RECIPE_COLUMNS.slice(1)
  .map((column) => `${column} = excluded.${column}`)
  .join(', ')}`;

/** Inserts or replaces recipes with their ingredients and steps. Every write of a recipe goes through here. */
export const upsertRecipes = async (transaction: SqlExecutor, recipes: RecipeInput[]): Promise<void> => {
  const indexName = createNameIndexer();
  const recipeIds = JSON.stringify(recipes.map(({id}) => id));
  await transaction.run('DELETE FROM ingredients WHERE recipeId IN (SELECT value FROM json_each(?))', [recipeIds]);
  await transaction.run('DELETE FROM steps WHERE recipeId IN (SELECT value FROM json_each(?))', [recipeIds]);

  await insertRows(transaction, {
    table: 'recipes',
    columns: RECIPE_COLUMNS,
    rows: recipes.map((recipe) => toRecipeRow(recipe, indexName)),
    conflictClause: UPDATE_ON_CONFLICT,
  });
  await insertRows(transaction, {
    table: 'ingredients',
    columns: ['recipeId', 'position', 'quantity', 'quantityMax', 'unit', 'name', 'nameNormalized', 'searchName'],
    rows: recipes.flatMap(({id: recipeId, ingredients}) =>
      ingredients.map((ingredient, position) => ({
        ...ingredient,
        recipeId,
        position,
        ...indexName(ingredient.name),
      })),
    ),
  });
  await insertRows(transaction, {
    table: 'steps',
    columns: ['id', 'recipeId', 'position', 'text', 'timerMin'],
    rows: recipes.flatMap(({id: recipeId, steps}) => steps.map((step, position) => ({...step, recipeId, position}))),
  });
};
