import { screen } from '@testing-library/react-native';

import { pressButton, renderApp, setAppState } from '../support';

function getProtectionChanges({ device }) {
  return device.adapters.screenProtection.setProtected.mock.calls.flat();
}

test.each(['Support', 'TipOffForm', 'ComplaintForm', 'MySubmissions', 'Recover', 'Passcode'])(
  'the app switcher shows nothing of %s',
  async (routeName) => {
    const app = await renderApp();
    await app.navigate(routeName);

    await setAppState('inactive');

    expect(getProtectionChanges(app)).toEqual([true]);
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  },
);

test('an open sheet is covered too', async () => {
  await renderApp();
  await pressButton('Support & GBV');
  await pressButton(/Report a matter/);

  await setAppState('background');

  expect(screen.getAllByTestId('privacy-cover')).toHaveLength(2);
});

test('the station finder is covered only when opened from Support', async () => {
  const app = await renderApp();
  await setAppState('inactive');

  await app.navigate('StationFinder');
  expect(screen.queryByTestId('privacy-cover')).toBeNull();
  await pressButton('Back');
  await app.navigate('Support');
  await app.navigate('StationFinder');

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
});

test('protection lasts until the last private screen has closed', async () => {
  const app = await renderApp();
  await pressButton('Support & GBV');
  await pressButton('More numbers');

  await pressButton('Back');
  expect(getProtectionChanges(app)).toEqual([true]);
  await pressButton('Back');

  expect(getProtectionChanges(app)).toEqual([true, false]);
});
