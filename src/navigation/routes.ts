import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CellMetrics } from '../domain/layout/widgetSpans';
import type { AppKey } from '../types/apps';
import type { CodeRecord, DecodedCode, ScanOutcome } from '../types/codes';
import type { CodeItem, HomeItem } from '../types/layout';

/** Params hold only serializable data. */
export type RouteParams = {
  Home: undefined;

  // Full screens
  About: undefined;
  Backup: undefined;
  Create: { sharedText: string } | undefined;
  HiddenApps: undefined;
  History: undefined;
  Licenses: undefined;
  Permissions: undefined;
  PinnedCode: { item: CodeItem };
  QrDetail: { record: CodeRecord };
  Scan: undefined;
  ScanResult: ScanOutcome;
  Settings: undefined;
  Usage: undefined;
  WidgetPicker: { pageId: string; cellMetrics: CellMetrics };

  // Sheets
  AddToFolder: { itemId: string };
  AppActions: { app: AppKey; folderId?: string };
  ClearHistory: undefined;
  CodeChooser: { codes: DecodedCode[] };
  HistoryMenu: undefined;
  HomeMenu: undefined;
  ItemActions: { item: HomeItem };
  License: { packageName: string };
  MoveToPage: { itemId: string };
  Reset: { target: 'layout' | 'totals' };
  RestoreBackup: undefined;
  Theme: undefined;
  UsageApp: { app: AppKey };
};

export type RootNavigation = NativeStackNavigationProp<RouteParams>;
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
