import type { EdgeInsets } from 'react-native-safe-area-context';

import {
  APP_ICON_SIZE,
  CONTROL_HEIGHT,
  ICON_LABEL_GAP,
  MIN_TOUCH_SIZE,
  SHORT_WINDOW_HEIGHT,
  SPACING,
} from '../../../constants/dimensions';
import { DOCK_SLOT_COUNT } from '../../../constants/layout';
import { COMPACT_FONT_SCALE_LIMIT, TEXT_VARIANTS } from '../../../constants/typography';
import type { CellMetrics } from '../../../domain/layout/widgetSpans';
import type { Settings } from '../../../types/settings';
import { clamp } from '../../../utils/clamp';
import type { Rect } from './rects';

const MAX_GRID_WIDTH = 840;
const MAX_BAR_WIDTH = 520;
const GRID_MARGIN = 12;
const PAGE_INDICATOR_HEIGHT = 22;
const DRAWER_TRAVEL_RATIO = 0.6;
const MIN_LABELED_ICON_SIZE = 28;

export interface HomeGeometryInput {
  width: number;
  height: number;
  insets: EdgeInsets;
  fontScale: number;
  settings: Settings;
  isBannerVisible: boolean;
}

/** The position of each part of Home. A part that is turned off has a height of 0. */
export interface HomeGeometry extends CellMetrics {
  width: number;
  height: number;
  isShort: boolean;
  clock: Rect;
  banner: Rect;
  grid: Rect;
  pageIndicator: Rect;
  toolbar: Rect;
  dock: Rect;
  removeTarget: Rect;
  iconSize: number;
  /** The height that a label adds below its icon. 0 when labels are hidden. */
  labelHeight: number;
  dockSlotWidth: number;
  dockIconSize: number;
  /** How far the drawer moves between closed and open. */
  drawerTravel: number;
}

/** Computed from the window, not measured, so that the first render is complete. */
export function computeHomeGeometry({
  width,
  height,
  insets,
  fontScale,
  settings,
  isBannerVisible,
}: HomeGeometryInput): HomeGeometry {
  const isShort = height < SHORT_WINDOW_HEIGHT;
  const safeWidth = width - 2 * Math.max(insets.left, insets.right);
  const gridWidth = Math.min(safeWidth - 2 * GRID_MARGIN, MAX_GRID_WIDTH);
  const barWidth = Math.min(safeWidth - 2 * SPACING.lg, MAX_BAR_WIDTH);
  const createCenteredRect = (y: number, rectWidth: number, rectHeight: number): Rect => ({
    x: (width - rectWidth) / 2,
    y,
    width: rectWidth,
    height: rectHeight,
  });
  const sizes = isShort
    ? { clock: 56, banner: 60, toolbar: MIN_TOUCH_SIZE, dock: 64, gap: SPACING.sm }
    : { clock: 126, banner: 66, toolbar: CONTROL_HEIGHT, dock: 80, gap: SPACING.md };

  const clock = createCenteredRect(insets.top, gridWidth, settings.clockEnabled ? sizes.clock : 0);
  const banner = createCenteredRect(
    clock.y + clock.height + SPACING.xs,
    barWidth,
    isBannerVisible ? sizes.banner : 0,
  );
  const dockHeight = settings.dockEnabled ? sizes.dock : 0;
  const dock = createCenteredRect(
    height - insets.bottom - SPACING.xs - dockHeight,
    barWidth,
    dockHeight,
  );
  const toolbar = createCenteredRect(dock.y - sizes.gap - sizes.toolbar, barWidth, sizes.toolbar);
  const pageIndicator = createCenteredRect(
    toolbar.y - PAGE_INDICATOR_HEIGHT,
    barWidth,
    PAGE_INDICATOR_HEIGHT,
  );
  const gridTop = banner.y + (isBannerVisible ? banner.height + SPACING.sm : 0);
  const grid = createCenteredRect(
    gridTop,
    gridWidth,
    Math.max(pageIndicator.y - gridTop, settings.gridRows),
  );

  const cellWidth = grid.width / settings.gridColumns;
  const cellHeight = grid.height / settings.gridRows;
  const fullLabelHeight =
    ICON_LABEL_GAP + TEXT_VARIANTS.small.lineHeight * Math.min(fontScale, COMPACT_FONT_SCALE_LIMIT);
  const hasLabels =
    settings.labelsEnabled && cellHeight - fullLabelHeight - SPACING.sm >= MIN_LABELED_ICON_SIZE;
  const labelHeight = hasLabels ? fullLabelHeight : 0;
  const fittingIconSize = Math.min(cellWidth - SPACING.lg, cellHeight - labelHeight - SPACING.sm);
  const dockSlotWidth = (dock.width - 2 * SPACING.sm) / DOCK_SLOT_COUNT;

  return {
    width,
    height,
    isShort,
    clock,
    banner,
    grid,
    pageIndicator,
    toolbar,
    dock,
    removeTarget: settings.clockEnabled
      ? { ...toolbar, y: clock.y + (clock.height - toolbar.height) / 2 }
      : toolbar,
    columns: settings.gridColumns,
    rows: settings.gridRows,
    cellWidth,
    cellHeight,
    iconSize: Math.floor(clamp(fittingIconSize, SPACING.lg, APP_ICON_SIZE)),
    labelHeight,
    drawerTravel: height * DRAWER_TRAVEL_RATIO,
    dockSlotWidth,
    dockIconSize: Math.floor(
      Math.min(APP_ICON_SIZE, sizes.dock - SPACING.lg, dockSlotWidth - SPACING.sm),
    ),
  };
}
