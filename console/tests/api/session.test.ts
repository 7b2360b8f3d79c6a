import { notificationsStore } from '@mantine/notifications';
import { beforeEach, expect, test } from 'vitest';

import { ApiError } from '@/api/problem';
import { createQueryClient } from '@/api/queryClient';
import { SESSION_KEY, storeSession } from '@/api/session';
import { showWarning } from '@/utils/notifications';

const SESSION = { id: 'staff-1', role: 'admin' };
const RECORD_KEY = ['submissions', 'detail', 'record-1'];

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
  storeSession(queryClient, SESSION);
  queryClient.setQueryData(RECORD_KEY, 'Citizen text');
});

test('an unauthorized response ends the session and clears the cache', async () => {
  const error = new ApiError(401, { code: 'unauthorized' });

  await queryClient.prefetchQuery({ queryKey: ['inbox'], queryFn: () => Promise.reject(error) });

  expect(queryClient.getQueryData(SESSION_KEY)).toBeNull();
  expect(queryClient.getQueryData(RECORD_KEY)).toBeUndefined();
});

test.each([{ id: 'staff-2' }, { role: 'operator' }])(
  'a session with %o clears the cache',
  (change) => {
    storeSession(queryClient, { ...SESSION, ...change });

    expect(queryClient.getQueryData(RECORD_KEY)).toBeUndefined();
  },
);

test('a refreshed session of the same person keeps the cache', () => {
  storeSession(queryClient, { ...SESSION, name: 'New name' });

  expect(queryClient.getQueryData(RECORD_KEY)).toBe('Citizen text');
});

test('the end of a session removes its notifications', () => {
  showWarning('Not closed: TP7K2M9Q');

  storeSession(queryClient, null);

  expect(notificationsStore.getState().notifications).toEqual([]);
});
