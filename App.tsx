import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/Toast';
import { ConfirmProvider } from './src/contexts/ConfirmContext';
import { ServicesContext } from './src/contexts/ServicesContext';
import { StartupGate } from './src/navigation/StartupGate';
import type { Services } from './src/services/services';
import { createStore } from './src/store';

interface AppProps {
  services: Services;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ErrorBoundary>
                  <ConfirmProvider>
                    <StartupGate />
                    {children}
                  </ConfirmProvider>
                  <ToastHost />
                </ErrorBoundary>
                <StatusBar style="auto" />
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
