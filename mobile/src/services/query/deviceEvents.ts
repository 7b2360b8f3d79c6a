import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { Unsubscribe } from '@/types/adapters';

/** Feeds connectivity and foreground changes to React Query. */
export function subscribeToDeviceEvents(): Unsubscribe {
  // The default reachability check polls a Google address, which costs data and reveals app use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    focusManager.setFocused(status === 'active'),
  );
  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
