export const CLOCK_AREA = { x: 300, y: 100 };
export const END_EDGE = { x: 405, y: 640 };

/** Returns the center of the icon in a cell of the 4×5 grid, at 412×892. */
export function getCellCenter(col, row) {
  return { x: 60 + col * 97, y: 209 + row * 106 };
}
