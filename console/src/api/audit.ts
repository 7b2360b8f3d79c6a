import type { paths } from '@qapha/api-types';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { cursorPaging, flattenPages } from './paging';

export type AuditQuery = Omit<
  NonNullable<paths['/staff/audit']['get']['parameters']['query']>,
  'cursor'
>;

export function useAuditEntries(query: AuditQuery) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['audit', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(api.GET('/staff/audit', { params: { query: { ...query, cursor } }, signal })),
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}
