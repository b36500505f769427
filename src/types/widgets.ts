import type { PackageKey } from './apps';

export interface WidgetProviderKey extends PackageKey {
  /** The fully qualified class name of the AppWidgetProvider. */
  providerName: string;
}

/** Sizes include the host's default padding. A size or cell count of 0 means undeclared. */
export interface WidgetProvider extends WidgetProviderKey {
  label: string;
  appLabel: string;
  appIconUri: string;
  isWorkProfile: boolean;
  minWidthDp: number;
  minHeightDp: number;
  minResizeWidthDp: number;
  minResizeHeightDp: number;
  maxResizeWidthDp: number;
  maxResizeHeightDp: number;
  targetCellWidth: number;
  targetCellHeight: number;
  canResizeHorizontally: boolean;
  canResizeVertically: boolean;
  needsConfiguration: boolean;
  isReconfigurable: boolean;
}

export type PendingWidgetPhase =
  'allocated' | 'binding' | 'bound' | 'configuring' | 'configured' | 'cancelled';

/** A widget between id allocation and placement. It is stored natively, and survives process death. */
export interface PendingWidget {
  widgetId: number;
  phase: PendingWidgetPhase;
  /** The opaque value that was passed to `allocateWidgetId`. */
  serializedRequest: string;
}
