import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { DeviceServices } from '../platform/device';
import { StringsProvider, useLanguage } from '../platform/i18n';
import { queryClient } from '../platform/query/query-client';
import { useAreFontsLoaded } from '../ui/fonts';
import { UiProvider } from '../ui/ui-provider';
import { ConnectionBanner } from './connection-banner';
import { Navigation } from './navigation';
import { startApp } from './start-app';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: DeviceServices;
  apiUrl: string;
  /** Rendered above the screens, for services that have views of their own. */
  children?: ReactNode;
}

export function App({ services, apiUrl, children }: AppProps) {
  const language = useLanguage();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const { ready, stop } = startApp(services, apiUrl);
    void ready.then(() => setIsReady(true));
    return stop;
  }, [services, apiUrl]);
  // Loads while stored state is read, so that the first screen is usually laid out once, in its own font.
  const areFontsLoaded = useAreFontsLoaded();

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider onLayout={SplashScreen.hide}>
        <StringsProvider>
          <UiProvider areFontsLoaded={areFontsLoaded}>
            <ConnectionBanner />
            {/* Measures again below the banner, so that screens do not add the top inset twice. */}
            <SafeAreaProvider>
              <Navigation />
            </SafeAreaProvider>
            {children}
          </UiProvider>
        </StringsProvider>
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
