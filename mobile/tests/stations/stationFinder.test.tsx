import { startMemoryServer } from '@qapha/dev/memory-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import {
  createFakeDevice,
  JOHANNESBURG,
  pressButton,
  pressHardwareBack,
  readDeviceStorage,
  renderApp,
  setAppState,
  setOnline,
} from '../support';
import { advanceClock } from '../support/clock';
import { readPersistedCache, waitUntilPersisted } from '../support/publicCache';
import { createStation } from '../support/publicRecords';

const ALPHABETICAL_NAMES = ['Arcadia', 'Berea', 'Marshalltown', 'Môreglans'];
const NAMES_BY_DISTANCE = ['Marshalltown', 'Berea', 'Arcadia', 'Môreglans'];

let server;
let device;

beforeEach(async () => {
  device = createFakeDevice();
  device.permissions.location = 'granted';
  server = await startMemoryServer();
  server.state.stations = [
    createStation({ name: 'Arcadia', lat: -25.745, lng: 28.217, hasVictimSupport: true }),
    createStation({ name: 'Berea', lat: -26.185, lng: 28.054, kind: 'victimSupport' }),
    createStation({ name: 'Marshalltown', lat: -26.2085, lng: 28.041 }),
    createStation({ name: 'Môreglans', lat: -28.438, lng: 21.227, address: 'Upington' }),
  ];
});
afterEach(() => server.stop());

async function openFinder() {
  const app = await renderApp({ server, device });
  await app.navigate('StationFinder');
  return app;
}

function getRowNames() {
  return screen
    .queryAllByTestId('station-row')
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function waitForRows(expectedNames) {
  return waitFor(() => expect(getRowNames()).toEqual(expectedNames));
}

function typeSearch(text) {
  fireEvent.changeText(screen.getByLabelText('Search by name or town'), text);
}

describe('location', () => {
  test('sorts by distance and shows it', async () => {
    await openFinder();
    await waitForRows(NAMES_BY_DISTANCE);
    expect(screen.getByText('0.8 km')).toBeOnTheScreen();
  });

  test('gives the reason before it asks for permission', async () => {
    device.permissions.location = 'undetermined';
    await openFinder();
    await screen.findByText(/Your location stays on this phone/);
    expect(device.adapters.location.requestPermission).not.toHaveBeenCalled();

    await pressButton('Use my location');
    await waitForRows(NAMES_BY_DISTANCE);
  });

  test('is alphabetical and links to Settings when permission is denied', async () => {
    device.permissions.location = 'denied';
    await openFinder();
    await waitForRows(ALPHABETICAL_NAMES);
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('sorts by distance on return from Settings', async () => {
    device.permissions.location = 'denied';
    await openFinder();
    await waitForRows(ALPHABETICAL_NAMES);

    await setAppState('background');
    device.permissions.location = 'granted';
    await setAppState('active');
    await waitForRows(NAMES_BY_DISTANCE);
  });

  test.each([
    ['servicesDisabled', 'Location is switched off'],
    ['unavailable', 'We could not find where you are'],
  ])('explains the result %s and tries again', async (status, expectedTitle) => {
    device.adapters.location.getCurrentPosition.mockResolvedValueOnce({ status });
    await openFinder();
    await screen.findByText(expectedTitle);
    await pressButton('Try again');
    await waitForRows(NAMES_BY_DISTANCE);
  });

  test('lists the stations while a fix is slow', async () => {
    device.adapters.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
    await openFinder();
    await waitForRows(ALPHABETICAL_NAMES);
    expect(screen.getByText('Finding where you are')).toBeOnTheScreen();
  });

  test('uses the last known position while a fix is slow', async () => {
    device.adapters.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
    device.adapters.location.getLastKnownPosition.mockResolvedValue(JOHANNESBURG);
    await openFinder();
    await waitForRows(NAMES_BY_DISTANCE);
  });

  test('neither sends nor stores the position', async () => {
    const app = await openFinder();
    typeSearch('berea');
    await waitForRows(['Berea']);
    await waitUntilPersisted(app);

    const requests = server.requests.map(({ url, headers, body }) => ({ url, headers, body }));
    const traces = JSON.stringify([requests, await readDeviceStorage(device)]);
    expect(traces).not.toMatch(/-26\.204|28\.0473/);
  });
});

describe('map and list', () => {
  test('a filter applies to both', async () => {
    await openFinder();
    await pressButton('Victim support', 'radio');
    await waitForRows(['Berea', 'Arcadia']);
    const { markers } = screen.getByTestId('map').props;
    expect(markers.map(({ label }) => label)).toEqual(['Berea', 'Arcadia']);
  });

  test('a marker selects its row', async () => {
    await openFinder();
    await screen.findByLabelText('Call Marshalltown');
    fireEvent(screen.getByTestId('map'), 'markerPress', server.state.stations[0].id);
    await screen.findByLabelText('Call Arcadia');
    expect(screen.queryByLabelText('Call Marshalltown')).toBeNull();
  });

  test('only the rows in view and their markers are mounted', async () => {
    device.permissions.location = 'denied';
    server.state.stations = Array.from({ length: 1150 }, (_, index) =>
      createStation({ name: `Station ${index}` }),
    );
    await openFinder();
    await screen.findByText('Station 0');
    expect(getRowNames().length).toBeLessThanOrEqual(20);
    expect(screen.getByTestId('map').props.markers).toHaveLength(20);
  });

  test('Back collapses the expanded sheet before it leaves the screen', async () => {
    const app = await openFinder();
    await pressButton('Nearest to you');
    await pressHardwareBack();
    expect(screen.getByRole('button', { name: 'Nearest to you' })).toBeCollapsed();
    await pressHardwareBack();
    expect(app.getRouteNames()).toEqual(['Home']);
  });
});

describe('search', () => {
  test('asks the API once, after the typing stops', async () => {
    await openFinder();
    await waitForRows(NAMES_BY_DISTANCE);
    server.state.stations.push(createStation({ name: 'Newtown' }));

    await act(async () => ['n', 'ne', 'new'].forEach(typeSearch));
    await waitForRows(['Newtown']);
    const searchUrls = server.requests.map(({ url }) => url).filter((url) => url.includes('q='));
    expect(searchUrls).toEqual(['/stations?q=new']);
  });

  test('uses the cached directory when offline', async () => {
    await openFinder();
    await waitForRows(NAMES_BY_DISTANCE);
    await setOnline(false);
    typeSearch('MOREGLANS');
    await waitForRows(['Môreglans']);
  });

  test('leaves no trace in the persisted cache', async () => {
    const app = await openFinder();
    typeSearch('shelterville');
    await screen.findByText('No stations found');
    await waitUntilPersisted(app);
    expect(await readPersistedCache(app)).not.toContain('shelterville');
  });
});

describe('without a connection', () => {
  test('a directory that was synced a year ago is listed with its date', async () => {
    const firstLaunch = await renderApp({ server, device });
    await waitUntilPersisted(firstLaunch);
    await setOnline(false);
    advanceClock(365 * 86_400_000);

    const app = await firstLaunch.relaunch();
    await app.navigate('StationFinder');
    await waitForRows(NAMES_BY_DISTANCE);
    expect(screen.getByText(/Offline · last updated \d+ \w{3}/)).toBeOnTheScreen();
  });

  test('a first launch loads the directory when the network returns', async () => {
    await setOnline(false);
    await openFinder();
    await screen.findByText('You are offline');
    await setOnline(true);
    await waitForRows(NAMES_BY_DISTANCE);
  });
});
