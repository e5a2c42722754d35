import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { CLIENT_DIRECTORY, exportNativeApps, exportWebApp } from '../../e2e/support/exportBundles';

const EXPORT_TIMEOUT_MS = 30 * 60_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const SERVER_DIRECTORY = path.join(CLIENT_DIRECTORY, '../server');
let directories;

beforeAll(async () => {
  execSync('npm run build', { cwd: SERVER_DIRECTORY });
  const [nativeDirectory, webDirectory] = await Promise.all([exportNativeApps(), exportWebApp()]);
  directories = {
    ios: path.join(nativeDirectory, '_expo/static/js/ios'),
    android: path.join(nativeDirectory, '_expo/static/js/android'),
    web: path.join(webDirectory, '_expo/static/js/web'),
    server: path.join(SERVER_DIRECTORY, 'dist'),
  };
}, EXPORT_TIMEOUT_MS);

function listBundles(target) {
  return readdirSync(directories[target])
    .filter((fileName) => /\.(js|hbc)$/.test(fileName))
    .map((fileName) => path.join(directories[target], fileName));
}

const readSources = (bundlePath) => JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
const listSources = (target) => listBundles(target).flatMap(readSources);

test.each(['ios', 'android'])('the %s bundle compiles to Hermes bytecode', (platform) => {
  const headers = listBundles(platform).map((bundle) => readFileSync(bundle).toString('hex', 0, 8));
  expect(headers).toEqual([HERMES_MAGIC_NUMBER]);
});

test.each([
  ['ios', 'shared/push/systemNotifier.ts'],
  ['android', 'shared/push/systemNotifier.ts'],
  ['web', 'shared/push/systemNotifier.web.ts'],
  ['server', 'src/shared/mail/mailer.ts'],
])('the %s bundle holds %s and no dev or test file', (target, expectedSource) => {
  const ownSources = listSources(target).filter((source) => !source.includes('node_modules/'));
  expect(ownSources).toContainEqual(expect.stringContaining(expectedSource));
  expect(ownSources.filter((source) => /(^|\/)(dev|__tests__|e2e)\//.test(source))).toEqual([]);
});

test('the web entry bundle leaves Bugsnag to a separate script, and has no notifee', () => {
  const entrySources = listBundles('web')
    .map(readSources)
    .find((sources) => sources.some((source) => source.endsWith('client/index.ts')));
  expect(entrySources.filter((source) => /@bugsnag|@notifee/.test(source))).toEqual([]);
  expect(listSources('web')).toContainEqual(expect.stringContaining('@bugsnag/browser'));
});
