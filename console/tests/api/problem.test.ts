import { expect, test } from 'vitest';

import { unwrapResponse } from '@/api/client';
import { getErrorMessage, getFieldErrors } from '@/api/problem';

function createError(status, body) {
  const result = { error: body, response: new Response(null, { status }) };
  return unwrapResponse(Promise.resolve(result)).catch((error) => error);
}

test('the problem code decides the message', async () => {
  expect(getErrorMessage(await createError(409, { code: 'lastAdmin' }))).toContain(
    'last active admin',
  );
});

test('the error page of a proxy is not shown', async () => {
  expect(getErrorMessage(await createError(502, '<h1>Bad Gateway</h1>'))).toBe(
    'Something went wrong on the server. Try again in a moment.',
  );
});

test('a network failure is reported as a connection problem', () => {
  expect(getErrorMessage(new TypeError('Failed to fetch'))).toContain('could not be reached');
});

test('field error codes become messages', async () => {
  const error = await createError(422, { fieldErrors: { body: 'tooLong', phone: 'invalid' } });

  expect(getFieldErrors(error)).toEqual({ body: 'This is too long.', phone: 'This is not valid.' });
});
