import { getProviderId, toProviderKey } from '../domain/apps/appKeys';
import { getWidgetIds } from '../domain/layout/items';
import { placeWidget, type WidgetDestination } from '../domain/layout/placeWidget';
import { attemptServiceCall, toServiceFailure } from '../services/attemptServiceCall';
import type { ServiceErrorCode } from '../services/ServiceError';
import type { Services } from '../services/Services';
import type { WidgetItem } from '../types/layout';
import type { Result } from '../types/result';
import type { WidgetProvider, WidgetProviderKey } from '../types/widgets';
import type { LayoutStore, LayoutUpdateError } from './layoutStore';
import type { WidgetsStore } from './widgetsStore';

/** `isPlaced` is false when the user refused or cancelled, or when there was nothing to do. */
export type WidgetSetupResult = Result<LayoutUpdateError | ServiceErrorCode, { isPlaced: boolean }>;

/** Allocates, binds, configures and places widgets, one at a time. */
export interface WidgetSetup {
  addWidget(provider: WidgetProvider, destination: WidgetDestination): Promise<WidgetSetupResult>;
  /** Gives a restored or broken widget a new id, in the cells that it already has. */
  bindPlaceholder(item: WidgetItem): Promise<WidgetSetupResult>;
  /** Finishes or abandons a setup that process death or a recreated activity interrupted. */
  resumePendingWidget(): Promise<WidgetSetupResult>;
  /** While detached, a running setup stops after its current step and stays pending. */
  setAttached(isAttached: boolean): void;
}

interface WidgetRequest {
  provider: WidgetProviderKey;
  needsConfiguration: boolean;
  destination: WidgetDestination;
}

interface Dependencies {
  services: Services;
  layoutStore: LayoutStore;
  widgetsStore: WidgetsStore;
}

const NOT_PLACED: WidgetSetupResult = { ok: true, isPlaced: false };

export function createWidgetSetup({
  services,
  layoutStore,
  widgetsStore,
}: Dependencies): WidgetSetup {
  const { widgets, lifecycle } = services;
  let isAttached = true;
  let lastSetup: Promise<unknown> = Promise.resolve();

  function enqueueSetup(runSetup: () => Promise<WidgetSetupResult>): Promise<WidgetSetupResult> {
    const setup = lastSetup.then(runSetup);
    lastSetup = setup;
    return setup;
  }

  /** Runs the remaining steps, then releases the id unless they placed it. */
  async function completeSetup(
    runSteps: () => Promise<WidgetSetupResult>,
  ): Promise<WidgetSetupResult> {
    const result = await runSteps().catch(toServiceFailure);
    if (isAttached) {
      await attemptServiceCall(() => widgets.clearPendingWidget());
      await widgetsStore.getState().synchronizeWidgets();
    }
    return result;
  }

  function saveWidget(
    widgetId: number,
    { provider, destination }: WidgetRequest,
  ): WidgetSetupResult {
    if (!isAttached) {
      return NOT_PLACED;
    }
    const result = layoutStore
      .getState()
      .updateLayout((layout) => placeWidget(layout, provider, widgetId, destination));
    return result.ok ? { ok: true, isPlaced: true } : result;
  }

  async function configureAndSaveWidget(
    widgetId: number,
    request: WidgetRequest,
  ): Promise<WidgetSetupResult> {
    const isConfigured = !request.needsConfiguration || (await widgets.configureWidget(widgetId));
    return isConfigured ? saveWidget(widgetId, request) : NOT_PLACED;
  }

  async function startSetup(request: WidgetRequest): Promise<WidgetSetupResult> {
    const { layout } = layoutStore.getState();
    const spaceCheck = placeWidget(layout, request.provider, null, request.destination);
    if (!spaceCheck.ok) {
      return spaceCheck;
    }
    return completeSetup(async () => {
      const widgetId = await widgets.allocateWidgetId(JSON.stringify(request));
      const isBound = await widgets.bindWidget(widgetId, request.provider);
      return isBound && isAttached ? configureAndSaveWidget(widgetId, request) : NOT_PLACED;
    });
  }

  async function resumeSetup(): Promise<WidgetSetupResult> {
    const query = await attemptServiceCall(() => widgets.getPendingWidget());
    // Android delivers an activity result before it resumes Quoin, so until then one can arrive.
    if (!query.ok || query.value === null || !lifecycle.isActive() || !isAttached) {
      return NOT_PLACED;
    }
    const { widgetId, phase, serializedRequest } = query.value;
    return completeSetup(async () => {
      const request: WidgetRequest = JSON.parse(serializedRequest);
      if (getWidgetIds(layoutStore.getState().layout.items).includes(widgetId)) {
        return NOT_PLACED;
      }
      if (phase === 'bound') {
        return configureAndSaveWidget(widgetId, request);
      }
      return phase === 'configured' ? saveWidget(widgetId, request) : NOT_PLACED;
    });
  }

  function addWidget(
    provider: WidgetProvider,
    destination: WidgetDestination,
  ): Promise<WidgetSetupResult> {
    const { needsConfiguration } = provider;
    return enqueueSetup(() =>
      startSetup({ provider: toProviderKey(provider), needsConfiguration, destination }),
    );
  }

  async function bindPlaceholder(item: WidgetItem): Promise<WidgetSetupResult> {
    const providers = await widgets.listProviders();
    const provider = providers.find((other) => getProviderId(other) === getProviderId(item));
    return provider === undefined
      ? { ok: false, error: 'appUnavailable' }
      : addWidget(provider, { kind: 'placeholder', itemId: item.id });
  }

  return {
    addWidget,
    bindPlaceholder: (item) => bindPlaceholder(item).catch(toServiceFailure),
    resumePendingWidget: () => enqueueSetup(resumeSetup),

    setAttached(value) {
      isAttached = value;
    },
  };
}
