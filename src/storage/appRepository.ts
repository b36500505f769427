import type { AppKey, InstalledApp } from '../types/apps';
import { excludeValues } from '../utils/collections';
import { APP_KEY_COLUMNS, APP_KEY_SELECTION, toAppKeyValues } from './appKeyColumns';
import type { Database } from './database';
import type { SqlValue } from './SqlDriver';

export interface AppRepository {
  loadInstalledApps(): InstalledApp[];
  /** Writes only the apps that differ, by identity, from `storedApps`. */
  saveInstalledApps(apps: InstalledApp[], storedApps: InstalledApp[]): void;
  loadHiddenApps(): AppKey[];
  saveHiddenApps(apps: AppKey[]): void;
}

type BooleanField = 'isWorkProfile' | 'isSystemApp' | 'isAvailable';
type InstalledAppRow = Omit<InstalledApp, BooleanField> & Record<BooleanField, number>;

const INSTALLED_APP_COLUMNS = [
  ...APP_KEY_COLUMNS,
  'label',
  'icon_uri',
  'installed_at',
  'updated_at',
  'is_work_profile',
  'is_system_app',
  'is_available',
];

function toInstalledAppValues(app: InstalledApp): SqlValue[] {
  return [
    ...toAppKeyValues(app),
    app.label,
    app.iconUri,
    app.installedAt,
    app.updatedAt,
    Number(app.isWorkProfile),
    Number(app.isSystemApp),
    Number(app.isAvailable),
  ];
}

export function createAppRepository(database: Database): AppRepository {
  return {
    loadInstalledApps() {
      const rows = database.selectRows<InstalledAppRow>(
        `SELECT ${APP_KEY_SELECTION}, label, icon_uri AS iconUri, installed_at AS installedAt,
           updated_at AS updatedAt, is_work_profile AS isWorkProfile,
           is_system_app AS isSystemApp, is_available AS isAvailable
         FROM installed_apps`,
      );
      return rows.map((row) => ({
        ...row,
        isWorkProfile: row.isWorkProfile === 1,
        isSystemApp: row.isSystemApp === 1,
        isAvailable: row.isAvailable === 1,
      }));
    },

    saveInstalledApps(apps, storedApps) {
      database.runInTransaction(() => {
        for (const staleApp of excludeValues(storedApps, apps)) {
          database.execute(
            `DELETE FROM installed_apps
             WHERE package_name = ? AND profile_serial_number = ? AND activity_name = ?`,
            toAppKeyValues(staleApp),
          );
        }
        const rows = excludeValues(apps, storedApps).map(toInstalledAppValues);
        database.upsertRows('installed_apps', INSTALLED_APP_COLUMNS, rows);
      });
    },

    loadHiddenApps: () =>
      database.selectRows<AppKey>(`SELECT ${APP_KEY_SELECTION} FROM hidden_apps`),

    saveHiddenApps(apps) {
      database.runInTransaction(() => {
        database.execute('DELETE FROM hidden_apps');
        database.upsertRows('hidden_apps', APP_KEY_COLUMNS, apps.map(toAppKeyValues));
      });
    },
  };
}
