import * as Location from 'expo-location';

import type { Coordinates, LocationAdapter } from '@/types/adapters';
import { runWithTimeout } from '@/utils/timeout';

import { createPermissionAdapter } from './permissions';

// expo-location has no timeout, and a fix indoors may never arrive.
const FIX_TIMEOUT_MS = 20_000;
const MAX_CACHED_FIX_AGE_MS = 5 * 60_000;

function getCoordinates({ coords }: Location.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location: LocationAdapter = {
  ...createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getLastKnownPosition() {
    const fix = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_FIX_AGE_MS }).catch(
      () => null,
    );
    return fix && getCoordinates(fix);
  },
  async getCurrentPosition() {
    try {
      if (!(await Location.hasServicesEnabledAsync())) return { status: 'servicesDisabled' };
      // High accuracy uses GPS, the only source that works without a network.
      const request = Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      });
      const fix = await runWithTimeout(request, FIX_TIMEOUT_MS);
      return { status: 'found', coordinates: getCoordinates(fix) };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
