import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { OVERLAY_COLORS } from '../../../constants/colors';
import { BORDER_WIDTH, RADII } from '../../../constants/dimensions';
import { listFreeCells, SINGLE_CELL_SPAN } from '../../../domain/layout/grid';
import type { HomeItem } from '../../../types/layout';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getRectStyle, insetRect } from '../geometry/rects';

interface EditGridProps {
  geometry: HomeGeometry;
  items: HomeItem[];
}

/** Outlines a page in edit mode, and marks each free cell with a cross. */
export function EditGrid({ geometry, items }: EditGridProps): ReactNode {
  const { grid, cellWidth, cellHeight } = geometry;
  const crosses = listFreeCells(geometry, items, SINGLE_CELL_SPAN).map(
    ({ col, row }) => `M${(col + 0.5) * cellWidth - 4} ${(row + 0.5) * cellHeight}h8m-4 -4v8`,
  );
  return (
    <>
      <View style={[getRectStyle(insetRect(grid, -3)), styles.outline]} />
      <View style={[getRectStyle(grid), styles.crosses]}>
        <Svg width={grid.width} height={grid.height}>
          <Path d={crosses.join('')} stroke={OVERLAY_COLORS.outline} />
        </Svg>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  outline: {
    borderRadius: RADII.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: OVERLAY_COLORS.border,
    backgroundColor: 'rgba(255, 255, 255, 0.06)',
  },
  crosses: { pointerEvents: 'none' },
});
