import * as v from 'valibot';

import { MAX_PAYLOAD_BYTE_COUNT } from '../../constants/codes';
import { CODE_FORMATS, CONTENT_TYPES } from '../../types/codes';
import { THEME_PREFERENCES } from '../../types/settings';

export const BACKUP_FORMAT = 'quoin-backup';
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTE_COUNT = 50 * 1024 * 1024;

/** The last millisecond that a `Date` can represent. */
const MAX_TIMESTAMP = 8.64e15;

const name = v.pipe(v.string(), v.nonEmpty());
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const timestamp = v.pipe(v.number(), v.safeInteger(), v.minValue(0), v.maxValue(MAX_TIMESTAMP));

/** Profile serial numbers differ between phones, so a backup records the profile's type. */
const packageEntries = { packageName: name, profile: v.picklist(['personal', 'work']) };
const appEntries = { ...packageEntries, activityName: name };
const placementEntries = {
  id: name,
  pageId: v.nullable(name),
  dockSlot: v.nullable(count),
  col: count,
  row: count,
  spanX: count,
  spanY: count,
};

const appSchema = v.object(appEntries);

const itemSchema = v.variant('kind', [
  v.object({ ...placementEntries, kind: v.literal('shortcut'), ...appEntries }),
  v.object({
    ...placementEntries,
    kind: v.literal('widget'),
    ...packageEntries,
    providerName: name,
  }),
  v.object({
    ...placementEntries,
    kind: v.literal('folder'),
    label: v.string(),
    apps: v.array(appSchema),
  }),
  v.object({
    ...placementEntries,
    kind: v.literal('code'),
    label: v.string(),
    rawValue: v.pipe(name, v.maxBytes(MAX_PAYLOAD_BYTE_COUNT)),
  }),
  v.object({
    ...placementEntries,
    kind: v.literal('pinnedShortcut'),
    ...packageEntries,
    shortcutId: name,
    label: v.string(),
  }),
]);

const recordSchema = v.object({
  id: name,
  origin: v.picklist(['scanned', 'created']),
  source: v.nullable(v.picklist(['camera', 'image', 'form'])),
  format: v.picklist(CODE_FORMATS),
  contentType: v.picklist(CONTENT_TYPES),
  rawValue: v.string(),
  label: v.nullable(v.string()),
  createdAt: timestamp,
});

export const backupHeaderSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

export const backupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(BACKUP_VERSION),
  createdAt: timestamp,
  settings: v.object({
    gridColumns: count,
    gridRows: count,
    dockEnabled: v.boolean(),
    vibrate: v.boolean(),
    saveScans: v.boolean(),
    homeBannerDismissed: v.boolean(),
    clockEnabled: v.boolean(),
    labelsEnabled: v.boolean(),
    theme: v.picklist(THEME_PREFERENCES),
  }),
  counters: v.object({ scannedTotal: count, createdTotal: count }),
  pageIds: v.array(name),
  items: v.array(itemSchema),
  hiddenApps: v.array(appSchema),
  /** By package name. They name the apps that a restore leaves out. */
  appLabels: v.record(v.string(), v.string()),
  records: v.array(recordSchema),
});

export type Backup = v.InferOutput<typeof backupSchema>;
export type BackupItem = v.InferOutput<typeof itemSchema>;
export type ProfileType = v.InferOutput<typeof packageEntries.profile>;
