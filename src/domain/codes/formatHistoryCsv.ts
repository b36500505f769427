import { unparse } from 'papaparse';

import type { CodeRecord } from '../../types/codes';

const COLUMN_NAMES = [
  'createdAt',
  'origin',
  'source',
  'format',
  'contentType',
  'label',
  'rawValue',
];
/** Spreadsheets need the byte order mark to read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses a formula that has a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function formatHistoryCsv(records: CodeRecord[]): string {
  const rows = records.map((record) => [
    new Date(record.createdAt).toISOString(),
    record.origin,
    record.source,
    record.format,
    record.contentType,
    record.label,
    record.rawValue,
  ]);
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: COLUMN_NAMES, data: rows }, { escapeFormulae: FORMULA_PATTERN })
  );
}
