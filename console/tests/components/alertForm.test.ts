import { expect, test } from 'vitest';

import {
  ALERT_RULES,
  createAlertValues,
  parseLocation,
  toAlertInput,
  toAlertValues,
} from '@/components/alerts/alertForm';

const EXPIRED_ALERT = { ...createAlertValues('alert'), expiresAt: '2020-01-01T10:00:45Z' };

test.each(['-26.2041, 28.0473', '-26.2041,28.0473', ' -26.2041 28.0473 '])(
  'parses the location %j',
  (text) => {
    expect(parseLocation(text)).toEqual({ lat: -26.2041, lng: 28.0473 });
  },
);

test.each(['-26.2041', '-26,20', '-26,2041 28,0473', '-96.2, 28.0', 'Soweto'])(
  'refuses the location %j',
  (text) => {
    expect(parseLocation(text)).toBeUndefined();
  },
);

test('an unchanged expiry keeps its seconds', () => {
  expect(toAlertInput(toAlertValues(EXPIRED_ALERT)).expiresAt).toBe('2020-01-01T10:00:45Z');
});

test('an expired alert can still be edited', () => {
  const values = toAlertValues(EXPIRED_ALERT);

  expect(ALERT_RULES.expiresAt(values.expiresAt, values)).toBeNull();
});

test('a new expiry in the past is refused', () => {
  const values = { ...createAlertValues('alert'), expiresAt: '2020-01-01T12:00' };

  expect(ALERT_RULES.expiresAt(values.expiresAt, values)).toBe('Choose a time in the future.');
});
