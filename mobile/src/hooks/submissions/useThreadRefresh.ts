import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { useServices } from '@/hooks/useServices';
import type { SubmissionRepository } from '@/services/submissions/SubmissionRepository';
import { refreshThread } from '@/services/submissions/threadSync';

import { useSubmissionData, useSubmissionSession } from './useSubmissionSession';

const OPEN_THREAD_REFRESH_INTERVAL_MS = 30_000;

/** React Query only schedules the request. The thread itself goes to the encrypted repository. */
function createThreadQuery(http: AxiosInstance, repository: SubmissionRepository, id: string) {
  return queryOptions({
    queryKey: ['submissions', id],
    queryFn: () => refreshThread(http, repository, id).then(() => null),
    gcTime: 0,
  });
}

/** Refreshes one thread, repeatedly while the app is in the foreground. */
export function useThreadRefresh(id: string) {
  const { http } = useServices();
  const { repository } = useSubmissionSession();
  return useQuery({
    ...createThreadQuery(http, repository, id),
    refetchInterval: OPEN_THREAD_REFRESH_INTERVAL_MS,
  });
}

/** Refreshes every thread on mount, on reconnection and on a return to the foreground. */
export function useAllThreadsRefresh() {
  const { http } = useServices();
  const { repository } = useSubmissionSession();
  const ids = useSubmissionData(({ submissions }) =>
    submissions.filter(({ isDetached }) => !isDetached).map(({ id }) => id),
  );
  const queries = useQueries({ queries: ids.map((id) => createThreadQuery(http, repository, id)) });
  return {
    hasFailed: queries.some((query) => query.isError),
    refreshAll: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
