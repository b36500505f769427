import {
  getDefaultSpan,
  getSpanLimits,
  moveAreaEdge,
} from '../../../src/domain/layout/widgetSpans';

const METRICS = { columns: 4, rows: 5, cellWidth: 100, cellHeight: 100 };
const PROVIDER = {
  minWidthDp: 180,
  minHeightDp: 180,
  minResizeWidthDp: 0,
  minResizeHeightDp: 0,
  maxResizeWidthDp: 0,
  maxResizeHeightDp: 0,
  targetCellWidth: 0,
  targetCellHeight: 0,
  canResizeHorizontally: true,
  canResizeVertically: true,
};

describe('getDefaultSpan', () => {
  it.each([
    ['uses target cells', { targetCellWidth: 3, targetCellHeight: 1 }, 3],
    ['ignores a target with one axis', { targetCellWidth: 3 }, 2],
    ['rounds the size and its insets up', { minWidthDp: 189 }, 3],
    ['gives an undeclared size one cell', { minWidthDp: 0 }, 1],
    ['clamps to the grid', { minWidthDp: 900 }, 4],
  ])('%s', (_, overrides, spanX) => {
    expect(getDefaultSpan({ ...PROVIDER, ...overrides }, METRICS).spanX).toBe(spanX);
  });
});

describe('getSpanLimits', () => {
  it.each([
    ['follows the declared limits', { minResizeWidthDp: 60, maxResizeWidthDp: 320 }, [1, 3]],
    ['ignores a minimum above the default size', { minResizeWidthDp: 350 }, [2, 4]],
    ['ignores a maximum below the default size', { maxResizeWidthDp: 90 }, [2, 4]],
    ['fixes an axis that cannot be resized', { canResizeHorizontally: false }, [2, 2]],
  ])('%s', (_, overrides, expectedRange) => {
    const { minimum, maximum } = getSpanLimits({ ...PROVIDER, ...overrides }, METRICS, {
      spanX: 2,
      spanY: 2,
    });

    expect([minimum.spanX, maximum.spanX]).toEqual(expectedRange);
  });
});

describe('moveAreaEdge', () => {
  const area = { col: 1, row: 1, spanX: 2, spanY: 2 };
  const limits = { minimum: { spanX: 1, spanY: 1 }, maximum: { spanX: 4, spanY: 3 } };

  it.each([
    ['start', 9, { col: 0, spanX: 3 }],
    ['end', 9, { spanX: 3 }],
    ['top', -9, { row: 2, spanY: 1 }],
    ['bottom', 9, { spanY: 3 }],
  ])('stops the %s edge, moved by %i, at its limit', (edge, cellCount, changes) => {
    expect(moveAreaEdge(area, edge, cellCount, limits, METRICS)).toEqual({ ...area, ...changes });
  });
});
