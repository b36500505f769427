import type { WidgetService } from '../services/WidgetService';
import { callNative } from './callNative';
import { createSubscribe } from './createSubscribe';
import { NativeLauncher } from './specs/NativeLauncher';
import { WidgetView } from './WidgetView';

export const widgetService: WidgetService = {
  WidgetView,
  listProviders: () => callNative(() => NativeLauncher.listWidgetProviders()),
  loadPreviewUri: (provider) => callNative(() => NativeLauncher.loadWidgetPreviewUri(provider)),
  findProvider: (widgetId) => callNative(() => NativeLauncher.findWidgetProvider(widgetId)),
  allocateWidgetId: (serializedRequest) =>
    callNative(() => NativeLauncher.allocateWidgetId(serializedRequest)),
  bindWidget: (widgetId, provider) =>
    callNative(() => NativeLauncher.bindWidget(widgetId, provider)),
  configureWidget: (widgetId) => callNative(() => NativeLauncher.configureWidget(widgetId)),
  getPendingWidget: () => callNative(() => NativeLauncher.getPendingWidget()),
  clearPendingWidget: () => callNative(() => NativeLauncher.clearPendingWidget()),
  listWidgetIds: () => callNative(() => NativeLauncher.listWidgetIds()),
  releaseWidgetId: (widgetId) => callNative(() => NativeLauncher.releaseWidgetId(widgetId)),
  onPendingWidgetChanged: createSubscribe((listener) =>
    NativeLauncher.onPendingWidgetChanged(listener),
  ),
};
