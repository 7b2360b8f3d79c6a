import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/adapters/crashReporter';

const mockEnvelopes = [];

// The real SDK, with only its transport replaced.
jest.mock('@sentry/react-native', () => {
  // The SDK starts an interval on import, which would keep the process alive.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({
    send: async (envelope) => void mockEnvelopes.push(envelope),
    flush: async () => true,
  });
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, transport })) };
});

const PRIVATE_VALUES = ['bakkie', 'TP7K2M9Q', 'secret-token', 'device-1234'];

async function reportCrashWhileTyping() {
  const reporter = createCrashReporter('https://key@sentry.invalid/1');
  Sentry.setUser({ id: 'device-1234' });
  Sentry.setExtra('headers', { Authorization: 'Bearer secret-token' });
  Sentry.addBreadcrumb({ message: 'Opened TP7K2M9Q' });
  const error = new TypeError('Cannot parse "I saw him\n    at bakkie (TP7K2M9Q:20:30)"');
  error.stack = `TypeError: ${error.message}\n    at render (address at index.bundle:1:4242)`;

  reporter.reportError(error);
  await Sentry.flush();
  return mockEnvelopes.at(-1);
}

test('without a DSN, Sentry is never started', () => {
  createCrashReporter(undefined).reportError(new Error('Crash'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a crash while a tip-off is being typed reports no text, ref, token or device id', async () => {
  const payload = JSON.stringify(await reportCrashWhileTyping());

  expect(PRIVATE_VALUES.filter((value) => payload.includes(value))).toEqual([]);
});

test('the report keeps the error type and position, and tells Sentry not to store the IP', async () => {
  const [, [[, event]]] = await reportCrashWhileTyping();

  expect(event.exception.values[0].type).toBe('TypeError');
  expect(event.exception.values[0].stacktrace.frames).toContainEqual(
    expect.objectContaining({ lineno: 1, colno: 4242 }),
  );
  expect(event.sdk.settings.infer_ip).toBe('never');
});
