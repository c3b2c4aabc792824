import * as Sentry from '@sentry/react-native';

import { reportCrash, startCrashReporting } from '@/services/crashReporting';

const mockSendEnvelope = jest.fn(async () => ({}));

// The real client, with a transport that records each envelope and sends nothing.
jest.mock('@sentry/react-native', () => {
  // Importing Sentry starts an interval, which would keep Jest from exiting.
  jest.useFakeTimers();
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sentry,
    init: jest.fn((options) =>
      sentry.init({ ...options, enableNative: false, patchGlobalPromise: false, transport }),
    ),
  };
});

test('Sentry does not start without a DSN', () => {
  startCrashReporting(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('an event has the error type and stack, and no user content', async () => {
  // In development mode, Sentry sends each stack to Metro for symbolication.
  Object.assign(globalThis, { __DEV__: false });
  const userContent = 'Layla, Al Olaya, building 12';
  startCrashReporting('https://key@sentry.invalid/1');
  Sentry.setUser({ username: userContent });
  Sentry.setTag('customer', userContent);
  Sentry.setExtra('order', { notes: userContent });
  Sentry.setContext('device', { name: userContent });
  Sentry.addBreadcrumb({ message: userContent });

  reportCrash(new TypeError(userContent, { cause: new Error(userContent) }));
  reportCrash({ addressText: userContent });
  reportCrash(userContent);
  await jest.advanceTimersByTimeAsync(1000);

  const payload = JSON.stringify(mockSendEnvelope.mock.calls);
  expect(payload).toContain('"type":"TypeError"');
  expect(payload).toContain('"stacktrace"');
  expect(payload).not.toContain('Layla');
});
