import type { SqlDriver } from '../storage/SqlDriver';
import type { AdSlot } from './AdSlot';
import type { AppService } from './AppService';
import type { AppShortcutService } from './AppShortcutService';
import type { ClipboardService } from './ClipboardService';
import type { DisplayService } from './DisplayService';
import type { DocumentService } from './DocumentService';
import type { HapticsService } from './HapticsService';
import type { HomeRoleService } from './HomeRoleService';
import type { ImageExportService } from './ImageExportService';
import type { IntentService } from './IntentService';
import type { LaunchRequestService } from './LaunchRequestService';
import type { LifecycleService } from './LifecycleService';
import type { PermissionService } from './PermissionService';
import type { ScannerService } from './ScannerService';
import type { UsageService } from './UsageService';
import type { WidgetService } from './WidgetService';

/**
 * Everything that touches the device. An asynchronous method rejects with a `ServiceError`.
 * A synchronous method never throws, except for `openDatabase` and the driver that it returns.
 */
export interface Services {
  openDatabase(): SqlDriver;
  adSlot: AdSlot;
  apps: AppService;
  appShortcuts: AppShortcutService;
  clipboard: ClipboardService;
  display: DisplayService;
  documents: DocumentService;
  haptics: HapticsService;
  homeRole: HomeRoleService;
  imageExport: ImageExportService;
  intents: IntentService;
  launchRequests: LaunchRequestService;
  lifecycle: LifecycleService;
  permissions: PermissionService;
  scanner: ScannerService;
  usage: UsageService;
  widgets: WidgetService;
}
