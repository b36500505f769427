import { addItem, restoreItem } from '../../../src/domain/layout/addItem';
import { changeGridSize } from '../../../src/domain/layout/changeGridSize';
import { findItem, removeItem } from '../../../src/domain/layout/items';
import { resizeWidget } from '../../../src/domain/layout/moveItem';
import {
  createFullLayout,
  createLayout,
  createShortcut,
  createWidget,
  LARGE_GRID,
  SMALL_GRID,
} from '../../support/factories';

describe('addItem', () => {
  it('takes the first free cell across pages', () => {
    const layout = removeItem(createFullLayout(2), 'app25');

    const result = addItem(layout, createShortcut('new'));

    expect(findItem(result.layout, 'new')).toMatchObject({ pageId: 'page-1', col: 1, row: 1 });
  });

  it('appends a page when every page is full', () => {
    expect(addItem(createFullLayout(1), createShortcut('new')).layout.pages).toHaveLength(2);
  });

  it('returns homeFull with 10 full pages', () => {
    expect(addItem(createFullLayout(10), createShortcut('new'))).toEqual({
      ok: false,
      error: 'homeFull',
    });
  });
});

describe('restoreItem', () => {
  it('takes the first free cell when the old one is occupied', () => {
    const layout = createLayout([createShortcut('other', { col: 2 })]);

    const result = restoreItem(layout, createShortcut('removed', { col: 2 }));

    expect(findItem(result.layout, 'removed')).toMatchObject({ col: 0, row: 0 });
  });
});

describe('resizeWidget', () => {
  it('refuses to cover another widget', () => {
    const layout = createLayout([createWidget('first'), createWidget('second', { col: 2 })]);

    expect(resizeWidget(layout, 'first', { col: 0, row: 0, spanX: 3, spanY: 2 })).toEqual({
      ok: false,
      error: 'cellOccupied',
    });
  });
});

describe('changeGridSize', () => {
  const createLargeLayout = (items) => createLayout(items, { grid: LARGE_GRID });

  it('moves nothing when the grid grows', () => {
    const layout = createFullLayout(2);

    expect(changeGridSize(layout, LARGE_GRID).layout.items).toEqual(layout.items);
  });

  it('moves only what no longer fits', () => {
    const layout = createLargeLayout([
      createShortcut('inside', { col: 3, row: 4 }),
      createShortcut('outside', { col: 4 }),
    ]);

    expect(changeGridSize(layout, SMALL_GRID).layout.items).toMatchObject([
      { col: 3, row: 4 },
      { col: 0, row: 0 },
    ]);
  });

  it('clamps a 5-column widget in place', () => {
    const layout = createLargeLayout([createWidget('wide', { row: 2, spanX: 5 })]);

    expect(changeGridSize(layout, SMALL_GRID).layout.items).toMatchObject([
      { col: 0, row: 2, spanX: 4 },
    ]);
  });

  it('puts the overflow on a new page', () => {
    expect(changeGridSize(createFullLayout(1, LARGE_GRID), SMALL_GRID).layout.pages).toHaveLength(
      2,
    );
  });

  it('refuses 10 full 5×6 pages and leaves them unchanged', () => {
    const layout = createFullLayout(10, LARGE_GRID);

    expect(changeGridSize(layout, SMALL_GRID)).toEqual({ ok: false, error: 'gridTooSmall' });
    expect(layout).toEqual(createFullLayout(10, LARGE_GRID));
  });
});
