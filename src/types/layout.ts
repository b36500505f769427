import type { AppKey, AppShortcutKey } from './apps';
import type { WidgetProviderKey } from './widgets';

/** Zero-based grid coordinates. */
export interface Cell {
  col: number;
  row: number;
}

export interface Span {
  spanX: number;
  spanY: number;
}

export interface GridSize {
  columns: number;
  rows: number;
}

export interface HomePage extends GridSize {
  id: string;
  index: number;
}

/** Exactly one of `pageId` and `dockSlot` is null. In the dock, `col` and `row` are 0. */
export interface Placement extends Cell, Span {
  pageId: string | null;
  dockSlot: number | null;
}

export interface ShortcutContent extends AppKey {
  kind: 'shortcut';
}

export interface WidgetContent extends WidgetProviderKey {
  kind: 'widget';
  /** Null for a widget restored from a backup, until the user binds it. */
  widgetId: number | null;
}

export interface FolderContent {
  kind: 'folder';
  /** Empty until the user names the folder. */
  label: string;
  apps: AppKey[];
}

export interface CodeContent {
  kind: 'code';
  label: string;
  rawValue: string;
}

export interface PinnedShortcutContent extends AppShortcutKey {
  kind: 'pinnedShortcut';
  label: string;
}

export type HomeItemContent =
  ShortcutContent | WidgetContent | FolderContent | CodeContent | PinnedShortcutContent;

export type HomeItem<Content extends HomeItemContent = HomeItemContent> = Content &
  Placement & { id: string };

export type WidgetItem = HomeItem<WidgetContent>;
export type FolderItem = HomeItem<FolderContent>;
export type CodeItem = HomeItem<CodeContent>;
export type PinnedShortcutItem = HomeItem<PinnedShortcutContent>;

/** `pages` is never empty, is ordered by `index`, and has one grid size. */
export interface Layout {
  pages: HomePage[];
  items: HomeItem[];
}
