import { beforeAll, expect, test } from 'vitest';
import { runExpo } from '../../e2e/support/exportBundles';

const INTROSPECTION_TIMEOUT_MS = 5 * 60_000;
let httpsBuild, httpBuild;

async function introspectConfig(apiUrl) {
  const config = JSON.parse(
    await runExpo(['config', '--type', 'introspect', '--json'], { EXPO_PUBLIC_API_URL: apiUrl }),
  );
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, manifest, application: manifest.application[0], ...ios };
}

function listPermissions(isRemoved) {
  return httpsBuild.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(async () => {
  [httpsBuild, httpBuild] = await Promise.all(
    ['https://queue.clinic.example', 'http://desk.clinic.example:3000'].map(introspectConfig),
  );
}, INTROSPECTION_TIMEOUT_MS);

test('both apps have the product name, id and link scheme', () => {
  const { config, infoPlist, application } = httpsBuild;
  expect(config.ios.bundleIdentifier).toBe('app.turnwell');
  expect(config.android.package).toBe('app.turnwell');
  expect(infoPlist.CFBundleDisplayName).toBe('Turnwell');
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('turnwell');
  expect(application.activity[0]['intent-filter'].flatMap(({ data }) => data)).toContainEqual({
    $: { 'android:scheme': 'turnwell' },
  });
});

test('Android requests only permissions in use, and removes those that libraries add', () => {
  expect(listPermissions(false)).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
  expect(listPermissions(true)).toEqual(
    expect.arrayContaining([
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_FULL_SCREEN_INTENT',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
  expect(httpsBuild.application.$['android:allowBackup']).toBe('false');
});

test('the only declared Android service is the push connection, with no time limit', () => {
  expect(httpsBuild.application.service).toMatchObject([
    {
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
    },
  ]);
});

test('iOS asks only for the local network and the catch-up task', () => {
  const { infoPlist, entitlements } = httpsBuild;
  expect(Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(infoPlist.UIBackgroundModes).toEqual(['processing']);
  expect(infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
    'com.expo.modules.backgroundtask.processing',
  ]);
  expect(entitlements).toEqual({});
});

test('plain HTTP to any host is allowed only when EXPO_PUBLIC_API_URL is http', () => {
  expect(httpBuild.application.$['android:usesCleartextTraffic']).toBe('true');
  expect(httpBuild.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
  expect(httpsBuild.application.$['android:usesCleartextTraffic']).toBe('false');
  expect(httpsBuild.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});
