import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../types';

/** Sentry also parses a line of an error's message as a frame, if the line starts with "at". */
function isCodeFrame({ platform, filename = '' }: Sentry.StackFrame): boolean {
  return platform === 'java' || platform === 'cocoa' || /\.(js)?bundle$/.test(filename);
}

function redactException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  return { type, mechanism, stacktrace: { frames: stacktrace?.frames?.filter(isCodeFrame) } };
}

/** Removes every message and thrown value, because any of them can quote a user's text. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...event,
    message: undefined,
    extra: undefined,
    exception: { values: event.exception?.values?.map(redactException) },
  };
}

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
    beforeSend: redactEvent,
  });
  return {
    setUserId: userId => Sentry.setUser(userId === null ? null : { id: userId }),
    reportError: error => Sentry.captureException(error),
  };
}
