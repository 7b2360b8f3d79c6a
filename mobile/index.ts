import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceAdapters } from '@/adapters';
import { App } from '@/App';
import { resolveApiUrl } from '@/config/apiUrl';

void SplashScreen.preventAutoHideAsync();

const adapters = createDeviceAdapters(process.env.EXPO_PUBLIC_SENTRY_DSN);
const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__);

registerRootComponent(function DeviceApp() {
  return createElement(App, { adapters, apiUrl });
});
