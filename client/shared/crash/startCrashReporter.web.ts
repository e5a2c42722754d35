import type { CrashReporter } from './crashReporter';

/** Null when the app was built without a Bugsnag key; the bundler then drops the whole branch. */
export function startCrashReporter(): CrashReporter | null {
  if (process.env.EXPO_PUBLIC_BUGSNAG_API_KEY) {
    const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
    const startup = import('./browserReporter').then(
      ({ startBrowserReporter }) => startBrowserReporter(apiKey),
      // The app runs without reports when the script fails to load.
      () => null,
    );
    return {
      reportError: (error) => void startup.then((reporter) => reporter?.reportError(error)),
      setRoutePattern: (routePattern) =>
        void startup.then((reporter) => reporter?.setRoutePattern(routePattern)),
    };
  }
  return null;
}
