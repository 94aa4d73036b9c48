import {openDatabase} from '../src/database/database';
import {openTestConnection} from './openTestDatabase';

/** Counts each statement that writes, BEGIN and COMMIT included, and fails number `failingCount` as a full disk does. */
export const openFailingDatabase = async () => {
  const connection = openTestConnection();
  const writes = {count: 0, failingCount: Infinity};
  const runWrite = <Result>(write: () => Promise<Result>) => {
    writes.count += 1;
    return writes.count === writes.failingCount ? Promise.reject(new Error('database or disk is full')) : write();
  };
  const database = await openDatabase({
    ...connection,
    execute: (sql) => runWrite(() => connection.execute(sql)),
    run: (sql, parameters) => runWrite(() => connection.run(sql, parameters)),
  });
  return {database, writes};
};
