import type {SqlExecutor, SqlValue} from './sqlConnection';

interface BulkInsert<Column extends string> {
  /** `table`, `columns` and `conflictClause` become SQL text, so they must be literals. */
  table: string;
  columns: readonly Column[];
  rows: Record<NoInfer<Column>, SqlValue>[];
  conflictClause?: string;
}

/**
 * Inserts all rows with one statement, since each statement costs three native calls.
 * Returns the number of rows inserted or updated.
 */
export const insertRows = <Column extends string>(
  executor: SqlExecutor,
  {table, columns, rows, conflictClause = ''}: BulkInsert<Column>,
): Promise<number> =>
  executor.run(
    // "WHERE true" tells the parser that ON CONFLICT is not a join condition.
    `INSERT INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, columnIndex) => `value ->> ${columnIndex}`).join(', ')}
     FROM json_each(?) WHERE true ${conflictClause}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
