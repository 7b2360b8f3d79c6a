import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { callNumber, openDirections } from '@/utils/links';
import { showToast } from '@/utils/toast';

jest.mock('@/utils/toast');

test.each([
  ['0800 428 428', 'tel:0800428428'],
  ['(011) 624-6000', 'tel:0116246000'],
  ['+27 (0)11 624 6000', 'tel:+27116246000'],
  ['*120*7867#', 'tel:*120*7867%23'],
])('%s opens the dialer with %s', async (number, expectedUrl) => {
  await callNumber(number);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a phone without a dialer shows the number', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await callNumber('10111');

  expect(showToast).toHaveBeenCalledWith({
    type: 'error',
    message: expect.stringContaining('10111'),
  });
});

test('directions open the platform’s maps app with the name escaped', async () => {
  await openDirections({ lat: -26.2, lng: 28.06 }, 'Jeppe & Co (East)');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=-26.2,28.06&q=Jeppe%20%26%20Co%20%28East%29',
      android: 'geo:-26.2,28.06?q=-26.2,28.06(Jeppe%20%26%20Co%20%28East%29)',
    }),
  );
});
