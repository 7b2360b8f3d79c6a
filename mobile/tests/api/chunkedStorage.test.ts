import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'node:buffer';

import { chunkedStorage } from '@/services/query/chunkedStorage';

const ANDROID_ROW_LIMIT = 2 * 1024 * 1024;
// The odd offset puts a surrogate pair across a chunk boundary.
const LARGE_VALUE = 'ḓ'.repeat(900_001) + '🚙'.repeat(200_000);

test('a value over Android’s row limit is stored in valid rows under it', async () => {
  await chunkedStorage.setItem('cache', LARGE_VALUE);

  for (const [, row] of await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) {
    expect(Buffer.byteLength(row)).toBeLessThan(ANDROID_ROW_LIMIT);
    expect(row.isWellFormed()).toBe(true);
  }
  expect(await chunkedStorage.getItem('cache')).toBe(LARGE_VALUE);
});

test('a shorter value replaces every row of a longer one', async () => {
  await chunkedStorage.setItem('cache', LARGE_VALUE);

  await chunkedStorage.setItem('cache', 'short');

  expect(await chunkedStorage.getItem('cache')).toBe('short');
});

test('removal leaves no row', async () => {
  await chunkedStorage.setItem('cache', LARGE_VALUE);

  await chunkedStorage.removeItem('cache');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
