import { renderHook } from '@testing-library/react';
import { beforeEach, expect, test } from 'vitest';

import { useIdempotentRequest } from '@/hooks/useIdempotentRequest';

let sendOnce;

beforeEach(() => {
  sendOnce = renderHook(useIdempotentRequest).result.current;
});

const getIdOfSuccess = (payload) => sendOnce(payload, async (id) => id);
const getIdOfFailure = (payload) => sendOnce(payload, (id) => Promise.reject(id)).catch((id) => id);

test('a retry after a failure reuses the id', async () => {
  const failedId = await getIdOfFailure('Thank you');

  expect(await getIdOfSuccess('Thank you')).toBe(failedId);
});

test('an edit after a failure gets a new id', async () => {
  const failedId = await getIdOfFailure('Thank you');

  expect(await getIdOfSuccess('Thank you very much')).not.toBe(failedId);
});

test('the same text after a success gets a new id', async () => {
  const firstId = await getIdOfSuccess('Thank you');

  expect(await getIdOfSuccess('Thank you')).not.toBe(firstId);
});
