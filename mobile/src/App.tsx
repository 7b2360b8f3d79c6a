import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';

import { CrashBoundary } from '@/components/app/CrashBoundary';
import { ToastHost } from '@/components/app/ToastHost';
import { UiProviders } from '@/components/app/UiProviders';
import { ContentSync } from '@/components/content/ContentSync';
import { ProfileProvider } from '@/components/profile/ProfileProvider';
import { SubmissionsProvider } from '@/components/submissions/SubmissionsProvider';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { ServicesContext } from '@/hooks/useServices';
import { RootStack } from '@/navigation/RootStack';
import { createAppServices } from '@/services/appServices';
import { subscribeToDeviceEvents } from '@/services/query/deviceEvents';
import { fontAssets } from '@/theme';
import type { Adapters } from '@/types/adapters';

export interface AppProps {
  adapters: Adapters;
  apiUrl: string;
}

export function App({ adapters, apiUrl }: AppProps) {
  const [services] = useState(() => createAppServices(adapters, apiUrl));
  const { queryClient, persistOptions, navigationRef } = services;
  const isDark = useColorScheme() === 'dark';
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...MaterialCommunityIcons.font });
  const isLanguageLoaded = useLanguageSync(services.languageStore);
  const isReady = isLanguageLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => subscribeToDeviceEvents(), []);
  useEffect(() => {
    // Clears an earlier install's token on an offline launch too, when no request would read it.
    services.deviceSession.getStoredToken().catch(services.adapters.crashReporter.reportError);
  }, [services]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <UiProviders isDark={isDark}>
          <StatusBar style="auto" />
          <SubmissionsProvider>
            <ProfileProvider>
              <CrashBoundary crashReporter={adapters.crashReporter}>
                <NavigationContainer ref={navigationRef} theme={isDark ? DarkTheme : DefaultTheme}>
                  <RootStack />
                  <ContentSync />
                </NavigationContainer>
              </CrashBoundary>
            </ProfileProvider>
          </SubmissionsProvider>
          <ToastHost />
        </UiProviders>
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
