import {getWeekEnd, shiftWeek} from '../domain/plan/planDates';
import {
  findSlotRefusal,
  isSameSlot,
  type DatedSlot,
  type PlacementResult,
  type PlanEntry,
  type PlannedDish,
  type WeekPlan,
} from '../domain/plan/planEntry';
import type {RecipeSummary} from '../domain/recipe/recipe';
import type {Database} from './database';
import {insertRows} from './insertRows';
import {RECIPE_SUMMARY_COLUMNS} from './recipeRepository';
import type {SqlExecutor} from './sqlConnection';

export interface NewPlanEntry extends Omit<PlanEntry, 'position' | 'servings'> {
  /** By default, after the other entries of the slot. */
  position?: number;
  /** `null` for the recipe's own servings. */
  servings: number | null;
}

/** The order in which the meals are eaten, for a query that reads `planEntries`. */
export const PLAN_ORDER = "planEntries.date, planEntries.slot = 'dinner', planEntries.position";

type DishRow = RecipeSummary & Omit<PlanEntry, 'id' | 'recipeId'> & {entryId: string};

const listWeekDishes = async (executor: SqlExecutor, weekStart: string): Promise<PlannedDish[]> => {
  const rows = await executor.getAll<DishRow>(
    `SELECT ${RECIPE_SUMMARY_COLUMNS}, planEntries.id AS entryId, date, slot, position, planEntries.servings
     FROM planEntries JOIN recipes ON recipes.id = planEntries.recipeId
     WHERE date BETWEEN ? AND ? ORDER BY ${PLAN_ORDER}`,
    [weekStart, getWeekEnd(weekStart)],
  );
  return rows.map(({entryId, date, slot, position, servings, ...recipe}) => ({
    id: entryId,
    date,
    slot,
    position,
    recipeId: recipe.id,
    servings,
    recipe,
  }));
};

/** Archived recipes included. */
export const readWeekPlan = async (executor: SqlExecutor, weekStart: string): Promise<WeekPlan> => {
  const dishes = await listWeekDishes(executor, weekStart);
  const canCopyPreviousWeek =
    dishes.length === 0 && (await listWeekDishes(executor, shiftWeek(weekStart, -1))).length > 0;
  return {weekStart, dishes, canCopyPreviousWeek};
};

/** Checks no slot limit. */
export const insertPlanEntries = (executor: SqlExecutor, entries: PlanEntry[]): Promise<number> =>
  insertRows(executor, {
    table: 'planEntries',
    columns: ['id', 'date', 'slot', 'position', 'recipeId', 'servings'],
    rows: entries,
  });

const inspectSlot = async (transaction: SqlExecutor, {date, slot}: DatedSlot, recipeId: string) => {
  const slotEntries = await transaction.getAll<Pick<PlanEntry, 'recipeId' | 'position'>>(
    'SELECT recipeId, position FROM planEntries WHERE date = ? AND slot = ?',
    [date, slot],
  );
  return {
    refusal: findSlotRefusal(slotEntries, recipeId),
    endPosition: Math.max(0, ...slotEntries.map(({position}) => position + 1)),
  };
};

export const addPlanEntry = (database: Database, entry: NewPlanEntry): Promise<PlacementResult> =>
  database.runTransaction(async (transaction) => {
    const {id, date, slot, recipeId, servings} = entry;
    const {refusal, endPosition} = await inspectSlot(transaction, entry, recipeId);
    if (refusal) {
      return {status: refusal};
    }
    const position = entry.position ?? endPosition;
    await transaction.run(
      'UPDATE planEntries SET position = position + 1 WHERE date = ? AND slot = ? AND position >= ?',
      [date, slot, position],
    );
    await transaction.run(
      `INSERT INTO planEntries (id, date, slot, position, recipeId, servings)
       VALUES (?, ?, ?, ?, ?, coalesce(?, (SELECT servings FROM recipes WHERE id = ?)))`,
      [id, date, slot, position, recipeId, servings, recipeId],
    );
    return {status: 'placed'};
  });

export const movePlanEntry = (
  database: Database,
  {id, recipeId}: Pick<PlanEntry, 'id' | 'recipeId'>,
  destination: DatedSlot,
): Promise<PlacementResult> =>
  database.runTransaction(async (transaction) => {
    const {refusal, endPosition} = await inspectSlot(transaction, destination, recipeId);
    if (refusal) {
      return {status: refusal};
    }
    await transaction.run('UPDATE planEntries SET date = ?, slot = ?, position = ? WHERE id = ?', [
      destination.date,
      destination.slot,
      endPosition,
      id,
    ]);
    return {status: 'placed'};
  });

/** `entryIds` are those of one slot, in their new order. */
export const reorderPlanEntries = async (executor: SqlExecutor, entryIds: string[]): Promise<void> => {
  await executor.run(
    'UPDATE planEntries SET position = ordered.key FROM json_each(?) AS ordered WHERE planEntries.id = ordered.value',
    [JSON.stringify(entryIds)],
  );
};

export const updatePlanServings = async (executor: SqlExecutor, entryId: string, servings: number): Promise<void> => {
  await executor.run('UPDATE planEntries SET servings = ? WHERE id = ?', [servings, entryId]);
};

export const deletePlanEntry = async (executor: SqlExecutor, entryId: string): Promise<void> => {
  await executor.run('DELETE FROM planEntries WHERE id = ?', [entryId]);
};

/** Does nothing unless the week of `weekStart` is empty. */
export const copyPreviousWeek = (database: Database, weekStart: string, createId: () => string): Promise<void> =>
  database.runTransaction(async (transaction) => {
    if ((await listWeekDishes(transaction, weekStart)).length > 0) {
      return;
    }
    const previousDishes = await listWeekDishes(transaction, shiftWeek(weekStart, -1));
    await insertPlanEntries(
      transaction,
      previousDishes.map((dish) => ({...dish, id: createId(), date: shiftWeek(dish.date, 1)})),
    );
  });

/** Inserts those of `entries` whose slot, in the week of `weekStart`, is still empty. */
export const fillEmptySlots = (database: Database, weekStart: string, entries: PlanEntry[]): Promise<void> =>
  database.runTransaction(async (transaction) => {
    const dishes = await listWeekDishes(transaction, weekStart);
    await insertPlanEntries(
      transaction,
      entries.filter((entry) => !dishes.some((dish) => isSameSlot(dish, entry))),
    );
  });
