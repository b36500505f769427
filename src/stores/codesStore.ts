import { createStore, type StoreApi } from 'zustand';

import { createCodeRecord, getDecodedValue } from '../domain/codes/createCodeRecord';
import type { Draft } from '../domain/codes/draft';
import type { RecordPageQuery } from '../storage/codeRepository';
import type { Repository } from '../storage/repository';
import type { CodeRecord, Counters, DecodedCode, ScanOutcome } from '../types/codes';
import type { Result } from '../types/result';
import { attemptWrite, type WriteResult } from './attemptWrite';
import type { SettingsStore } from './settingsStore';
import type { UndoStore } from './undoStore';

type RecordResult = Result<'storageFailed', { record: CodeRecord }>;

export interface CodesState {
  counters: Counters;
  /** Increases with each write, so that a list knows when to query again. */
  revision: number;
  /** The unfinished Create form, kept in memory so that leaving the screen loses no input. */
  draft: Draft | null;
  setDraft(draft: Draft): void;
  saveScan(code: DecodedCode, source: 'camera' | 'image'): ScanOutcome;
  createCode(rawValue: string, label: string): RecordResult;
  renameRecord(record: CodeRecord, label: string): RecordResult;
  /** Registers the removal with the undo store. */
  deleteRecord(record: CodeRecord): WriteResult;
  clearHistory(): WriteResult;
  resetCounters(): WriteResult;
  queryRecordPage(query: RecordPageQuery): Promise<CodeRecord[]>;
  countRecords(): Promise<number>;
}

export type CodesStore = StoreApi<CodesState>;

interface Dependencies {
  repository: Repository;
  settingsStore: SettingsStore;
  undoStore: UndoStore;
}

export function createCodesStore({
  repository,
  settingsStore,
  undoStore,
}: Dependencies): CodesStore {
  return createStore<CodesState>()((set, get) => {
    function commitChange(write: () => void, counters = get().counters): WriteResult {
      const result = attemptWrite(repository, write);
      if (result.ok) {
        set({ counters, revision: get().revision + 1 });
      }
      return result;
    }

    function saveRecordsAndCounters(
      records: CodeRecord[],
      changes: Partial<Counters>,
    ): WriteResult {
      const counters = { ...get().counters, ...changes };
      return commitChange(() => {
        repository.saveRecords(records);
        repository.saveCounters(counters);
      }, counters);
    }

    return {
      counters: repository.loadCounters(),
      revision: 0,
      draft: null,

      setDraft: (draft) => set({ draft }),

      saveScan(code, source) {
        const rawValue = getDecodedValue(code);
        const record = createCodeRecord({ source, format: code.format, rawValue }, Date.now());
        const { saveScans } = settingsStore.getState().settings;
        const result = saveRecordsAndCounters(saveScans ? [record] : [], {
          scannedTotal: get().counters.scannedTotal + 1,
        });
        if (!saveScans) {
          return { record, saveStatus: 'skipped' };
        }
        return { record, saveStatus: result.ok ? 'saved' : 'failed' };
      },

      createCode(rawValue, label) {
        const record = createCodeRecord(
          { source: 'form', format: 'QR_CODE', rawValue, label },
          Date.now(),
        );
        const result = saveRecordsAndCounters([record], {
          createdTotal: get().counters.createdTotal + 1,
        });
        return result.ok ? { ok: true, record } : result;
      },

      renameRecord(previousRecord, label) {
        const record = { ...previousRecord, label: label.trim() || null };
        const result = commitChange(() => repository.updateRecordLabel(record));
        return result.ok ? { ok: true, record } : result;
      },

      deleteRecord(record) {
        const result = commitChange(() => repository.deleteRecord(record.id));
        if (result.ok) {
          undoStore
            .getState()
            .registerRemoval({ undo: () => commitChange(() => repository.saveRecords([record])) });
        }
        return result;
      },

      clearHistory() {
        undoStore.getState().commitRemoval();
        return commitChange(repository.deleteAllRecords);
      },

      resetCounters: () => saveRecordsAndCounters([], { scannedTotal: 0, createdTotal: 0 }),

      queryRecordPage: repository.queryRecordPage,
      countRecords: repository.countRecords,
    };
  });
}
