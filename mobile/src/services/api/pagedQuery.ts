import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';

import { ApiError } from './ApiError';
import { fetchVersioned, PERSISTED_QUERY_OPTIONS } from './publicQuery';
import type { Versioned } from './publicQuery';

export interface ListPage<Item> {
  items: Item[];
  nextCursor?: string;
}

type Cursor = string | null;
export type CachedPages<Item> = InfiniteData<Versioned<ListPage<Item>>, Cursor>;

const RECORD_STALE_TIME_MS = 60_000;

function selectItems<Item>({ pages }: CachedPages<Item>): Item[] {
  return pages.flatMap((page) => page.body.items);
}

/** A cursor-paged public list. Each page is revalidated with its own ETag. */
export function createPagedQuery<Item>(
  http: AxiosInstance,
  queryKey: QueryKey,
  path: string,
  params: Record<string, string | undefined>,
  { isPersisted = true } = {},
) {
  return infiniteQueryOptions<Versioned<ListPage<Item>>, Error, Item[], QueryKey, Cursor>({
    queryKey,
    queryFn: ({ client, pageParam, signal }) => {
      const cached = client.getQueryData<CachedPages<Item>>(queryKey);
      return fetchVersioned(http, path, {
        params: { ...params, cursor: pageParam ?? undefined },
        previous: cached?.pages[cached.pageParams.indexOf(pageParam)],
        signal,
      });
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.body.nextCursor,
    select: selectItems,
    ...(isPersisted ? PERSISTED_QUERY_OPTIONS : { gcTime: 0 }),
  });
}

/** Removes matching items from every paged list under `listKey`. Returns whether any matched. */
export function removeCachedItems<Item>(
  queryClient: QueryClient,
  listKey: QueryKey,
  shouldRemove: (item: Item) => boolean,
): boolean {
  let hasRemovedItem = false;
  for (const [key, data] of queryClient.getQueriesData<CachedPages<Item>>({ queryKey: listKey })) {
    if (!data || !selectItems(data).some(shouldRemove)) continue;
    hasRemovedItem = true;
    // An edited page loses its ETag, or a 304 would keep a restored item hidden.
    const pages = data.pages.map((page) => {
      const items = page.body.items.filter((item) => !shouldRemove(item));
      return items.length === page.body.items.length ? page : { body: { ...page.body, items } };
    });
    const updatedAt = queryClient.getQueryState(key)?.dataUpdatedAt;
    queryClient.setQueryData(key, { ...data, pages }, { updatedAt });
  }
  return hasRemovedItem;
}

interface RecordQueryOptions {
  id: string;
  /** The path of the list that holds the record. */
  path: string;
  listKey: QueryKey;
  onWithdrawn: () => unknown;
}

/**
 * One record of a paged list, or `null` once it is withdrawn. It is never persisted and is fetched
 * without the device token, so that nothing records which entries this phone opened.
 */
export function createRecordQuery<Item extends { id: string }>(
  http: AxiosInstance,
  queryClient: QueryClient,
  { id, path, listKey, onWithdrawn }: RecordQueryOptions,
) {
  function findCachedRecord() {
    const lists = queryClient.getQueriesData<CachedPages<Item>>({ queryKey: listKey });
    for (const [key, data] of lists) {
      const item = data && selectItems(data).find((candidate) => candidate.id === id);
      if (item) return { item, updatedAt: queryClient.getQueryState(key)?.dataUpdatedAt };
    }
    return undefined;
  }

  return queryOptions<Item | null>({
    queryKey: ['record', path, id],
    queryFn: async ({ signal }) => {
      try {
        const url = `${path}/${encodeURIComponent(id)}`;
        return (await http.get<Item>(url, { signal, isDeviceTokenOmitted: true })).data;
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'notFound')) throw error;
        await onWithdrawn();
        return null;
      }
    },
    initialData: () => findCachedRecord()?.item,
    initialDataUpdatedAt: () => findCachedRecord()?.updatedAt,
    staleTime: RECORD_STALE_TIME_MS,
    gcTime: 0,
  });
}
