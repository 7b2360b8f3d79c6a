import { waitFor } from '@testing-library/react-native';

/** The queries in the phone's persisted cache. */
export async function readPersistedQueries(app) {
  const client = await app.services.persistOptions.persister.restoreClient();
  return client?.clientState.queries ?? [];
}

export async function readPersistedCache(app) {
  const queries = await readPersistedQueries(app);
  // `dehydratedAt` is the time of the last write, whatever caused it.
  return JSON.stringify(queries.map((query) => ({ ...query, dehydratedAt: undefined })));
}

/** Waits until no request is in flight and every persisted query is stored as it is in memory. */
export async function waitUntilPersisted(app) {
  const { queryClient } = app.services;
  await waitFor(async () => {
    const storedQueries = await readPersistedQueries(app);
    const expectedQueries = queryClient
      .getQueryCache()
      .findAll({ predicate: ({ meta, state }) => meta?.isPersisted && state.data !== undefined });
    const getVersion = ({ queryHash, state }) => [queryHash, state.dataUpdateCount];
    expect(queryClient.getQueryData(['publicSync'])).toBeNull();
    expect(queryClient.isFetching()).toBe(0);
    expect(storedQueries.map(getVersion)).toEqual(expectedQueries.map(getVersion));
  });
}
