import { useMemo, useState } from 'react';

import type { Coordinates } from '@/types/adapters';
import { rankStations } from '@/utils/stations/stationResults';
import type { StationFilter } from '@/utils/stations/stationResults';

import { useStations } from './useStations';

const FOCUSED_STATION_COUNT = 3;

/** The search, filter and selection that the finder's map and list share. */
export function useStationFinder(initialFilter: StationFilter, position: Coordinates | undefined) {
  const [criteria, setCriteria] = useState({ filter: initialFilter, searchText: '' });
  const [selectedId, selectStation] = useState<string>();
  const query = useStations(criteria.searchText);
  const results = useMemo(
    () => rankStations(query.data ?? [], { ...criteria, position }),
    [criteria, position, query.data],
  );

  const isAlphabetical = !position && !criteria.searchText;
  const chosenIndex = results.findIndex(({ station }) => station.id === selectedId);

  function getFocusPoints(): Coordinates[] {
    const origin = position && !criteria.searchText ? [position] : [];
    const chosenResult = results[chosenIndex];
    if (chosenResult) return [...origin, chosenResult.station];
    if (isAlphabetical) return [];
    return [...origin, ...results.slice(0, FOCUSED_STATION_COUNT).map(({ station }) => station)];
  }

  function updateCriteria(changes: Partial<typeof criteria>): void {
    setCriteria((current) => ({ ...current, ...changes }));
    selectStation(undefined);
  }

  return {
    ...criteria,
    query,
    results,
    isAlphabetical,
    // The best match is selected by default; the first station of the alphabet is not one.
    selectedIndex: chosenIndex === -1 && !isAlphabetical ? 0 : chosenIndex,
    focusPoints: getFocusPoints(),
    selectStation,
    updateCriteria,
  };
}
