import {getWeekEnd} from '../domain/plan/planDates';
import type {ShoppingCheck, ShoppingItem, ShoppingRecords} from '../domain/shopping/shoppingList';
import {PLAN_ORDER} from './planRepository';
import type {SqlExecutor} from './sqlConnection';

export interface LineCheckChange extends ShoppingCheck {
  weekStart: string;
  isChecked: boolean;
}

/** One statement that returns one row, since statements and rows each cost native calls. */
export const readShoppingRecords = async (executor: SqlExecutor, weekStart: string): Promise<ShoppingRecords> => {
  const row = await executor.getFirst<Record<keyof ShoppingRecords, string>>(
    `SELECT
       (SELECT json_group_array(json_object(
          'name', ingredients.name, 'quantity', quantity, 'quantityMax', quantityMax, 'unit', unit,
          'recipeName', recipes.name, 'recipeServings', recipes.servings, 'plannedServings', planEntries.servings
        ) ORDER BY ${PLAN_ORDER}, ingredients.position)
        FROM planEntries
        JOIN recipes ON recipes.id = planEntries.recipeId
        JOIN ingredients ON ingredients.recipeId = planEntries.recipeId
        WHERE date BETWEEN $weekStart AND $weekEnd) AS ingredients,
       (SELECT json_group_array(json_object('lineKey', lineKey, 'totals', json(checkedAmounts)))
        FROM shoppingChecks WHERE weekStart = $weekStart) AS checks,
       (SELECT json_group_array(json_object(
          'id', id, 'weekStart', weekStart, 'name', name, 'createdAt', createdAt,
          'isChecked', json(iif(isChecked, 'true', 'false'))
        ) ORDER BY createdAt DESC, rowid DESC)
        FROM shoppingItems WHERE weekStart = $weekStart) AS items`,
    {$weekStart: weekStart, $weekEnd: getWeekEnd(weekStart)},
  );
  const parseColumn = <Column extends keyof ShoppingRecords>(column: Column) =>
    JSON.parse(row?.[column] ?? '[]') as ShoppingRecords[Column];
  return {ingredients: parseColumn('ingredients'), checks: parseColumn('checks'), items: parseColumn('items')};
};

export const setLineChecked = async (
  executor: SqlExecutor,
  {weekStart, lineKey, totals, isChecked}: LineCheckChange,
): Promise<void> => {
  if (!isChecked) {
    await executor.run('DELETE FROM shoppingChecks WHERE weekStart = ? AND lineKey = ?', [weekStart, lineKey]);
    return;
  }
  await executor.run(
    `INSERT INTO shoppingChecks (weekStart, lineKey, checkedAmounts) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET checkedAmounts = excluded.checkedAmounts`,
    [weekStart, lineKey, JSON.stringify(totals)],
  );
};

/** When the week already has an item of that name, only its check mark changes. */
export const saveShoppingItem = async (
  executor: SqlExecutor,
  {id, weekStart, name, isChecked, createdAt}: ShoppingItem,
): Promise<void> => {
  await executor.run(
    `INSERT INTO shoppingItems (id, weekStart, name, isChecked, createdAt)
     VALUES (
       coalesce((SELECT id FROM shoppingItems WHERE weekStart = $weekStart AND name = $name ORDER BY id = $id DESC), $id),
       $weekStart, $name, $isChecked, $createdAt)
     ON CONFLICT DO UPDATE SET isChecked = excluded.isChecked`,
    {$id: id, $weekStart: weekStart, $name: name, $isChecked: Number(isChecked), $createdAt: createdAt},
  );
};

export const deleteShoppingItem = async (executor: SqlExecutor, itemId: string): Promise<void> => {
  await executor.run('DELETE FROM shoppingItems WHERE id = ?', [itemId]);
};
