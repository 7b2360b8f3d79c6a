import { waitFor } from '@testing-library/react-native';

import { PasscodeLock } from '@/services/passcode/PasscodeLock';
import { PrivateStorage } from '@/services/storage/PrivateStorage';

import { createFakeDevice } from '../support/fakeDevice';

const PASSCODE = '246810';

let device;
let lock;
let monotonicClock;

async function launchLock() {
  lock = new PasscodeLock(new PrivateStorage(device.adapters));
  await lock.loadPasscode();
}

function enterWrongPasscodes(attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => lock.unlockAccess('000000')));
}

beforeEach(async () => {
  monotonicClock = jest.spyOn(performance, 'now').mockReturnValue(0);
  device = createFakeDevice();
  await launchLock();
  await lock.setPasscode(PASSCODE);
  lock.lockAccess();
});

afterEach(() => monotonicClock.mockRestore());

it('accepts the passcode after four wrong attempts', async () => {
  await enterWrongPasscodes(4);

  expect(await lock.unlockAccess(PASSCODE)).toBe(true);
});

it('refuses the right passcode for 30 s after the fifth wrong attempt', async () => {
  await enterWrongPasscodes(5);

  monotonicClock.mockReturnValue(29_999);
  expect(await lock.unlockAccess(PASSCODE)).toBe(false);
  monotonicClock.mockReturnValue(30_000);
  expect(await lock.unlockAccess(PASSCODE)).toBe(true);
});

it('doubles the delay with each further wrong attempt', async () => {
  await enterWrongPasscodes(5);
  monotonicClock.mockReturnValue(30_000);

  await enterWrongPasscodes(1);

  expect(lock.store.getState().blockedUntil).toBe(90_000);
});

it('stays locked when the app goes to the background during an unlock', async () => {
  const unlocking = lock.unlockAccess(PASSCODE);

  lock.lockAccess();

  await unlocking;
  await waitFor(() => expect(lock.store.getState().status).toBe('locked'));
});

it('keeps the delay across a relaunch', async () => {
  await enterWrongPasscodes(5);

  await launchLock();

  expect(await lock.unlockAccess(PASSCODE)).toBe(false);
});
