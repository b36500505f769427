import { dropItem } from '../../../src/domain/layout/dropItem';
import { findItem } from '../../../src/domain/layout/items';
import {
  createDockItems,
  createFolder,
  createFullLayout,
  createLayout,
  createShortcut,
  createWidget,
} from '../../support/factories';

const DRAGGED = createShortcut('dragged', { col: 3, row: 4 });
const FIRST_CELL = { kind: 'cell', pageId: 'page-0', col: 0, row: 0, isCentered: true };
const FIRST_CELL_EDGE = { ...FIRST_CELL, isCentered: false };
const createDockTarget = (dockSlot) => ({ kind: 'dock', dockSlot, isCentered: true });
const listDockIds = ({ layout }) =>
  [0, 1, 2, 3, 4].map((slot) => layout.items.find((item) => item.dockSlot === slot)?.id);

describe('dropItem on a page', () => {
  it('adds a shortcut to the end of a folder', () => {
    const layout = createLayout([createFolder('folder', ['a', 'b']), DRAGGED]);

    expect(dropItem(layout, 'dragged', FIRST_CELL).layout.items).toEqual([
      createFolder('folder', ['a', 'b', 'dragged']),
    ]);
  });

  it('refuses an app that the folder already has', () => {
    const layout = createLayout([createFolder('folder', ['a', 'dragged']), DRAGGED]);

    expect(dropItem(layout, 'dragged', FIRST_CELL).error).toBe('alreadyInFolder');
  });

  it('swaps two shortcuts on a full page', () => {
    const { layout } = dropItem(createFullLayout(1), 'app19', FIRST_CELL_EDGE);

    expect(findItem(layout, 'app0')).toMatchObject({ col: 3, row: 4 });
  });

  it('refuses an item from elsewhere on a full page', () => {
    expect(dropItem(createFullLayout(2), 'app20', FIRST_CELL_EDGE).error).toBe('pageFull');
  });

  it('refuses a cell under a widget', () => {
    expect(
      dropItem(createLayout([createWidget('widget'), DRAGGED]), 'dragged', FIRST_CELL).error,
    ).toBe('cellOccupied');
  });
});

describe('dropItem on the dock', () => {
  it('shifts a shortcut aside instead of creating a folder', () => {
    const result = dropItem(
      createLayout([...createDockItems(4), DRAGGED]),
      'dragged',
      createDockTarget(2),
    );

    expect(listDockIds(result)).toEqual(['dock0', 'dock1', 'dragged', 'dock2', 'dock3']);
  });

  it('reorders a full dock', () => {
    const result = dropItem(createLayout(createDockItems(5)), 'dock0', createDockTarget(3));

    expect(listDockIds(result)).toEqual(['dock1', 'dock2', 'dock3', 'dock0', 'dock4']);
  });

  it('accepts a folder', () => {
    const result = dropItem(
      createLayout([createFolder('folder', ['a', 'b'])]),
      'folder',
      createDockTarget(1),
    );

    expect(result.layout.items).toMatchObject([{ dockSlot: 1, pageId: null }]);
  });

  it('refuses a sixth item', () => {
    expect(
      dropItem(createLayout([...createDockItems(5), DRAGGED]), 'dragged', createDockTarget(2))
        .error,
    ).toBe('dockFull');
  });

  it('refuses a widget', () => {
    expect(
      dropItem(createLayout([createWidget('widget')]), 'widget', createDockTarget(0)).error,
    ).toBe('widgetInDock');
  });
});
