import type { Client, Config, Event } from '@bugsnag/expo';
import Constants from 'expo-constants';
import type { CrashReporter } from './crashReporter';

/** The part of Bugsnag's API that its Expo and browser packages share. */
type BugsnagEvent = Pick<Event, 'context' | 'errors' | 'request' | 'severity' | 'unhandled'>;
type BugsnagConfig = Pick<
  Config,
  'apiKey' | 'appVersion' | 'autoTrackSessions' | 'endpoints' | 'maxBreadcrumbs' | 'redactedKeys'
> & { enabledBreadcrumbTypes: []; onError: (event: BugsnagEvent) => void };

// A name has no pattern to search for, so a report keeps only text that is known to be constant.
const CONSTANT_MESSAGE = /^(Minified React error #\d+|API request failed with code [a-z_]+)/;
const ERROR_CLASS = /^\w*(Error|Exception|Rejection)$/;
/** Excludes frames that carry the page's address, which can hold a ticket code or a display key. */
const BUNDLE_FILE = /^[^?#]*\.(js|bundle|jsbundle|hbc)$/;

function redactEvent(event: BugsnagEvent, routePattern: string): void {
  event.context = routePattern;
  delete event.request.url;
  for (const error of event.errors) {
    if (!ERROR_CLASS.test(error.errorClass)) error.errorClass = 'Error';
    error.errorMessage = CONSTANT_MESSAGE.exec(error.errorMessage)?.[0] ?? '[REDACTED]';
    error.stacktrace = error.stacktrace.filter(
      ({ file, lineNumber }) => lineNumber && BUNDLE_FILE.test(file),
    );
  }
}

function markAsCrash(event: BugsnagEvent): void {
  event.severity = 'error';
  event.unhandled = true;
}

export function createBugsnagReporter(
  apiKey: string,
  startClient: (config: BugsnagConfig) => Pick<Client, 'notify'>,
): CrashReporter {
  const endpoint = process.env.EXPO_PUBLIC_BUGSNAG_ENDPOINT;
  let currentRoutePattern = 'launch';
  const client = startClient({
    apiKey,
    appVersion: Constants.expoConfig?.version,
    ...(endpoint && { endpoints: { notify: endpoint, sessions: endpoint } }),
    autoTrackSessions: false,
    // Breadcrumbs hold tapped text, console output and request addresses.
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    // Matches every metadata key: Bugsnag copies a thrown value that is not an Error there.
    redactedKeys: [/./],
    onError: (event) => redactEvent(event, currentRoutePattern),
  });
  return {
    reportError: (error) => client.notify(error, markAsCrash),
    setRoutePattern: (routePattern) => void (currentRoutePattern = routePattern),
  };
}
