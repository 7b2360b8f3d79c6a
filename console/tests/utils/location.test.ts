import { expect, test } from 'vitest';

import { findNearestStation } from '@/utils/triage/location';

const position = { lat: -30, lng: 25 };

test('the nearest station is chosen by distance, not by degrees', () => {
  const north = { lat: -29.9, lng: 25 };
  const east = { lat: -30, lng: 25.11 };

  expect(findNearestStation([north, east], position)).toEqual({
    station: east,
    distanceKm: expect.closeTo(10.59),
  });
});

test('an empty list has no nearest station', () => {
  expect(findNearestStation([], position)).toBeUndefined();
});
