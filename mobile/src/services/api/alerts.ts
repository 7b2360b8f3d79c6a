import type { Alert, AlertModule } from '@qapha/api-types';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { parseISO } from 'date-fns/parseISO';

import { createPagedQuery, createRecordQuery, removeCachedItems } from './pagedQuery';

const LIST_KEY = ['alerts'];

export function createAlertsQuery(http: AxiosInstance, module: AlertModule) {
  return createPagedQuery<Alert>(http, [...LIST_KEY, module], '/alerts', { module });
}

export function createAlertQuery(http: AxiosInstance, queryClient: QueryClient, id: string) {
  return createRecordQuery<Alert>(http, queryClient, {
    id,
    path: '/alerts',
    listKey: LIST_KEY,
    onWithdrawn: () => removeCachedItems<Alert>(queryClient, LIST_KEY, (alert) => alert.id === id),
  });
}

/** `currentTime` is in epoch milliseconds. */
export function isAlertExpired({ expiresAt }: Alert, currentTime: number): boolean {
  return expiresAt !== undefined && parseISO(expiresAt).getTime() <= currentTime;
}

export function removeExpiredAlerts(queryClient: QueryClient, currentTime: number): void {
  removeCachedItems<Alert>(queryClient, LIST_KEY, (alert) => isAlertExpired(alert, currentTime));
}
