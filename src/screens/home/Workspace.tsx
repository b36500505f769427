import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { findItem } from '../../domain/layout/items';
import { useHomeStore, useLayoutStore, useStores } from '../../stores/StoresContext';
import { selectWidgetStatus } from '../../stores/widgetsStore';
import { Clock } from './Clock';
import { Dock } from './Dock';
import { DragLayer } from './drag/DragLayer';
import { RemoveTarget } from './drag/RemoveTarget';
import { useDragGestures } from './drag/useDragGestures';
import { EditToolbar } from './EditToolbar';
import type { HomeGeometry } from './geometry/homeGeometry';
import { HomeBanner } from './HomeBanner';
import { useItemCommands } from './items/useItemCommands';
import { PageIndicator } from './pages/PageIndicator';
import { Pager } from './pages/Pager';
import { usePageSwipe } from './pages/usePageSwipe';
import { ResizeFrame } from './resize/ResizeFrame';
import { Toolbar } from './Toolbar';
import { useVisibleItems } from './useCurrentPage';
import { useVerticalSwipe } from './useVerticalSwipe';

interface WorkspaceProps {
  geometry: HomeGeometry;
  drawerProgress: SharedValue<number>;
  /** True while the drawer or a folder is open above it. */
  isCovered: boolean;
}

/** The pages, the dock and the bars. Its root owns the gestures, so a drag outlives its page. */
export function Workspace({ geometry, drawerProgress, isCovered }: WorkspaceProps): ReactNode {
  const commands = useItemCommands(geometry);
  const { pageSwipe, pagePosition } = usePageSwipe(geometry.width);
  const verticalSwipe = useVerticalSwipe(geometry, drawerProgress);
  const { longPressDrag, immediateDrag, dragValues } = useDragGestures(
    geometry,
    commands.removeItem,
  );
  const gesture = useCompetingGestures(immediateDrag, longPressDrag, pageSwipe, verticalSwipe);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - drawerProgress.get() }));

  const isEditing = useHomeStore((state) => state.isEditing);
  const draggedItemId = useHomeStore((state) => state.draggedItemId);
  const draggedItem = useLayoutStore((state) => findItem(state.layout, draggedItemId));
  const selectedItemId = useHomeStore((state) => state.selectedItemId);
  const selectedItem = useVisibleItems().find((item) => item.id === selectedItemId);
  const selectedProvider = useStore(
    useStores().widgetsStore,
    (state) => selectWidgetStatus(state, selectedItem)?.provider,
  );

  const hasClock = geometry.clock.height > 0;
  const isToolbarReplaced = !hasClock && draggedItem !== undefined;

  return (
    <Animated.View
      aria-hidden={isCovered}
      style={[StyleSheet.absoluteFill, isCovered && styles.covered, fadeStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.surface}>
          <Pager geometry={geometry} commands={commands} pagePosition={pagePosition} />
          {hasClock && !isEditing && (
            <Clock rect={geometry.clock} isSingleLine={geometry.isShort} />
          )}
          {((hasClock && isEditing) || isToolbarReplaced) && (
            <RemoveTarget rect={geometry.removeTarget} />
          )}
          {geometry.banner.height > 0 && <HomeBanner rect={geometry.banner} />}
          <PageIndicator rect={geometry.pageIndicator} pagePosition={pagePosition} />
          {geometry.dock.height > 0 && <Dock geometry={geometry} commands={commands} />}
          {!isEditing && <Toolbar rect={geometry.toolbar} />}
          {isEditing && !isToolbarReplaced && <EditToolbar geometry={geometry} />}
        </View>
      </GestureDetector>
      {draggedItem && <DragLayer item={draggedItem} geometry={geometry} dragValues={dragValues} />}
      {!draggedItem && selectedItem && selectedProvider && (
        <ResizeFrame
          key={selectedItem.id}
          item={selectedItem}
          provider={selectedProvider}
          onRemove={() => commands.removeItem(selectedItem.id)}
          geometry={geometry}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
