import type { Database } from 'sql.js';

import type { SqlDriver, SqlRow, SqlValue } from '../../src/storage/SqlDriver';

/** Runs the app's SQL on an in-memory SQLite database. */
export function createSqlJsDriver(database: Database, onCommit?: () => void): SqlDriver {
  function executeSync(sql: string, parameters?: SqlValue[]): SqlRow[] {
    const statement = database.prepare(sql, parameters);
    const rows: SqlRow[] = [];
    try {
      while (statement.step()) {
        rows.push(statement.getAsObject() as SqlRow);
      }
    } finally {
      statement.free();
    }
    if (sql === 'COMMIT') {
      onCommit?.();
    }
    return rows;
  }

  return { executeSync, queryAsync: async (sql, parameters) => executeSync(sql, parameters) };
}
