import { waitFor } from '@testing-library/react-native';

import { listRequests, server } from '../submissions/support/memoryServer';
import {
  fillTipOff,
  openScreen,
  submitTipOff,
  waitUntilStored,
} from '../submissions/support/screenActions';
import { pressButton } from '../support';
import { advanceClock } from '../support/clock';
import { waitUntilPersisted } from '../support/publicCache';

const EIGHT_DAYS_MS = 8 * 86_400_000;

let app;
let profileToken;
let initialProfileTokenRoutes;

beforeEach(async () => {
  app = await openScreen('Profile');
  await waitUntilPersisted(app);
  await pressButton('Get notifications', 'switch');
  await waitUntilStored(app.device, '"pushToken"');
  await waitUntilStored(app.device, '"syncStatus":"synced"');
  [profileToken] = server.state.profilesByToken.keys();
  initialProfileTokenRoutes = listProfileTokenRoutes();
  server.requests.length = 0;
});

function listProfileTokenRoutes() {
  return server.requests
    .filter(({ headers }) => headers.authorization === `Bearer ${profileToken}`)
    .map(({ method, path }) => `${method} ${path}`);
}

test('a new profile gets a token that no public list has carried', () => {
  expect(new Set(initialProfileTokenRoutes)).toEqual(new Set(['PUT /profile']));
});

test('a phone without a tip-off sends the profile’s token only to renew its push token', async () => {
  advanceClock(EIGHT_DAYS_MS);

  await waitUntilPersisted(await app.relaunch());

  await waitFor(() => expect(listProfileTokenRoutes()).toEqual(['PUT /profile']));
});

test('a phone that holds a tip-off launches without sending the profile’s token', async () => {
  await app.navigate('TipOffForm');
  await fillTipOff();
  await submitTipOff();
  advanceClock(EIGHT_DAYS_MS);

  const relaunchedApp = await app.relaunch();
  await pressButton(/^My submissions, 1 on this phone/);
  await waitUntilPersisted(relaunchedApp);

  expect(listRequests('GET /stations').length).toBeGreaterThan(0);
  expect(listProfileTokenRoutes()).toEqual([]);
});
