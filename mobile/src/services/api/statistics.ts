import type { CrimeStat, RegionLevel, StatCategory, StatRegion } from '@qapha/api-types';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import type { ListPage } from './pagedQuery';
import { createPublicQuery } from './publicQuery';

const MAX_CACHED_QUERY_COUNT = 60;
// Figures are published quarterly, so switching between choices needs no revalidation.
const STALE_TIME_MS = 10 * 60_000;

function createStatisticsQuery<Item>(
  http: AxiosInstance,
  path: string,
  params: { regionLevel: RegionLevel; region?: string; category?: string },
) {
  const region = params.regionLevel === 'national' ? undefined : params.region;
  const queryKey = ['statistics', path, params];
  return {
    ...createPublicQuery<ListPage<Item>>(http, queryKey, path, { ...params, region }),
    staleTime: STALE_TIME_MS,
  };
}

export function createRegionsQuery(http: AxiosInstance, regionLevel: RegionLevel) {
  return createStatisticsQuery<StatRegion>(http, '/stats/regions', { regionLevel });
}

export function createCategoriesQuery(
  http: AxiosInstance,
  regionLevel: RegionLevel,
  region: string | undefined,
) {
  return {
    ...createStatisticsQuery<StatCategory>(http, '/stats/categories', { regionLevel, region }),
    enabled: region !== undefined,
  };
}

export function createSeriesQuery(
  http: AxiosInstance,
  regionLevel: RegionLevel,
  region: string | undefined,
  category: string | undefined,
) {
  return {
    ...createStatisticsQuery<CrimeStat>(http, '/stats', { regionLevel, region, category }),
    enabled: category !== undefined,
  };
}

export function refreshStatistics(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ['statistics'] });
}

/** Keeps the most recently fetched queries, since every region and category adds one. */
export function evictOldStatistics(queryClient: QueryClient): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ queryKey: ['statistics'] })
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .slice(MAX_CACHED_QUERY_COUNT)
    .forEach((query) => cache.remove(query));
}
