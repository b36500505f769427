import { parse } from 'papaparse';

import { formatHistoryCsv } from '../../../src/domain/codes/formatHistoryCsv';
import { createRecord } from '../../support/factories';

const exportRow = (overrides) =>
  parse(formatHistoryCsv([createRecord(0, overrides)]), { header: true, newline: '\r\n' }).data[0];

describe('formatHistoryCsv', () => {
  it('writes ISO times', () => {
    expect(exportRow().createdAt).toBe('2026-06-01T00:00:00.000Z');
  });

  it('keeps quotes, commas and line breaks in one cell', () => {
    expect(exportRow({ rawValue: 'a,"b"\n世' }).rawValue).toBe('a,"b"\n世');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+2'])(
    'keeps the formula %j as text',
    (formula) => {
      expect(exportRow({ rawValue: formula, label: formula })).toMatchObject({
        rawValue: `'${formula}`,
        label: `'${formula}`,
      });
    },
  );
});
