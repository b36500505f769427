import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { OVERLAY_COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/dimensions';
import { DROP_SPRING } from '../../../constants/timing';
import type { Area } from '../../../domain/layout/grid';
import { resizeWidget } from '../../../domain/layout/moveItem';
import { getSpanLimits, type ResizeEdge } from '../../../domain/layout/widgetSpans';
import { useNotifier } from '../../../hooks/useNotifier';
import { useLayoutStore } from '../../../stores/StoresContext';
import type { HomeItem } from '../../../types/layout';
import type { WidgetProvider } from '../../../types/widgets';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getAreaRect, getContentRect } from '../geometry/itemRects';
import { getAnimatedRectStyle, insetRect, type Rect } from '../geometry/rects';
import { RemoveBadge } from '../items/RemoveBadge';
import { useItemDetails } from '../items/useItemDetails';
import { ResizeHandle } from './ResizeHandle';

const FRAME_INSET = 3;

interface ResizeFrameProps {
  item: HomeItem;
  provider: WidgetProvider;
  geometry: HomeGeometry;
  onRemove: () => void;
}

/** Outlines a widget, with a handle on each edge that its provider lets move. */
export function ResizeFrame({ item, provider, geometry, onRemove }: ResizeFrameProps): ReactNode {
  const { reportResult } = useNotifier();
  const { accessibilityLabel } = useItemDetails(item);
  const updateLayout = useLayoutStore((state) => state.updateLayout);
  const draftArea = useSharedValue<Area | null>(null);
  const frameRect = useDerivedValue<Rect>(() =>
    withSpring(
      { ...insetRect(getAreaRect(geometry, draftArea.get() ?? item), FRAME_INSET) },
      DROP_SPRING,
    ),
  );
  const frameStyle = useAnimatedStyle(() => getAnimatedRectStyle(frameRect.get()));
  const limits = getSpanLimits(provider, geometry, item);
  const edges: ResizeEdge[] = [];
  if (limits.minimum.spanX < limits.maximum.spanX) {
    edges.push('start', 'end');
  }
  if (limits.minimum.spanY < limits.maximum.spanY) {
    edges.push('top', 'bottom');
  }

  function handleRelease(area: Area): void {
    reportResult(updateLayout((layout) => resizeWidget(layout, item.id, area)));
    draftArea.set(null);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.frame, frameStyle]} />
      {edges.map((edge) => (
        <ResizeHandle
          key={edge}
          edge={edge}
          area={item}
          limits={limits}
          geometry={geometry}
          frameRect={frameRect}
          draftArea={draftArea}
          onRelease={handleRelease}
        />
      ))}
      <RemoveBadge
        itemLabel={accessibilityLabel}
        corner={getContentRect(geometry, item)}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  frame: {
    position: 'absolute',
    pointerEvents: 'none',
    borderRadius: RADII.dock,
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.accent,
  },
});
