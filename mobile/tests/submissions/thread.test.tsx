import { addStaffReply, setStatus } from '@qapha/dev/memory-server';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, setOnline } from '../support';
import { DESCRIPTION } from './support/queueHarness';
import {
  enterText,
  leaveAndReturn,
  openNewThread,
  openScreen,
  sendTipOff,
  submitTipOff,
  waitUntilStored,
} from './support/screenActions';

const REPLY = 'Did you see the number plate?';

describe('a row of My Submissions', () => {
  it('names an ordinary category but not the description', async () => {
    await sendTipOff();
    await pressButton('Go to my submissions');

    expect(await screen.findByText('Drugs')).toBeVisible();
    expect(screen.queryByText(DESCRIPTION)).toBeNull();
  });

  it.each([
    ['sexualOffence', 'Sexual offence'],
    ['familyViolence', 'Family violence'],
    ['childAbuse', 'Child abuse'],
  ])('does not name the category %s', async (category, label) => {
    await openScreen('TipOffForm', { category });
    await enterText('What happened?', DESCRIPTION);
    await submitTipOff();
    await pressButton('Go to my submissions');

    expect(await screen.findByRole('button', { name: /^Tip-off, TP/ })).toBeVisible();
    expect(screen.queryByText(label)).toBeNull();
  });
});

it('shows a badge on Home after a return to the foreground, until the reply is read', async () => {
  const { app, submission } = await sendTipOff();
  await pressButton('Go to my submissions');
  await screen.findByText('Received');
  await pressButton('Back');
  await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
  addStaffReply(submission, REPLY);

  await leaveAndReturn();
  await pressButton(/^My submissions.*1 new reply/);
  await pressButton(/^Drugs.*1 new reply/);
  await screen.findByText(REPLY);
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByLabelText('My submissions, 1 on this phone')).toBeVisible();
});

describe('the detail', () => {
  let app;
  let record;
  let submission;

  beforeEach(async () => {
    ({ app, record, submission } = await openNewThread());
  });

  async function relaunchIntoDetail() {
    app = await app.relaunch();
    await app.navigate('SubmissionDetail', { submissionId: submission.id });
  }

  it('shows a staff reply and the new status', async () => {
    addStaffReply(submission, REPLY);
    setStatus(submission, 'UnderReview');

    await leaveAndReturn();

    expect(await screen.findByText(REPLY)).toBeVisible();
    expect(screen.getByLabelText('Under review, Today')).toBeVisible();
    expect(screen.getByLabelText('Referred, Not yet')).toBeVisible();
  });

  it('says how many earlier updates the server omitted', async () => {
    submission.omittedUpdateCount = 12;

    await leaveAndReturn();

    expect(await screen.findByText(/^12 of your earlier updates are not shown/)).toBeVisible();
  });

  it('sends an update of 1,000 characters', async () => {
    await enterText('Add an update', 'a'.repeat(1000));
    await pressButton('Send update');

    await screen.findByText(/· Sent$/);
    expect(submission.messages).toMatchObject([{ body: 'a'.repeat(1000) }]);
    expect(screen.getByLabelText('Add an update')).toHaveDisplayValue('');
  });

  it('refuses an update of 1,001 characters and keeps its text', async () => {
    await enterText('Add an update', 'a'.repeat(1001));
    await pressButton('Send update');

    expect(await screen.findByText('Use at most 1,000 characters.')).toBeVisible();
    expect(screen.getByLabelText('Add an update')).toHaveDisplayValue('a'.repeat(1001));
  });

  it('queues an update while offline', async () => {
    await setOnline(false);
    await enterText('Add an update', 'It ends in GP.');
    await pressButton('Send update');
    await screen.findByText('Waiting to send');

    await setOnline(true);

    await screen.findByText(/· Sent$/);
    expect(submission.messages).toHaveLength(1);
  });

  it('keeps a half-typed update across a relaunch', async () => {
    await enterText('Add an update', 'It ends in');
    await waitUntilStored(app.device, 'It ends in');

    await relaunchIntoDetail();

    expect(await screen.findByLabelText('Add an update')).toHaveDisplayValue('It ends in');
  });

  it('disables updates once Closed', async () => {
    setStatus(submission, 'Closed');

    await leaveAndReturn();

    expect(await screen.findByText('This is closed, so you cannot add updates.')).toBeVisible();
    expect(screen.queryByLabelText('Add an update')).toBeNull();
  });

  it('shows the cached thread with "last updated" after an offline launch', async () => {
    await setOnline(false);

    await relaunchIntoDetail();

    expect(await screen.findByText(DESCRIPTION)).toBeVisible();
    expect(screen.getByText(/^Offline · last updated/)).toBeVisible();
  });

  it('fetches the thread again when its cache file is damaged', async () => {
    app.device.files.set('private.threads', '');

    await relaunchIntoDetail();

    expect(await screen.findByText(DESCRIPTION)).toBeVisible();
  });

  it('keeps an update and says why when the submission was closed unnoticed', async () => {
    setStatus(submission, 'Closed');
    await enterText('Add an update', 'It ends in GP.');

    await pressButton('Send update');

    expect(await screen.findByText('This is closed, so you cannot add updates.')).toBeVisible();
    expect(screen.getByText('It ends in GP.')).toBeVisible();
  });

  it('shows the PIN only on request', async () => {
    expect(screen.queryByLabelText(/^Private PIN/)).toBeNull();

    await pressButton('More options');
    await pressButton('Show reference and PIN');

    expect(await screen.findByLabelText(`Private PIN ${[...record.pin].join(' ')}`)).toBeVisible();
  });
});
