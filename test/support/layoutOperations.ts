import fc from 'fast-check';

import { getPackageId } from '../../src/domain/apps/appKeys';
import { addItem } from '../../src/domain/layout/addItem';
import { changeGridSize } from '../../src/domain/layout/changeGridSize';
import { dropItem } from '../../src/domain/layout/dropItem';
import { extractFromFolder, mergeIntoFolder } from '../../src/domain/layout/folders';
import { createItem, removeItem } from '../../src/domain/layout/items';
import { moveItemToPage, resizeWidget } from '../../src/domain/layout/moveItem';
import { removeEmptyPages } from '../../src/domain/layout/pages';
import { reconcileLayout } from '../../src/domain/layout/reconcileLayout';
import { createAppKey, LARGE_GRID, SMALL_GRID } from './factories';

/** Returns one token for each app, widget or code among `items`, wherever it is. */
export function listContents(items) {
  const getTokens = (item) =>
    item.apps?.map((app) => app.packageName) ?? item.packageName ?? item.rawValue;
  return items.flatMap(getTokens).sort();
}

function addContent(layout, content, span) {
  const item = createItem(content, span);
  return { ...addItem(layout, item), addedContents: listContents([item]) };
}

function createPackageKey(number) {
  return { packageName: `org.example.app${number % 12}`, profileSerialNumber: 0 };
}

/** Each returns a `LayoutResult`, with the contents that it should add or remove. */
const OPERATIONS = {
  addShortcut: (layout, { number }) =>
    addContent(layout, { kind: 'shortcut', ...createAppKey(`app${number % 12}`) }),
  addWidget: (layout, { number, area }) =>
    addContent(
      layout,
      { kind: 'widget', ...createPackageKey(number), providerName: 'Provider', widgetId: number },
      area,
    ),
  addCode: (layout, { label }) =>
    addContent(layout, { kind: 'code', label, rawValue: `Code ${label}` }),
  addPinnedShortcut: (layout, { number, label }) =>
    addContent(layout, {
      kind: 'pinnedShortcut',
      ...createPackageKey(number),
      shortcutId: 'id',
      label,
    }),
  dropOnCell: (layout, { item, number, area, isCentered }) =>
    dropItem(layout, item?.id, {
      kind: 'cell',
      pageId: layout.pages[number % layout.pages.length].id,
      ...area,
      isCentered,
    }),
  dropOnDock: (layout, { item, number, isCentered }) =>
    dropItem(layout, item?.id, { kind: 'dock', dockSlot: number % 5, isCentered }),
  moveToPage: (layout, { item, number }) => moveItemToPage(layout, item?.id, number % 12),
  resize: (layout, { item, area }) =>
    resizeWidget(layout, item?.id, { ...area, col: item?.col, row: item?.row }),
  merge: (layout, { item, number }) =>
    mergeIntoFolder(layout, item?.id, layout.items[number % layout.items.length]?.id),
  extract(layout) {
    const folder = layout.items.find((item) => item.kind === 'folder');
    return extractFromFolder(layout, folder?.id, folder?.apps[0]);
  },
  remove: (layout, { item }) => ({
    ok: true,
    layout: removeItem(layout, item?.id),
    removedContents: listContents(item ? [item] : []),
  }),
  uninstall(layout, { number }) {
    const key = createPackageKey(number);
    return {
      ok: true,
      layout: reconcileLayout(layout, {
        uninstalledPackageIds: new Set([getPackageId(key)]),
        replacements: new Map(),
      }),
      removedContents: listContents(layout.items).filter((token) => token === key.packageName),
    };
  },
  changeGrid: (layout) =>
    changeGridSize(layout, layout.pages[0].columns === 4 ? LARGE_GRID : SMALL_GRID),
  endEditMode: (layout) => ({ ok: true, layout: removeEmptyPages(layout) }),
};

// Extra weight fills the pages and the dock, so that their limits are reached.
const FREQUENT_NAMES = [
  ...Array(6).fill('addShortcut'),
  'addWidget',
  'addWidget',
  'dropOnDock',
  'dropOnDock',
  'merge',
];

export const layoutOperations = fc.array(
  fc.record({
    name: fc.constantFrom(...FREQUENT_NAMES, ...Object.keys(OPERATIONS)),
    itemIndex: fc.nat(999),
    number: fc.nat(999),
    area: fc.record({
      col: fc.nat(4),
      row: fc.nat(5),
      spanX: fc.integer({ min: 1, max: 5 }),
      spanY: fc.integer({ min: 1, max: 6 }),
    }),
    isCentered: fc.boolean(),
    label: fc.constantFrom('', 'Ticket', 'Дача 🌻', '"; DROP TABLE --'),
  }),
  { maxLength: 70, size: 'max' },
);

export function applyOperation(layout, operation) {
  const item = layout.items[operation.itemIndex % layout.items.length];
  const result = OPERATIONS[operation.name](layout, { ...operation, item });
  return {
    layout,
    addedContents: [],
    removedContents: [],
    ...(result.ok ? result : { error: result.error }),
  };
}
