import { expect, test } from 'vitest';

import { formatAuditDetail } from '@/utils/audit/detail';

test('enum values in a detail are replaced by their labels', () => {
  const entry = { action: 'statusChanged', detail: 'Closed (insufficientInformation)' };

  expect(formatAuditDetail(entry)).toBe('Closed (Not enough information)');
});

test('free text in a detail is unchanged', () => {
  expect(formatAuditDetail({ action: 'referred', detail: 'other high court' })).toBe(
    'other high court',
  );
});

test('a photo id is shortened', () => {
  const entry = { action: 'photoViewed', detail: '3fa85f64-5717-4562-b3fc-2c963f66afa6' };

  expect(formatAuditDetail(entry)).toBe('Photo 3fa85f');
});
