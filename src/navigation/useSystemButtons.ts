import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { HomePressEvent } from '../services/LifecycleService';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';
import type { RouteParams } from './routes';

/** Back closes one layer: a drag, a route, a folder or the drawer, edit mode. Home closes all. */
export function useSystemButtons(navigationRef: NavigationContainerRef<RouteParams>): void {
  const { lifecycle, homeRole } = useServices();
  const { homeStore } = useStores();

  useEffect(() => {
    const hasOpenRoute = (): boolean => navigationRef.isReady() && navigationRef.canGoBack();

    function handleBackPress(): boolean {
      const home = homeStore.getState();
      if (home.draggedItemId !== null) {
        home.endDrag();
        return true;
      }
      if (hasOpenRoute()) {
        navigationRef.goBack();
        return true;
      }
      return home.closeTopLayer() || homeRole.isDefaultHome();
    }

    function handleHomePress({ wasInForeground }: HomePressEvent): void {
      const home = homeStore.getState();
      const hadOpenLayer = home.closeAllLayers();
      if (hasOpenRoute()) {
        navigationRef.dispatch(StackActions.popToTop());
      } else if (!hadOpenLayer && wasInForeground) {
        home.showPage(0);
      }
    }

    const unsubscribeFromBack = lifecycle.onBackPress(handleBackPress);
    const unsubscribeFromHome = lifecycle.onHomePress(handleHomePress);
    return () => {
      unsubscribeFromBack();
      unsubscribeFromHome();
    };
  }, [lifecycle, homeRole, homeStore, navigationRef]);
}
