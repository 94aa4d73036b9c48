import type {PersonalDataCounts} from '../domain/backup/personalDataCounts';
import type {Database} from './database';
import type {SqlExecutor} from './sqlConnection';

export const countPersonalData = async (executor: SqlExecutor): Promise<PersonalDataCounts> =>
  // A SELECT without FROM always returns one row.
  (await executor.getFirst(
    `SELECT (SELECT count(*) FROM recipes WHERE source <> 'catalog') AS recipeCount,
       (SELECT count(*) FROM drafts) AS draftCount,
       (SELECT count(*) FROM notes) AS noteCount,
       (SELECT count(*) FROM favorites) AS favoriteCount,
       (SELECT count(*) FROM planEntries) AS planEntryCount,
       (SELECT count(*) FROM shoppingItems) AS shoppingItemCount`,
  )) as PersonalDataCounts;

/** Leaves only the current catalog. */
export const deletePersonalRows = (database: Database): Promise<void> =>
  database.runTransaction((transaction) =>
    transaction.execute(`
      DELETE FROM activeTimers;
      DELETE FROM shoppingChecks;
      DELETE FROM shoppingItems;
      DELETE FROM planEntries;
      DELETE FROM favorites;
      DELETE FROM notes;
      DELETE FROM drafts;
      DELETE FROM recipes WHERE source <> 'catalog' OR archivedAt IS NOT NULL;
    `),
  );

/** Deleted text stays in the write-ahead log, and in the unused parts of pages, until both are rewritten. */
export const purgeDeletedRows = (database: Database): Promise<void> =>
  database.execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);');
