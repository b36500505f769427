import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { isProfilePaused } from '../../../domain/apps/reconcileApps';
import { useServices } from '../../../services/ServicesContext';
import { useAppsStore, useStores } from '../../../stores/StoresContext';
import { selectWidgetStatus } from '../../../stores/widgetsStore';
import type { WidgetItem } from '../../../types/layout';
import { WidgetPlaceholder, type PlaceholderReason } from './WidgetPlaceholder';

interface HostedWidgetProps {
  item: WidgetItem;
  width: number;
  height: number;
  isInteractive: boolean;
}

/** The provider's view, or a placeholder when it cannot be shown. */
export function HostedWidget({ item, width, height, isInteractive }: HostedWidgetProps): ReactNode {
  const { WidgetView } = useServices().widgets;
  const { widgetsStore } = useStores();
  const isPaused = useAppsStore((state) => isProfilePaused(state.profiles, item));
  const isBroken = useStore(
    widgetsStore,
    (state) => selectWidgetStatus(state, item)?.provider === null,
  );
  const updateStatus = useStore(widgetsStore, (state) => state.updateStatus);
  const { widgetId } = item;

  function getPlaceholderReason(): PlaceholderReason {
    if (isPaused) {
      return 'paused';
    }
    return widgetId === null ? 'unbound' : 'broken';
  }

  return (
    <View
      aria-hidden={!isInteractive}
      style={[{ width, height }, !isInteractive && styles.passive]}
    >
      {widgetId === null || isPaused || isBroken ? (
        <WidgetPlaceholder item={item} reason={getPlaceholderReason()} />
      ) : (
        <WidgetView
          key={widgetId}
          widgetId={widgetId}
          width={width}
          height={height}
          isInteractive={isInteractive}
          onLoadError={() => updateStatus(widgetId, { provider: null })}
          onScrollableChange={(isScrollable) => updateStatus(widgetId, { isScrollable })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
});
