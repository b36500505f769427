import type { ServiceErrorCode } from '../services/ServiceError';
import type { Services } from '../services/Services';
import type { Result } from '../types/result';
import type { Stores } from './createStores';
import type { LayoutUpdateError } from './layoutStore';

/** Keeps the stores in step with the system, and returns the function that stops doing so. */
export function startSynchronization(
  stores: Stores,
  services: Services,
  reportResult: (result: Result<LayoutUpdateError | ServiceErrorCode>) => void,
): () => void {
  const { refreshApps } = stores.appsStore.getState();
  const { refreshStatus } = stores.systemStore.getState();
  const { commitRemoval } = stores.undoStore.getState();

  function synchronizeHostedItems(): void {
    void stores.widgetsStore.getState().synchronizeWidgets();
    void stores.pinnedShortcutsStore.getState().synchronizeShortcuts();
  }

  function resumePendingWidget(): void {
    void stores.widgetSetup.resumePendingWidget().then(reportResult);
  }

  function acceptPinRequests(): void {
    void stores.pinnedShortcutsStore.getState().acceptPinRequests().then(reportResult);
  }

  function refreshPackages(): void {
    void refreshApps();
    synchronizeHostedItems();
  }

  function refreshAll(isActive: boolean): void {
    refreshStatus(isActive);
    refreshPackages();
    resumePendingWidget();
    acceptPinRequests();
  }

  function handlePause(): void {
    refreshStatus(false);
    stores.homeStore.getState().endDrag();
    // Timers stop while the activity is paused, so the removal would not expire.
    commitRemoval();
  }

  const unsubscribeFunctions = [
    services.lifecycle.onResume(() => refreshAll(true)),
    services.lifecycle.onPause(handlePause),
    services.apps.onPackagesChanged(refreshPackages),
    services.appShortcuts.onPinRequestQueued(acceptPinRequests),
    services.widgets.onPendingWidgetChanged(resumePendingWidget),
    stores.layoutStore.subscribe(synchronizeHostedItems),
    stores.undoStore.subscribe((_, previousState) => {
      if (previousState.removal?.homeItem !== undefined) {
        synchronizeHostedItems();
      }
    }),
  ];
  stores.widgetSetup.setAttached(true);
  refreshAll(services.lifecycle.isActive());

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    stores.widgetSetup.setAttached(false);
    commitRemoval();
  };
}
