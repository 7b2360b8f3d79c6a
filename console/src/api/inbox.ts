import type { InboxSummary, paths, SpamClosure } from '@qapha/api-types';
import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { cursorPaging, flattenPages } from './paging';

export type InboxQuery = Omit<
  NonNullable<paths['/staff/submissions']['get']['parameters']['query']>,
  'cursor'
>;

const POLL_INTERVAL_MS = 3000;

export const inboxKeys = {
  summary: ['inboxSummary'],
  submissions: ['submissions'],
  lists: ['submissions', 'list'],
  list: (query: InboxQuery) => ['submissions', 'list', query],
  detail: (id: string) => ['submissions', 'detail', id],
};

/** Fetching the summary refreshes the lists and the open record whenever `revision` has changed. */
const summaryQuery = queryOptions({
  queryKey: inboxKeys.summary,
  queryFn: async ({ client }) => {
    const summary = await unwrapResponse(api.GET('/staff/inbox'));
    const previous = client.getQueryData<InboxSummary>(inboxKeys.summary);
    const hasChanged = summary.revision !== previous?.revision;
    void client.invalidateQueries({
      queryKey: inboxKeys.submissions,
      // A refresh that failed for an earlier revision is repeated.
      predicate: ({ state }) =>
        hasChanged || (state.status === 'error' && state.data !== undefined),
    });
    return summary;
  },
});

/** Drives live updates. Only the sidebar calls it, because each caller adds a timer. */
export function useInboxPolling(isEnabled: boolean) {
  return useQuery({ ...summaryQuery, enabled: isEnabled, refetchInterval: POLL_INTERVAL_MS });
}

export function useInboxSummary() {
  return useQuery({ ...summaryQuery, refetchOnMount: false });
}

export function useInboxItems(query: InboxQuery) {
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: inboxKeys.list(query),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrapResponse(
        api.GET('/staff/submissions', { params: { query: { ...query, cursor } }, signal }),
      ),
    select: flattenPages,
  });
}

export function useCloseAsSpam() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: SpamClosure) => unwrapResponse(api.POST('/staff/spam-closures', { body })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: inboxKeys.summary }),
  });
}
