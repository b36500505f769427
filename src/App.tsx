import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import { createI18n } from './i18n/createI18n';
import { Launcher } from './Launcher';
import { RecoveryScreen } from './screens/recovery/RecoveryScreen';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';

interface AppProps {
  services: Services;
}

/** The entry point renders this inside a safe area provider. */
export function App({ services }: AppProps): ReactNode {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <ErrorBoundary
            renderFallback={(error, retry) => <RecoveryScreen error={error} onRetry={retry} />}
          >
            <Launcher />
          </ErrorBoundary>
        </ServicesContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
