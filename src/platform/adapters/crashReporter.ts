import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../types';

/** Starts Sentry if there is a DSN. Call it once, before other code can throw. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) {
    return { setUserId() {}, reportError: error => console.error(error) };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record console output and request URLs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    // A crash is sent at the next launch, so one event must fit. Android's cache throws on 0.
    maxCacheItems: 1,
    // Sentry copies the fields of a thrown plain object, such as a response body, into `extra`.
    beforeSend: event => ({ ...event, extra: undefined }),
  });
  return {
    setUserId: userId => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: error => Sentry.captureException(error),
  };
}
