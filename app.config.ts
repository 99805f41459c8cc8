import type { ExpoConfig } from 'expo/config';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import permissionPrompts from './assets/permission-prompts.json';
import { version } from './package.json';

const APP_ID = 'com.tillslate.app';
const BRAND = '#80583a';
const PAGE = { light: '#faf8f5', dark: '#17130f' };

const ENGLISH_PROMPTS = permissionPrompts.en.ios;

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
  locales: permissionPrompts,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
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
    [
      'expo-secure-store',
      { configureAndroidBackup: true, faceIDPermission: ENGLISH_PROMPTS.NSFaceIDUsageDescription },
    ],
    ['expo-local-authentication', { faceIDPermission: ENGLISH_PROMPTS.NSFaceIDUsageDescription }],
    [
      'expo-camera',
      {
        cameraPermission: ENGLISH_PROMPTS.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: ENGLISH_PROMPTS.NSCameraUsageDescription,
        photosPermission: ENGLISH_PROMPTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: ENGLISH_PROMPTS.NSContactsUsageDescription }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: ENGLISH_PROMPTS.NSBluetoothAlwaysUsageDescription,
      },
    ],
    ['expo-build-properties', { android: { extraMavenRepos: [pathToFileURL(notifeeRepository).href] } }],
    ['./plugins/with-storage-size.ts', { megabytes: 512 }],
    ['./plugins/with-notification-icon.ts', { image: './assets/notification-icon.png' }],
    // Before Android 10, taking a photo needs the storage permission. Android 12 replaced the Bluetooth pair.
    ['./plugins/with-permission-caps.ts', { WRITE_EXTERNAL_STORAGE: 28, BLUETOOTH: 30, BLUETOOTH_ADMIN: 30 }],
  ],
};

export default config;
