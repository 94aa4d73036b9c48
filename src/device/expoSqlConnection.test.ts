import {openDatabaseAsync, type SQLiteDatabase} from 'expo-sqlite';
import {openTestConnection} from '../../test/openTestDatabase';
import {openDatabase} from '../database/database';
import type {SqlParameters} from '../database/sqlConnection';
import {openExpoSqlConnection} from './expoSqlConnection';

jest.mock('expo-sqlite', () => ({openDatabaseAsync: jest.fn()}));

/** expo-sqlite's API over real SQLite. It lacks the transaction methods, which the adapter must not use. */
const createNativeDatabase = () => {
  const connection = openTestConnection();
  return {
    execAsync: connection.execute,
    runAsync: async (sql: string, parameters: SqlParameters) => ({changes: await connection.run(sql, parameters)}),
    getAllAsync: connection.getAll,
    getFirstAsync: connection.getFirst,
    closeAsync: connection.close,
  } as unknown as SQLiteDatabase;
};

const openConnectionWithRows = async () => {
  const connection = await openExpoSqlConnection();
  await connection.execute("CREATE TABLE dishes (name TEXT); INSERT INTO dishes VALUES ('Ablo'), ('Amiwo')");
  return connection;
};

beforeEach(() => {
  jest.mocked(openDatabaseAsync).mockReset().mockResolvedValue(createNativeDatabase());
});

it('migrates the database and enables foreign keys on a single connection', async () => {
  const database = await openDatabase(await openExpoSqlConnection());

  expect(await database.getFirst('PRAGMA foreign_keys')).toEqual({foreign_keys: 1});
  expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['wadunu.db']]);
});

it('returns the number of changed rows', async () => {
  const connection = await openConnectionWithRows();

  expect(await connection.run('DELETE FROM dishes')).toBe(2);
});

it.each<[string, SqlParameters]>([
  ['?', ['Amiwo']],
  ['$name', {$name: 'Amiwo'}],
])('binds the parameter %s', async (placeholder, parameters) => {
  const connection = await openConnectionWithRows();

  const rows = await connection.getAll(`SELECT name FROM dishes WHERE name = ${placeholder}`, parameters);

  expect(rows).toEqual([{name: 'Amiwo'}]);
});

it('returns null when no row matches', async () => {
  const connection = await openConnectionWithRows();

  expect(await connection.getFirst('SELECT name FROM dishes WHERE name = ?', ['Atassi'])).toBeNull();
});

it('rejects a statement after close', async () => {
  const connection = await openConnectionWithRows();

  await connection.close();

  await expect(connection.getAll('SELECT 1')).rejects.toThrow('closed');
});
