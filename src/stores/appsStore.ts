import { createStore, type StoreApi } from 'zustand';

import { getAppId, toAppKey } from '../domain/apps/appKeys';
import {
  findUnlistedPackages,
  reconcileApps,
  type AppQueryResult,
  type AppsById,
  type AppState,
} from '../domain/apps/reconcileApps';
import type { AppService } from '../services/AppService';
import { attemptServiceCall } from '../services/attemptServiceCall';
import type { Repository } from '../storage/repository';
import type { AppKey, Profile } from '../types/apps';
import { coalesceRuns } from '../utils/coalesceRuns';
import { indexByKey } from '../utils/collections';
import { attemptWrite, type WriteResult } from './attemptWrite';
import type { LayoutStore } from './layoutStore';
import type { UndoStore } from './undoStore';

export interface AppsState {
  appsById: AppsById;
  hiddenApps: AppKey[];
  profiles: Profile[];
  hasRefreshFailed: boolean;
  /** Queries the system. A failed or empty query changes no stored data. */
  refreshApps(): Promise<void>;
  /** Registers the removal with the undo store. */
  hideApp(app: AppKey): WriteResult;
  unhideApp(app: AppKey): WriteResult;
}

export type AppsStore = StoreApi<AppsState>;

interface Dependencies {
  repository: Repository;
  appService: AppService;
  layoutStore: LayoutStore;
  undoStore: UndoStore;
}

export function createAppsStore({
  repository,
  appService,
  layoutStore,
  undoStore,
}: Dependencies): AppsStore {
  /** What the cache table holds. It lags behind `appsById` only after a failed write. */
  let storedAppsById = indexByKey(repository.loadInstalledApps(), getAppId);

  return createStore<AppsState>()((set, get) => {
    function getStoredState(): AppState {
      return {
        appsById: storedAppsById,
        hiddenApps: get().hiddenApps,
        layout: layoutStore.getState().layout,
      };
    }

    async function queryApps(): Promise<AppQueryResult> {
      const [listedApps, profiles] = await Promise.all([
        appService.listApps(),
        appService.listProfiles(),
      ]);
      const unlistedPackages = findUnlistedPackages(getStoredState(), listedApps);
      return {
        listedApps,
        profiles,
        uninstalledPackages: await appService.findUninstalledPackages(unlistedPackages),
      };
    }

    function applyQueryResult(queryResult: AppQueryResult): void {
      const stored = getStoredState();
      const { appsById, hiddenApps, layout } = reconcileApps(stored, queryResult);
      // The list mirrors the system, so apps stay launchable even when the cache cannot be written.
      set({ appsById, profiles: queryResult.profiles, hasRefreshFailed: false });
      if (
        appsById === stored.appsById &&
        hiddenApps === stored.hiddenApps &&
        layout === stored.layout
      ) {
        return;
      }
      const result = attemptWrite(repository, () => {
        repository.saveInstalledApps([...appsById.values()], [...stored.appsById.values()]);
        repository.saveHiddenApps(hiddenApps);
        repository.saveLayout(layout, stored.layout);
      });
      if (result.ok) {
        storedAppsById = appsById;
        set({ hiddenApps });
        layoutStore.setState({ layout });
      }
    }

    function saveHiddenApps(hiddenApps: AppKey[]): WriteResult {
      const result = attemptWrite(repository, () => repository.saveHiddenApps(hiddenApps));
      if (result.ok) {
        set({ hiddenApps });
      }
      return result;
    }

    return {
      appsById: storedAppsById,
      hiddenApps: repository.loadHiddenApps(),
      profiles: [],
      hasRefreshFailed: false,

      refreshApps: coalesceRuns(async () => {
        const query = await attemptServiceCall(queryApps);
        if (query.ok && query.value.listedApps.length > 0) {
          applyQueryResult(query.value);
        } else {
          set({ hasRefreshFailed: true });
        }
      }),

      hideApp(app) {
        const result = saveHiddenApps([...get().hiddenApps, toAppKey(app)]);
        if (result.ok) {
          undoStore.getState().registerRemoval({ undo: () => get().unhideApp(app) });
        }
        return result;
      },

      unhideApp: (app) =>
        saveHiddenApps(get().hiddenApps.filter((other) => getAppId(other) !== getAppId(app))),
    };
  });
}
