import type {Category, IngredientContent, MoodTag, Recipe, RecipeSummary, Step} from '../domain/recipe/recipe';
import type {SqlExecutor} from './sqlConnection';

/** The fields of `RecipeSummary`, for a query that reads `recipes`. */
export const RECIPE_SUMMARY_COLUMNS = `recipes.id, recipes.source, recipes.name, recipes.category, recipes.difficulty,
  recipes.totalMin, recipes.photoPath, recipes.archivedAt`;

type JsonColumn = 'moodTags' | 'aliases' | 'servedWith' | 'ingredients' | 'steps';
type RecipeRow = Omit<Recipe, JsonColumn> & Record<JsonColumn, string>;

const toRecipe = (row: RecipeRow): Recipe => ({
  ...row,
  moodTags: JSON.parse(row.moodTags) as MoodTag[],
  aliases: JSON.parse(row.aliases) as string[],
  servedWith: JSON.parse(row.servedWith) as string[],
  ingredients: JSON.parse(row.ingredients) as IngredientContent[],
  steps: JSON.parse(row.steps) as Step[],
});

/** Whole recipes, archived ones included, in the order of `recipeIds`. An unknown id is left out. */
export const findRecipes = async (executor: SqlExecutor, recipeIds: string[]): Promise<Recipe[]> => {
  const rows = await executor.getAll<RecipeRow>(
    // SQLite writes a REAL to JSON with 15 digits, which would round 1/3; "%!.17g" keeps all of them.
    `SELECT ${RECIPE_SUMMARY_COLUMNS}, description, aliases, country, region, course, moodTags, prepMin, cookMin,
       servings, servedWith, originUrl, catalogVersion, updatedAt,
       (SELECT json_group_array(json_object(
          'quantity', json(iif(quantity IS NULL, 'null', printf('%!.17g', quantity))),
          'quantityMax', json(iif(quantityMax IS NULL, 'null', printf('%!.17g', quantityMax))),
          'unit', unit, 'name', name) ORDER BY position)
        FROM ingredients WHERE recipeId = recipes.id) AS ingredients,
       (SELECT json_group_array(json_object('id', id, 'text', text, 'timerMin', timerMin) ORDER BY position)
        FROM steps WHERE recipeId = recipes.id) AS steps
     FROM json_each(?) AS requested JOIN recipes ON recipes.id = requested.value
     ORDER BY requested.key`,
    [JSON.stringify(recipeIds)],
  );
  return rows.map(toRecipe);
};

export const findRecipe = async (executor: SqlExecutor, recipeId: string): Promise<Recipe | null> =>
  (await findRecipes(executor, [recipeId]))[0] ?? null;

/** The unarchived recipes that `recipeId` is served with, in the catalog's order. */
export const listAccompaniments = (executor: SqlExecutor, recipeId: string): Promise<RecipeSummary[]> =>
  executor.getAll(
    `SELECT ${RECIPE_SUMMARY_COLUMNS}
     FROM recipes AS dish, json_each(dish.servedWith) AS accompaniment
     JOIN recipes ON recipes.id = accompaniment.value
     WHERE dish.id = ? AND recipes.archivedAt IS NULL
     ORDER BY accompaniment.key`,
    [recipeId],
  );

/** Beninese dishes first, then in the order in which the recipes were first stored, which is the catalog's. */
export const listCategoryRecipes = (
  executor: SqlExecutor,
  category: Category,
  limit: number,
): Promise<RecipeSummary[]> =>
  executor.getAll(
    `SELECT ${RECIPE_SUMMARY_COLUMNS} FROM recipes
     WHERE category = ? AND archivedAt IS NULL
     ORDER BY isBeninese DESC, rowid LIMIT ?`,
    [category, limit],
  );

/** The unarchived main courses, from which Home draws its suggestion. */
export const listMainCourses = (executor: SqlExecutor): Promise<(RecipeSummary & Pick<Recipe, 'course'>)[]> =>
  executor.getAll(`SELECT ${RECIPE_SUMMARY_COLUMNS}, course FROM recipes WHERE course = 'main' AND archivedAt IS NULL`);
