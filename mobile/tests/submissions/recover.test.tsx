import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressButton, setOnline } from '../support';
import { server } from './support/memoryServer';
import { deliverTipOff, DESCRIPTION, openSession } from './support/queueHarness';
import {
  addLibraryPhoto,
  enterText,
  leaveAndReturn,
  openNewThread,
  openScreen,
} from './support/screenActions';

async function submitRecovery(reference, pin) {
  await enterText('Reference', reference);
  await enterText('Private PIN', pin);
  await pressButton('Recover');
}

describe('after a reinstall', () => {
  let record;

  beforeEach(async () => {
    const session = await openSession();
    record = server.state.submissions.get(await deliverTipOff(session));
    record.submission.ref = 'TP7K2M9Q';
    record.pin = '012345';
    await session.closeSession();
    await AsyncStorage.clear();
    await openScreen('Recover');
  });

  it('the ref and PIN bring the submission back, however they are spaced', async () => {
    await submitRecovery(' tp7k-2m9q ', '012 345');

    expect(await screen.findByText(DESCRIPTION)).toBeVisible();
  });

  it('an update with a photo reaches the recovered submission', async () => {
    await submitRecovery('TP7K2M9Q', '012345');
    await addLibraryPhoto('Add a photo');
    await enterText('Add an update', 'This is the bakkie.');

    await pressButton('Send update');

    await screen.findByText(/· Sent$/);
    const [{ photoId }] = record.submission.messages;
    expect(server.state.photos.get(photoId).uploaderToken).toBe(record.ownerToken);
  });

  it('a wrong PIN is refused and the typed text is kept', async () => {
    await submitRecovery('TP7K2M9Q', '999999');

    expect(await screen.findByText(/^That reference and PIN do not match/)).toBeVisible();
    expect(screen.getByLabelText('Reference')).toHaveDisplayValue('TP7K2M9Q');
  });

  it('a locked ref says how long to wait', async () => {
    server.state.wrongPinCountsByRef.set('TP7K2M9Q', 5);

    await submitRecovery('TP7K2M9Q', '012345');

    expect(await screen.findByText(/Try again in 60 minutes/)).toBeVisible();
  });

  it('an offline attempt says that there is no connection', async () => {
    await setOnline(false);

    await submitRecovery('TP7K2M9Q', '012345');

    expect(await screen.findByText(/^We could not connect/)).toBeVisible();
  });
});

it('says when a submission was recovered elsewhere, and recovers it under a fresh token', async () => {
  const { app, record } = await openNewThread();
  const earlierTokens = [...server.state.tokens];
  record.ownerToken = 'token-of-another-phone';
  await leaveAndReturn();
  expect(await screen.findByText('No longer linked to this phone')).toBeVisible();

  await pressButton('Recover it here');
  await enterText('Private PIN', record.pin);
  await pressButton('Recover');

  expect(await screen.findByLabelText('Add an update')).toBeVisible();
  expect(earlierTokens).not.toContain(record.ownerToken);
  expect(app.getRouteNames()).toEqual(['Home', 'MySubmissions', 'SubmissionDetail']);
});
