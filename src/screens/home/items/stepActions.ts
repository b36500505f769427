import { DIRECTION_SIGN } from '../../../constants/direction';
import { isInsideGrid } from '../../../domain/layout/grid';
import type { LayoutResult } from '../../../domain/layout/LayoutResult';
import { DOCK_SLOT_COUNT } from '../../../constants/layout';
import { moveItemToDock } from '../../../domain/layout/dock';
import { moveItemToCell, resizeWidget } from '../../../domain/layout/moveItem';
import { getSpanLimits, moveAreaEdge, type CellMetrics } from '../../../domain/layout/widgetSpans';
import type { HomeItem, Layout } from '../../../types/layout';
import type { WidgetProvider } from '../../../types/widgets';

const MOVES = [
  { name: 'moveUp', colOffset: 0, rowOffset: -1 },
  { name: 'moveDown', colOffset: 0, rowOffset: 1 },
  { name: 'moveLeft', colOffset: -DIRECTION_SIGN, rowOffset: 0 },
  { name: 'moveRight', colOffset: DIRECTION_SIGN, rowOffset: 0 },
] as const;

const RESIZES = [
  { name: 'makeWider', edge: 'end', cellCount: 1 },
  { name: 'makeNarrower', edge: 'end', cellCount: -1 },
  { name: 'makeTaller', edge: 'bottom', cellCount: 1 },
  { name: 'makeShorter', edge: 'bottom', cellCount: -1 },
] as const;

/** A move or a resize by one cell. */
export interface Step {
  name: (typeof MOVES | typeof RESIZES)[number]['name'];
  applyRule(layout: Layout): LayoutResult;
}

/** Lists the moves that keep `item` inside its page or the dock. */
export function listMoveSteps(item: HomeItem, metrics: CellMetrics): Step[] {
  return MOVES.flatMap(({ name, colOffset, rowOffset }): Step[] => {
    const { id, pageId } = item;
    if (pageId === null) {
      const dockSlot = (item.dockSlot ?? 0) + colOffset;
      const isInsideDock = rowOffset === 0 && dockSlot >= 0 && dockSlot < DOCK_SLOT_COUNT;
      return isInsideDock
        ? [{ name, applyRule: (layout) => moveItemToDock(layout, id, dockSlot) }]
        : [];
    }
    const area = { ...item, col: item.col + colOffset, row: item.row + rowOffset };
    return isInsideGrid(metrics, area)
      ? [{ name, applyRule: (layout) => moveItemToCell(layout, id, pageId, area) }]
      : [];
  });
}

/** Lists the resizes that the provider and the grid allow. */
export function listResizeSteps(
  item: HomeItem,
  provider: WidgetProvider,
  metrics: CellMetrics,
): Step[] {
  const limits = getSpanLimits(provider, metrics, item);
  return RESIZES.flatMap(({ name, edge, cellCount }): Step[] => {
    const area = moveAreaEdge(item, edge, cellCount, limits, metrics);
    const isChanged = area.spanX !== item.spanX || area.spanY !== item.spanY;
    return isChanged ? [{ name, applyRule: (layout) => resizeWidget(layout, item.id, area) }] : [];
  });
}
