import type { GridSize } from '../types/layout';

export const MAX_PAGE_COUNT = 10;
export const DOCK_SLOT_COUNT = 5;
export const GRID_SIZES: GridSize[] = [
  { columns: 4, rows: 5 },
  { columns: 5, rows: 6 },
];
