import { createStore, type StoreApi } from 'zustand';

import type { Repository } from '../storage/repository';
import type { Settings } from '../types/settings';
import { attemptWrite, type WriteResult } from './attemptWrite';

export interface SettingsState {
  settings: Settings;
  /** The grid size changes through the layout store, because it also moves items. */
  updateSettings(changes: Partial<Omit<Settings, 'gridColumns' | 'gridRows'>>): WriteResult;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(repository: Repository): SettingsStore {
  return createStore<SettingsState>()((set, get) => ({
    settings: repository.loadSettings(),

    updateSettings(changes) {
      const result = attemptWrite(repository, () => repository.saveSettings(changes));
      if (result.ok) {
        set({ settings: { ...get().settings, ...changes } });
      }
      return result;
    },
  }));
}
