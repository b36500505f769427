import type { SqlDriver, SqlValue } from './SqlDriver';

const ROWS_PER_INSERT = 100;

/** Typed queries and transactions over a driver. A `Row` type must match the query's columns. */
export interface Database {
  execute(sql: string, parameters?: SqlValue[]): void;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
  /** Throws when the query returns no row. */
  selectRow<Row>(sql: string): Row;
  selectRowsAsync<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Inserts `rows` in batches. A row replaces one that has the same primary key. */
  upsertRows(tableName: string, columnNames: string[], rows: SqlValue[][]): void;
  /** Commits when `operation` returns and rolls back when it throws. A nested call joins the outer one. */
  runInTransaction(operation: () => void): void;
}

export function createDatabase(driver: SqlDriver): Database {
  let isInTransaction = false;

  function rollBack(): void {
    try {
      driver.executeSync('ROLLBACK');
    } catch {
      // SQLite has already rolled back after errors such as a full disk.
    }
  }

  function runInTransaction(operation: () => void): void {
    if (isInTransaction) {
      operation();
      return;
    }
    driver.executeSync('BEGIN IMMEDIATE');
    isInTransaction = true;
    try {
      operation();
      driver.executeSync('COMMIT');
    } catch (error) {
      rollBack();
      throw error;
    } finally {
      isInTransaction = false;
    }
  }

  return {
    runInTransaction,

    execute(sql, parameters) {
      driver.executeSync(sql, parameters);
    },

    selectRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      driver.executeSync(sql, parameters) as Row[],

    selectRow<Row>(sql: string) {
      const [row] = driver.executeSync(sql);
      if (row === undefined) {
        throw new Error(`Expected one row from sql "${sql}", received none`);
      }
      return row as Row;
    },

    selectRowsAsync: <Row>(sql: string, parameters?: SqlValue[]) =>
      driver.queryAsync(sql, parameters) as Promise<Row[]>,

    upsertRows(tableName, columnNames, rows) {
      const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
      for (let startIndex = 0; startIndex < rows.length; startIndex += ROWS_PER_INSERT) {
        const batch = rows.slice(startIndex, startIndex + ROWS_PER_INSERT);
        const placeholders = batch.map(() => rowPlaceholder).join(', ');
        driver.executeSync(
          `INSERT OR REPLACE INTO ${tableName} (${columnNames.join(', ')}) VALUES ${placeholders}`,
          batch.flat(),
        );
      }
    },
  };
}
