import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, readDeviceStorage, renderApp, setAppState } from '../../support';
import { listServerRecords, server } from './memoryServer';
import { DESCRIPTION } from './queueHarness';

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function selectOption(fieldLabel, optionLabel) {
  await pressButton(fieldLabel);
  await pressButton(optionLabel, 'radio');
}

export async function pickDate(buttonName, date) {
  await pressButton(buttonName);
  await act(async () => fireEvent(screen.getByTestId('date-picker'), 'confirm', date));
}

export async function addLibraryPhoto(buttonName = /^Photos/) {
  await pressButton(buttonName);
  await pressButton(/^Choose from my photos/);
  await waitFor(() => expect(screen.queryAllByText('Choose from my photos').length).toBe(0));
}

export async function openScreen(routeName, params) {
  const app = await renderApp({ server });
  await app.navigate(routeName, params);
  return app;
}

export async function fillTipOff() {
  await selectOption(/^Type of crime/, 'Drugs');
  await enterText('What happened?', DESCRIPTION);
}

/** Sends the open tip-off form, waits for the receipt and returns the server's record. */
export async function submitTipOff(buttonName = 'Send anonymously') {
  await pressButton(buttonName);
  await screen.findByLabelText(/^Private PIN \d/);
  return listServerRecords().at(-1);
}

/** Launches the app and leaves it on the receipt of a new tip-off. */
export async function sendTipOff({ hasPhoto } = {}) {
  const app = await openScreen('TipOffForm');
  await fillTipOff();
  if (hasPhoto) await addLibraryPhoto();
  const record = await submitTipOff();
  return { app, record, submission: record.submission };
}

/** Launches the app and leaves it on the detail of a new tip-off. */
export async function openNewThread(options) {
  const result = await sendTipOff(options);
  await pressButton('Go to my submissions');
  await pressButton(new RegExp(result.submission.ref));
  await screen.findByText(DESCRIPTION);
  await waitFor(() => expect(result.app.services.queryClient.isFetching()).toBe(0));
  return result;
}

export async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

/** Returns all of the phone's storage as text, with every private value decrypted. */
export async function readDecryptedStorage(device) {
  const { asyncStorage, keychain, files } = await readDeviceStorage(device);
  const plaintexts = await Promise.all(
    Object.entries({ ...asyncStorage, ...files })
      .filter(([name]) => name.startsWith('private.'))
      .map(([, value]) => device.adapters.encryption.decryptText(value, keychain.encryptionKey)),
  );
  return JSON.stringify({ asyncStorage, keychain, files }) + plaintexts.join();
}

export function waitUntilStored(device, text) {
  return waitFor(async () => expect(await readDecryptedStorage(device)).toContain(text));
}
