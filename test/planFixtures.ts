import type {Database} from '../src/database/database';
import {insertPlanEntries} from '../src/database/planRepository';
import type {PlanEntry} from '../src/domain/plan/planEntry';
import type {PlannedIngredient} from '../src/domain/shopping/mergeIngredients';
import {parseIngredientLine} from '../src/domain/parsing/parseIngredientLine';
import {buildRecipe, insertRecipes} from './recipeFixtures';

export const MONDAY = '2027-01-11';
export const MONDAY_LUNCH = {date: MONDAY, slot: 'lunch'} as const;

export const buildPlanEntry = (overrides: Partial<PlanEntry> = {}): PlanEntry => {
  const entry = {...MONDAY_LUNCH, position: 0, recipeId: 'gboma-dessi', servings: 4, ...overrides};
  return {id: `${entry.date}-${entry.slot}-${entry.recipeId}`, ...entry};
};

/** Stores a recipe for each name, with that name as its id, and plans them in order for Monday's lunch. */
export const planMondayLunch = async (database: Database, recipeNames: string[]): Promise<PlanEntry[]> => {
  const entries = recipeNames.map((recipeId, position) => buildPlanEntry({id: recipeId, recipeId, position}));
  await insertRecipes(
    database,
    recipeNames.map((name) => buildRecipe({id: name, name, category: 'other', course: 'snack'})),
  );
  await insertPlanEntries(database, entries);
  return entries;
};

export const buildPlannedIngredient = (
  line: string,
  overrides: Partial<PlannedIngredient> = {},
): PlannedIngredient => ({
  ...parseIngredientLine(line),
  recipeName: 'Gboma dessi',
  recipeServings: 4,
  plannedServings: 4,
  ...overrides,
});
