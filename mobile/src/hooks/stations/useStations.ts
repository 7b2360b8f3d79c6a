import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePublicSync } from '@/hooks/usePublicSync';
import { useServices } from '@/hooks/useServices';
import { createStationDirectoryQuery, createStationSearchQuery } from '@/services/api/stations';
import { searchStations } from '@/utils/stations/stationResults';

/**
 * The directory is refreshed only together with the other public lists, so that its timestamp
 * does not reveal a visit from Support or from the complaint form.
 */
export function useStationDirectory() {
  const { http } = useServices();
  const syncPublicLists = usePublicSync();
  const { data, dataUpdatedAt, error, fetchStatus } = useQuery({
    ...createStationDirectoryQuery(http),
    enabled: false,
  });
  return { data: data?.items, dataUpdatedAt, error, fetchStatus, refetch: syncPublicLists };
}

/** Every station, or the API's matches for `searchText`; the directory's until they arrive. */
export function useStations(searchText: string) {
  const { http } = useServices();
  const directory = useStationDirectory();
  const search = useQuery({
    ...createStationSearchQuery(http, searchText),
    enabled: searchText !== '',
    gcTime: 0,
  });
  const cachedMatches = useMemo(
    () => (searchText && directory.data ? searchStations(directory.data, searchText) : undefined),
    [directory.data, searchText],
  );

  if (!searchText) return directory;
  if (!search.data) return { ...directory, data: cachedMatches };
  return {
    ...directory,
    data: search.data.items,
    dataUpdatedAt: search.dataUpdatedAt,
    error: null,
  };
}
