import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { CrashReporter } from '@/types/adapters';

/**
 * Copies the allowlisted fields of `event`. An exception's message is dropped because it can quote
 * user input. Function names are dropped because the stack parser reads the lines of a multi-line
 * message as frames; source maps restore them from the positions.
 */
function filterEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const bundleUrl = Platform.OS === 'ios' ? 'app:///main.jsbundle' : 'app:///index.android.bundle';
  const exceptions = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(({ filename }) => filename === bundleUrl)
        .map(({ filename, lineno, colno, in_app }) => ({ filename, lineno, colno, in_app })),
    },
  }));

  return {
    type: undefined,
    event_id: event.event_id,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    contexts: { os: { name: Platform.OS } },
    exception: { values: exceptions },
  };
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError() {} };

  Sentry.init({
    dsn,
    release: `qapha@${Constants.expoConfig?.version}`,
    // The native SDKs attach an installation id, and their events bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.createReactNativeRewriteFrames(),
      Sentry.dedupeIntegration(),
    ],
    beforeSend: filterEvent,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
