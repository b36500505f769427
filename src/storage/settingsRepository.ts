import { DEFAULT_SETTINGS } from '../constants/settings';
import type { Settings } from '../types/settings';
import type { Database } from './database';

export interface SettingsRepository {
  /** A setting that was never saved has its default value. */
  loadSettings(): Settings;
  saveSettings(changes: Partial<Settings>): void;
}

export function createSettingsRepository(database: Database): SettingsRepository {
  return {
    loadSettings() {
      const rows = database.selectRows<{ name: string; jsonValue: string }>(
        'SELECT name, json_value AS jsonValue FROM settings',
      );
      const entries = rows.map((row) => [row.name, JSON.parse(row.jsonValue)]);
      return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
    },

    saveSettings(changes) {
      const rows = Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]);
      database.upsertRows('settings', ['name', 'json_value'], rows);
    },
  };
}
