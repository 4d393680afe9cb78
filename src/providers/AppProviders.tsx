import { useContext, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ConfettiProvider, ToastProvider } from '../components/common';
import { i18n } from '../locales';
import { ServicesContext, type Services } from '../services';
import { ErrorBoundary } from './ErrorBoundary';
import { PreferencesProvider } from './PreferencesProvider';
import { SessionProvider } from './SessionProvider';

interface AppProvidersProps {
  services: Services;
  textScale?: number;
  children: ReactNode;
}

/** Measures the safe area unless the entry point has already provided one. */
function SafeArea({ children }: { children: ReactNode }) {
  return useContext(SafeAreaInsetsContext) === null ? (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {children}
    </SafeAreaProvider>
  ) : (
    children
  );
}

export function AppProviders({
  services,
  textScale,
  children,
}: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeArea>
        <ServicesContext value={services}>
          <I18nextProvider i18n={i18n}>
            <PreferencesProvider textScale={textScale}>
              <ErrorBoundary>
                <ToastProvider>
                  <ConfettiProvider>
                    <SessionProvider>{children}</SessionProvider>
                  </ConfettiProvider>
                </ToastProvider>
              </ErrorBoundary>
            </PreferencesProvider>
          </I18nextProvider>
        </ServicesContext>
      </SafeArea>
    </GestureHandlerRootView>
  );
}
