import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

import type { JoinNetworkOutcome } from '../../services/IntentService';
import type { LaunchRequest } from '../../services/LaunchRequestService';
import type { AppShortcut, InstalledApp, Profile } from '../../types/apps';
import type { DecodedCode } from '../../types/codes';
import type { UsageBucket, UsageEvent } from '../../types/usage';
import type { PendingWidget, WidgetProvider } from '../../types/widgets';

// Codegen does not follow imports, so parameter types are declared here. It generates no code
// for the value of a promise, so result types are imported.

interface PackageArgument {
  packageName: string;
  profileSerialNumber: number;
}

interface AppArgument extends PackageArgument {
  activityName: string;
}

interface ShortcutArgument extends PackageArgument {
  shortcutId: string;
}

interface ProviderArgument extends PackageArgument {
  providerName: string;
}

export interface Spec extends TurboModule {
  readonly onActivityCreated: CodegenTypes.EventEmitter<void>;
  readonly onActivityResumed: CodegenTypes.EventEmitter<void>;
  readonly onActivityPaused: CodegenTypes.EventEmitter<void>;
  /** The value is `HomePressEvent.wasInForeground`. */
  readonly onHomePressed: CodegenTypes.EventEmitter<boolean>;
  readonly onPackagesChanged: CodegenTypes.EventEmitter<void>;
  readonly onPendingWidgetChanged: CodegenTypes.EventEmitter<void>;
  readonly onPinRequestQueued: CodegenTypes.EventEmitter<void>;
  readonly onLaunchRequestQueued: CodegenTypes.EventEmitter<void>;

  /** Returns the `activityId` prop of the newest activity's root component. */
  getCurrentActivityId(): number;
  isActivityResumed(): boolean;
  drainLaunchRequests(): Promise<LaunchRequest[]>;

  listWidgetProviders(): Promise<WidgetProvider[]>;
  loadWidgetPreviewUri(provider: ProviderArgument): Promise<string | null>;
  findWidgetProvider(widgetId: number): Promise<WidgetProvider | null>;
  allocateWidgetId(serializedRequest: string): Promise<number>;
  bindWidget(widgetId: number, provider: ProviderArgument): Promise<boolean>;
  configureWidget(widgetId: number): Promise<boolean>;
  getPendingWidget(): Promise<PendingWidget | null>;
  clearPendingWidget(): Promise<void>;
  listWidgetIds(): Promise<number[]>;
  releaseWidgetId(widgetId: number): Promise<void>;

  listApps(): Promise<InstalledApp[]>;
  listProfiles(): Promise<Profile[]>;
  findUninstalledPackages(packages: PackageArgument[]): Promise<PackageArgument[]>;
  launchApp(appKey: AppArgument): Promise<void>;
  openAppInfo(packageKey: PackageArgument): Promise<void>;
  requestUninstall(packageKey: PackageArgument): Promise<void>;

  listShortcuts(appKey: AppArgument): Promise<AppShortcut[]>;
  findShortcut(key: ShortcutArgument): Promise<AppShortcut | null>;
  launchShortcut(key: ShortcutArgument): Promise<void>;
  setPinnedShortcuts(keys: ShortcutArgument[]): Promise<void>;
  listPinRequests(): Promise<AppShortcut[]>;
  acknowledgePinRequest(key: ShortcutArgument): Promise<void>;

  isDefaultHome(): boolean;
  openHomeSelector(): Promise<void>;
  openWallpaperPicker(): Promise<void>;
  getWallpaperLuminance(): Promise<number | null>;
  expandNotificationShade(): Promise<void>;

  hasUsageAccess(): Promise<boolean>;
  openUsageAccessSettings(): Promise<void>;
  queryUsageEvents(startsAt: number, endsAt: number): Promise<UsageEvent[]>;
  queryUsageBuckets(startsAt: number, endsAt: number): Promise<UsageBucket[]>;

  decodeTemporaryImage(imageUri: string): Promise<DecodedCode[]>;
  openUri(uri: string): Promise<void>;
  searchWeb(query: string): Promise<void>;
  /** `contact` is a `ContactPayload`. */
  insertContact(contact: CodegenTypes.UnsafeObject): Promise<void>;
  /** `event` is an `EventPayload`. */
  insertEvent(event: CodegenTypes.UnsafeObject): Promise<void>;
  /** `network` is a `WifiPayload` whose `security` is `WPA`, `SAE` or `nopass`. */
  joinNetwork(network: CodegenTypes.UnsafeObject): Promise<JoinNetworkOutcome>;
  openWifiSettings(): Promise<void>;
  copySensitiveText(text: string): Promise<void>;

  is24HourFormat(): boolean;
  getLocale(): string;
  setFullBrightness(isEnabled: boolean): void;
  setDarkSystemBarIcons(isStatusDark: boolean, isNavigationDark: boolean): void;

  readTextFile(uri: string, maxByteCount: number): Promise<string>;
  /** Returns the URI of a new file in the cache directory. */
  writeTemporaryTextFile(text: string): Promise<string>;
  deleteTemporaryFile(uri: string): Promise<void>;
}

export const NativeLauncher = TurboModuleRegistry.getEnforcing<Spec>('LauncherModule');
