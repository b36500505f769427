import { getRecordSearchText } from '../domain/codes/getRecordSearchText';
import type { CodeOrigin, CodeRecord, Counters } from '../types/codes';
import { normalizeSearchText } from '../utils/normalizeSearchText';
import type { Database } from './database';
import type { SqlValue } from './SqlDriver';

export interface RecordFilter {
  /** Null selects both origins. */
  origin: CodeOrigin | null;
  searchQuery: string;
}

export interface RecordPageQuery extends RecordFilter {
  /** The last record of the previous page. Null selects the first page. */
  cursor: Pick<CodeRecord, 'createdAt' | 'id'> | null;
  limit: number;
}

export interface CodeRepository {
  loadCounters(): Counters;
  saveCounters(counters: Counters): void;
  /** Inserts the records, or replaces those with the same id. It changes no counter. */
  saveRecords(records: CodeRecord[]): void;
  updateRecordLabel(record: CodeRecord): void;
  deleteRecord(recordId: string): void;
  deleteAllRecords(): void;
  /** Newest first. */
  queryRecordPage(query: RecordPageQuery): Promise<CodeRecord[]>;
  /** Newest first. For exports only. */
  queryAllRecords(): Promise<CodeRecord[]>;
  countRecords(): Promise<number>;
}

const RECORD_COLUMNS = [
  'id',
  'created_at',
  'origin',
  'search_text',
  'source',
  'format',
  'content_type',
  'label',
  'raw_value',
];
const SELECT_RECORDS = `SELECT id, origin, source, format, content_type AS contentType,
  raw_value AS rawValue, label, created_at AS createdAt FROM code_records`;
const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

function toRecordValues(record: CodeRecord): SqlValue[] {
  return [
    record.id,
    record.createdAt,
    record.origin,
    getRecordSearchText(record),
    record.source,
    record.format,
    record.contentType,
    record.label,
    record.rawValue,
  ];
}

export function createCodeRepository(database: Database): CodeRepository {
  return {
    loadCounters: () =>
      database.selectRow<Counters>(
        'SELECT scanned_total AS scannedTotal, created_total AS createdTotal FROM counters',
      ),

    saveCounters({ scannedTotal, createdTotal }) {
      database.execute('UPDATE counters SET scanned_total = ?, created_total = ?', [
        scannedTotal,
        createdTotal,
      ]);
    },

    saveRecords(records) {
      database.runInTransaction(() =>
        database.upsertRows('code_records', RECORD_COLUMNS, records.map(toRecordValues)),
      );
    },

    updateRecordLabel(record) {
      database.execute('UPDATE code_records SET label = ?, search_text = ? WHERE id = ?', [
        record.label,
        getRecordSearchText(record),
        record.id,
      ]);
    },

    deleteRecord: (recordId) =>
      database.execute('DELETE FROM code_records WHERE id = ?', [recordId]),

    deleteAllRecords: () => database.execute('DELETE FROM code_records'),

    queryRecordPage({ origin, searchQuery, cursor, limit }) {
      const conditions: string[] = [];
      const parameters: SqlValue[] = [];
      const searchText = normalizeSearchText(searchQuery);
      if (origin !== null) {
        conditions.push('origin = ?');
        parameters.push(origin);
      }
      if (cursor !== null) {
        conditions.push('(created_at, id) < (?, ?)');
        parameters.push(cursor.createdAt, cursor.id);
      }
      if (searchText !== '') {
        conditions.push('instr(search_text, ?) > 0');
        parameters.push(searchText);
      }
      const whereClause = conditions.length === 0 ? '' : `WHERE ${conditions.join(' AND ')}`;
      return database.selectRowsAsync<CodeRecord>(
        `${SELECT_RECORDS} ${whereClause} ${NEWEST_FIRST} LIMIT ?`,
        [...parameters, limit],
      );
    },

    queryAllRecords: () =>
      database.selectRowsAsync<CodeRecord>(`${SELECT_RECORDS} ${NEWEST_FIRST}`),

    async countRecords() {
      const [row] = await database.selectRowsAsync<{ recordCount: number }>(
        'SELECT count(*) AS recordCount FROM code_records',
      );
      return row?.recordCount ?? 0;
    },
  };
}
