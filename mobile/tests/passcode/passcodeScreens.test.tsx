import { screen, waitFor } from '@testing-library/react-native';

import { DESCRIPTION } from '../submissions/support/queueHarness';
import {
  enterText,
  leaveAndReturn,
  openNewThread,
  openScreen,
} from '../submissions/support/screenActions';
import { pressButton, SAMPLE_PHOTO, setAppState } from '../support';

const PASSCODE = '246810';

let app;
let submission;

async function enterPasscode(passcode) {
  for (const digit of passcode) await pressButton(digit);
}

describe('with a passcode', () => {
  beforeEach(async () => {
    ({ app, submission } = await openNewThread());
    await app.navigate('Passcode');
    await pressButton('Set a passcode');
    await enterPasscode(PASSCODE + PASSCODE);
    await screen.findByText('Passcode is on');
    await pressButton('Back');
  });

  it('the background unmounts a submission and its open sheet until the passcode is entered', async () => {
    await pressButton('More options');
    await pressButton('Show reference and PIN');

    await leaveAndReturn();

    expect(
      screen.queryByText(new RegExp(submission.ref), { includeHiddenElements: true }),
    ).toBeNull();
    await enterPasscode(PASSCODE);
    expect(await screen.findByText(DESCRIPTION)).toBeVisible();
  });

  it("a relaunch locks Home's card, the list, both forms and the setting", async () => {
    app = await app.relaunch();
    expect(await screen.findByLabelText('My submissions, Locked with your passcode')).toBeVisible();

    for (const routeName of ['MySubmissions', 'TipOffForm', 'ComplaintForm', 'Passcode']) {
      await app.navigate(routeName);
      expect(await screen.findByText('Enter your passcode')).toBeVisible();
      await pressButton('Back');
    }
  });

  it('a form without a draft keeps its text while locked', async () => {
    await app.navigate('Support');
    await app.navigate('TipOffForm');
    await enterText('What happened?', 'Half a sentence');

    await leaveAndReturn();
    await enterPasscode(PASSCODE);

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('Half a sentence');
  });

  it('a form keeps the photo from a picker that sent the app to the background', async () => {
    await app.navigate('TipOffForm');
    let resolveSelection;
    const selection = new Promise((resolve) => (resolveSelection = resolve));
    app.device.adapters.photoPicker.pickPhotos.mockReturnValue(selection);
    await pressButton(/^Photos/);
    await pressButton(/^Choose from my photos/);

    await leaveAndReturn();
    resolveSelection([SAMPLE_PHOTO]);
    await enterPasscode(PASSCODE);

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  });

  it('Quick exit locks the submissions', async () => {
    await app.navigate('Support');

    await pressButton('Quick exit');

    expect(screen.getByLabelText('My submissions, Locked with your passcode')).toBeVisible();
  });

  it('the app switcher does not show an unlocked Home', async () => {
    const { setProtected } = app.device.adapters.screenProtection;
    await pressButton('Back');
    await pressButton('Back');
    expect(app.getRouteNames()).toEqual(['Home']);

    await setAppState('background');
    expect(setProtected.mock.calls.flat()).toEqual([true]);
    await setAppState('active');

    expect(setProtected.mock.calls.flat()).toEqual([true, false]);
  });

  it('five wrong entries disable the keypad', async () => {
    await leaveAndReturn();

    await enterPasscode('111111'.repeat(5));

    expect(await screen.findByText(/^Try again in 0:/)).toBeVisible();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
  });

  it('a forgotten passcode is reset by erasing the local records', async () => {
    await leaveAndReturn();

    await pressButton('Forgot your passcode?');
    await pressButton('Delete everything');

    await waitFor(() => expect(app.getRouteNames()).toEqual(['Home']));
    await pressButton(/^My submissions/);
    expect(await screen.findByText('Nothing on this phone')).toBeVisible();
  });

  it('a reset that fails halfway does not reveal the locked screen', async () => {
    await app.navigate('Recover', { reference: submission.ref });
    await leaveAndReturn();
    jest.spyOn(app.services.deviceSession, 'clearToken').mockRejectedValue(new Error('failed'));

    await pressButton('Forgot your passcode?');
    await pressButton('Delete everything');

    await waitFor(() => expect(app.getRouteNames()).toEqual(['Home']));
  });

  it('turning it off leaves the submissions open', async () => {
    await app.navigate('Passcode');
    await pressButton('Turn off passcode');
    await screen.findByText('Lock your reports');

    await app.relaunch();

    expect(await screen.findByLabelText('My submissions, 1 on this phone')).toBeVisible();
  });
});

it('asks again when the two entries of a new passcode differ', async () => {
  await openScreen('Passcode');
  await pressButton('Set a passcode');

  await enterPasscode(`${PASSCODE}111111`);

  expect(await screen.findByText('Those did not match. Start again.')).toBeVisible();
});
