const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

/**
 * Android stops notifee's default `shortService` after 3 minutes, and `dataSync` after 6 hours.
 * `specialUse` has no time limit.
 */
const FOREGROUND_SERVICE = {
  $: {
    'android:name': 'app.notifee.core.ForegroundService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'specialUse',
    'tools:replace': 'android:foregroundServiceType',
  },
  property: [
    {
      $: {
        'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
        'android:value':
          'Keeps a connection to the self-hosted clinic server to deliver queue calls to staff',
      },
    },
  ],
};

function declareForegroundService(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== FOREGROUND_SERVICE.$['android:name'],
  );
  application.service = [...otherServices, FOREGROUND_SERVICE];
  return config;
}

/** expo-task-manager always adds `fetch`; the catch-up task runs in `processing` mode. */
function removeFetchMode(config) {
  const { UIBackgroundModes = [] } = config.modResults;
  config.modResults.UIBackgroundModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

module.exports = (config) =>
  withInfoPlist(withAndroidManifest(config, declareForegroundService), removeFetchMode);
