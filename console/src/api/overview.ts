import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { downloadBlob } from '@/utils/download';
import { type DateRange, validateDateRange } from '@/utils/overview/dateRange';

import { api, unwrapResponse } from './client';

export function useOverview(range: DateRange) {
  return useQuery({
    queryKey: ['overview', range],
    queryFn: () => unwrapResponse(api.GET('/staff/overview', { params: { query: range } })),
    enabled: validateDateRange(range) === null,
    placeholderData: keepPreviousData,
    refetchInterval: 60_000,
  });
}

export function useExportOverview(range: DateRange) {
  return useMutation({
    mutationFn: async () => {
      const request = api.GET('/staff/overview/export', {
        params: { query: range },
        parseAs: 'blob',
      });
      downloadBlob(
        await unwrapResponse(request),
        `qapha-overview-${range.from}-to-${range.to}.csv`,
      );
    },
  });
}
