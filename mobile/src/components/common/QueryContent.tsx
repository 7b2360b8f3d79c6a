import type { FetchStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/services/api/errorMessage';

import { OfflineBanner } from './OfflineBanner';
import { ErrorState, OfflineState } from './StateViews';

/** The part of a React Query result that determines a screen's state. */
export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders cached data whenever there is any; otherwise the offline, error or loading state. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState onRetry={query.refetch} />;
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return skeleton;
}

interface StaleDataBannerProps {
  query: QueryState<unknown>;
}

/** Shows "last updated" above cached data that cannot be refreshed. */
export function StaleDataBanner({ query }: StaleDataBannerProps) {
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.error)) return null;
  return <OfflineBanner updatedAt={query.dataUpdatedAt} onRetry={query.refetch} />;
}
