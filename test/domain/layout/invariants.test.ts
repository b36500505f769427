import assert from 'node:assert/strict';

import fc from 'fast-check';

import { createFullLayout, createLayout, LARGE_GRID } from '../../support/factories';
import { applyOperation, layoutOperations, listContents } from '../../support/layoutOperations';

function listOccupiedCells(layout, item) {
  if (item.dockSlot !== null) {
    assert(
      item.pageId === null && item.dockSlot >= 0 && item.dockSlot < 5,
      'item is outside the dock',
    );
    return [`dock/${item.dockSlot}`];
  }
  const page = layout.pages.find(({ id }) => id === item.pageId);
  return Array.from({ length: item.spanX * item.spanY }, (_, index) => {
    const col = item.col + (index % item.spanX);
    const row = item.row + Math.floor(index / item.spanX);
    assert(
      col >= 0 && col < page.columns && row >= 0 && row < page.rows,
      'item is outside the grid',
    );
    return `${page.index}/${col}/${row}`;
  });
}

it('rule "Grid placement": no sequence of edits overlaps, overflows or loses an item', () => {
  const initialLayouts = fc.oneof(
    { arbitrary: fc.constant(createLayout()), weight: 9 },
    fc.constantFrom(createFullLayout(10), createFullLayout(7, LARGE_GRID)),
  );
  const seenErrors = new Set();

  fc.assert(
    fc.property(initialLayouts, layoutOperations, (initialLayout, operations) => {
      operations.reduce((previousLayout, operation) => {
        const { layout, addedContents, removedContents, error } = applyOperation(
          previousLayout,
          operation,
        );
        const cells = layout.items.flatMap((item) => listOccupiedCells(layout, item));
        seenErrors.add(error);

        assert.equal(new Set(cells).size, cells.length, 'items overlap');
        assert(layout.pages.length <= 10, 'page count exceeds 10');
        assert.deepEqual(
          [...listContents(layout.items), ...removedContents].sort(),
          [...listContents(previousLayout.items), ...addedContents].sort(),
        );
        return layout;
      }, initialLayout);
    }),
    { numRuns: 1_000 },
  );

  // The sequences must be long enough to reach each limit.
  expect([...seenErrors]).toEqual(
    expect.arrayContaining(['dockFull', 'gridTooSmall', 'homeFull', 'pageFull']),
  );
});
