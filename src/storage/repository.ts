import type { UserData } from '../types/userData';
import { createAppRepository, type AppRepository } from './appRepository';
import { createCodeRepository, type CodeRepository } from './codeRepository';
import { createDatabase } from './database';
import { createLayoutRepository, type LayoutRepository } from './layoutRepository';
import { migrateDatabase } from './migrations';
import { createSettingsRepository, type SettingsRepository } from './settingsRepository';
import type { SqlDriver } from './SqlDriver';

/** Each write is atomic and throws when it fails. */
export interface Repository
  extends AppRepository, CodeRepository, LayoutRepository, SettingsRepository {
  /** Makes several writes one transaction. */
  runInTransaction(operation: () => void): void;
  loadUserData(): Promise<UserData>;
  replaceUserData(data: UserData): void;
}

/** Migrates the database. Throws, and leaves the file unchanged, when it is corrupt or newer. */
export function openRepository(driver: SqlDriver): Repository {
  const database = createDatabase(driver);
  migrateDatabase(database);
  // History holds Wi-Fi passwords, so deleted rows must not stay in the file's free pages.
  database.execute('PRAGMA secure_delete = ON');

  const repository: Repository = {
    ...createAppRepository(database),
    ...createCodeRepository(database),
    ...createLayoutRepository(database),
    ...createSettingsRepository(database),
    runInTransaction: database.runInTransaction,

    loadUserData: async () => ({
      records: await repository.queryAllRecords(),
      layout: repository.loadLayout(),
      settings: repository.loadSettings(),
      hiddenApps: repository.loadHiddenApps(),
      counters: repository.loadCounters(),
    }),

    replaceUserData(data) {
      database.runInTransaction(() => {
        repository.saveLayout(data.layout, repository.loadLayout());
        repository.saveSettings(data.settings);
        repository.saveHiddenApps(data.hiddenApps);
        repository.saveCounters(data.counters);
        repository.deleteAllRecords();
        repository.saveRecords(data.records);
      });
    },
  };
  return repository;
}
