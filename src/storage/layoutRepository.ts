import type { AppKey } from '../types/apps';
import type { HomeItem, HomePage, Layout } from '../types/layout';
import { excludeValues, groupByKey } from '../utils/collections';
import { APP_KEY_COLUMNS, APP_KEY_SELECTION, toAppKeyValues } from './appKeyColumns';
import type { Database } from './database';
import {
  HOME_ITEM_COLUMNS,
  HOME_ITEM_SELECTION,
  readHomeItem,
  toHomeItemValues,
  type HomeItemRow,
} from './homeItemRows';
import type { SqlValue } from './SqlDriver';

export interface LayoutRepository {
  loadLayout(): Layout;
  /** Writes only the parts of `layout` that differ, by identity, from `storedLayout`. */
  saveLayout(layout: Layout, storedLayout: Layout): void;
}

function toFolderAppRows(item: HomeItem): SqlValue[][] {
  return item.kind === 'folder'
    ? item.apps.map((app, index) => [item.id, index, ...toAppKeyValues(app)])
    : [];
}

export function createLayoutRepository(database: Database): LayoutRepository {
  function savePages(pages: HomePage[]): void {
    database.execute('DELETE FROM home_pages');
    database.upsertRows(
      'home_pages',
      ['id', 'page_index', 'column_count', 'row_count'],
      pages.map((page) => [page.id, page.index, page.columns, page.rows]),
    );
  }

  function saveItems(items: HomeItem[], storedItems: HomeItem[]): void {
    for (const staleItem of excludeValues(storedItems, items)) {
      database.execute('DELETE FROM home_items WHERE id = ?', [staleItem.id]);
      if (staleItem.kind === 'folder') {
        database.execute('DELETE FROM folder_apps WHERE folder_id = ?', [staleItem.id]);
      }
    }
    const changedItems = excludeValues(items, storedItems);
    database.upsertRows('home_items', HOME_ITEM_COLUMNS, changedItems.map(toHomeItemValues));
    database.upsertRows(
      'folder_apps',
      ['folder_id', 'app_index', ...APP_KEY_COLUMNS],
      changedItems.flatMap(toFolderAppRows),
    );
  }

  return {
    loadLayout() {
      const pages = database.selectRows<HomePage>(
        `SELECT id, page_index AS "index", column_count AS columns, row_count AS "rows"
         FROM home_pages ORDER BY page_index`,
      );
      const folderAppRows = database.selectRows<AppKey & { folderId: string }>(
        `SELECT folder_id AS folderId, ${APP_KEY_SELECTION}
         FROM folder_apps ORDER BY folder_id, app_index`,
      );
      const appsByFolderId = groupByKey(folderAppRows, (row) => row.folderId);
      const itemRows = database.selectRows<HomeItemRow>(
        `SELECT ${HOME_ITEM_SELECTION} FROM home_items ORDER BY id`,
      );
      return {
        pages,
        items: itemRows.map((row) => readHomeItem(row, appsByFolderId.get(row.id) ?? [])),
      };
    },

    saveLayout(layout, storedLayout) {
      database.runInTransaction(() => {
        if (layout.pages !== storedLayout.pages) {
          savePages(layout.pages);
        }
        saveItems(layout.items, storedLayout.items);
      });
    },
  };
}
