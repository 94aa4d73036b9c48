import {createTaskQueue} from '../domain/concurrency/taskQueue';
import type {SqlConnection, SqlExecutor} from './sqlConnection';
import {applyMigrations} from './migrations';

export interface Database extends SqlConnection {
  /**
   * Commits when `work` resolves and rolls back when it rejects. `work` must use the executor that it is given:
   * a call on the database itself waits for the transaction, and so never returns. Make no network call inside.
   */
  runTransaction<T>(work: (transaction: SqlExecutor) => Promise<T>): Promise<T>;
}

// expo-sqlite leaves all of these off.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

// expo-sqlite's own transactions either absorb unrelated statements or run on a second connection without
// foreign keys. One connection behind one queue has neither fault.
const createQueuedDatabase = (connection: SqlConnection): Database => {
  const enqueueTask = createTaskQueue();
  return {
    execute: (sql) => enqueueTask(() => connection.execute(sql)),
    run: (sql, parameters) => enqueueTask(() => connection.run(sql, parameters)),
    getAll: (sql, parameters) => enqueueTask(() => connection.getAll(sql, parameters)),
    getFirst: (sql, parameters) => enqueueTask(() => connection.getFirst(sql, parameters)),
    close: () => enqueueTask(() => connection.close()),
    runTransaction: (work) =>
      enqueueTask(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and ROLLBACK's own error would hide that cause.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
};

/** Configures and migrates `connection`. On failure it closes the connection and leaves the file as it was. */
export const openDatabase = async (connection: SqlConnection): Promise<Database> => {
  const database = createQueuedDatabase(connection);
  try {
    await database.execute(CONNECTION_PRAGMAS);
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
};
