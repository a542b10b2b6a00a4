import './constants/configureUnistyles';

import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DialogProvider } from './components/common/DialogProvider';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ToastProvider } from './components/common/ToastProvider';
import { useAppFonts } from './hooks/useAppFonts';
import { ServicesContext } from './hooks/useServices';
import { createI18n } from './locales/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/types';
import { openStore } from './store/openStore';
import type { AppStore } from './store/types';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [i18n] = useState(() => createI18n(services.locale.languageTag));
  const [store, setStore] = useState<AppStore | null>(null);
  const isReady = useAppFonts() && store !== null;

  useEffect(() => {
    if (store === null) void openStore(services).then(setStore);
  }, [services, store]);

  useEffect(() => {
    if (isReady) services.hideSplashScreen();
  }, [isReady, services]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <Provider store={store}>
              <ErrorBoundary>
                <ToastProvider>
                  <DialogProvider>
                    <RootNavigator onRetryLoad={() => setStore(null)} />
                  </DialogProvider>
                </ToastProvider>
              </ErrorBoundary>
            </Provider>
          </I18nextProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
