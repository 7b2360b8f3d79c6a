import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { Query } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';

import { ApiError } from '@/services/api/ApiError';

import { chunkedStorage } from './chunkedStorage';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

/** Increment when the shape of a persisted response changes incompatibly. */
const CACHE_VERSION = '1';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A timeout is not retried, because the user has already waited for 15 s.
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.kind === 'network',
      },
    },
  });
}

export function isPersistedQuery(query: Query): boolean {
  return query.meta?.isPersisted === true;
}

/** Stores the last good data of a query whose latest refresh failed, without the failure. */
function serializeClient(client: PersistedClient): string {
  const queries = client.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export function createPersistOptions(): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      key: 'public-cache',
      storage: chunkedStorage,
      serialize: serializeClient,
      retry: removeOldestQuery,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isPersistedQuery(query) && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
