import type { Coordinates } from '@/types/adapters';

/** Five decimal places are about one metre. */
const FRACTION_DIGITS = 5;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(FRACTION_DIGITS)}, ${lng.toFixed(FRACTION_DIGITS)}`;
}

/** Makes the value that is sent equal to the value that is shown. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(FRACTION_DIGITS)), lng: Number(lng.toFixed(FRACTION_DIGITS)) };
}
