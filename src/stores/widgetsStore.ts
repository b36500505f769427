import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { getWidgetIds } from '../domain/layout/items';
import { attemptServiceCall } from '../services/attemptServiceCall';
import type { WidgetService } from '../services/WidgetService';
import type { HomeItem } from '../types/layout';
import type { WidgetProvider } from '../types/widgets';
import { coalesceRuns } from '../utils/coalesceRuns';

export interface WidgetStatus {
  /** Undefined until it has been queried, and null when the widget cannot be shown. */
  provider?: WidgetProvider | null;
  isScrollable?: boolean;
}

export interface WidgetsState {
  statusByWidgetId: Record<number, WidgetStatus>;
  updateStatus(widgetId: number, changes: WidgetStatus): void;
  /** Releases each id that no item holds, and queries the providers. The next run repairs a failure. */
  synchronizeWidgets(): Promise<void>;
}

export type WidgetsStore = StoreApi<WidgetsState>;

export function selectWidgetStatus(
  state: WidgetsState,
  item: HomeItem | undefined,
): WidgetStatus | undefined {
  return item?.kind === 'widget' && item.widgetId !== null
    ? state.statusByWidgetId[item.widgetId]
    : undefined;
}

export function createWidgetsStore(
  widgets: WidgetService,
  getRetainedItems: () => HomeItem[],
): WidgetsStore {
  async function releaseUnusedIds(): Promise<void> {
    // In this order, an id that moves from pending to placed is seen in at least one of the two.
    const hostedIds = await widgets.listWidgetIds();
    const pendingWidget = await widgets.getPendingWidget();
    const usedIds = new Set([...getWidgetIds(getRetainedItems()), pendingWidget?.widgetId]);
    const unusedIds = hostedIds.filter((widgetId) => !usedIds.has(widgetId));
    await Promise.all(unusedIds.map((widgetId) => widgets.releaseWidgetId(widgetId)));
  }

  return createStore<WidgetsState>()((set, get) => {
    async function refreshProviders(): Promise<void> {
      for (const widgetId of getWidgetIds(getRetainedItems())) {
        get().updateStatus(widgetId, { provider: await widgets.findProvider(widgetId) });
      }
    }

    return {
      statusByWidgetId: {},

      updateStatus(widgetId, changes) {
        const { statusByWidgetId } = get();
        const previousStatus = statusByWidgetId[widgetId] ?? {};
        const status = { ...previousStatus, ...changes };
        if (
          status.isScrollable !== previousStatus.isScrollable ||
          !shallow(status.provider, previousStatus.provider)
        ) {
          set({ statusByWidgetId: { ...statusByWidgetId, [widgetId]: status } });
        }
      },

      synchronizeWidgets: coalesceRuns(async () => {
        await attemptServiceCall(releaseUnusedIds);
        await attemptServiceCall(refreshProviders);
      }),
    };
  });
}
