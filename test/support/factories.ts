import { createSampleApp, SAMPLE_APPS } from '../../dev/samples/apps';
import { createItem } from '../../src/domain/layout/items';
import { createRange } from '../../src/utils/collections';

export const SMALL_GRID = { columns: 4, rows: 5 };
export const LARGE_GRID = { columns: 5, rows: 6 };

export function createAppKey(name, overrides = {}) {
  const packageName = `org.example.${name}`;
  return {
    packageName,
    activityName: `${packageName}.MainActivity`,
    profileSerialNumber: 0,
    ...overrides,
  };
}

/** Positions `item` on the first page, or in the dock when `placement` has a dockSlot. */
export function positionItem(item, placement = {}) {
  return { ...item, pageId: 'dockSlot' in placement ? null : 'page-0', ...placement };
}

export function createShortcut(id, placement) {
  return positionItem({ ...createItem({ kind: 'shortcut', ...createAppKey(id) }), id }, placement);
}

export function createFolder(id, appNames, placement) {
  const apps = appNames.map((name) => createAppKey(name));
  return positionItem({ ...createItem({ kind: 'folder', label: '', apps }), id }, placement);
}

export function createWidget(id, placement) {
  const content = {
    kind: 'widget',
    packageName: `org.example.${id}`,
    profileSerialNumber: 0,
    providerName: 'Provider',
    widgetId: 1,
  };
  return positionItem({ ...createItem(content, { spanX: 2, spanY: 2 }), id }, placement);
}

export function createLayout(items = [], { pageCount = 1, grid = SMALL_GRID } = {}) {
  return {
    pages: createRange(pageCount).map((index) => ({ id: `page-${index}`, index, ...grid })),
    items,
  };
}

/** Returns a layout with a shortcut in every cell. Their apps are named app0, app1 and so on. */
export function createFullLayout(pageCount, grid = SMALL_GRID) {
  const cellCount = grid.columns * grid.rows;
  const items = createRange(pageCount * cellCount).map((index) =>
    createShortcut(`app${index}`, {
      pageId: `page-${Math.floor(index / cellCount)}`,
      col: index % grid.columns,
      row: Math.floor((index % cellCount) / grid.columns),
    }),
  );
  return createLayout(items, { pageCount, grid });
}

/** Returns the sample apps, then those that `createFullLayout` refers to. */
export function createManyApps(count) {
  return [
    ...SAMPLE_APPS,
    ...createRange(count - SAMPLE_APPS.length).map((index) => createSampleApp(`App${index}`)),
  ];
}

export function createDockItems(count) {
  return createRange(count).map((dockSlot) => createShortcut(`dock${dockSlot}`, { dockSlot }));
}

export function createRecord(index, overrides = {}) {
  return {
    id: `record-${String(index).padStart(6, '0')}`,
    origin: 'scanned',
    source: 'camera',
    format: 'QR_CODE',
    contentType: 'text',
    rawValue: `Value ${index}`,
    label: null,
    createdAt: Date.UTC(2026, 5, 1) + index * 60_000,
    ...overrides,
  };
}

export function createRecords(count) {
  return createRange(count).map((index) => createRecord(index));
}
