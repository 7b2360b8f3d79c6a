import type { paths, PersonInput } from '@qapha/api-types';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { cursorPaging, flattenPages } from './paging';
import { storeSavedRecord } from './savedRecord';

export type PeopleFilters = Omit<
  NonNullable<paths['/staff/people']['get']['parameters']['query']>,
  'cursor'
>;

const personKeys = {
  lists: ['people', 'list'],
  list: (filters: PeopleFilters) => ['people', 'list', filters],
  detail: (id: string) => ['people', 'detail', id],
};

export function usePeople(filters: PeopleFilters) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: personKeys.list(filters),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/staff/people', { params: { query: { ...filters, cursor } }, signal }),
      ),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function usePerson(id: string) {
  return useQuery({
    queryKey: personKeys.detail(id),
    queryFn: () => unwrapResponse(api.GET('/staff/people/{id}', { params: { path: { id } } })),
  });
}

/** Creates the person `body.id`, or updates it if `body.version` is given. */
export function useSavePerson() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: PersonInput & { id: string }) =>
      unwrapResponse(
        body.version === undefined
          ? api.POST('/staff/people', { body })
          : api.PUT('/staff/people/{id}', { params: { path: { id: body.id } }, body }),
      ),
    onSettled: (person, _error, { id }) => storeSavedRecord(queryClient, personKeys, id, person),
  });
}

export function useSetPersonVisibility(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (active: boolean) =>
      unwrapResponse(
        api.PUT('/staff/people/{id}/visibility', { params: { path: { id } }, body: { active } }),
      ),
    onSettled: (person) => storeSavedRecord(queryClient, personKeys, id, person),
  });
}
