import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError, hasProblemCode } from './problem';
import { storeSession } from './session';

const MAX_RETRY_COUNT = 1;

// With the default timer, a second click can arrive before `isPending` has disabled its button.
notifyManager.setScheduler(queueMicrotask);

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status < 500;
  return !isClientError && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  const onError = (error: Error) => {
    if (hasProblemCode(error, 'unauthorized')) storeSession(queryClient, null);
  };
  const queryClient: QueryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    defaultOptions: {
      // Offline requests fail visibly. By default they would pause and be sent unexpectedly later.
      queries: { networkMode: 'always', retry: shouldRetry },
      mutations: { networkMode: 'always' },
    },
  });
  return queryClient;
}
