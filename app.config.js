const tsx = require('tsx/cjs/api');

const logo = require('./assets/logo.json');
const { version } = require('./package.json');
const target = require('./scripts/androidTarget.json');

const { REGISTERED_SCHEMES } = tsx.require(
  './src/lib/import/links/schemes.ts',
  __filename,
);

const [major, minor, patch] = version.split('.').map(Number);

const INTER_STYLES = ['400Regular', '600SemiBold', '700Bold'];

/** Requested by Expo's template or by a library, for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WRITE_EXTERNAL_STORAGE',
];

/** @type {import('expo/config').ExpoConfig} */
const appConfig = {
  name: 'Homeport',
  slug: 'homeport',
  version,
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  scheme: ['homeport', ...REGISTERED_SCHEMES],
  android: {
    package: 'app.homeport.vpn',
    versionCode: major * 1_000_000 + minor * 1000 + patch,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map(
      name => `android.permission.${name}`,
    ),
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
      // A themed icon uses only the alpha channel.
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: logo.gradientEnd,
    },
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: target.minSdkVersion,
          buildArchs: Object.keys(target.goArchitectures),
          // Compresses the native libraries, which are most of the download.
          useLegacyPackaging: true,
          // For http:// subscriptions that the user has confirmed.
          usesCleartextTraffic: true,
        },
      },
    ],
    ['expo-camera', { recordAudioAndroid: false }],
    [
      'expo-font',
      {
        android: {
          fonts: [
            {
              fontFamily: 'Inter',
              fontDefinitions: INTER_STYLES.map(style => ({
                path: `./node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
                weight: parseInt(style, 10),
              })),
            },
          ],
        },
      },
    ],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: {
          image: './assets/splash.png',
          backgroundColor: logo.gradientEnd,
        },
      },
    ],
    './plugins/withGradleSettings',
    './plugins/withNotifeeRepository',
    './plugins/withoutLinkReplay',
    './plugins/withoutScannerMetrics',
    './plugins/withReleaseSigning',
    './plugins/withTextSharing',
  ],
};

function checkBackendUrl(backendUrl = '') {
  if (!backendUrl.startsWith('https://') || !URL.canParse(backendUrl)) {
    throw new Error(
      `EXPO_PUBLIC_BACKEND_URL must be an https:// URL in a release build, got "${backendUrl}"`,
    );
  }
}

// A function, because Expo loads this file before it sets NODE_ENV.
module.exports = function getAppConfig() {
  if (process.env.NODE_ENV === 'production') {
    checkBackendUrl(process.env.EXPO_PUBLIC_BACKEND_URL);
  }
  return appConfig;
};
