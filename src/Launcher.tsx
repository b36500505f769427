import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { ToastHost } from './components/ToastHost';
import { DARK_COLORS, LIGHT_COLORS } from './constants/colors';
import { ColorsContext } from './hooks/useColors';
import { useNotifier } from './hooks/useNotifier';
import { RootNavigator } from './navigation/RootNavigator';
import { useServices } from './services/ServicesContext';
import { createStores } from './stores/createStores';
import { startSynchronization } from './stores/startSynchronization';
import { StoresContext } from './stores/StoresContext';

/** The part of the app that needs the database. A failure to open it reaches the error boundary. */
export function Launcher(): ReactNode {
  const services = useServices();
  const { reportResult } = useNotifier();
  const [stores] = useState(() => createStores(services));
  const themePreference = useStore(stores.settingsStore, (state) => state.settings.theme);
  const systemTheme = useColorScheme();
  const theme = themePreference === 'system' ? systemTheme : themePreference;

  useEffect(
    () => startSynchronization(stores, services, reportResult),
    [stores, services, reportResult],
  );

  return (
    <StoresContext value={stores}>
      <ColorsContext value={theme === 'light' ? LIGHT_COLORS : DARK_COLORS}>
        <ToastHost>
          <RootNavigator />
        </ToastHost>
      </ColorsContext>
    </StoresContext>
  );
}
