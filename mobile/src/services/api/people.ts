import type { PersonKind, PersonOfInterest, Province } from '@qapha/api-types';
import { queryOptions } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { clearImageCache } from '@/utils/imageCache';

import { createPagedQuery, createRecordQuery, removeCachedItems } from './pagedQuery';
import type { ListPage } from './pagedQuery';
import { fetchVersioned, PERSISTED_QUERY_OPTIONS } from './publicQuery';
import type { Versioned } from './publicQuery';

export interface PeopleFilter {
  kind: PersonKind;
  searchText?: string;
  province?: Province;
}

export const PERSON_KINDS: PersonKind[] = ['missing', 'unknown', 'wanted'];

const LIST_KEY = ['people', 'list'];

/** Only the unfiltered list of each kind is persisted. */
export function createPeopleQuery(
  http: AxiosInstance,
  { kind, searchText, province }: PeopleFilter,
) {
  const params = { kind, q: searchText || undefined, province };
  return createPagedQuery<PersonOfInterest>(http, [...LIST_KEY, params], '/people', params, {
    isPersisted: !searchText && !province,
  });
}

export function createPersonQuery(http: AxiosInstance, queryClient: QueryClient, id: string) {
  return createRecordQuery<PersonOfInterest>(http, queryClient, {
    id,
    path: '/people',
    listKey: LIST_KEY,
    onWithdrawn: () => {
      removeCachedItems<PersonOfInterest>(queryClient, LIST_KEY, (person) => person.id === id);
      return clearImageCache();
    },
  });
}

/** Each fetch of this query purges inactive people from the cached pages and the image cache. */
export function createActivePersonIdsQuery(http: AxiosInstance) {
  return queryOptions({
    queryKey: ['people', 'activeIds'],
    queryFn: async ({ client, queryKey }) => {
      const previous = client.getQueryData<Versioned<ListPage<string>>>(queryKey);
      const current = await fetchVersioned(http, '/people/active-ids', { previous });
      const activeIds = new Set(current.body.items);
      const hasRemovedPerson = removeCachedItems<PersonOfInterest>(
        client,
        LIST_KEY,
        ({ id }) => !activeIds.has(id),
      );
      // A refreshed page may already have dropped a person whose photo is still cached.
      const arePreviousIdsActive = previous?.body.items.every((id) => activeIds.has(id));
      if (hasRemovedPerson || !arePreviousIdsActive) await clearImageCache();
      return current;
    },
    ...PERSISTED_QUERY_OPTIONS,
  });
}
