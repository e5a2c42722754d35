import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

export const CLIENT_DIRECTORY = path.join(import.meta.dirname, '../..');

const CRASH_REPORT_SETTINGS = {
  EXPO_PUBLIC_BUGSNAG_API_KEY: 'a'.repeat(32),
  // A path, so that reports go to the loopback server that serves the page.
  EXPO_PUBLIC_BUGSNAG_ENDPOINT: '/crash-reports',
};

/** Runs the Expo CLI with `settings` as its only app settings, and resolves to its output. */
export async function runExpo(commandArguments, settings) {
  const { stdout } = await promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: CLIENT_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: '',
      ...settings,
    },
  });
  return stdout;
}

async function exportBundles(platforms, settings) {
  // Metro caches inlined settings under TMPDIR, so each set of them keeps a cache of its own.
  const cacheKey = createHash('sha256').update(JSON.stringify(settings)).digest('hex').slice(0, 8);
  const cacheDirectory = path.join(CLIENT_DIRECTORY, '.expo/test-builds', cacheKey);
  const outputDirectory = path.join(cacheDirectory, 'dist');
  await mkdir(cacheDirectory, { recursive: true });
  const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
  await runExpo(['export', ...platformOptions, '--output-dir', outputDirectory, '--source-maps'], {
    ...settings,
    TMPDIR: cacheDirectory,
  });
  return outputDirectory;
}

/** Production bundles with source maps and crash reports on. Each resolves to its directory. */
export const exportWebApp = () => exportBundles(['web'], CRASH_REPORT_SETTINGS);
export const exportNativeApps = () =>
  exportBundles(['ios', 'android'], {
    ...CRASH_REPORT_SETTINGS,
    EXPO_PUBLIC_API_URL: 'https://queue.clinic.example',
  });
