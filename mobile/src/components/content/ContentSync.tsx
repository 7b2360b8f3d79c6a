import { useIsRestoring } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePushEvents } from '@/hooks/alerts/usePushEvents';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { usePublicSync } from '@/hooks/usePublicSync';
import { useServices } from '@/hooks/useServices';
import { removeExpiredAlerts } from '@/services/api/alerts';
import { trimPublicCache } from '@/services/query/publicSync';

/** Keeps the phone's copy of published content current. Mount it once; it renders nothing. */
export function ContentSync() {
  const { http, queryClient } = useServices();
  const isRestoring = useIsRestoring();
  const currentTime = useCurrentTime();

  useEffect(() => {
    if (!isRestoring) trimPublicCache(http, queryClient);
  }, [http, isRestoring, queryClient]);
  useEffect(() => {
    if (!isRestoring) removeExpiredAlerts(queryClient, currentTime);
  }, [currentTime, isRestoring, queryClient]);
  usePublicSync({ isLaunch: true });
  usePushEvents();

  return null;
}
