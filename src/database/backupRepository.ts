import type {PersonalRecords} from '../domain/backup/personalRecords';
import type {ShoppingItem} from '../domain/shopping/shoppingList';
import {listDrafts, upsertDrafts} from './draftRepository';
import {insertRows} from './insertRows';
import {insertPlanEntries} from './planRepository';
import {findRecipes} from './recipeRepository';
import {upsertRecipes} from './recipeWrites';
import {splitIntoBatches} from './splitIntoBatches';
import type {SqlExecutor} from './sqlConnection';

const COLUMNS = {
  notes: ['recipeId', 'text', 'updatedAt'],
  favorites: ['recipeId', 'createdAt'],
  planEntries: ['id', 'date', 'slot', 'position', 'recipeId', 'servings'],
  shoppingItems: ['id', 'weekStart', 'name', 'isChecked', 'createdAt'],
  shoppingChecks: ['weekStart', 'lineKey', 'checkedAmounts'],
} as const;

type ShoppingCheck = PersonalRecords['shoppingChecks'][number];

// rowid breaks the ties of several lists, so a restore inserts the rows in the same order.
const listRows = <Row>(executor: SqlExecutor, table: keyof typeof COLUMNS): Promise<Row[]> =>
  executor.getAll(`SELECT ${COLUMNS[table].join(', ')} FROM ${table} ORDER BY rowid`);

/** Everything that a backup holds, and those of `extraRecipeIds` that exist. */
export const readPersonalRecords = async (
  transaction: SqlExecutor,
  extraRecipeIds: string[] = [],
): Promise<PersonalRecords> => {
  const recipeRows = await transaction.getAll<{id: string}>(
    `SELECT id FROM recipes WHERE source <> 'catalog' OR id IN (
       SELECT recipeId FROM notes UNION SELECT recipeId FROM favorites UNION SELECT recipeId FROM planEntries
       UNION SELECT value FROM json_each(?))
     ORDER BY rowid`,
    [JSON.stringify(extraRecipeIds)],
  );
  const itemRows = await listRows<Omit<ShoppingItem, 'isChecked'> & {isChecked: number}>(transaction, 'shoppingItems');
  const checkRows = await listRows<Record<keyof ShoppingCheck, string>>(transaction, 'shoppingChecks');
  return {
    recipes: await findRecipes(
      transaction,
      recipeRows.map(({id}) => id),
    ),
    drafts: (await listDrafts(transaction)).reverse(),
    notes: await listRows(transaction, 'notes'),
    favorites: await listRows(transaction, 'favorites'),
    planEntries: await listRows(transaction, 'planEntries'),
    shoppingItems: itemRows.map((row) => ({...row, isChecked: row.isChecked === 1})),
    shoppingChecks: checkRows.map((row) => ({
      ...row,
      checkedAmounts: JSON.parse(row.checkedAmounts) as ShoppingCheck['checkedAmounts'],
    })),
  };
};

/** Replaces a recipe, draft or note that has the same key. */
export const writePersonalRecords = async (transaction: SqlExecutor, records: PersonalRecords): Promise<void> => {
  for (const batch of splitIntoBatches(records.recipes)) {
    await upsertRecipes(transaction, batch);
  }
  await upsertDrafts(transaction, records.drafts);
  await insertRows(transaction, {
    table: 'notes',
    columns: COLUMNS.notes,
    rows: records.notes,
    conflictClause: 'ON CONFLICT DO UPDATE SET text = excluded.text, updatedAt = excluded.updatedAt',
  });
  await insertRows(transaction, {
    table: 'favorites',
    columns: COLUMNS.favorites,
    rows: records.favorites,
    conflictClause: 'ON CONFLICT DO NOTHING',
  });
  await insertPlanEntries(transaction, records.planEntries);
  await insertRows(transaction, {
    table: 'shoppingItems',
    columns: COLUMNS.shoppingItems,
    rows: records.shoppingItems.map((item) => ({...item, isChecked: Number(item.isChecked)})),
  });
  await insertRows(transaction, {
    table: 'shoppingChecks',
    columns: COLUMNS.shoppingChecks,
    rows: records.shoppingChecks.map((check) => ({...check, checkedAmounts: JSON.stringify(check.checkedAmounts)})),
    conflictClause: 'ON CONFLICT DO NOTHING',
  });
};
