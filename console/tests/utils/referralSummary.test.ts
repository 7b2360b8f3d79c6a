import { expect, test } from 'vitest';

import { buildReferralSummary, listPhotoIds } from '@/utils/triage/referralSummary';

const submission = {
  description: 'A white bakkie.',
  incidentAt: '2027-01-05T18:00:00Z',
  suspectInfo: 'Red cap',
  lat: -26.2,
  lng: 28.04,
  photoIds: ['original-photo'],
  thread: [
    { kind: 'reply', body: 'Did you see the plate?' },
    { kind: 'note', body: 'The reporter lives opposite.' },
    { kind: 'update', body: 'It ends in GP.', photoId: 'update-photo' },
  ],
};

test('the initial summary holds citizen text but no reply, note or location', () => {
  expect(buildReferralSummary(submission).split('\n\n')).toEqual([
    'A white bakkie.',
    'When: 5 Jan 2027, 20:00',
    'Suspect: Red cap',
    'Update: It ends in GP.',
  ]);
});

test('photos of updates can be referred too', () => {
  expect(listPhotoIds(submission)).toEqual(['original-photo', 'update-photo']);
});
