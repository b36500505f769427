import { open } from '@op-engineering/op-sqlite';

import type { SqlDriver, SqlRow } from '../storage/SqlDriver';

const DATABASE_NAME = 'quoin.db';

/** Unlike Android's SQLiteDatabase, op-sqlite keeps a corrupt file: its first statement throws. */
export function openSqliteDriver(): SqlDriver {
  const database = open({ name: DATABASE_NAME });

  // The casts exclude only BLOB values, which `SqlValue` parameters cannot store.
  return {
    executeSync: (sql, parameters = []) => database.executeSync(sql, parameters).rows as SqlRow[],
    async queryAsync(sql, parameters = []) {
      const { rows } = await database.execute(sql, parameters);
      return rows as SqlRow[];
    },
  };
}
