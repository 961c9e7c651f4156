import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemedStatusBar } from './components/ThemedStatusBar';
import { ToastHost } from './components/ToastHost';
import { PreferencesProvider } from './hooks/PreferencesProvider';
import { ServicesContext } from './hooks/useServices';
import { TodayProvider } from './hooks/useToday';
import { RootNavigator } from './navigation/RootNavigator';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import { RestartPrompt } from './screens/settings/RestartPrompt';
import type { Services } from './services/types';
import { createStore } from './store/createStore';
import { launchLedger, releaseLedger } from './store/ledgerLifecycle';

export function App({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(launchLedger());
    // Android can destroy the activity and mount the app again in the same process.
    return () => {
      store.dispatch(releaseLedger());
    };
  }, [store]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferencesProvider>
                <ThemedStatusBar />
                <TodayProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </TodayProvider>
                <RestartPrompt />
                <ToastHost />
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
