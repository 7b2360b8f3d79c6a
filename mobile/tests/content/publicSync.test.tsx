import { startMemoryServer } from '@qapha/dev/memory-server';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support';
import { readPersistedCache, waitUntilPersisted } from '../support/publicCache';
import { createAlert, createStation } from '../support/publicRecords';

let server;

beforeEach(async () => {
  server = await startMemoryServer();
  server.state.stations = [createStation({ name: 'Berea', hasVictimSupport: true })];
  server.state.alerts = [createAlert({ title: 'Shelters nearby', module: 'gbv' })];
});
afterEach(() => server.stop());

async function launchAndSync() {
  const app = await renderApp({ server });
  await waitUntilPersisted(app);
  return app;
}

test('a repeat sync is four requests, each answered with 304', async () => {
  const app = await launchAndSync();
  server.requests.length = 0;
  await app.relaunch();
  await waitFor(() =>
    expect(server.requests.map(({ url, res }) => `${res.statusCode} ${url}`).sort()).toEqual([
      '304 /alerts?module=alert',
      '304 /alerts?module=gbv',
      '304 /people/active-ids',
      '304 /stations',
    ]),
  );
});

test('every page of GBV content is stored without a visit to Support', async () => {
  server.state.alerts = Array.from({ length: 21 }, () => createAlert({ module: 'gbv' }));
  const cache = await readPersistedCache(await launchAndSync());
  expect(server.state.alerts.filter(({ id }) => !cache.includes(id))).toEqual([]);
});

test('Support and the screens opened from it leave the persisted cache unchanged', async () => {
  const app = await launchAndSync();
  const expectedCache = await readPersistedCache(app);

  await app.navigate('Support');
  await screen.findByText('Shelters nearby');
  await app.navigate('StationFinder', { filter: 'victimSupport' });
  fireEvent.changeText(screen.getByLabelText('Search by name or town'), 'berea');
  await screen.findByText('1 match');
  await pressButton(/^Berea/);
  await pressButton('Quick exit');

  await waitUntilPersisted(app);
  expect(await readPersistedCache(app)).toBe(expectedCache);
});

test('the lists are fetched again after the cache is cleared', async () => {
  const app = await launchAndSync();
  await app.services.clearPublicCache();
  await waitUntilPersisted(app);
  expect(await readPersistedCache(app)).toContain('Berea');
});
