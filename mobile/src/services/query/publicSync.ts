import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { createAlertsQuery } from '@/services/api/alerts';
import type { CachedPages } from '@/services/api/pagedQuery';
import { createActivePersonIdsQuery, createPeopleQuery, PERSON_KINDS } from '@/services/api/people';
import { createSocialChannelsQuery } from '@/services/api/social';
import { createStationDirectoryQuery } from '@/services/api/stations';
import { evictOldStatistics } from '@/services/api/statistics';

/** For lists that their own screens revalidate, the sync only maintains an offline copy. */
const DAILY_REFRESH = { staleTime: 24 * 60 * 60_000 };
const MAX_RETAINED_PAGE_COUNT = 5;

/** Fetches the same lists on every phone, so that the cache does not reveal which were read. */
export async function syncPublicLists(
  http: AxiosInstance,
  queryClient: QueryClient,
): Promise<void> {
  await Promise.all([
    queryClient.query(createStationDirectoryQuery(http)),
    queryClient.query(createActivePersonIdsQuery(http)),
    queryClient.infiniteQuery(createAlertsQuery(http, 'alert')),
    queryClient.infiniteQuery({ ...createAlertsQuery(http, 'gbv'), pages: Infinity }),
    queryClient.infiniteQuery({ ...createAlertsQuery(http, 'ehw'), ...DAILY_REFRESH }),
    queryClient.query({ ...createSocialChannelsQuery(http), ...DAILY_REFRESH }),
    ...PERSON_KINDS.map((kind) =>
      queryClient.infiniteQuery({ ...createPeopleQuery(http, { kind }), ...DAILY_REFRESH }),
    ),
  ]);
}

/** Bounds the persisted cache, and with it the number of pages that a refresh requests. */
export function trimPublicCache(http: AxiosInstance, queryClient: QueryClient): void {
  evictOldStatistics(queryClient);
  const pagedQueries = [
    createAlertsQuery(http, 'alert'),
    ...PERSON_KINDS.map((kind) => createPeopleQuery(http, { kind })),
  ];
  for (const { queryKey } of pagedQueries) {
    queryClient.setQueriesData<CachedPages<unknown>>(
      { queryKey, exact: true },
      (data) =>
        data && {
          pages: data.pages.slice(0, MAX_RETAINED_PAGE_COUNT),
          pageParams: data.pageParams.slice(0, MAX_RETAINED_PAGE_COUNT),
        },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
  }
}
