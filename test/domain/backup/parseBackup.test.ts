import { parseBackup } from '../../../src/domain/backup/parseBackup';
import backup from '../../fixtures/backup-v1.json';

const TEXT = JSON.stringify(backup, null, 2);
const findItem = (kind) => backup.items.find((item) => item.kind === kind && item.pageId !== null);

describe('parseBackup', () => {
  it('reads a file with a byte order mark and CRLF like a clean one', () => {
    expect(parseBackup(`\uFEFF${TEXT.replaceAll('\n', '\r\n')}\r\n`)).toEqual({ ok: true, backup });
  });

  it('accepts a folder with one app from two secondary profiles', () => {
    const folder = findItem('folder');
    const workApp = { ...folder.apps[0], profile: 'work' };

    expect(
      parseBackup(JSON.stringify({ ...backup, items: [{ ...folder, apps: [workApp, workApp] }] }))
        .ok,
    ).toBe(true);
  });

  it.each([
    ['', 'emptyFile'],
    ['a,b\n1,2', 'notBackup'],
    ['null', 'notBackup'],
    ['[]', 'notBackup'],
    [TEXT.slice(0, 40), 'truncated'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseBackup(text)).toEqual({ ok: false, error });
  });

  it.each([
    [
      'overlapping items',
      { items: [findItem('shortcut'), { ...findItem('shortcut'), id: 'copy' }] },
      'items',
    ],
    ['an item outside the grid', { items: [{ ...findItem('shortcut'), col: 9 }] }, 'items'],
    [
      'an item on an unknown page',
      { items: [{ ...findItem('shortcut'), pageId: 'unknown' }] },
      'items',
    ],
    [
      'a widget in the dock',
      { items: [{ ...findItem('widget'), pageId: null, dockSlot: 0 }] },
      'items',
    ],
    ['an empty folder', { items: [{ ...findItem('folder'), apps: [] }] }, 'items'],
    ['no pages', { pageIds: [], items: [] }, 'items'],
    [
      'an unknown grid',
      { settings: { ...backup.settings, gridColumns: 9 } },
      'settings.gridColumns',
    ],
    [
      'a negative total',
      { counters: { scannedTotal: -1, createdTotal: 0 } },
      'counters.scannedTotal',
    ],
    ['duplicate record ids', { records: [backup.records[0], backup.records[0]] }, 'records'],
    [
      'a time that no Date holds',
      { records: [{ ...backup.records[0], createdAt: 9e15 }] },
      'records.0.createdAt',
    ],
    [
      'a created code that cannot be drawn',
      { records: [{ ...backup.records[0], origin: 'created', rawValue: '' }] },
      'records.0.rawValue',
    ],
  ])('refuses %s', (_, changes, fieldPath) => {
    expect(parseBackup(JSON.stringify({ ...backup, ...changes }))).toEqual({
      ok: false,
      error: 'invalidField',
      fieldPath,
    });
  });
});
