import type { Alert, AlertModule } from '@qapha/api-types';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePublicSync } from '@/hooks/usePublicSync';
import { useServices } from '@/hooks/useServices';
import { createAlertQuery, createAlertsQuery, isAlertExpired } from '@/services/api/alerts';

/** The unexpired entries of `module`, newest first. */
export function useAlerts(module: AlertModule, { staleTime = 0 } = {}) {
  const { http } = useServices();
  const currentTime = useCurrentTime();
  // Only the public sync fetches GBV pages, so that their timestamp reveals no visit to Support.
  const query = useInfiniteQuery({
    ...createAlertsQuery(http, module),
    staleTime,
    enabled: module !== 'gbv',
  });
  return { ...query, data: query.data?.filter((alert) => !isAlertExpired(alert, currentTime)) };
}

export function useGbvPages(): Alert[] {
  usePublicSync();
  return useAlerts('gbv').data ?? [];
}

/** `data` is `null` once the alert is withdrawn or has expired. */
export function useAlert(alertId: string) {
  const { http, queryClient } = useServices();
  const currentTime = useCurrentTime();
  const query = useQuery(createAlertQuery(http, queryClient, alertId));
  const isExpired = query.data && isAlertExpired(query.data, currentTime);
  return { ...query, data: isExpired ? null : query.data };
}
