import type { ExpoConfig } from 'expo/config';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { version } from './package.json';

const APP_ID = 'com.tillslate.app';
const BRAND = '#80583a';
const PAGE = { light: '#faf8f5', dark: '#17130f' };

const WHY = {
  camera: 'Tillslate uses the camera to scan barcodes and to photograph your products and logo.',
  photos: 'Tillslate uses the picture that you choose as your logo or as a product photo.',
  contacts:
    'Tillslate shows your contacts so that you can add them as customers. Only those you choose are saved.',
  bluetooth: 'Tillslate uses Bluetooth to find your receipt printer and to print on it.',
  faceId: 'Tillslate uses Face ID to unlock your books.',
};

/** Asked for by Expo's template or by a library, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];

/** notifee's Android core is in no public repository, only inside its package. */
const notifeeRepository = join(
  dirname(require.resolve('@notifee/react-native/package.json')),
  'android',
  'libs',
);

const config: ExpoConfig = {
  name: 'Tillslate',
  slug: 'tillslate',
  scheme: 'tillslate',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  // expo-localization's `supportsRTL` stays unset: it would undo the in-app language's direction at launch.
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 144,
        backgroundColor: PAGE.light,
        dark: { backgroundColor: PAGE.dark },
      },
    ],
    // Its backup rules also keep the books out of Android's backups, which would copy one outbox to two phones.
    ['expo-secure-store', { configureAndroidBackup: true, faceIDPermission: WHY.faceId }],
    ['expo-local-authentication', { faceIDPermission: WHY.faceId }],
    ['expo-camera', { cameraPermission: WHY.camera, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { cameraPermission: WHY.camera, photosPermission: WHY.photos, microphonePermission: false },
    ],
    ['expo-contacts', { contactsPermission: WHY.contacts }],
    ['react-native-ble-plx', { neverForLocation: true, bluetoothAlwaysPermission: WHY.bluetooth }],
    ['expo-build-properties', { android: { extraMavenRepos: [pathToFileURL(notifeeRepository).href] } }],
    ['./plugins/with-storage-size.ts', { megabytes: 512 }],
    ['./plugins/with-notification-icon.ts', { image: './assets/notification-icon.png' }],
    // Before Android 10, taking a photo needs the storage permission. Android 12 replaced the Bluetooth pair.
    ['./plugins/with-permission-caps.ts', { WRITE_EXTERNAL_STORAGE: 28, BLUETOOTH: 30, BLUETOOTH_ADMIN: 30 }],
  ],
};

export default config;
