import {openDatabaseAsync} from 'expo-sqlite';
import type {SqlConnection, SqlParameters} from '../database/sqlConnection';

const DATABASE_FILE_NAME = 'wadunu.db';

export const openExpoSqlConnection = async (): Promise<SqlConnection> => {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters = []) => (await database.runAsync(sql, parameters)).changes,
    getAll: <Row>(sql: string, parameters: SqlParameters = []) => database.getAllAsync<Row>(sql, parameters),
    getFirst: <Row>(sql: string, parameters: SqlParameters = []) => database.getFirstAsync<Row>(sql, parameters),
    close: () => database.closeAsync(),
  };
};
