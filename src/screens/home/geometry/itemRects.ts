import { DIRECTION_SIGN } from '../../../constants/direction';
import { DOCK_SLOT_COUNT } from '../../../constants/layout';
import type { Area } from '../../../domain/layout/grid';
import { WIDGET_INSET } from '../../../domain/layout/widgetSpans';
import type { Cell, HomeItem, Placement } from '../../../types/layout';
import type { HomeGeometry } from './homeGeometry';
import { getCenter, insetRect, type Point, type Rect } from './rects';

/** Converts a gesture event's position on Home to a start-relative point. */
export function getEventPoint(geometry: HomeGeometry, { x, y }: Point): Point {
  'worklet';
  return { x: DIRECTION_SIGN === 1 ? x : geometry.width - x, y };
}

export function getAreaRect({ grid, cellWidth, cellHeight }: HomeGeometry, area: Area): Rect {
  'worklet';
  return {
    x: grid.x + area.col * cellWidth,
    y: grid.y + area.row * cellHeight,
    width: area.spanX * cellWidth,
    height: area.spanY * cellHeight,
  };
}

export function getDockSlotRect({ dock, dockSlotWidth }: HomeGeometry, dockSlot: number): Rect {
  'worklet';
  const x = getCenter(dock).x + (dockSlot - DOCK_SLOT_COUNT / 2) * dockSlotWidth;
  return { x, y: dock.y, width: dockSlotWidth, height: dock.height };
}

function getIconRect(containerRect: Rect, size: number, labelHeight: number): Rect {
  'worklet';
  const center = getCenter(containerRect);
  return {
    x: center.x - size / 2,
    y: center.y - (size + labelHeight) / 2,
    width: size,
    height: size,
  };
}

export function getCellIconRect(geometry: HomeGeometry, { col, row }: Cell): Rect {
  'worklet';
  return getIconRect(
    getAreaRect(geometry, { col, row, spanX: 1, spanY: 1 }),
    geometry.iconSize,
    geometry.labelHeight,
  );
}

export function getDockIconRect(geometry: HomeGeometry, dockSlot: number): Rect {
  'worklet';
  return getIconRect(getDockSlotRect(geometry, dockSlot), geometry.dockIconSize, 0);
}

/** Returns the cells or the dock slot that an item occupies. */
export function getPlacementRect(geometry: HomeGeometry, placement: Placement): Rect {
  return placement.dockSlot === null
    ? getAreaRect(geometry, placement)
    : getDockSlotRect(geometry, placement.dockSlot);
}

/** Returns the bounds of an item's icon or widget, without its label and margins. */
export function getContentRect(geometry: HomeGeometry, item: HomeItem): Rect {
  if (item.kind === 'widget') {
    return insetRect(getAreaRect(geometry, item), WIDGET_INSET);
  }
  return item.dockSlot === null
    ? getCellIconRect(geometry, item)
    : getDockIconRect(geometry, item.dockSlot);
}
