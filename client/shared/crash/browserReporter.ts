import Bugsnag from '@bugsnag/js';
import { createBugsnagReporter } from './bugsnagReporter';
import type { CrashReporter } from './crashReporter';

export function startBrowserReporter(apiKey: string): CrashReporter {
  return createBugsnagReporter(apiKey, (config) =>
    Bugsnag.start({ ...config, collectUserIp: false, trackInlineScripts: false }),
  );
}
