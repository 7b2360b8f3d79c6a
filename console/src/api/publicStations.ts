import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';

/** The station list that the app shows, which every role may read. */
export function usePublicStations() {
  return useQuery({
    queryKey: ['publicStations'],
    queryFn: async () => (await unwrapResponse(api.GET('/stations'))).items,
    staleTime: 5 * 60_000,
  });
}
