import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Settings } from '../types/settings';
import type { AppsState } from './appsStore';
import type { CodesState } from './codesStore';
import type { Stores } from './createStores';
import type { HomeState } from './homeStore';
import type { LayoutState } from './layoutStore';
import type { SystemState } from './systemStore';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (stores === null) {
    throw new Error('useStores must be called inside a StoresContext provider');
  }
  return stores;
}

export function useAppsStore<Value>(selector: (state: AppsState) => Value): Value {
  return useStore(useStores().appsStore, selector);
}

export function useCodesStore<Value>(selector: (state: CodesState) => Value): Value {
  return useStore(useStores().codesStore, selector);
}

export function useHomeStore<Value>(selector: (state: HomeState) => Value): Value {
  return useStore(useStores().homeStore, selector);
}

export function useLayoutStore<Value>(selector: (state: LayoutState) => Value): Value {
  return useStore(useStores().layoutStore, selector);
}

export function useSystemStore<Value>(selector: (state: SystemState) => Value): Value {
  return useStore(useStores().systemStore, selector);
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useStores().settingsStore, (state) => state.settings[name]);
}
