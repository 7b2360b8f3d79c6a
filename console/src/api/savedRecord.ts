import type { QueryClient, QueryKey } from '@tanstack/react-query';

interface ResourceKeys {
  lists: QueryKey;
  detail: (id: string) => QueryKey;
}

/**
 * Caches the `record` that a write returned. Without one the write failed, and the record is
 * refetched, because the cause may be a colleague's edit.
 */
export async function storeSavedRecord(
  queryClient: QueryClient,
  keys: ResourceKeys,
  id: string,
  record: object | undefined,
): Promise<void> {
  const queryKey = keys.detail(id);
  void queryClient.invalidateQueries({ queryKey: keys.lists });
  await queryClient.cancelQueries({ queryKey });
  if (record) queryClient.setQueryData(queryKey, record);
  else void queryClient.invalidateQueries({ queryKey });
}
