import { captureException, init } from '@sentry/react-native';
import type { CrashReporter } from '../interfaces/CrashReporter';
import { scrubBreadcrumb, scrubEvent } from './scrubReport';

/** Without a `dsn`, Sentry is not started and `captureException` does nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    init({
      dsn,
      sendDefaultPii: false,
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
      // The iOS SDK records these itself, tile URLs included, and attaches them to native
      // crashes, which never pass through the two hooks above.
      enableNetworkBreadcrumbs: false,
      enableAutoBreadcrumbTracking: false,
    });
  }
  return { reportError: error => void captureException(error) };
}
