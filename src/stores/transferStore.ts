import { createStore, type StoreApi } from 'zustand';

import { MAX_BACKUP_BYTE_COUNT } from '../domain/backup/backupSchema';
import { parseBackup, type BackupError } from '../domain/backup/parseBackup';
import { planRestore, type RestorePlan } from '../domain/backup/planRestore';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { toUserData } from '../domain/backup/toUserData';
import { formatHistoryCsv } from '../domain/codes/formatHistoryCsv';
import { listLayoutPackages } from '../domain/layout/reconcileLayout';
import { toServiceFailure } from '../services/attemptServiceCall';
import type { ServiceErrorCode } from '../services/ServiceError';
import type { Services } from '../services/Services';
import type { Repository } from '../storage/repository';
import type { Result } from '../types/result';
import { formatFileTimestamp } from '../utils/dates';
import { exceedsByteLimit } from '../utils/text';
import type { AppsStore } from './appsStore';
import { attemptWrite, type WriteResult } from './attemptWrite';
import type { CodesStore } from './codesStore';
import type { LayoutStore } from './layoutStore';
import type { SettingsStore } from './settingsStore';
import type { UndoStore } from './undoStore';

/** `isCancelled` is true when the user left the file picker. */
export type ExportResult = Result<ServiceErrorCode | 'backupTooLarge', { isCancelled: boolean }>;

export interface OpenBackupFailure {
  ok: false;
  error: ServiceErrorCode | BackupError;
  fieldPath?: string;
}

type OpenBackupResult = { ok: true; isCancelled: boolean } | OpenBackupFailure;

/** Moves data to and from files that the user picks. */
export interface TransferState {
  /** The validated backup that awaits confirmation. */
  restorePlan: RestorePlan | null;
  exportHistory(): Promise<ExportResult>;
  exportBackup(): Promise<ExportResult>;
  /** Validates a file and sets `restorePlan`. It changes no stored data. */
  openBackup(): Promise<OpenBackupResult>;
  applyRestorePlan(plan: RestorePlan): WriteResult;
  discardRestorePlan(): void;
}

export type TransferStore = StoreApi<TransferState>;

interface Dependencies {
  repository: Repository;
  services: Services;
  appsStore: AppsStore;
  codesStore: CodesStore;
  layoutStore: LayoutStore;
  settingsStore: SettingsStore;
  undoStore: UndoStore;
}

export function createTransferStore(dependencies: Dependencies): TransferStore {
  const { repository, services, appsStore, codesStore, layoutStore, settingsStore, undoStore } =
    dependencies;

  async function exportHistory(): Promise<ExportResult> {
    const isSaved = await services.documents.saveTextDocument({
      fileName: `quoin-history-${formatFileTimestamp(Date.now())}.csv`,
      mimeType: 'text/csv',
      text: formatHistoryCsv(await repository.queryAllRecords()),
    });
    return { ok: true, isCancelled: !isSaved };
  }

  async function exportBackup(): Promise<ExportResult> {
    const createdAt = Date.now();
    const profiles = await services.apps.listProfiles();
    const apps = [...appsStore.getState().appsById.values()];
    const text = serializeBackup(await repository.loadUserData(), { apps, profiles, createdAt });
    if (exceedsByteLimit(text, MAX_BACKUP_BYTE_COUNT)) {
      return { ok: false, error: 'backupTooLarge' };
    }
    const isSaved = await services.documents.saveTextDocument({
      fileName: `quoin-backup-${formatFileTimestamp(createdAt)}.json`,
      mimeType: 'application/json',
      text,
    });
    return { ok: true, isCancelled: !isSaved };
  }

  return createStore<TransferState>()((set) => {
    async function openBackup(): Promise<OpenBackupResult> {
      const text = await services.documents.openTextDocument(MAX_BACKUP_BYTE_COUNT);
      if (text === null) {
        return { ok: true, isCancelled: true };
      }
      const parsed = parseBackup(text);
      if (!parsed.ok) {
        return parsed;
      }
      const data = toUserData(parsed.backup, await services.apps.listProfiles());
      const missingPackages = await services.apps.findUninstalledPackages(
        listLayoutPackages(data.layout),
      );
      set({ restorePlan: planRestore(parsed.backup, data, missingPackages) });
      return { ok: true, isCancelled: false };
    }

    return {
      restorePlan: null,
      exportHistory: () => exportHistory().catch(toServiceFailure),
      exportBackup: () => exportBackup().catch(toServiceFailure),
      openBackup: () => openBackup().catch(toServiceFailure),

      applyRestorePlan({ data }) {
        undoStore.getState().commitRemoval();
        const result = attemptWrite(repository, () => repository.replaceUserData(data));
        if (result.ok) {
          settingsStore.setState({ settings: data.settings });
          layoutStore.setState({ layout: data.layout });
          appsStore.setState({ hiddenApps: data.hiddenApps });
          codesStore.setState(({ revision }) => ({
            counters: data.counters,
            revision: revision + 1,
          }));
          // An app's launcher activity can differ from the one in the backup.
          void appsStore.getState().refreshApps();
        }
        return result;
      },

      discardRestorePlan: () => set({ restorePlan: null }),
    };
  });
}
