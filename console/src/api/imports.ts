import type { ImportKind, ImportSettings } from '@qapha/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';
import { ApiError, hasStatus } from './problem';
import { invalidateStations } from './stations';
import { invalidateStats } from './stats';

const MAX_FILE_BYTES = 100 * 1024 * 1024;
const POLL_INTERVAL_MS = 300;

export interface TableLocation {
  sheet?: string;
  /** Detected by the server if undefined. */
  headerRow?: number;
}

export function useUploadImportFile(kind: ImportKind) {
  return useMutation({
    mutationFn: (file: File) => {
      // A browser reports a refusal in mid-upload as a network error, so the size is checked here.
      if (file.size > MAX_FILE_BYTES) throw new ApiError(413);
      const form = new FormData();
      form.append('file', file);
      return unwrapResponse(
        api.POST('/staff/imports', {
          params: { query: { kind } },
          body: { file: file.name },
          bodySerializer: () => form,
        }),
      );
    },
  });
}

export function useColumnProposal(id: string, query: TableLocation) {
  return useQuery({
    queryKey: ['imports', id, 'columns', query],
    queryFn: () =>
      unwrapResponse(api.GET('/staff/imports/{id}/columns', { params: { path: { id }, query } })),
    staleTime: Infinity,
  });
}

/** Starts previews and imports of the upload `id`, and polls the latest one until it ends. */
export function useImportJob(id: string) {
  const queryClient = useQueryClient();
  const params = { path: { id } };
  const startJob = useMutation({
    mutationFn: (body: ImportSettings) =>
      unwrapResponse(api.POST('/staff/imports/{id}/job', { params, body })),
  });
  const jobQuery = useQuery({
    queryKey: ['imports', id, 'job', startJob.submittedAt],
    queryFn: async () => {
      const job = await unwrapResponse(api.GET('/staff/imports/{id}/job', { params }));
      if (job.status === 'finished' && job.report.isImported) {
        await Promise.all([invalidateStations(queryClient), invalidateStats(queryClient)]);
      }
      return job;
    },
    enabled: startJob.isSuccess,
    staleTime: Infinity,
    refetchInterval: ({ state }) => {
      const hasEnded = state.data !== undefined && state.data.status !== 'running';
      return hasEnded || hasStatus(state.error, 404) ? false : POLL_INTERVAL_MS;
    },
  });
  return { startJob, job: jobQuery.data, pollError: jobQuery.error };
}
