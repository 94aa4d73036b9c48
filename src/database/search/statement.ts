import type {SqlValue} from '../sqlConnection';

/** Adds `value` to the statement's parameters and returns its placeholder. */
export type BindParameter = (value: SqlValue) => string;

/** The arguments of `getAll` or `getFirst` for SQL whose number of parameters depends on the search. */
export const buildStatement = (buildSql: (bind: BindParameter) => string): [sql: string, parameters: SqlValue[]] => {
  const parameters: SqlValue[] = [];
  const sql = buildSql((value) => `?${parameters.push(value)}`);
  return [sql, parameters];
};

export const joinWithAnd = (conditions: string[]): string =>
  conditions.length === 0 ? 'true' : `(${conditions.join(' AND ')})`;
