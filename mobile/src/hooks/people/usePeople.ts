import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import {
  createActivePersonIdsQuery,
  createPeopleQuery,
  createPersonQuery,
} from '@/services/api/people';
import type { PeopleFilter } from '@/services/api/people';
import { createSearchKey, createSearchMatcher } from '@/utils/wordSearch';

/** Asks the API; when it cannot be reached, a search filters the cached pages of that kind. */
export function usePeople({ kind, searchText = '', province }: PeopleFilter) {
  const { http } = useServices();
  const query = useInfiniteQuery(createPeopleQuery(http, { kind, searchText, province }));
  const cachedQuery = useInfiniteQuery({ ...createPeopleQuery(http, { kind }), enabled: false });
  usePurgeAfterFetch(query.isFetchedAfterMount ? query.dataUpdatedAt : 0);

  if (query.data || !(query.isPaused || query.isError)) return query;
  const matchesName = createSearchMatcher(searchText);
  return {
    ...query,
    dataUpdatedAt: cachedQuery.dataUpdatedAt,
    data: cachedQuery.data?.filter(
      (person) =>
        (!province || person.province === province) &&
        (!searchText || matchesName(createSearchKey(person.name ?? ''))),
    ),
  };
}

/**
 * Refetches the active ids after each page, so that they include everyone whose photo may be
 * cached. `fetchedAt` is 0 before the first page.
 */
function usePurgeAfterFetch(fetchedAt: number): void {
  const { http } = useServices();
  const { refetch } = useQuery({ ...createActivePersonIdsQuery(http), enabled: false });
  useEffect(() => {
    if (fetchedAt > 0) void refetch({ cancelRefetch: false });
  }, [fetchedAt, refetch]);
}

export function usePerson(personId: string) {
  const { http, queryClient } = useServices();
  return useQuery(createPersonQuery(http, queryClient, personId));
}
