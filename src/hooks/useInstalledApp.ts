import { useShallow } from 'zustand/shallow';

import { resolveApp } from '../domain/apps/resolveApp';
import { useAppsStore } from '../stores/StoresContext';
import type { AppKey, InstalledApp } from '../types/apps';

export function useInstalledApp(appKey: AppKey): InstalledApp {
  return useAppsStore(useShallow((state) => resolveApp(state.appsById, appKey)));
}
