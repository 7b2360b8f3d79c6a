import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { pressButton, renderApp } from '../support';
import { createStation } from '../support/publicRecords';

const STATION = createStation({
  name: 'Marshalltown',
  address: '12 Sample Street',
  phones: ['+27115550101', '+27115550102'],
  hours: 'Daily 06:00 to 20:00',
  services: ['Affidavits', 'Certified copies'],
  hasVictimSupport: true,
});

async function openStation(station = STATION) {
  const app = await renderApp();
  await app.navigate('StationDetail', { station, distanceKm: 1.329 });
  return app.device.adapters;
}

test('shows every field', async () => {
  await openStation();
  for (const text of [
    'Marshalltown',
    'Police station',
    'Gauteng · 1.3 km away',
    'Victim support',
    '12 Sample Street',
    '011 555 0101',
    'Daily 06:00 to 20:00',
    'Affidavits Certified copies',
    'Details updated 2 Mar 2026',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('shows nothing that staff did not supply', async () => {
  await openStation(createStation({ name: 'Kensington', phones: [] }));
  expect(screen.getByText('Kensington')).toBeOnTheScreen();
  expect(screen.queryByText(/hours|^(Address|Services|Victim support|Call)$/i)).toBeNull();
});

test('calls the second number', async () => {
  await openStation();
  await pressButton('Call 011 555 0102');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+27115550102');
});

test('opens directions in the maps app', async () => {
  await openStation();
  await pressButton('Directions to Marshalltown');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('-26.2,28.04'));
});

test('shares the details as text, without the distance from the user', async () => {
  const { sharing } = await openStation();
  await pressButton(/Share as a message/);
  expect(sharing.shareText.mock.calls[0][0].message.split('\n')).toEqual([
    'Marshalltown (Police station)',
    '12 Sample Street',
    '011 555 0101',
    '011 555 0102',
    'Daily 06:00 to 20:00',
    'Map position: -26.20000, 28.04000',
  ]);
});

test('shares a contact card with every number', async () => {
  const { sharing } = await openStation();
  await pressButton(/Share as a contact card/);
  expect(sharing.shareContactCard.mock.calls[0][0].vCard).toContain(
    'TEL;TYPE=WORK,VOICE:+27115550101\r\nTEL;TYPE=WORK,VOICE:+27115550102\r\n',
  );
});
