import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../../src/services/native/crash-reporter.service';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';

test.each([undefined, ''])('does not start Sentry for DSN %p', dsn => {
  createCrashReporter(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test.each(['beforeSend', 'beforeBreadcrumb'])(
  '%s removes personal data',
  hookName => {
    createCrashReporter(DSN);
    const [options] = (Sentry.init as jest.Mock).mock.lastCall;

    const { message } = options[hookName]({
      message: 'user@example.com at LS1 4DY',
    });

    expect(message).toBe('[redacted] at [redacted]');
  },
);

test('passes an error to Sentry', () => {
  const error = new Error('Render failed');

  createCrashReporter(DSN).captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});
