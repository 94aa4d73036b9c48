import type {Database} from './database';
import {INITIAL_SCHEMA} from './initialSchema';

/** The script at index N takes the database from version N to N + 1. Append to this list; never edit a released script. */
const MIGRATIONS = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`Database user_version ${version} is above the supported version ${MIGRATIONS.length}`);
  }
}

export const applyMigrations = async (database: Database): Promise<void> => {
  const versionRow = await database.getFirst<{user_version: number}>('PRAGMA user_version');
  const version = versionRow?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerDatabaseError(version);
  }
  for (const [offset, script] of MIGRATIONS.slice(version).entries()) {
    await database.runTransaction(async (transaction) => {
      await transaction.execute(script);
      await transaction.execute(`PRAGMA user_version = ${version + offset + 1}`);
    });
  }
};
