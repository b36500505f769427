import type { Services } from '../services/Services';
import type { SqlDriver } from '../storage/SqlDriver';
import { appService } from './appService';
import { appShortcutService } from './appShortcutService';
import { clipboardService } from './clipboardService';
import { displayService } from './displayService';
import { documentService } from './documentService';
import { hapticsService } from './hapticsService';
import { homeRoleService } from './homeRoleService';
import { imageExportService } from './imageExportService';
import { intentService } from './intentService';
import { launchRequestService } from './launchRequestService';
import { lifecycleService } from './lifecycleService';
import { noFillAdSlot } from './noFillAdSlot';
import { openSqliteDriver } from './openSqliteDriver';
import { permissionService } from './permissionService';
import { scannerService } from './scannerService';
import { usageService } from './usageService';
import { widgetService } from './widgetService';

/**
 * Evaluates no third-party library. Metro defers a named import until its first use, so adapters
 * refer to libraries only inside methods, and each default import has a module of its own.
 */
export function createAndroidServices(): Services {
  let driver: SqlDriver | undefined;

  return {
    openDatabase() {
      driver ??= openSqliteDriver();
      return driver;
    },
    adSlot: noFillAdSlot,
    apps: appService,
    appShortcuts: appShortcutService,
    clipboard: clipboardService,
    display: displayService,
    documents: documentService,
    haptics: hapticsService,
    homeRole: homeRoleService,
    imageExport: imageExportService,
    intents: intentService,
    launchRequests: launchRequestService,
    lifecycle: lifecycleService,
    permissions: permissionService,
    scanner: scannerService,
    usage: usageService,
    widgets: widgetService,
  };
}
