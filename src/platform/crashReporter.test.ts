import { captureException, init } from '@sentry/react-native';
import { createCrashReporter } from './crashReporter';
import { scrubBreadcrumb, scrubEvent } from './scrubReport';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('Sentry is not started with the DSN %p', dsn => {
  createCrashReporter(dsn);

  expect(init).not.toHaveBeenCalled();
});

test('Sentry starts with scrubbing on and native network breadcrumbs off', () => {
  createCrashReporter(DSN);

  expect(jest.mocked(init).mock.lastCall![0]).toMatchObject({
    dsn: DSN,
    beforeSend: scrubEvent,
    beforeBreadcrumb: scrubBreadcrumb,
    enableNetworkBreadcrumbs: false,
  });
});

test('an error is handed to Sentry', () => {
  const error = new Error('Disk full');

  createCrashReporter(DSN).reportError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});
