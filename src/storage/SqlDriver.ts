export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Each call runs one statement with `?` parameters and returns its rows. */
export interface SqlDriver {
  executeSync(sql: string, parameters?: SqlValue[]): SqlRow[];
  /** Runs off the JavaScript thread. For reads only. */
  queryAsync(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}
