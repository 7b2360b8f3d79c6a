import type { RetentionPolicy } from '@qapha/api-types';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api, unwrapResponse } from './client';

const queryKey = ['retentionPolicy'];

export function useRetentionPolicy() {
  return useQuery({ queryKey, queryFn: () => unwrapResponse(api.GET('/staff/retention')) });
}

/** Never cached, because the admin confirms a deletion on the basis of this count. */
export function useRetentionPreview(retentionDays: number) {
  return useQuery({
    queryKey: ['retentionPreview', retentionDays],
    queryFn: () =>
      unwrapResponse(api.GET('/staff/retention/preview', { params: { query: { retentionDays } } })),
    gcTime: 0,
  });
}

export function useSaveRetentionPolicy() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RetentionPolicy) => unwrapResponse(api.PUT('/staff/retention', { body })),
    onSuccess: (policy) => queryClient.setQueryData(queryKey, policy),
  });
}
