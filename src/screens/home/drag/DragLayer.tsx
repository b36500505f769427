import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { OVERLAY_COLORS } from '../../../constants/colors';
import { ICON_RADIUS_RATIO, RADII } from '../../../constants/dimensions';
import { DIRECTION_SIGN } from '../../../constants/direction';
import { DROP_SPRING } from '../../../constants/timing';
import type { HomeItem } from '../../../types/layout';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getContentRect } from '../geometry/itemRects';
import { getAnimatedRectStyle } from '../geometry/rects';
import { HostedWidget } from '../items/HostedWidget';
import { ItemIcon } from '../items/ItemIcon';
import type { DragValues } from './dragController';

const { accent, danger } = OVERLAY_COLORS;
const OUTLINE_STYLES = {
  move: { borderColor: accent, backgroundColor: `${accent}24`, borderRadius: RADII.card },
  merge: { borderColor: accent, backgroundColor: `${accent}80`, borderRadius: RADII.card },
  refuse: { borderColor: danger, backgroundColor: `${danger}4D`, borderRadius: RADII.card },
  remove: { borderColor: danger, backgroundColor: `${danger}4D`, borderRadius: RADII.dock },
};

interface DragLayerProps {
  item: HomeItem;
  geometry: HomeGeometry;
  dragValues: DragValues;
}

/** The dragged item and the outline of its target. Both move without a React render. */
export function DragLayer({ item, geometry, dragValues }: DragLayerProps): ReactNode {
  const { session, center, dropPreview } = dragValues;
  const { width, height } = getContentRect(geometry, item);
  const liftedScale = item.kind === 'widget' ? 1.03 : 1.14;
  const borderRadius = item.kind === 'widget' ? RADII.sheet : width * ICON_RADIUS_RATIO;
  const scale = useDerivedValue(() =>
    withSpring(session.get() === null ? 1 : liftedScale, DROP_SPRING),
  );

  const itemStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (center.get().x - width / 2) * DIRECTION_SIGN },
      { translateY: center.get().y - height / 2 },
      { scale: scale.get() },
    ],
  }));

  const outlineStyle = useAnimatedStyle(() => {
    const preview = dropPreview.get();
    return preview === null
      ? { opacity: 0 }
      : { opacity: 1, ...getAnimatedRectStyle(preview.rect), ...OUTLINE_STYLES[preview.outcome] };
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.outline, outlineStyle]} />
      <Animated.View style={[styles.item, { width, height, borderRadius }, itemStyle]}>
        {item.kind === 'widget' ? (
          <HostedWidget item={item} width={width} height={height} isInteractive={false} />
        ) : (
          <ItemIcon item={item} size={width} />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2 },
  item: { position: 'absolute', boxShadow: '0 10px 24px rgba(0, 0, 0, 0.5)' },
});
