const NAVY = '#1B2A4A';

/** Absolute, because the dev project re-exports this config from its own directory. */
const resolveAsset = (fileName) => require.resolve(`./assets/${fileName}`);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Turnwell',
  slug: 'turnwell',
  scheme: 'turnwell',
  version: require('./package.json').version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: 'app.turnwell', supportsTablet: true, requireFullScreen: true },
  android: {
    package: 'app.turnwell',
    adaptiveIcon: {
      foregroundImage: resolveAsset('mark.png'),
      monochromeImage: resolveAsset('mark.png'),
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: resolveAsset('favicon.png'), themeColor: NAVY },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: resolveAsset('mark.png'), imageWidth: 200, backgroundColor: NAVY },
    ],
  ],
};
