import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme';

import { useIsOnline } from './useIsOnline';

/** Returns a list's `refreshControl`. It spins for a pull only, not for background refreshes. */
export function useRefreshControl(refresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      // A refetch stays pending while offline.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      colors={[colors.accent]}
      tintColor={colors.accent}
      progressBackgroundColor={colors.card}
    />
  );
}
