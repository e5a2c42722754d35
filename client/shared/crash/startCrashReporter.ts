import Bugsnag from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { createBugsnagReporter } from './bugsnagReporter';
import type { CrashReporter } from './crashReporter';

/** Null when the app was built without a Bugsnag key. */
export function startCrashReporter(): CrashReporter | null {
  if (!process.env.EXPO_PUBLIC_BUGSNAG_API_KEY) return null;
  // Bugsnag subscribes to NetInfo, which on iOS would otherwise poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return createBugsnagReporter(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY, (config) =>
    Bugsnag.start(config),
  );
}
