import { startMemoryServer } from '@qapha/dev/memory-server';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { pressButton, renderApp, setOnline } from '../support';
import { waitUntilPersisted } from '../support/publicCache';

let server;

beforeEach(async () => {
  server = await startMemoryServer();
  server.state.socialChannels = [
    { id: '1', platform: 'Facebook', handleUrl: 'https://www.example.org/police/', order: 1 },
  ];
});
afterEach(() => server.stop());

test('hands the channel’s address to the system', async () => {
  await (await renderApp({ server })).navigate('Social');
  await pressButton(/^Facebook, example.org/, 'link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.org/police/');
});

test('lists the channels offline without an earlier visit', async () => {
  const app = await renderApp({ server });
  await waitUntilPersisted(app);
  await setOnline(false);
  await app.navigate('Social');
  expect(await screen.findByText('Facebook')).toBeOnTheScreen();
  expect(screen.getByText(/Offline · last updated/)).toBeOnTheScreen();
});
