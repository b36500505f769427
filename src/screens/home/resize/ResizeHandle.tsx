import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { OVERLAY_COLORS } from '../../../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../../constants/dimensions';
import { DIRECTION_SIGN } from '../../../constants/direction';
import type { Area } from '../../../domain/layout/grid';
import { moveAreaEdge, type ResizeEdge, type SpanLimits } from '../../../domain/layout/widgetSpans';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getAnimatedRectStyle, getCenter, type Point, type Rect } from '../geometry/rects';

/** The outward unit vector of each edge. */
const EDGE_NORMALS: Record<ResizeEdge, Point> = {
  top: { x: 0, y: -1 },
  bottom: { x: 0, y: 1 },
  start: { x: -1, y: 0 },
  end: { x: 1, y: 0 },
};

interface ResizeHandleProps {
  edge: ResizeEdge;
  area: Area;
  limits: SpanLimits;
  geometry: HomeGeometry;
  frameRect: DerivedValue<Rect>;
  /** The area under the finger. Null while no handle is held. */
  draftArea: SharedValue<Area | null>;
  onRelease: (area: Area) => void;
}

export function ResizeHandle({
  edge,
  area,
  limits,
  geometry,
  frameRect,
  draftArea,
  onRelease,
}: ResizeHandleProps): ReactNode {
  const { t } = useTranslation();
  const normal = EDGE_NORMALS[edge];
  // In window coordinates, because the handle itself moves during the gesture.
  const touchStart = useSharedValue<Point>({ x: 0, y: 0 });

  const gesture = usePanGesture({
    minDistance: 1,
    onBegin: (event) => {
      'worklet';
      touchStart.set({ x: event.absoluteX, y: event.absoluteY });
    },
    onUpdate: (event) => {
      'worklet';
      const columnDistance =
        ((event.absoluteX - touchStart.get().x) * DIRECTION_SIGN) / geometry.cellWidth;
      const rowDistance = (event.absoluteY - touchStart.get().y) / geometry.cellHeight;
      const cellCount = Math.round(columnDistance * normal.x + rowDistance * normal.y);
      draftArea.set(moveAreaEdge(area, edge, cellCount, limits, geometry));
    },
    onDeactivate: (event) => {
      'worklet';
      const releasedArea = draftArea.get();
      if (event.canceled || releasedArea === null) {
        draftArea.set(null);
      } else {
        scheduleOnRN(onRelease, releasedArea);
      }
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const rect = frameRect.get();
    const center = getCenter(rect);
    return getAnimatedRectStyle({
      x: center.x + (normal.x * rect.width - MIN_TOUCH_SIZE) / 2,
      y: center.y + (normal.y * rect.height - MIN_TOUCH_SIZE) / 2,
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
    });
  });

  return (
    <Animated.View style={[styles.handle, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          aria-label={t(`home.resizeHandle.${edge}`)}
          collapsable={false}
          style={styles.touchTarget}
        >
          <View style={styles.knob} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute' },
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 18,
    height: 18,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.accent,
    backgroundColor: OVERLAY_COLORS.text,
  },
});
