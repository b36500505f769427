import { toAppKey, toAppShortcutKey, toProviderKey } from '../domain/apps/appKeys';
import { getPlacement } from '../domain/layout/items';
import type { AppKey } from '../types/apps';
import type { HomeItem, HomeItemContent, Placement } from '../types/layout';
import { APP_KEY_COLUMNS, APP_KEY_SELECTION } from './appKeyColumns';
import type { SqlValue } from './SqlDriver';

/** The columns of every kind. In a row, those that its kind does not use are NULL. */
interface ContentColumns extends AppKey {
  providerName: string;
  widgetId: number | null;
  shortcutId: string;
  label: string;
  rawValue: string;
}

export interface HomeItemRow extends Placement, ContentColumns {
  id: string;
  kind: HomeItem['kind'];
}

export const HOME_ITEM_COLUMNS = [
  'id',
  'kind',
  'page_id',
  'dock_slot',
  'column_index',
  'row_index',
  'span_x',
  'span_y',
  ...APP_KEY_COLUMNS,
  'provider_name',
  'widget_id',
  'shortcut_id',
  'label',
  'raw_value',
];

export const HOME_ITEM_SELECTION = `id, kind, page_id AS pageId, dock_slot AS dockSlot,
  column_index AS col, row_index AS "row", span_x AS spanX, span_y AS spanY, ${APP_KEY_SELECTION},
  provider_name AS providerName, widget_id AS widgetId, shortcut_id AS shortcutId, label,
  raw_value AS rawValue`;

export function toHomeItemValues(item: HomeItem): SqlValue[] {
  const content: Partial<ContentColumns> = item;
  return [
    item.id,
    item.kind,
    item.pageId,
    item.dockSlot,
    item.col,
    item.row,
    item.spanX,
    item.spanY,
    content.packageName,
    content.profileSerialNumber,
    content.activityName,
    content.providerName,
    content.widgetId,
    content.shortcutId,
    content.label,
    content.rawValue,
  ].map((value) => value ?? null);
}

function readContent(row: HomeItemRow, folderApps: AppKey[]): HomeItemContent {
  const { kind, label } = row;
  switch (kind) {
    case 'shortcut':
      return { kind, ...toAppKey(row) };
    case 'widget':
      return { kind, ...toProviderKey(row), widgetId: row.widgetId };
    case 'folder':
      return { kind, label, apps: folderApps.map(toAppKey) };
    case 'code':
      return { kind, label, rawValue: row.rawValue };
    case 'pinnedShortcut':
      return { kind, label, ...toAppShortcutKey(row) };
  }
}

export function readHomeItem(row: HomeItemRow, folderApps: AppKey[]): HomeItem {
  return { id: row.id, ...getPlacement(row), ...readContent(row, folderApps) };
}
