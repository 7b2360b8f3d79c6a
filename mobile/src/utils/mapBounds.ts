import type { Coordinates } from '@/types/adapters';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Distance, in points, between the outermost focus points and the edge of the visible map. */
export const MAP_EDGE_PADDING = 40;

const SOUTH_AFRICA: MapBounds = { south: -34.9, west: 16.4, north: -22.1, east: 32.9 };
/** About 400 m, so that a single point is shown with its surrounding streets. */
const MARGIN_DEGREES = 0.004;

export function getFocusBounds(points: Coordinates[]): MapBounds {
  if (points.length === 0) return SOUTH_AFRICA;
  const latitudes = points.map(({ lat }) => lat);
  const longitudes = points.map(({ lng }) => lng);
  return {
    south: Math.min(...latitudes) - MARGIN_DEGREES,
    west: Math.min(...longitudes) - MARGIN_DEGREES,
    north: Math.max(...latitudes) + MARGIN_DEGREES,
    east: Math.max(...longitudes) + MARGIN_DEGREES,
  };
}
