const path = require('node:path');
const { env } = require('node:process');

const NAVY = '#1B2A4A';
const USES_PLAIN_HTTP = /^http:/i.test(env.EXPO_PUBLIC_API_URL ?? '');

const ANDROID_PERMISSIONS = [
  'POST_NOTIFICATIONS',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_SPECIAL_USE',
];
/** Requested by Expo's project template or a library, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
];
const qualifyPermission = (name) => `android.permission.${name}`;

/** notifee ships its Android core as a Maven repository inside the npm package. */
const NOTIFEE_REPOSITORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

/** Relative to `projectRoot`, which differs when the dev project re-exports this config. */
const resolveAsset = (projectRoot, fileName) =>
  `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;

/** @returns {import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => ({
  name: 'Turnwell',
  slug: 'turnwell',
  scheme: 'turnwell',
  version: require('./package.json').version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset(projectRoot, 'icon.png'),
  ios: {
    bundleIdentifier: 'app.turnwell',
    supportsTablet: true,
    requireFullScreen: true,
    infoPlist: {
      // iOS ignores NSAllowsArbitraryLoads when NSAllowsLocalNetworking is present.
      NSAppTransportSecurity: USES_PLAIN_HTTP
        ? { NSAllowsArbitraryLoads: true }
        : { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "Turnwell connects to your clinic's server on this network.",
    },
  },
  android: {
    package: 'app.turnwell',
    permissions: ANDROID_PERMISSIONS.map(qualifyPermission),
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map(qualifyPermission),
    // Drafts of bookings hold patient names.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset(projectRoot, 'mark.png'),
      monochromeImage: resolveAsset(projectRoot, 'mark.png'),
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: resolveAsset(projectRoot, 'favicon.png'), themeColor: NAVY },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: resolveAsset(projectRoot, 'mark.png'), imageWidth: 200, backgroundColor: NAVY },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: USES_PLAIN_HTTP, extraMavenRepos: [NOTIFEE_REPOSITORY] } },
    ],
    'expo-background-task',
    require.resolve('./plugins/withPushDelivery'),
  ],
});
