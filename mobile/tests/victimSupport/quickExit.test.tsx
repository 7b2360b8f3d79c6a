import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useReducedMotion } from 'react-native-reanimated';

import { pressButton, pressHardwareBack, renderApp, setAppState } from '../support';
import { advanceClock } from '../support/clock';
import { createStation } from '../support/publicRecords';

async function openSupport() {
  const app = await renderApp();
  await pressButton('Support & GBV');
  return app;
}

async function openReportForm() {
  const app = await openSupport();
  await pressButton(/Report a matter/);
  await pressButton('Violence at home');
  await screen.findByRole('button', { name: 'Type of crime, Family violence' });
  return app;
}

afterEach(() => useReducedMotion.mockReturnValue(true));

test('Quick exit leaves only Home in the history', async () => {
  const app = await openReportForm();

  await pressButton('Quick exit');

  expect(app.getRouteNames()).toEqual(['Home']);
  expect(await pressHardwareBack()).toBe(false);
});

test('after Quick exit, Home reveals no report until the user has left it', async () => {
  await openReportForm();
  fireEvent.changeText(screen.getByLabelText('What happened?'), 'He locked the door last night.');
  await pressButton('Send anonymously');
  await screen.findByText('Waiting to send');

  await pressButton('Quick exit');
  await pressButton('My submissions, Follow up or recover a report');
  await pressButton('Back');

  expect(screen.getByLabelText('My submissions, 1 on this phone, Waiting to send')).toBeVisible();
});

test('Quick exit gives haptic feedback', async () => {
  await openSupport();

  await pressButton('Quick exit');

  expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
});

test('with animations enabled, Support is unmounted in the same update as the tap', async () => {
  useReducedMotion.mockReturnValue(false);
  await openSupport();

  act(() => fireEvent.press(screen.getByRole('button', { name: 'Quick exit' })));

  expect(screen.queryByText('You are not alone.', { includeHiddenElements: true })).toBeNull();
});

test.each([
  'Helplines',
  'StationFinder',
  'TipOffForm',
  'LocationPicker',
  'Camera',
  'MySubmissions',
  'Recover',
])('%s has Quick exit when opened from Support', async (routeName) => {
  const app = await openSupport();
  await app.navigate(routeName, {});

  await pressButton('Quick exit');

  expect(app.getRouteNames()).toEqual(['Home']);
});

test('a station opened from Support has Quick exit', async () => {
  const app = await openSupport();

  await app.navigate('StationDetail', { station: createStation() });

  expect(screen.getByRole('button', { name: 'Quick exit' })).toBeOnTheScreen();
});

test('a sheet that covers the header has its own Quick exit', async () => {
  const app = await openReportForm();
  await pressButton(/Type of crime/);

  const sheet = within(screen.getByTestId('overlay'));
  await act(async () => fireEvent.press(sheet.getByRole('button', { name: 'Quick exit' })));

  expect(app.getRouteNames()).toEqual(['Home']);
  expect(screen.queryByTestId('overlay')).toBeNull();
});

test('a form opened from Home has no Quick exit', async () => {
  await renderApp();

  await pressButton('Send a tip-off');

  expect(await screen.findByRole('button', { name: 'Type of crime' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Quick exit' })).toBeNull();
});

describe('after a time in the background', () => {
  async function returnAfterMinutes(minuteCount) {
    await setAppState('background');
    advanceClock(minuteCount * 60_000);
    await setAppState('active');
  }

  test.each([
    [5, ['Home', 'Support', 'TipOffForm']],
    [10, ['Home']],
  ])('of %i minutes, the support flow leaves the history %j', async (minuteCount, expected) => {
    const app = await openReportForm();

    await returnAfterMinutes(minuteCount);

    expect(app.getRouteNames()).toEqual(expected);
  });

  test('a screen outside the support flow stays open', async () => {
    const app = await renderApp();
    await app.navigate('Privacy');

    await returnAfterMinutes(10);

    expect(app.getRouteNames()).toEqual(['Home', 'Privacy']);
  });
});
