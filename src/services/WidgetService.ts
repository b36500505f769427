import type { ComponentType } from 'react';

import type { PendingWidget, WidgetProvider, WidgetProviderKey } from '../types/widgets';
import type { Subscribe } from './Subscribe';

export interface WidgetViewProps {
  widgetId: number;
  /** The view's size in dp, which is also reported to the provider. */
  width: number;
  height: number;
  /** When false, the widget receives no touches. */
  isInteractive: boolean;
  /** Fires when the host view cannot be created. */
  onLoadError: () => void;
  /** Reports whether the widget's content has a vertically scrollable list. */
  onScrollableChange: (isScrollable: boolean) => void;
}

export interface WidgetService {
  /** At most one view is mounted for each `widgetId`. */
  WidgetView: ComponentType<WidgetViewProps>;
  listProviders(): Promise<WidgetProvider[]>;
  /** Renders the preview to a cached image. Returns null when the provider has none. */
  loadPreviewUri(provider: WidgetProviderKey): Promise<string | null>;
  /** Returns null when `widgetId` is unbound or its provider is unavailable. */
  findProvider(widgetId: number): Promise<WidgetProvider | null>;
  /** Allocates an id and stores it as the pending widget, in place of any earlier one. */
  allocateWidgetId(serializedRequest: string): Promise<number>;
  /** Binds the pending widget, asking for permission if needed. Returns false when refused. */
  bindWidget(widgetId: number, provider: WidgetProviderKey): Promise<boolean>;
  /** Runs the configure activity of a pending or placed widget. Returns false when cancelled. */
  configureWidget(widgetId: number): Promise<boolean>;
  getPendingWidget(): Promise<PendingWidget | null>;
  clearPendingWidget(): Promise<void>;
  /** Lists every id that the host holds, placed or not. */
  listWidgetIds(): Promise<number[]>;
  /** No other call releases an id. */
  releaseWidgetId(widgetId: number): Promise<void>;
  /** Fires when an activity result changes the pending widget's phase. */
  onPendingWidgetChanged: Subscribe;
}
