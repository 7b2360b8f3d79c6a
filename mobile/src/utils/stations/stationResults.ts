import type { Station, StationKind } from '@qapha/api-types';

import type { Coordinates } from '@/types/adapters';
import { calculateDistanceKm } from '@/utils/distance';
import { createSearchKey, createSearchMatcher } from '@/utils/wordSearch';

export type StationFilter = StationKind | 'all';

export interface StationResult {
  station: Station;
  distanceKm?: number;
}

interface StationCriteria {
  filter: StationFilter;
  searchText: string;
  position?: Coordinates;
}

export const NEAREST_STATION_COUNT = 20;

export function hasVictimSupport(station: Station): boolean {
  return station.kind === 'victimSupport' || station.hasVictimSupport;
}

function matchesFilter(station: Station, filter: StationFilter): boolean {
  if (filter === 'victimSupport') return hasVictimSupport(station);
  return filter === 'all' || station.kind === filter;
}

/** The offline equivalent of `GET /stations?q`. */
export function searchStations(stations: Station[], searchText: string): Station[] {
  const matchesKey = createSearchMatcher(searchText);
  return stations.filter(({ name, address = '' }) =>
    matchesKey(`${createSearchKey(name)} ${createSearchKey(address)}`),
  );
}

/**
 * Filters `stations` and sorts them by distance; without a position they keep the server's
 * alphabetical order. A search keeps every match, with matches by name first.
 */
export function rankStations(
  stations: Station[],
  { filter, searchText, position }: StationCriteria,
): StationResult[] {
  const matches = stations.filter((station) => matchesFilter(station, filter));
  const results: StationResult[] = position
    ? matches
        .map((station) => ({ station, distanceKm: calculateDistanceKm(position, station) }))
        .sort((left, right) => left.distanceKm - right.distanceKm)
    : matches.map((station) => ({ station }));
  if (!searchText) return position ? results.slice(0, NEAREST_STATION_COUNT) : results;

  const matchesKey = createSearchMatcher(searchText);
  const matchesName = ({ station }: StationResult) => matchesKey(createSearchKey(station.name));
  return [...results.filter(matchesName), ...results.filter((result) => !matchesName(result))];
}
