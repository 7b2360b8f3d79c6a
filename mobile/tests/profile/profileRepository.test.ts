import { startMemoryServer } from '@qapha/dev/memory-server';
import { waitFor } from '@testing-library/react-native';

import { createAppServices } from '@/services/appServices';
import { ProfileRepository } from '@/services/profile/ProfileRepository';
import { PrivateStorage } from '@/services/storage/PrivateStorage';

import { setOnline } from '../support/deviceEvents';
import { createFakeDevice } from '../support/fakeDevice';
import { advanceClock } from '../support/clock';

let server;
let device;
let services;
let repository;

async function launchRepository() {
  services = createAppServices(device.adapters, server.url);
  repository = new ProfileRepository(services, new PrivateStorage(device.adapters));
  await repository.loadProfile();
}

beforeEach(async () => {
  server = await startMemoryServer();
  device = createFakeDevice();
  await launchRepository();
});
afterEach(() => server.stop());

function getServerProfiles() {
  return [...server.state.profilesByToken.values()];
}

async function saveProfile(changes) {
  await repository.updateProfile(() => changes);
  await repository.syncWithServer();
}

/** Returns once the server has stored the change but not answered, with the function that answers. */
async function startUpload(changes) {
  const releaseResponse = server.delayNextResponse('PUT /profile');
  await repository.updateProfile(() => changes);
  await waitFor(() => expect(getServerProfiles()).toHaveLength(1));
  return releaseResponse;
}

test('a change made during an upload is uploaded too', async () => {
  const releaseResponse = await startUpload({ province: 'GP' });
  await repository.updateProfile(() => ({ province: 'WC' }));
  releaseResponse();
  await repository.syncWithServer();
  expect(getServerProfiles()).toMatchObject([{ province: 'WC' }]);
});

test('a number that the server refuses does not hold back the settings', async () => {
  server.refuseNextRequest('PUT /profile', 422, 'validationFailed', { phone: 'invalid' });
  await saveProfile({ phone: '+27101234567', topics: [] });
  expect(getServerProfiles()).toMatchObject([{ topics: [] }]);
  expect(repository.store.getState().syncStatus).toBe('detailsRejected');
});

test('a change that cannot be stored is neither shown nor sent', async () => {
  jest.spyOn(device.adapters.encryption, 'encryptText').mockRejectedValueOnce(new Error('failed'));
  await expect(saveProfile({ province: 'GP' })).rejects.toThrow('failed');
  await repository.syncWithServer();
  expect(repository.store.getState().profile.province).toBeUndefined();
  expect(getServerProfiles()).toEqual([]);
});

test.each([
  [6, []],
  [8, ['push-token']],
])(
  'after %d days, a server that lost the push token holds %j',
  async (dayCount, expectedTokens) => {
    await saveProfile({ notificationsOn: true, pushToken: 'push-token', pushPlatform: 'ios' });
    server.state.profilesByToken.clear();
    advanceClock(dayCount * 86_400_000);
    await launchRepository();
    await repository.syncWithServer({ canRenew: true });
    expect(getServerProfiles().map(({ pushToken }) => pushToken)).toEqual(expectedTokens);
  },
);

describe('erasure', () => {
  test('offline, it finishes after a relaunch with the old token, which is then dropped', async () => {
    await saveProfile({ displayName: 'Thandi' });
    const [token] = server.state.profilesByToken.keys();
    await setOnline(false);
    await repository.eraseProfile();
    await repository.syncWithServer();
    await services.deviceSession.clearToken();
    expect(getServerProfiles()).toHaveLength(1);

    await setOnline(true);
    await launchRepository();
    await repository.syncWithServer();
    expect(getServerProfiles()).toEqual([]);
    expect([...device.keychain.values()].join()).not.toContain(token);
  });

  test('an upload in flight restores the profile neither on the server nor on the phone', async () => {
    const releaseResponse = await startUpload({ displayName: 'Thandi' });
    await repository.eraseProfile();
    releaseResponse();
    await repository.syncWithServer();

    await launchRepository();
    expect(getServerProfiles()).toEqual([]);
    expect(repository.store.getState().profile.displayName).toBeUndefined();
  });

  test('an upload that is waiting for sign-in is abandoned', async () => {
    const releaseSignIn = server.delayNextResponse('POST /auth/anonymous');
    await repository.updateProfile(() => ({ displayName: 'Thandi' }));
    await waitFor(() => expect(server.state.tokens.size).toBe(1));
    await repository.eraseProfile();
    releaseSignIn();
    await repository.syncWithServer();
    expect(getServerProfiles()).toEqual([]);
  });
});
