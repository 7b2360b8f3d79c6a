import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '@/adapters/sharing';

import { disk } from './memoryFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./memoryFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('text is shared through the system sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText({ title: 'Jeppe', message: 'Jeppe police station' });

  expect(share.mock.lastCall[0]).toEqual({ title: 'Jeppe', message: 'Jeppe police station' });
});

test('a contact card is shared as a vCard file that outlives the call', async () => {
  await sharing.shareContactCard({ title: 'Jeppe', vCard: 'BEGIN:VCARD' });

  const [uri, options] = Sharing.shareAsync.mock.lastCall;
  expect(disk.files.get(uri)).toBe('BEGIN:VCARD');
  expect(options).toMatchObject({ mimeType: 'text/x-vcard', UTI: 'public.vcard' });
});
