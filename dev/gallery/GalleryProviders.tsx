import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfettiProvider, ToastProvider } from '../../src/components/common';
import { ServicesContext } from '../../src/services';
import { createBrowserServices } from '../../src/services/browser';
import { ThemeProvider, type ColorScheme } from '../../src/theme';

interface GalleryProvidersProps {
  colorScheme: ColorScheme;
  textScale: number;
  children: ReactNode;
}

const services = createBrowserServices();

export function GalleryProviders(themeProps: GalleryProvidersProps) {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemeProvider {...themeProps}>
            <ToastProvider>
              <ConfettiProvider>{themeProps.children}</ConfettiProvider>
            </ToastProvider>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
