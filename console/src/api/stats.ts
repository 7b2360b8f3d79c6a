import type { RegionLevel, StatCorrection } from '@qapha/api-types';
import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';

export interface SeriesSelection {
  regionLevel: RegionLevel;
  region: string;
  category: string;
}

export function invalidateStats(queryClient: QueryClient) {
  return queryClient.invalidateQueries({ queryKey: ['stats'] });
}

function selectNames({ items }: { items: { name: string }[] }): string[] {
  return items.map(({ name }) => name);
}

export function useStatRegions(regionLevel: RegionLevel) {
  return useQuery({
    queryKey: ['stats', 'regions', regionLevel],
    queryFn: () =>
      unwrapResponse(api.GET('/stats/regions', { params: { query: { regionLevel } } })),
    select: selectNames,
  });
}

export function useStatCategories(regionLevel: RegionLevel, region: string | undefined) {
  return useQuery({
    queryKey: ['stats', 'categories', regionLevel, region],
    queryFn: () =>
      unwrapResponse(api.GET('/stats/categories', { params: { query: { regionLevel, region } } })),
    select: selectNames,
    enabled: region !== undefined,
  });
}

export function useStatSeries(query: SeriesSelection) {
  return useQuery({
    queryKey: ['stats', 'series', query],
    queryFn: async () => (await unwrapResponse(api.GET('/stats', { params: { query } }))).items,
  });
}

export function useCorrectCount() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: StatCorrection) => unwrapResponse(api.PUT('/staff/stats', { body })),
    onSuccess: () => invalidateStats(queryClient),
  });
}

export function useDeleteCount(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => unwrapResponse(api.DELETE('/staff/stats/{id}', { params: { path: { id } } })),
    onSuccess: () => invalidateStats(queryClient),
  });
}
