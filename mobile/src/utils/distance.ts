import type { Coordinates } from '@/types/adapters';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin((destinationLat - originLat) / 2) ** 2 +
    Math.cos(originLat) * Math.cos(destinationLat) * Math.sin(lngDelta / 2) ** 2;
  // Rounding can take the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
