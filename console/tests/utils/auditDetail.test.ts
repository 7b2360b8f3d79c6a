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
