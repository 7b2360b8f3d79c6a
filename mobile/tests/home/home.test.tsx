import { screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { createFakeDevice, pressButton, pressHardwareBack, renderApp, setOnline } from '../support';

beforeEach(() => setOnline(false));

test.each([
  ['Send a tip-off', 'TipOffForm'],
  ['Stations', 'StationFinder'],
  ['People of interest', 'People'],
  ['Support & GBV', 'Support'],
  ['Alerts', 'Alerts'],
  ['Statistics', 'Statistics'],
  ['Complaints', 'ComplaintForm'],
  ['EHW', 'Ehw'],
  ['Social', 'Social'],
])('the tile %s opens %s without a network', async (tileName, routeName) => {
  const app = await renderApp();

  await pressButton(tileName);

  expect(app.getRouteNames()).toEqual(['Home', routeName]);
});

test('the emergency button opens the dialer', async () => {
  await renderApp();

  await pressButton('Call 10111');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:10111');
});

test.each([
  ['My submissions', 'MySubmissions'],
  ['Recover a submission', 'Recover'],
  ['Profile and notifications', 'Profile'],
  ['Passcode', 'Passcode'],
  ['Your privacy', 'Privacy'],
])('the drawer item %s replaces the drawer with %s', async (itemName, routeName) => {
  const app = await renderApp();
  await pressButton('Open menu');

  await pressButton(itemName);

  expect(app.getRouteNames()).toEqual(['Home', routeName]);
});

test('Back closes the drawer', async () => {
  await renderApp();
  await pressButton('Open menu');

  await pressHardwareBack();

  expect(screen.queryByRole('button', { name: 'Close menu' })).toBeNull();
});

test('the first launch clears the device token of an earlier install, offline too', async () => {
  const device = createFakeDevice();
  device.keychain.set('device-token', 'earlier-token');

  await renderApp({ device });

  await waitFor(() => expect(device.keychain.has('device-token')).toBe(false));
});
