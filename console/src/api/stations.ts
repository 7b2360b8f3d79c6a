import type { Province, StationInput } from '@qapha/api-types';
import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { cursorPaging, flattenPages } from './paging';

export interface StationFilters {
  q?: string;
  province?: Province;
  isRetired: boolean;
}

export function invalidateStations(queryClient: QueryClient) {
  const queryKeys = [['stations'], ['publicStations']];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

export function useStations(filters: StationFilters) {
  return useInfiniteQuery({
    queryKey: ['stations', filters],
    queryFn: ({ pageParam: cursor }) =>
      unwrapResponse(api.GET('/staff/stations', { params: { query: { ...filters, cursor } } })),
    ...cursorPaging,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

/** Updates the station with `id`, or creates one if `id` is undefined. */
export function useSaveStation(id: string | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: StationInput) =>
      id
        ? unwrapResponse(api.PUT('/staff/stations/{id}', { params: { path: { id } }, body }))
        : unwrapResponse(api.POST('/staff/stations', { body })),
    // After a version conflict, the reopened form must show the colleague's change.
    onSettled: () => invalidateStations(queryClient),
  });
}

export function useSetStationRetirement(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isRetired: boolean) =>
      unwrapResponse(
        api.PUT('/staff/stations/{id}/retirement', {
          params: { path: { id } },
          body: { isRetired },
        }),
      ),
    onSuccess: () => invalidateStations(queryClient),
  });
}
