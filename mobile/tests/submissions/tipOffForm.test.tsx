import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as queuedFormModule from '@/hooks/submissions/useQueuedForm';
import { PrivateStorage } from '@/services/storage/PrivateStorage';

import { createFakeDevice, JOHANNESBURG, pressButton, renderApp, SAMPLE_PHOTO } from '../support';
import { createPerson } from '../support/publicRecords';
import { listRequests, listServerRecords, server } from './support/memoryServer';
import { DESCRIPTION } from './support/queueHarness';
import {
  addLibraryPhoto,
  enterText,
  fillTipOff,
  openScreen,
  pickDate,
  submitTipOff,
  waitUntilStored,
} from './support/screenActions';

describe('the tip-off form', () => {
  let app;

  beforeEach(async () => {
    app = await openScreen('TipOffForm');
    await fillTipOff();
  });

  it('sends nothing but the category and description by default', async () => {
    await submitTipOff();

    expect(listRequests('POST /tipoffs')[0].body).toEqual({
      id: expect.any(String),
      anonymous: true,
      category: 'drugs',
      description: DESCRIPTION,
      photoIds: [],
    });
  });

  it('blocks a short description with a length message', async () => {
    await enterText('What happened?', 'Ten chars.');
    await pressButton('Send anonymously');

    expect(await screen.findByText('Write at least 20 characters.')).toBeVisible();
    expect(app.getRouteNames()).toEqual(['Home', 'TipOffForm']);
  });

  it('sends one tip-off on a double tap', async () => {
    const button = screen.getByRole('button', { name: 'Send anonymously' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Tip-off received');
    await pressButton('Go to my submissions');

    expect(await screen.findAllByRole('button', { name: /^Drugs/ })).toHaveLength(1);
  });

  it('does not re-render the screen on a keystroke', async () => {
    const screenHookSpy = jest.spyOn(queuedFormModule, 'useQueuedForm');

    await enterText('What happened?', `${DESCRIPTION}!`);
    await waitUntilStored(app.device, `${DESCRIPTION}!`);
    expect(screen.getByText('43 / 2,000')).toBeVisible();
    expect(screenHookSpy).not.toHaveBeenCalled();

    // Control: a change of route parameters does render the screen, and the spy sees it.
    await app.navigate('TipOffForm', {});
    expect(screenHookSpy).toHaveBeenCalled();
  });

  it('sends the name and the phone in E.164 once "Stay anonymous" is off', async () => {
    await pressButton('Stay anonymous', 'switch');
    await enterText('Your name', 'Thandi Mokoena');
    await enterText('Your phone number', '082 123 4567');

    const { submission } = await submitTipOff('Send with my name');

    expect(submission).toMatchObject({
      reporterName: 'Thandi Mokoena',
      reporterPhone: '+27821234567',
    });
  });

  it('sends the time and the suspect', async () => {
    await pickDate(/^When/, new Date('2026-01-05T18:00:41Z'));
    await pressButton(/^Who/);
    await enterText('Describe the suspect', 'Tall, red cap');

    const { submission } = await submitTipOff();

    expect(submission).toMatchObject({
      incidentAt: '2026-01-05T18:00:00.000Z',
      suspectInfo: 'Tall, red cap',
    });
  });

  it('refuses a time in the future', async () => {
    await pickDate(/^When/, new Date(Date.now() + 3_600_000));

    expect(await screen.findByText('This cannot be in the future.')).toBeVisible();
  });

  it('sends the place that was tapped on the map', async () => {
    await pressButton(/^Where/);
    await act(async () =>
      fireEvent(screen.getByTestId('map'), 'press', { lat: -29.1234567, lng: 31 }),
    );
    await pressButton('Use this place');

    expect((await submitTipOff()).submission).toMatchObject({ lat: -29.12346, lng: 31 });
  });

  it('sends the device position on request', async () => {
    await pressButton(/^Where/);
    await pressButton('Use where I am now');
    await screen.findByText(/^Police see this exact spot/);
    await pressButton('Use this place');

    expect((await submitTipOff()).submission).toMatchObject(JOHANNESBURG);
  });

  it('links to Settings when location is denied', async () => {
    app.device.permissions.location = 'denied';
    await pressButton(/^Where/);
    await pressButton('Use where I am now');

    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  it('sends a photo from the camera', async () => {
    await pressButton(/^Photos/);
    await pressButton(/^Take a photo/);
    await pressButton('Continue');
    await pressButton('Take the photo');
    await screen.findByRole('button', { name: 'Remove photo 1' });

    expect((await submitTipOff()).submission.photoIds).toHaveLength(1);
  });

  it('sends at most three photos', async () => {
    app.device.adapters.photoPicker.pickPhotos.mockResolvedValue(Array(5).fill(SAMPLE_PHOTO));
    await addLibraryPhoto();

    expect((await submitTipOff()).submission.photoIds).toHaveLength(3);
  });

  it('lists what police see', async () => {
    await pressButton('What police see');

    expect(await screen.findByText('Anonymous')).toBeVisible();
    expect(screen.getByText(DESCRIPTION)).toBeVisible();
  });

  it('returns with the message of a server validation error, and can be sent again', async () => {
    server.refuseNextRequest('POST /tipoffs', 422, 'validationFailed', { description: 'tooLong' });
    await addLibraryPhoto();
    await pressButton('Send anonymously');

    expect(await screen.findByText('Use at most 2,000 characters.')).toBeVisible();
    await submitTipOff();

    expect(listServerRecords()).toMatchObject([
      { submission: { description: DESCRIPTION, photoIds: [expect.any(String)] } },
    ]);
  });

  describe('draft', () => {
    async function relaunchIntoForm() {
      app = await app.relaunch();
      await app.navigate('TipOffForm');
    }

    it('is restored with its photo after a relaunch', async () => {
      await addLibraryPhoto();
      await waitUntilStored(app.device, '"photos":[{');

      await relaunchIntoForm();

      expect((await submitTipOff()).submission).toMatchObject({
        description: DESCRIPTION,
        photoIds: [expect.any(String)],
      });
    });

    it('receives a photo picked while Android had destroyed the app', async () => {
      const { pickPhotos, getPendingPhotos } = app.device.adapters.photoPicker;
      pickPhotos.mockReturnValue(new Promise(() => {}));
      await pressButton(/^Photos/);
      await pressButton(/^Choose from my photos/);
      await waitFor(() => expect(pickPhotos).toHaveBeenCalled());
      getPendingPhotos.mockResolvedValueOnce([SAMPLE_PHOTO]);

      await relaunchIntoForm();

      expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeVisible();
    });

    it('is gone once the tip-off is sent', async () => {
      await submitTipOff();

      await relaunchIntoForm();

      expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue('');
    });

    it('can be reopened from My Submissions and discarded', async () => {
      await pressButton('Back');
      await pressButton(/^My submissions/);
      await pressButton('Drugs, Draft');
      await pressButton('Discard draft');
      await pressButton('Yes, discard it');
      await pressButton('Back');

      expect(await screen.findByText('Nothing on this phone')).toBeVisible();
    });
  });
});

it('fills in profile details only after "Stay anonymous" is switched off', async () => {
  const device = createFakeDevice();
  const profile = { notificationsOn: false, topics: [], displayName: 'Thandi Mokoena' };
  await new PrivateStorage(device.adapters).writeDocument('profile', {
    profile,
    syncStatus: 'synced',
  });
  await (await renderApp({ server, device })).navigate('TipOffForm');
  await pressButton('What police see');
  expect(screen.queryByText('Thandi Mokoena')).toBeNull();
  await pressButton('Close');

  await pressButton('Stay anonymous', 'switch');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Thandi Mokoena');
});

it('presets the category', async () => {
  await openScreen('TipOffForm', { category: 'familyViolence' });

  expect(
    await screen.findByRole('button', { name: 'Type of crime, Family violence' }),
  ).toBeVisible();
});

it('shows and links a person of interest', async () => {
  const person = createPerson({ name: 'Sample Person' });
  server.state.people = [person];
  await openScreen('TipOffForm', { personId: person.id });
  expect(await screen.findByText('Sample Person')).toBeVisible();
  await enterText('What happened?', DESCRIPTION);

  const { submission } = await submitTipOff();

  expect(submission).toMatchObject({ category: 'personOfInterest', personOfInterestId: person.id });
});
