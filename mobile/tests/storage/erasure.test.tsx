import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { pressButton, readDeviceStorage, renderApp, SAMPLE_PHOTO, setOnline } from '../support';
import { listRequests, listServerRecords, server } from '../submissions/support/memoryServer';
import { DESCRIPTION } from '../submissions/support/queueHarness';
import {
  addLibraryPhoto,
  enterText,
  fillTipOff,
  leaveAndReturn,
  openNewThread,
  openScreen,
  readDecryptedStorage,
  sendTipOff,
  submitTipOff,
  waitUntilStored,
} from '../submissions/support/screenActions';

/** Searches decrypted storage and the query cache for every part of a report. */
function expectNoTrace({ device, services }, record) {
  const identifiers = record
    ? [record.submission.id, record.submission.ref, `"${record.pin}`, record.ownerToken]
    : [];
  return waitFor(async () => {
    const queries = services.queryClient.getQueryCache().getAll();
    const text =
      (await readDecryptedStorage(device)) +
      JSON.stringify(queries.map(({ queryKey, state }) => [queryKey, state.data]));
    const traces = [DESCRIPTION, SAMPLE_PHOTO, 'drugs"', ...identifiers];
    expect(traces.filter((trace) => text.includes(trace))).toEqual([]);
    expect([...device.files.keys()]).toEqual([]);
  });
}

async function deleteMyData(app) {
  await app.navigate('Profile');
  await pressButton(/^Delete my data/);
  await pressButton('Delete everything');
  await waitFor(() => expect(app.getRouteNames()).toEqual(['Home']));
}

it('stores a sent report only in encrypted form', async () => {
  const { app, submission } = await openNewThread({ hasPhoto: true });

  const { asyncStorage, files } = await readDeviceStorage(app.device);
  const decryptedText = await readDecryptedStorage(app.device);
  for (const value of [DESCRIPTION, SAMPLE_PHOTO, submission.id, submission.ref]) {
    expect(decryptedText).toContain(value);
    expect(JSON.stringify({ asyncStorage, files })).not.toContain(value);
  }
});

it('keeps nothing of a form after Quick exit', async () => {
  const app = await openScreen('Support');
  const encryptText = jest.spyOn(app.device.adapters.encryption, 'encryptText');
  await app.navigate('TipOffForm');
  await fillTipOff();
  await addLibraryPhoto();
  await leaveAndReturn();

  await pressButton('Quick exit');

  await app.navigate('MySubmissions');
  await screen.findByText('Nothing on this phone');
  await expectNoTrace(app);
  expect(JSON.stringify(encryptText.mock.calls)).not.toContain(DESCRIPTION);
});

it('keeps nothing of a report once "Keep on this phone" is off, and still shows its PIN', async () => {
  const { app, record } = await sendTipOff({ hasPhoto: true });

  await pressButton('Keep on this phone', 'switch');

  await expectNoTrace(app, record);
  expect(screen.getByLabelText(/^Private PIN \d/)).toBeVisible();
});

it('restores the report when "Keep on this phone" is switched on again', async () => {
  await sendTipOff();
  await pressButton('Keep on this phone', 'switch');
  await screen.findByRole('button', { name: 'Done' });

  await pressButton('Keep on this phone', 'switch');
  await pressButton('Go to my submissions');
  await pressButton(/^Drugs/);

  expect(await screen.findByText(DESCRIPTION)).toBeVisible();
});

it('keeps nothing of a report after "Remove from this phone"', async () => {
  const { app, record } = await openNewThread({ hasPhoto: true });
  await setOnline(false);
  await addLibraryPhoto('Add a photo');
  await enterText('Add an update', `Queued: ${DESCRIPTION}`);
  await pressButton('Send update');
  await screen.findByText('Waiting to send');
  await pressButton('More options');
  await pressButton('Remove from this phone');
  // Typed last, so that its draft is still unsaved when the submission is removed.
  await enterText('Add an update', `Draft: ${DESCRIPTION}`);

  await pressButton('Remove');

  await screen.findByText('Nothing on this phone');
  await expectNoTrace(await app.relaunch(), record);
  await expectNoTrace(app, record);
});

it('keeps no token or PIN after a reinstall that leaves the keychain intact', async () => {
  const { app, record } = await openNewThread();
  screen.unmount();
  await AsyncStorage.clear();
  app.device.files.clear();

  await expectNoTrace(await renderApp({ server, device: app.device }), record);
});

describe('Delete my data', () => {
  it('keeps nothing of a report, and starts a new identity', async () => {
    const { app, record } = await openNewThread({ hasPhoto: true });
    const earlierToken = await app.services.deviceSession.getListToken();

    await deleteMyData(app);

    await expectNoTrace(app, record);
    expect(await app.services.deviceSession.getListToken()).not.toBe(earlierToken);
  });

  it('clears the image cache, offline too', async () => {
    await setOnline(false);
    const app = await renderApp({ server });
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');

    await deleteMyData(app);

    expect(clearDiskCache).toHaveBeenCalled();
  });

  it('stops a report that is being sent', async () => {
    const app = await openScreen('TipOffForm');
    await fillTipOff();
    await addLibraryPhoto();
    const releaseResponse = server.delayNextResponse('POST /media');
    await pressButton('Send anonymously');
    await waitFor(() => expect(listRequests('POST /media').length).toBe(1));

    await deleteMyData(app);
    releaseResponse();
    await expectNoTrace(app);

    await app.navigate('TipOffForm');
    await fillTipOff();
    await submitTipOff();
    expect(listServerRecords()).toMatchObject([{ submission: { photoIds: [] } }]);
  });

  it('works offline and deletes the server profile after a later launch', async () => {
    const { app, record } = await openNewThread();
    server.state.profilesByToken.set(await app.services.deviceSession.getListToken(), {
      notificationsOn: false,
      topics: [],
    });
    await setOnline(false);

    await deleteMyData(app);
    await expectNoTrace(app, record);
    await app.relaunch();
    await setOnline(true);

    await waitFor(() => expect(server.state.profilesByToken.size).toBe(0));
  });
});

it('offers Retry when storage cannot be read, and loses nothing', async () => {
  const app = await openScreen('TipOffForm');
  await fillTipOff();
  await waitUntilStored(app.device, DESCRIPTION);
  const decryptText = jest
    .spyOn(app.device.adapters.encryption, 'decryptText')
    .mockRejectedValue(new Error('Keystore unavailable'));
  await (await app.relaunch()).navigate('TipOffForm');
  await screen.findByText('Your saved reports did not open');

  decryptText.mockRestore();
  await pressButton('Retry');

  expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue(DESCRIPTION);
});
