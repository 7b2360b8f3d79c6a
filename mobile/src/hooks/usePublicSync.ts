import { useQuery } from '@tanstack/react-query';

import { PERSISTED_QUERY_OPTIONS } from '@/services/api/publicQuery';
import { syncPublicLists } from '@/services/query/publicSync';

import { useServices } from './useServices';

const MIN_SYNC_INTERVAL_MS = 60_000;

/**
 * Syncs the public lists on mount, on reconnection and on a return to the foreground, unless they
 * were just synced. Returns the function that syncs them at once.
 */
export function usePublicSync({ isLaunch = false } = {}): () => Promise<unknown> {
  const { http } = useServices();
  const { refetch } = useQuery({
    queryKey: ['publicSync'],
    queryFn: async ({ client }) => {
      await syncPublicLists(http, client);
      return null;
    },
    staleTime: MIN_SYNC_INTERVAL_MS,
    refetchOnMount: isLaunch ? 'always' : true,
    retry: false,
    // As a persisted query it is reset, and so repeated, when the public cache is cleared.
    ...PERSISTED_QUERY_OPTIONS,
  });
  return refetch;
}
