import { createStore, type StoreApi } from 'zustand';

import type { Services } from '../services/Services';

interface SystemStatus {
  isActive: boolean;
  isDefaultHome: boolean;
  is24HourFormat: boolean;
  locale: string;
}

/** System state that can change while Quoin is paused. */
export interface SystemState extends SystemStatus {
  refreshStatus(isActive: boolean): void;
}

export type SystemStore = StoreApi<SystemState>;

export function createSystemStore({ lifecycle, homeRole, display }: Services): SystemStore {
  const readStatus = (isActive: boolean): SystemStatus => ({
    isActive,
    isDefaultHome: homeRole.isDefaultHome(),
    is24HourFormat: display.is24HourFormat(),
    locale: display.getLocale(),
  });

  return createStore<SystemState>()((set) => ({
    ...readStatus(lifecycle.isActive()),
    refreshStatus: (isActive) => set(readStatus(isActive)),
  }));
}
