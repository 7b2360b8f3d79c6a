import { createNavigationContainerRef } from '@react-navigation/native';
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createLanguageStore } from '@/store/languageStore';
import type { LanguageStore } from '@/store/languageStore';
import type { Adapters } from '@/types/adapters';
import { clearImageCache } from '@/utils/imageCache';

import { createAnonymousSession } from './api/auth';
import { createDeviceSession } from './api/deviceSession';
import type { DeviceSession } from './api/deviceSession';
import { createHttpClient } from './api/httpClient';
import { createPersistOptions, createQueryClient, isPersistedQuery } from './query/queryClient';
import type { PersistOptions } from './query/queryClient';
import { createScreenProtection } from './screenProtection';
import type { AcquireScreenProtection } from './screenProtection';

/** The long-lived objects of one app launch. */
export interface AppServices {
  adapters: Adapters;
  apiUrl: string;
  http: AxiosInstance;
  deviceSession: DeviceSession;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
  navigationRef: NavigationContainerRefWithCurrent<ReactNavigation.RootParamList>;
  languageStore: LanguageStore;
  acquireScreenProtection: AcquireScreenProtection;
  clearPublicCache(): Promise<void>;
}

export function createAppServices(adapters: Adapters, apiUrl: string): AppServices {
  const http = createHttpClient(apiUrl, () => deviceSession.getListToken());
  const deviceSession: DeviceSession = createDeviceSession(
    adapters.secureStorage,
    async () => (await createAnonymousSession(http)).token,
  );
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions();

  return {
    adapters,
    apiUrl,
    http,
    deviceSession,
    queryClient,
    persistOptions,
    navigationRef: createNavigationContainerRef(),
    languageStore: createLanguageStore(),
    acquireScreenProtection: createScreenProtection(adapters),
    async clearPublicCache() {
      // The reset is synchronous; its promise waits for refetches, which pause while offline.
      void queryClient.resetQueries({ predicate: isPersistedQuery });
      await persistOptions.persister.removeClient();
      await clearImageCache();
    },
  };
}
