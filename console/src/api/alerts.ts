import type { AlertInput, AlertModule, paths, StaffAlert } from '@qapha/api-types';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { cursorPaging, flattenPages } from './paging';
import { storeSavedRecord } from './savedRecord';

export type Audience = paths['/staff/push/reach']['get']['parameters']['query'];

const PROGRESS_POLL_INTERVAL_MS = 1000;

const alertKeys = {
  lists: ['alerts', 'list'],
  list: (module: AlertModule) => ['alerts', 'list', module],
  detail: (id: string) => ['alerts', 'detail', id],
  reach: (audience: Audience) => ['pushReach', audience],
};

function getPollInterval(alerts: StaffAlert[]): number | false {
  return alerts.some((alert) => alert.push?.status === 'sending') && PROGRESS_POLL_INTERVAL_MS;
}

export function useAlerts(module: AlertModule) {
  return useInfiniteQuery({
    queryKey: alertKeys.list(module),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/staff/alerts', { params: { query: { module, cursor } }, signal })),
    ...cursorPaging,
    select: flattenPages,
    refetchInterval: ({ state }) => getPollInterval(state.data ? flattenPages(state.data) : []),
  });
}

export function useAlert(id: string) {
  return useQuery({
    queryKey: alertKeys.detail(id),
    queryFn: () => unwrapResponse(api.GET('/staff/alerts/{id}', { params: { path: { id } } })),
    refetchInterval: ({ state }) => getPollInterval(state.data ? [state.data] : []),
  });
}

/** Not cached between uses, so that a confirmation never shows an earlier count. */
export function usePushReach(audience: Audience) {
  return useQuery({
    queryKey: alertKeys.reach(audience),
    queryFn: () => unwrapResponse(api.GET('/staff/push/reach', { params: { query: audience } })),
    gcTime: 0,
  });
}

/** Creates the alert `body.id`, or updates it if `body.version` is given. */
export function useSaveAlert() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: AlertInput & { id: string }) =>
      unwrapResponse(
        body.version === undefined
          ? api.POST('/staff/alerts', { body })
          : api.PUT('/staff/alerts/{id}', { params: { path: { id: body.id } }, body }),
      ),
    onSettled: (alert, _error, { id }) => storeSavedRecord(queryClient, alertKeys, id, alert),
  });
}

export function useSetAlertVisibility(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (active: boolean) =>
      unwrapResponse(
        api.PUT('/staff/alerts/{id}/visibility', { params: { path: { id } }, body: { active } }),
      ),
    onSettled: (alert) => storeSavedRecord(queryClient, alertKeys, id, alert),
  });
}
