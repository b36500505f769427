import type { GridSize, Span } from '../../types/layout';
import type { WidgetProvider } from '../../types/widgets';
import { clamp } from '../../utils/clamp';
import { clampSpan, type Area } from './grid';

/** The gap, in dp, between a widget and each edge of its cells. */
export const WIDGET_INSET = 6;

export interface CellMetrics extends GridSize {
  cellWidth: number;
  cellHeight: number;
}

export interface SpanLimits {
  minimum: Span;
  maximum: Span;
}

export type ResizeEdge = 'top' | 'bottom' | 'start' | 'end';

function countCells(sizeDp: number, cellSizeDp: number): number {
  return (sizeDp + 2 * WIDGET_INSET) / cellSizeDp;
}

export function getDefaultSpan(provider: WidgetProvider, metrics: CellMetrics): Span {
  if (provider.targetCellWidth > 0 && provider.targetCellHeight > 0) {
    return clampSpan(metrics, {
      spanX: provider.targetCellWidth,
      spanY: provider.targetCellHeight,
    });
  }
  return clampSpan(metrics, {
    spanX: Math.ceil(countCells(provider.minWidthDp, metrics.cellWidth)),
    spanY: Math.ceil(countCells(provider.minHeightDp, metrics.cellHeight)),
  });
}

interface AxisConstraints {
  canResize: boolean;
  minSizeDp: number;
  minResizeDp: number;
  maxResizeDp: number;
  cellSizeDp: number;
  cellCount: number;
  defaultSpan: number;
  currentSpan: number;
}

function getAxisLimits(axis: AxisConstraints): [minimum: number, maximum: number] {
  const { minSizeDp, minResizeDp, maxResizeDp, cellSizeDp, cellCount, defaultSpan, currentSpan } =
    axis;
  if (!axis.canResize) {
    return [currentSpan, currentSpan];
  }
  // Android ignores a minimum above the default size, and a maximum below it.
  const hasMinimum = minResizeDp > 0 && minResizeDp <= minSizeDp;
  const hasMaximum = maxResizeDp > 0 && maxResizeDp >= minSizeDp;
  const minimum = Math.ceil(countCells(hasMinimum ? minResizeDp : minSizeDp, cellSizeDp));
  const maximum = hasMaximum ? Math.floor(countCells(maxResizeDp, cellSizeDp)) : cellCount;
  return [
    Math.min(minimum, defaultSpan, currentSpan),
    clamp(maximum, Math.max(defaultSpan, currentSpan), cellCount),
  ];
}

/** Returns the spans that the provider allows. A range includes the default and current span. */
export function getSpanLimits(
  provider: WidgetProvider,
  metrics: CellMetrics,
  currentSpan: Span,
): SpanLimits {
  const defaultSpan = getDefaultSpan(provider, metrics);
  const [minSpanX, maxSpanX] = getAxisLimits({
    canResize: provider.canResizeHorizontally,
    minSizeDp: provider.minWidthDp,
    minResizeDp: provider.minResizeWidthDp,
    maxResizeDp: provider.maxResizeWidthDp,
    cellSizeDp: metrics.cellWidth,
    cellCount: metrics.columns,
    defaultSpan: defaultSpan.spanX,
    currentSpan: currentSpan.spanX,
  });
  const [minSpanY, maxSpanY] = getAxisLimits({
    canResize: provider.canResizeVertically,
    minSizeDp: provider.minHeightDp,
    minResizeDp: provider.minResizeHeightDp,
    maxResizeDp: provider.maxResizeHeightDp,
    cellSizeDp: metrics.cellHeight,
    cellCount: metrics.rows,
    defaultSpan: defaultSpan.spanY,
    currentSpan: currentSpan.spanY,
  });
  return {
    minimum: { spanX: minSpanX, spanY: minSpanY },
    maximum: { spanX: maxSpanX, spanY: maxSpanY },
  };
}

/** Moves one edge of `area` outward by `cellCount` cells, within `limits` and `grid`. */
export function moveAreaEdge(
  area: Area,
  edge: ResizeEdge,
  cellCount: number,
  { minimum, maximum }: SpanLimits,
  grid: GridSize,
): Area {
  'worklet';
  const { col, row, spanX, spanY } = area;
  if (edge === 'start' || edge === 'end') {
    const availableSpan = edge === 'start' ? col + spanX : grid.columns - col;
    const nextSpanX = clamp(
      spanX + cellCount,
      minimum.spanX,
      Math.min(maximum.spanX, availableSpan),
    );
    return {
      col: edge === 'start' ? availableSpan - nextSpanX : col,
      row,
      spanX: nextSpanX,
      spanY,
    };
  }
  const availableSpan = edge === 'top' ? row + spanY : grid.rows - row;
  const nextSpanY = clamp(spanY + cellCount, minimum.spanY, Math.min(maximum.spanY, availableSpan));
  return { col, row: edge === 'top' ? availableSpan - nextSpanY : row, spanX, spanY: nextSpanY };
}
