import type { LocationAdapter } from '@/types/adapters';

const FIX_TIMEOUT_MS = 10_000;

function requestFix(): Promise<GeolocationPosition | GeolocationPositionError> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(resolve, resolve, {
      timeout: FIX_TIMEOUT_MS,
      maximumAge: FIX_TIMEOUT_MS,
    }),
  );
}

export const browserLocation: LocationAdapter = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },
  async requestPermission() {
    const fix = await requestFix();
    return 'code' in fix && fix.code === fix.PERMISSION_DENIED ? 'denied' : 'granted';
  },
  getLastKnownPosition: async () => null,
  async getCurrentPosition() {
    const fix = await requestFix();
    if ('code' in fix) {
      return { status: fix.code === fix.POSITION_UNAVAILABLE ? 'servicesDisabled' : 'unavailable' };
    }
    return {
      status: 'found',
      coordinates: { lat: fix.coords.latitude, lng: fix.coords.longitude },
    };
  },
};
