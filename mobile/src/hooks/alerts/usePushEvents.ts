import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { createAlertsQuery } from '@/services/api/alerts';

/** Refreshes the alerts when a notification arrives, and opens the alert of a tapped one. */
export function usePushEvents(): void {
  const { adapters, http, navigationRef, queryClient } = useServices();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    // The gateway holds the tap that launched the app until the cache can supply its alert.
    if (isRestoring) return undefined;
    return adapters.pushGateway.onReceive(({ action, alertId }) => {
      const { queryKey } = createAlertsQuery(http, 'alert');
      void queryClient.invalidateQueries({ queryKey });
      if (action === 'opened') navigationRef.navigate('AlertReader', { alertId });
    });
  }, [adapters, http, isRestoring, navigationRef, queryClient]);
}
