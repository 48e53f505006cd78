import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.microdrama.mobile';
const BLACK = '#000000';

const config: ExpoConfig = {
  name: 'Micro Drama',
  slug: 'micro-drama',
  version: '0.1.0',
  scheme: 'microdrama',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      backgroundColor: BLACK,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // A backup would carry a user's cache past the deletion of their account.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    // Expo's template and libraries ask for these. Nothing here draws over other apps, schedules
    // an alert for later, or reads the Wi-Fi network's name.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BLACK },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { backgroundColor: BLACK, image: './assets/splash-icon.png', imageWidth: 96 },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Micro Drama uses the photos and videos that you choose for your profile, series and products.',
        cameraPermission: 'Micro Drama uses the camera when you take a photo to upload.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: '#FFD400' }],
    'expo-localization',
  ],
  // Only the web build sets a base path: Expo would put it before a phone's asset paths too.
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: process.env.WEB_BASE_PATH },
};

export default config;
