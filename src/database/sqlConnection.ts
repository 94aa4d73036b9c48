export type SqlValue = string | number | null;

/** Positional (`?`) or named (`$name`) parameters. */
export type SqlParameters = SqlValue[] | Record<`$${string}`, SqlValue>;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  run(sql: string, parameters?: SqlParameters): Promise<number>;
  getAll<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlParameters): Promise<Row | null>;
}

/** One SQLite connection as a driver opens it: no pragmas, queue or migrations. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}
