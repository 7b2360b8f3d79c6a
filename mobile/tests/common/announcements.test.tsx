import { addStaffReply, setStatus } from '@qapha/dev/memory-server';
import { waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { server } from '../submissions/support/memoryServer';
import {
  enterText,
  leaveAndReturn,
  openNewThread,
  openScreen,
} from '../submissions/support/screenActions';
import { pressButton } from '../support';
import { createStation } from '../support/publicRecords';

/** On iOS only a queued announcement counts, because any other can be interrupted. */
function listAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
  const calls =
    Platform.OS === 'ios'
      ? announceForAccessibilityWithOptions.mock.calls.filter(([, options]) => options.queue)
      : announceForAccessibility.mock.calls;
  return calls.map(([message]) => message);
}

function waitUntilAnnounced(...expectedMessages) {
  return waitFor(() =>
    expect(listAnnouncements()).toEqual(expect.arrayContaining(expectedMessages)),
  );
}

test('each error of an invalid form is announced with its field’s label', async () => {
  await openScreen('TipOffForm');

  await pressButton('Send anonymously');

  await waitUntilAnnounced(
    'Type of crime, Choose the type of crime.',
    expect.stringMatching(/^What happened\?, .*20 characters/),
  );
});

test('a reply and a status change in an open thread are announced', async () => {
  const { submission } = await openNewThread();
  addStaffReply(submission, 'Did you see the number plate?');
  setStatus(submission, 'UnderReview');

  await leaveAndReturn();

  await waitUntilAnnounced('1 new reply', 'Under review');
});

test('the number of matching stations is announced', async () => {
  server.state.stations = [createStation({ name: 'Jeppe' }), createStation({ name: 'Hillbrow' })];
  await openScreen('StationFinder');

  await enterText('Search by name or town', 'jeppe');

  await waitUntilAnnounced('1 match');
});
