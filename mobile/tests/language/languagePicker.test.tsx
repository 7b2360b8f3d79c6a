import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { createFakeDevice, pressButton, renderApp, setOnline } from '../support';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function setDeviceLanguages(languageCodes) {
  useLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

async function openPicker() {
  const app = await renderApp();
  await app.navigate('Language');
  return app;
}

beforeEach(() => {
  setDeviceLanguages(['en']);
  return setOnline(false);
});

test.each([
  [['zu', 'en'], 'Iziteshi'],
  [['nso', 'af', 'en'], 'Stasies'],
  [['nso'], 'Stations'],
])('the device languages %j show the tile as %s', async (languageCodes, expectedLabel) => {
  setDeviceLanguages(languageCodes);

  await renderApp();

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('the drawer opens the picker, which says that the translations are unreviewed', async () => {
  await renderApp();

  await pressButton('Open menu');
  await pressButton('Language');

  expect(screen.getByText(/model-translated.+not yet reviewed by a speaker/)).toBeOnTheScreen();
});

test('a choice translates the picker and the screen that is mounted below it', async () => {
  await openPicker();

  await pressButton('isiXhosa', 'radio');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('isiXhosa');
  expect(screen.getByRole('heading', { name: 'Ulwimi' })).toBeOnTheScreen();
  expect(screen.getByText('Izikhululo', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a choice overrides the device language after a relaunch', async () => {
  setDeviceLanguages(['zu']);
  const app = await openPicker();

  await pressButton('Afrikaans', 'radio');
  await app.relaunch();

  expect(screen.getByRole('button', { name: 'Stasies' })).toBeOnTheScreen();
});

test('choosing the device language discards the stored choice', async () => {
  const app = await openPicker();
  await pressButton('Afrikaans', 'radio');

  await pressButton('My foon se taal, English', 'radio');
  setDeviceLanguages(['zu']);
  await app.relaunch();

  expect(screen.getByRole('button', { name: 'Iziteshi' })).toBeOnTheScreen();
});

test('an unsupported stored language falls back to the device language', async () => {
  setDeviceLanguages(['zu']);
  await AsyncStorage.setItem('language', 'fr');

  await renderApp();

  expect(screen.getByRole('button', { name: 'Iziteshi' })).toBeOnTheScreen();
});

test('a failed read falls back to the device language', async () => {
  setDeviceLanguages(['zu']);
  await AsyncStorage.setItem('language', 'af');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Read failed'));

  await renderApp();

  expect(screen.getByRole('button', { name: 'Iziteshi' })).toBeOnTheScreen();
});

test('a failed write is reported in the chosen language', async () => {
  await openPicker();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

  await pressButton('Afrikaans', 'radio');

  expect(await screen.findByText(/^Hierdie foon kon dit nie stoor nie/)).toBeOnTheScreen();
});

test('a choice renames the notification channels', async () => {
  const device = createFakeDevice();
  const createChannels = jest.spyOn(device.adapters.pushGateway, 'createChannels');
  const app = await renderApp({ device });
  await app.navigate('Profile');
  await pressButton('Get notifications', 'switch');
  await screen.findByRole('switch', { name: 'Get notifications', checked: true });

  await app.navigate('Language');
  await pressButton('isiZulu', 'radio');

  await waitFor(() =>
    expect(createChannels).toHaveBeenLastCalledWith(
      expect.objectContaining({ protest: 'Imibhikisho' }),
    ),
  );
});
