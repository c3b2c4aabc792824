import * as Sentry from '@sentry/react-native';

/**
 * Keeps only fields that cannot hold user content. An error's message can quote any value, and
 * a device's name is often its owner's.
 */
function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk },
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace,
      })),
    },
  };
}

/** Does nothing without a `dsn`. */
export function startCrashReporting(dsn: string | undefined): void {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs and the labels of touched controls, and native ones skip `beforeSend`.
      maxBreadcrumbs: 0,
      beforeSend: scrubEvent,
    });
  }
}

export function reportCrash(error: unknown): void {
  Sentry.captureException(error);
}
