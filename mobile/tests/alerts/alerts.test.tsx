import { startMemoryServer } from '@qapha/dev/memory-server';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice, pressButton, renderApp, setAppState, setOnline } from '../support';
import { advanceClock } from '../support/clock';
import { readPersistedCache, waitUntilPersisted } from '../support/publicCache';
import { createAlert } from '../support/publicRecords';

const HOUR_MS = 3_600_000;

let server;

beforeEach(async () => {
  server = await startMemoryServer();
});
afterEach(() => server.stop());

function getTimestamp(hourOffset) {
  return new Date(Date.now() + hourOffset * HOUR_MS).toISOString();
}

describe('Home banner', () => {
  test('shows the latest entry of the alert module only', async () => {
    server.state.alerts = [
      createAlert({ title: 'Older alert', publishedAt: getTimestamp(-2) }),
      createAlert({ title: 'Latest alert', publishedAt: getTimestamp(-1) }),
      createAlert({ title: 'EHW page', module: 'ehw' }),
      createAlert({ title: 'GBV page', module: 'gbv' }),
    ];
    await waitUntilPersisted(await renderApp({ server }));
    expect(await screen.findByText('Latest alert')).toBeOnTheScreen();
    expect(screen.queryByText(/Older alert|EHW page|GBV page/)).toBeNull();
  });

  test('opens the alert with its text, image and location', async () => {
    server.state.alerts = [createAlert({ imageUrl: '/images/1', lat: -29.2, lng: 30 })];
    await renderApp({ server });
    await pressButton(/^Road closed, Protest action · Nationwide/);
    expect(await screen.findByText('Use another route.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Picture: Road closed')).toBeOnTheScreen();
    expect(screen.getByTestId('map').props.focusPoints).toEqual([{ lat: -29.2, lng: 30 }]);
  });
});

test('lists the alerts newest first, offline too', async () => {
  server.state.alerts = [
    createAlert({ title: 'Older alert', publishedAt: getTimestamp(-2) }),
    createAlert({ title: 'Newer alert' }),
  ];
  const firstLaunch = await renderApp({ server });
  await waitUntilPersisted(firstLaunch);
  await setOnline(false);

  await (await firstLaunch.relaunch()).navigate('Alerts');
  await screen.findByText(/Offline · last updated/);
  const titles = screen.getAllByText(/er alert$/).map((text) => text.props.children);
  expect(titles).toEqual(['Newer alert', 'Older alert']);
});

test('an alert that expires offline leaves the screen and the cache', async () => {
  server.state.alerts = [createAlert({ expiresAt: getTimestamp(1) })];
  const app = await renderApp({ server });
  await waitUntilPersisted(app);
  expect(await readPersistedCache(app)).toContain('Road closed');
  await setOnline(false);

  await setAppState('background');
  advanceClock(2 * HOUR_MS);
  await setAppState('active');
  await waitUntilPersisted(app);

  expect(screen.queryByText('Road closed')).toBeNull();
  expect(await readPersistedCache(app)).not.toContain('Road closed');
});

describe('EHW', () => {
  async function openEhwPage(hasTipOffForm) {
    server.state.alerts = [createAlert({ title: 'Wellness day', module: 'ehw', hasTipOffForm })];
    const app = await renderApp({ server });
    await app.navigate('Ehw');
    await pressButton(/^Wellness day/);
    return app;
  }

  test('a page opens its linked tip-off form', async () => {
    const app = await openEhwPage(true);
    await pressButton('Send a tip-off');
    expect(app.getRouteNames()).toEqual(['Home', 'Ehw', 'AlertReader', 'TipOffForm']);
  });

  test('a page without a linked form offers none', async () => {
    await openEhwPage(false);
    await screen.findByText('Use another route.');
    expect(screen.queryByText('Send a tip-off')).toBeNull();
  });
});

describe('notifications', () => {
  async function notifyRunningApp(action) {
    const app = await renderApp({ server });
    await waitUntilPersisted(app);
    const alert = createAlert();
    server.state.alerts.push(alert);
    const { pushGateway } = app.device.adapters;
    await act(async () => pushGateway.fireNotification({ alertId: alert.id, action }));
    return app;
  }

  function launchByTap(alertId) {
    const device = createFakeDevice();
    device.adapters.pushGateway.fireNotification({ alertId, action: 'opened' });
    return renderApp({ server, device });
  }

  test('an arrival updates the banner without navigating', async () => {
    const app = await notifyRunningApp('received');
    await screen.findByText('Road closed');
    expect(app.getRouteNames()).toEqual(['Home']);
  });

  test('a tap opens the alert', async () => {
    await notifyRunningApp('opened');
    expect(await screen.findByText('Use another route.')).toBeOnTheScreen();
  });

  test('a tap that launches the app opens the alert above Home', async () => {
    server.state.alerts = [createAlert()];
    const app = await launchByTap(server.state.alerts[0].id);
    await screen.findByText('Use another route.');
    expect(app.getRouteNames()).toEqual(['Home', 'AlertReader']);
  });

  test('a tap on a withdrawn alert says so and leads to the list', async () => {
    const app = await launchByTap(createAlert().id);
    await pressButton('See current alerts');
    await waitFor(() => expect(app.getRouteNames()).toEqual(['Home', 'Alerts']));
  });
});
