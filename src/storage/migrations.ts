import type { Database } from './database';

/** Entry N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE home_pages (
      id TEXT PRIMARY KEY NOT NULL,
      page_index INTEGER NOT NULL,
      column_count INTEGER NOT NULL,
      row_count INTEGER NOT NULL
    )`,
    `INSERT INTO home_pages VALUES ('first-page', 0, 4, 5)`,
    `CREATE TABLE home_items (
      id TEXT PRIMARY KEY NOT NULL,
      kind TEXT NOT NULL,
      page_id TEXT,
      dock_slot INTEGER,
      column_index INTEGER NOT NULL,
      row_index INTEGER NOT NULL,
      span_x INTEGER NOT NULL,
      span_y INTEGER NOT NULL,
      package_name TEXT,
      profile_serial_number INTEGER,
      activity_name TEXT,
      provider_name TEXT,
      widget_id INTEGER,
      shortcut_id TEXT,
      label TEXT,
      raw_value TEXT,
      CHECK ((page_id IS NULL) <> (dock_slot IS NULL))
    )`,
    `CREATE TABLE folder_apps (
      folder_id TEXT NOT NULL,
      app_index INTEGER NOT NULL,
      package_name TEXT NOT NULL,
      profile_serial_number INTEGER NOT NULL,
      activity_name TEXT NOT NULL,
      PRIMARY KEY (folder_id, app_index)
    ) WITHOUT ROWID`,
    `CREATE TABLE installed_apps (
      package_name TEXT NOT NULL,
      profile_serial_number INTEGER NOT NULL,
      activity_name TEXT NOT NULL,
      label TEXT NOT NULL,
      icon_uri TEXT NOT NULL,
      installed_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      is_work_profile INTEGER NOT NULL,
      is_system_app INTEGER NOT NULL,
      is_available INTEGER NOT NULL,
      PRIMARY KEY (package_name, profile_serial_number, activity_name)
    ) WITHOUT ROWID`,
    `CREATE TABLE hidden_apps (
      package_name TEXT NOT NULL,
      profile_serial_number INTEGER NOT NULL,
      activity_name TEXT NOT NULL,
      PRIMARY KEY (package_name, profile_serial_number, activity_name)
    ) WITHOUT ROWID`,
    `CREATE TABLE code_records (
      id TEXT PRIMARY KEY NOT NULL,
      created_at INTEGER NOT NULL,
      origin TEXT NOT NULL,
      search_text TEXT NOT NULL,
      source TEXT,
      format TEXT NOT NULL,
      content_type TEXT NOT NULL,
      label TEXT,
      raw_value TEXT NOT NULL
    )`,
    'CREATE INDEX code_records_by_time ON code_records (created_at, id)',
    'CREATE INDEX code_records_by_origin ON code_records (origin, created_at, id)',
    'CREATE TABLE counters (scanned_total INTEGER NOT NULL, created_total INTEGER NOT NULL)',
    'INSERT INTO counters VALUES (0, 0)',
    'CREATE TABLE settings (name TEXT PRIMARY KEY, json_value TEXT NOT NULL) WITHOUT ROWID',
  ],
];

export class NewerDatabaseError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`user_version must be at most ${supportedVersion}, received ${version}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies the pending migrations in one transaction. Never writes to a newer database. */
export function migrateDatabase(database: Database, migrations = MIGRATIONS): void {
  const version = database.selectRow<{ user_version: number }>('PRAGMA user_version').user_version;
  if (version > migrations.length) {
    throw new NewerDatabaseError(version, migrations.length);
  }
  if (version === migrations.length) {
    return;
  }
  database.runInTransaction(() => {
    for (const statement of migrations.slice(version).flat()) {
      database.execute(statement);
    }
    database.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
