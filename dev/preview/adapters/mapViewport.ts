import type { Coordinates } from '@/types/adapters';
import { MAP_EDGE_PADDING } from '@/utils/mapBounds';
import type { MapBounds } from '@/utils/mapBounds';

export interface Point {
  x: number;
  y: number;
}

/** An equirectangular projection: `x` and `y` are the pixel position of latitude 0, longitude 0. */
export interface Viewport extends Point {
  pixelsPerDegree: number;
}

/** The cosine of South Africa's mean latitude. */
const LONGITUDE_RATIO = 0.875;

export function projectCoordinates(viewport: Viewport, { lat, lng }: Coordinates): Point {
  return {
    x: viewport.x + lng * LONGITUDE_RATIO * viewport.pixelsPerDegree,
    y: viewport.y - lat * viewport.pixelsPerDegree,
  };
}

export function unprojectPoint(viewport: Viewport, { x, y }: Point): Coordinates {
  return {
    lat: (viewport.y - y) / viewport.pixelsPerDegree,
    lng: (x - viewport.x) / viewport.pixelsPerDegree / LONGITUDE_RATIO,
  };
}

export function fitViewport(
  { south, west, north, east }: MapBounds,
  visibleArea: { width: number; top: number; height: number },
): Viewport {
  const getUsableLength = (length: number) => Math.max(length - 2 * MAP_EDGE_PADDING, 40);
  const pixelsPerDegree = Math.min(
    getUsableLength(visibleArea.width) / ((east - west) * LONGITUDE_RATIO),
    getUsableLength(visibleArea.height) / (north - south),
  );
  return {
    pixelsPerDegree,
    x: (visibleArea.width - (west + east) * LONGITUDE_RATIO * pixelsPerDegree) / 2,
    y: visibleArea.top + (visibleArea.height + (south + north) * pixelsPerDegree) / 2,
  };
}

export function zoomViewport(viewport: Viewport, anchor: Point, factor: number): Viewport {
  return {
    pixelsPerDegree: viewport.pixelsPerDegree * factor,
    x: anchor.x + (viewport.x - anchor.x) * factor,
    y: anchor.y + (viewport.y - anchor.y) * factor,
  };
}
