import { startMemoryServer } from '@qapha/dev/memory-server';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import {
  createFakeDevice,
  pressButton,
  readDeviceStorage,
  renderApp,
  setAppState,
  setOnline,
} from '../support';
import { waitUntilPersisted } from '../support/publicCache';

let server;
let device;

beforeEach(async () => {
  server = await startMemoryServer();
  device = createFakeDevice();
});
afterEach(() => server.stop());

async function openProfile() {
  const app = await renderApp({ server, device });
  await app.navigate('Profile');
  await screen.findByText('Get notifications');
  return app;
}

function getServerProfile() {
  return [...server.state.profilesByToken.values()][0];
}

function waitForServerProfile(expectedFields) {
  return waitFor(() => expect(getServerProfile()).toMatchObject(expectedFields));
}

async function enableNotifications() {
  await pressButton('Get notifications', 'switch');
  await waitForServerProfile({ notificationsOn: true, pushToken: 'push-token' });
}

async function saveDetails(name, phone) {
  await pressButton(/^Edit/);
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
  fireEvent.changeText(screen.getByLabelText('Phone number'), phone);
  await pressButton('Save');
}

test('the server holds no profile until the user saves one', async () => {
  await waitUntilPersisted(await openProfile());
  expect(server.requests.filter(({ path }) => path === '/profile')).toEqual([]);
});

describe('details', () => {
  test('are sent with the phone number in E.164', async () => {
    await openProfile();
    await saveDetails(' Thandi ', '082 123 4567');
    await waitForServerProfile({ displayName: 'Thandi', phone: '+27821234567' });
  });

  test('are stored only in encrypted form', async () => {
    const app = await openProfile();
    await saveDetails('Thandi', '082 123 4567');
    await screen.findByText('Thandi');
    expect(JSON.stringify(await readDeviceStorage(device))).not.toMatch(/Thandi|821234567/);

    await (await app.relaunch()).navigate('Profile');
    expect(await screen.findByText('Thandi')).toBeOnTheScreen();
  });

  test('an incomplete number is refused, and the text is kept', async () => {
    await openProfile();
    await saveDetails('Thandi', '082 123');
    await screen.findByText('That does not look like a full phone number.');
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Thandi');
    expect(getServerProfile()).toBeUndefined();
  });
});

test('a change made offline is sent after a relaunch, when the network returns', async () => {
  await setOnline(false);
  const app = await openProfile();
  await pressButton(/^Home province/);
  await pressButton('Limpopo', 'radio');
  await screen.findByText('Saved on this phone');

  await app.relaunch();
  await setOnline(true);
  await waitForServerProfile({ province: 'LP' });
});

describe('notifications', () => {
  test('switching them on registers the token for every topic', async () => {
    await openProfile();
    await enableNotifications();
    const topics = ['protest', 'event', 'mission', 'wanted', 'general'];
    expect(getServerProfile()).toMatchObject({ topics, pushPlatform: 'ios' });
    const { registrations, subscriptions } = device.adapters.pushGateway;
    expect(registrations).toEqual([{ value: 'push-token', platform: 'ios' }]);
    expect(subscriptions.at(-1)).toEqual({ topics });
  });

  test('a topic can be switched off', async () => {
    await openProfile();
    await enableNotifications();
    await pressButton('Wanted persons', 'switch');
    await waitForServerProfile({ topics: ['protest', 'event', 'mission', 'general'] });
  });

  test('switching them off removes the token from the server', async () => {
    await openProfile();
    await enableNotifications();
    await pressButton('Get notifications', 'switch');
    await waitForServerProfile({ notificationsOn: false });
    expect(getServerProfile()).not.toHaveProperty('pushToken');
  });

  test('a refused permission leaves them off and links to Settings', async () => {
    device.permissions.push = 'denied';
    await openProfile();
    await pressButton('Get notifications', 'switch');
    await pressButton('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('switch', { name: 'Get notifications' })).not.toBeChecked();
    expect(getServerProfile()).toBeUndefined();
  });

  test('a permission revoked in Settings switches them off', async () => {
    await openProfile();
    await enableNotifications();
    await setAppState('background');
    device.permissions.push = 'denied';
    await setAppState('active');
    await waitForServerProfile({ notificationsOn: false });
    expect(await screen.findByText('Notifications are not allowed')).toBeOnTheScreen();
  });

  test('a refreshed token reaches the server', async () => {
    await openProfile();
    await enableNotifications();
    await act(async () => device.adapters.pushGateway.rotateToken('new-token'));
    await waitForServerProfile({ pushToken: 'new-token' });
  });

  test('an unavailable token is explained, and requested again on Retry', async () => {
    jest.spyOn(device.adapters.pushGateway, 'getToken').mockRejectedValueOnce(new Error('offline'));
    await openProfile();
    await pressButton('Get notifications', 'switch');
    await screen.findByText('Notifications cannot reach this phone yet');
    await pressButton('Retry');
    await waitForServerProfile({ pushToken: 'push-token' });
  });
});
