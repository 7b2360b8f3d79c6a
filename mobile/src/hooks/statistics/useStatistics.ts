import type { CrimeStat, RegionLevel } from '@qapha/api-types';
import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/common';
import { useProfile } from '@/hooks/profile/useProfile';
import { useServices } from '@/hooks/useServices';
import {
  createCategoriesQuery,
  createRegionsQuery,
  createSeriesQuery,
  refreshStatistics,
} from '@/services/api/statistics';

export interface StatisticsChoice {
  level?: RegionLevel;
  regionNames?: Partial<Record<RegionLevel, string>>;
  category?: string;
}

const REGION_LEVELS: RegionLevel[] = ['national', 'province', 'station'];
/** The category that is least affected by under-reporting. */
const DEFAULT_CATEGORY = 'Murder';

/** Resolves `choice` against the published figures, replacing each part that has no data. */
export function useStatistics(choice: StatisticsChoice) {
  const { http, queryClient } = useServices();
  const homeProvince = useProfile().profile.province;

  const regionQueries = {
    national: useQuery(createRegionsQuery(http, 'national')),
    province: useQuery(createRegionsQuery(http, 'province')),
    station: useQuery(createRegionsQuery(http, 'station')),
  };
  const levels = REGION_LEVELS.filter((level) => regionQueries[level].data?.items.length !== 0);
  const level = levels.find((candidate) => candidate === choice.level) ?? levels[0] ?? 'national';

  const regions = regionQueries[level].data?.items ?? [];
  const region =
    regions.find(({ name }) => name === choice.regionNames?.[level]) ??
    regions.find(({ province }) => homeProvince && province === homeProvince) ??
    regions[0];

  const categoryQuery = useQuery(createCategoriesQuery(http, level, region?.name));
  const categories = categoryQuery.data?.items.map(({ name }) => name) ?? [];
  const category =
    categories.find((name) => name === choice.category) ??
    categories.find((name) => name === DEFAULT_CATEGORY) ??
    categories[0];

  const seriesQuery = useQuery(createSeriesQuery(http, level, region?.name, category));
  // Each query depends on the one before it, so the first without items determines the state.
  const blockingQuery = [regionQueries[level], categoryQuery].find(
    ({ data }) => !data?.items.length,
  );
  const refetch = () => refreshStatistics(queryClient);
  const series: QueryState<CrimeStat[]> = blockingQuery
    ? { ...blockingQuery, data: blockingQuery.data && [], refetch }
    : { ...seriesQuery, data: seriesQuery.data?.items, refetch };

  return { levels, level, regions, region, categories, category, series, refetch };
}
