import * as Location from 'expo-location';

import { location } from '@/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));
jest.useFakeTimers();

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission response %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getPermission()).toBe(expected);
});

test('a refused request is denied even when Android would ask again', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await location.requestPermission()).toBe('denied');
});

test('a fix is converted to coordinates', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -26, longitude: 28 } });

  expect(await location.getCurrentPosition()).toEqual({
    status: 'found',
    coordinates: { lat: -26, lng: 28 },
  });
});

test('disabled location services are reported', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);

  expect(await location.getCurrentPosition()).toEqual({ status: 'servicesDisabled' });
});

test('a fix that never arrives is unavailable after 20 s', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('a failed read of the cached fix yields null', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Unauthorized'));

  expect(await location.getLastKnownPosition()).toBeNull();
});
