const path = require('node:path');
const { version } = require('./package.json');

const APP_NAME = 'Kākou';
const APPLICATION_ID = 'app.kakou.guide';
const BRAND_COLOR = '#1E3A5F';

// The project template or a library declares these, and no feature uses them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// `false` removes a usage description that the plugin adds by default.
const LOCATION_OPTIONS = {
  locationWhenInUsePermission:
    'Kākou uses your location to show what is near you. It never leaves your phone.',
  locationAlwaysAndWhenInUsePermission: false,
  locationAlwaysPermission: false,
  // expo-location links CoreMotion, so App Store Connect rejects a binary without this (ITMS-90683).
  motionUsagePermission: 'Kākou does not read or store your motion and fitness activity.',
};

/**
 * Returns the Expo config. `clientDirectory` is the path from the calling project to this
 * directory. `mapKeys` is `{ android, ios }`; a platform without a key shows no Google map.
 */
function createAppConfig({ clientDirectory, serverUrl, mapKeys = {} }) {
  // Expo resolves a plugin name that does not start with a dot as a package.
  const resolvePath = (filePath) => `./${path.posix.join(clientDirectory, filePath)}`;

  return {
    name: APP_NAME,
    slug: 'kakou',
    scheme: 'kakou',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon/icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      // The default is the Xcode target's name, from which prebuild drops the ā.
      infoPlist: { CFBundleName: APP_NAME },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/icon/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/icon/monochrome-icon.png'),
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: [
      'expo-iap',
      ['expo-location', LOCATION_OPTIONS],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: resolvePath('assets/icon/splash-icon.png'),
          imageWidth: 180,
          backgroundColor: BRAND_COLOR,
        },
      ],
      [
        'react-native-maps',
        { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios },
      ],
      resolvePath('plugins/withEntitlementBackup.js'),
    ],
    extra: {
      applicationId: APPLICATION_ID,
      serverUrl,
      hasMapKey: { android: Boolean(mapKeys.android), ios: Boolean(mapKeys.ios) },
    },
  };
}

module.exports = { createAppConfig };
