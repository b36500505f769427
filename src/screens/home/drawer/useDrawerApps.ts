import { useMemo } from 'react';

import { getAppId } from '../../../domain/apps/appKeys';
import { createSearchIndex, findMatches } from '../../../domain/apps/searchIndex';
import { useAppsStore, useSystemStore } from '../../../stores/StoresContext';
import type { InstalledApp } from '../../../types/apps';
import { sortByLabel } from '../../../utils/sortByLabel';

export const PROFILE_TABS = ['personal', 'work'] as const;
export type ProfileTab = (typeof PROFILE_TABS)[number];

interface DrawerApps {
  /** The search results of both profiles, or without a query the apps of the tab. */
  apps: InstalledApp[];
  /** The number of apps that are not hidden. */
  appCount: number;
  hasWorkApps: boolean;
  isSearching: boolean;
}

export function useDrawerApps(query: string, tab: ProfileTab): DrawerApps {
  const appsById = useAppsStore((state) => state.appsById);
  const hiddenApps = useAppsStore((state) => state.hiddenApps);
  const locale = useSystemStore((state) => state.locale);

  const { searchIndex, personalApps, workApps } = useMemo(() => {
    const hiddenAppIds = new Set(hiddenApps.map(getAppId));
    const visibleApps = sortByLabel(appsById.values(), locale).filter(
      (app) => !hiddenAppIds.has(getAppId(app)),
    );
    return {
      searchIndex: createSearchIndex(visibleApps, (app) => app.label),
      personalApps: visibleApps.filter((app) => !app.isWorkProfile),
      workApps: visibleApps.filter((app) => app.isWorkProfile),
    };
  }, [appsById, hiddenApps, locale]);

  const matches = useMemo(
    () => (query.trim() === '' ? null : findMatches(searchIndex, query)),
    [searchIndex, query],
  );
  const hasWorkApps = workApps.length > 0;
  return {
    apps: matches ?? (tab === 'work' && hasWorkApps ? workApps : personalApps),
    appCount: searchIndex.length,
    hasWorkApps,
    isSearching: matches !== null,
  };
}
