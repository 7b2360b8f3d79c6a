import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, setOnline } from '../support';
import { listServerRecords, STATION } from './support/memoryServer';
import { DESCRIPTION } from './support/queueHarness';
import {
  enterText,
  openScreen,
  pickDate,
  selectOption,
  waitUntilStored,
} from './support/screenActions';

async function fillComplaint(phone) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Police station' })).toBeEnabled());
  await selectOption('Police station', /^Hillbrow/);
  await pickDate('Date of the incident', new Date('2026-03-10T00:30:00+02:00'));
  await selectOption('What went wrong?', 'Delay');
  await enterText('What happened?', DESCRIPTION);
  await enterText('Your name', 'Thandi Mokoena');
  await enterText('Your phone number', phone);
}

it('blocks a complaint without a phone number', async () => {
  const app = await openScreen('ComplaintForm');
  await fillComplaint('');

  await pressButton('Send complaint');

  expect(await screen.findByText('Enter a number where police can reach you.')).toBeVisible();
  expect(app.getRouteNames()).toEqual(['Home', 'ComplaintForm']);
});

it('sends the South African date and the number in E.164, and shows the ref', async () => {
  await openScreen('ComplaintForm');
  await fillComplaint('+27 (0)82 123-4567');

  await pressButton('Send complaint');

  await screen.findByText('Complaint received');
  const [{ submission }] = listServerRecords();
  expect(submission).toMatchObject({
    stationId: STATION.id,
    incidentDate: '2026-03-10',
    phone: '+27821234567',
  });
  expect(screen.getByText(submission.ref)).toBeVisible();
});

it('lists the stations and queues the complaint after an offline launch', async () => {
  const app = await openScreen('Home');
  await waitUntilStored(app.device, STATION.name);
  await setOnline(false);
  await (await app.relaunch()).navigate('ComplaintForm');
  await fillComplaint('082 123 4567');

  await pressButton('Send complaint');

  expect(await screen.findByRole('heading', { name: 'Waiting to send' })).toBeVisible();
});

it('offers an anonymous tip-off for corruption', async () => {
  await openScreen('ComplaintForm');
  await selectOption('What went wrong?', 'Corruption');

  await pressButton('Send an anonymous tip-off instead');

  expect(await screen.findByRole('button', { name: 'Type of crime, Corruption' })).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Stay anonymous' })).toBeChecked();
});
