import type { Station } from '@qapha/api-types';

export type Coordinates = Pick<Station, 'lat' | 'lng'>;

const KM_PER_DEGREE = 111.195;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Equirectangular approximation, which is adequate over the distance to a nearest station. */
function estimateDistanceKm(from: Coordinates, to: Coordinates): number {
  const meanLatitudeRadians = ((from.lat + to.lat) / 2) * (Math.PI / 180);
  const eastDegrees = (to.lng - from.lng) * Math.cos(meanLatitudeRadians);
  return Math.hypot(eastDegrees, to.lat - from.lat) * KM_PER_DEGREE;
}

export function findNearestStation(stations: Station[], position: Coordinates) {
  return stations
    .map((station) => ({ station, distanceKm: estimateDistanceKm(position, station) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)[0];
}
