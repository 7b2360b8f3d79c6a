import { notifications } from '@mantine/notifications';
import type { Credentials, StaffSession } from '@qapha/api-types';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { hasProblemCode } from './problem';

export const SESSION_KEY = ['session'];

/** Bounds how long an expired session keeps its data on an unattended screen. */
const SESSION_POLL_INTERVAL_MS = 30_000;

/** Removes all cached data unless `session` has the same staff member and role as the cached one. */
function clearDataOfOtherSession(queryClient: QueryClient, session: StaffSession | null): void {
  const previous = queryClient.getQueryData<StaffSession | null>(SESSION_KEY);
  if (previous?.id === session?.id && previous?.role === session?.role) return;
  queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== SESSION_KEY[0] });
  queryClient.getMutationCache().clear();
  notifications.clean();
}

export function storeSession(queryClient: QueryClient, session: StaffSession | null): void {
  clearDataOfOtherSession(queryClient, session);
  queryClient.setQueryData(SESSION_KEY, session);
}

async function fetchSession(): Promise<StaffSession | null> {
  try {
    return await unwrapResponse(api.GET('/staff/sessions/current'));
  } catch (error) {
    if (hasProblemCode(error, 'unauthorized')) return null;
    throw error;
  }
}

/** The data is null while nobody is signed in. */
export function useSessionQuery() {
  return useQuery({
    queryKey: SESSION_KEY,
    queryFn: async ({ client }) => {
      const session = await fetchSession();
      clearDataOfOtherSession(client, session);
      return session;
    },
    refetchInterval: (query) => (query.state.data ? SESSION_POLL_INTERVAL_MS : false),
    refetchIntervalInBackground: true,
  });
}

export function useSignIn() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Credentials) => unwrapResponse(api.POST('/staff/sessions', { body })),
    onSuccess: (session) => storeSession(queryClient, session),
    gcTime: 0,
  });
}

export function useSignOut() {
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/staff/sessions/current')),
    // A page load discards everything in memory, and the URL of the open record.
    onSuccess: () => window.location.replace(import.meta.env.BASE_URL),
  });
}

/** Postpones the idle timeout, which reads and polling do not. */
export function useReportActivity() {
  return useMutation({
    mutationFn: () => unwrapResponse(api.POST('/staff/sessions/current/activity')),
  });
}
