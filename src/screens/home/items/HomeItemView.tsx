import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getAccessibilityActionProps } from '../../../components/getAccessibilityActionProps';
import { IconCell } from '../../../components/IconCell';
import { useHomeStore } from '../../../stores/StoresContext';
import type { HomeItem } from '../../../types/layout';
import type { HomeGeometry } from '../geometry/homeGeometry';
import { getContentRect, getPlacementRect } from '../geometry/itemRects';
import { getRectStyle } from '../geometry/rects';
import { HostedWidget } from './HostedWidget';
import { ItemIcon } from './ItemIcon';
import { RemoveBadge } from './RemoveBadge';
import type { ItemCommands } from './useItemCommands';
import { useItemDetails } from './useItemDetails';

interface HomeItemViewProps {
  item: HomeItem;
  geometry: HomeGeometry;
  commands: ItemCommands;
}

/** An item of a page or the dock. It fills its cells. */
export const HomeItemView = memo(function HomeItemView({
  item,
  geometry,
  commands,
}: HomeItemViewProps): ReactNode {
  const { label, accessibilityLabel, provider } = useItemDetails(item);
  const isEditing = useHomeStore((state) => state.isEditing);
  const isDragged = useHomeStore((state) => state.draggedItemId === item.id);
  // The resize frame draws the badge of a selected widget, above its own outline.
  const hasFrame = useHomeStore((state) => provider !== null && state.selectedItemId === item.id);
  const origin = getPlacementRect(geometry, item);
  const { x, y, width, height } = getContentRect(geometry, item);
  const contentRect = { x: x - origin.x, y: y - origin.y, width, height };
  const buttonProps = {
    'aria-label': accessibilityLabel,
    onPress: () => commands.pressItem(item),
    ...getAccessibilityActionProps([
      ...commands.getMenuActions(item, provider),
      ...commands.getStepActions(item, provider),
    ]),
  };

  return (
    <View style={[styles.item, isDragged && styles.hidden]}>
      {item.kind === 'widget' ? (
        <View style={getRectStyle(contentRect)}>
          {/* During a drag, the drag layer hosts the widget's only view. */}
          {!isDragged && (
            <HostedWidget item={item} width={width} height={height} isInteractive={!isEditing} />
          )}
          {isEditing && (
            <Pressable role="button" {...buttonProps} style={StyleSheet.absoluteFill} />
          )}
        </View>
      ) : (
        <IconCell
          label={label}
          isLabelVisible={item.dockSlot === null && geometry.labelHeight > 0}
          {...buttonProps}
        >
          <ItemIcon item={item} size={width} />
        </IconCell>
      )}
      {isEditing && !hasFrame && (
        <RemoveBadge
          itemLabel={accessibilityLabel}
          corner={contentRect}
          onPress={() => commands.removeItem(item.id)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  item: { flex: 1 },
  hidden: { opacity: 0 },
});
