import { unzipSync } from 'fflate';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { LANGUAGE_CODES } from '@/core/format/languages';

const ROOT = join(import.meta.dirname, '..');
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

const project = mkdtempSync(join(tmpdir(), 'tillslate-native-'));
const generated = (path: string) => readFileSync(join(project, path), 'utf8');

function run(tool: string, ...args: string[]): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return execFileSync(join(ROOT, 'node_modules', '.bin', tool), args, {
    cwd: project,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** The Android folder of every library that a build links. */
function linkedLibraries(): string[] {
  const linked = (command: string) =>
    run('expo-modules-autolinking', command, '--platform', 'android', '--json');
  const folders = (linked('resolve') + linked('react-native-config')).matchAll(
    /"sourceDir":("[^"]*node_modules[^"]*")/g,
  );
  return [...folders].map(([, quoted]) => JSON.parse(quoted!));
}

function manifestsOf(library: string): string[] {
  // A library that has both gives the first to every Gradle version that can build this app.
  const own = ['AndroidManifestNew.xml', 'AndroidManifest.xml']
    .map((name) => join(library, 'src/main', name))
    .find(existsSync);
  const libs = join(library, 'libs');
  const bundled = (existsSync(libs) ? readdirSync(libs, { recursive: true, encoding: 'utf8' }) : [])
    .filter((name) => name.endsWith('.aar'))
    .map((name) =>
      new TextDecoder().decode(unzipSync(readFileSync(join(libs, name)))['AndroidManifest.xml']),
    );
  return own ? [readFileSync(own, 'utf8'), ...bundled] : bundled;
}

/** Each permission with the last API level that asks for it. The app's manifest overrides the libraries'. */
function mergedPermissions(): Record<string, number | 'always'> {
  const merged: Record<string, number | 'always'> = {};
  const manifests = [...linkedLibraries().flatMap(manifestsOf), generated(APP_MANIFEST)];
  for (const [tag] of manifests.join('').matchAll(/<uses-permission[^>]*>/g)) {
    const name = /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)![1]!;
    if (tag.includes('tools:node="remove"')) delete merged[name];
    else merged[name] = Number(/android:maxSdkVersion="(\d+)"/.exec(tag)?.[1]) || 'always';
  }
  return merged;
}

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  run('expo', 'prebuild', '--no-install');
});

afterAll(() => rmSync(project, { recursive: true }));

test("Android asks only for what the app uses, its libraries' manifests included", () => {
  const sync = { INTERNET: 'always', ACCESS_NETWORK_STATE: 'always' };
  const camera = { CAMERA: 'always', WRITE_EXTERNAL_STORAGE: 28 };
  const reminders = {
    POST_NOTIFICATIONS: 'always',
    RECEIVE_BOOT_COMPLETED: 'always',
    WAKE_LOCK: 'always',
    VIBRATE: 'always',
  };
  // expo-screen-capture registers a callback at launch, which Android 14 allows only with DETECT_SCREEN_CAPTURE.
  const lock = { USE_BIOMETRIC: 'always', USE_FINGERPRINT: 'always', DETECT_SCREEN_CAPTURE: 'always' };
  const printer = { BLUETOOTH_SCAN: 'always', BLUETOOTH_CONNECT: 'always' };
  const printerOnOldPhones = {
    BLUETOOTH: 30,
    BLUETOOTH_ADMIN: 30,
    ACCESS_COARSE_LOCATION: 30,
    ACCESS_FINE_LOCATION: 30,
  };

  expect(mergedPermissions()).toEqual({
    ...sync,
    ...camera,
    ...reminders,
    ...lock,
    ...printer,
    ...printerOnOldPhones,
    READ_CONTACTS: 'always',
  });
  expect(generated(APP_MANIFEST)).toMatch(/BLUETOOTH_SCAN"[^>]*neverForLocation/);
});

test('iOS asks only for what the app uses, and says why in its own words', () => {
  const plist = generated('ios/Tillslate/Info.plist');
  const reasons = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)];
  const ours = expect.stringMatching(/^Tillslate /);

  expect(Object.fromEntries(reasons.map(([, name, reason]) => [name, reason]))).toEqual({
    BluetoothAlways: ours,
    Camera: ours,
    Contacts: ours,
    FaceID: ours,
    PhotoLibrary: ours,
    // The development client takes this one out of release builds.
    LocalNetwork: expect.stringContaining('Expo Dev Launcher'),
  });
  expect(plist).not.toMatch(/UIBackgroundModes|ExpoLocalization_/);
  expect(generated('ios/Tillslate/Tillslate.entitlements')).not.toContain('<key>');
});

test.each(LANGUAGE_CODES)('iOS has every permission prompt in language %s', (language) => {
  const strings = generated(`ios/Tillslate/Supporting/${language}.lproj/InfoPlist.strings`);

  const permissions = strings.match(/(?<=^NS)\w+(?=UsageDescription = ".+";$)/gm);

  expect(permissions?.sort()).toEqual(['BluetoothAlways', 'Camera', 'Contacts', 'FaceID', 'PhotoLibrary']);
});

test('Android has room for large books, keeps them out of backups, and refuses plain http', () => {
  expect(generated('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=512');
  expect(generated(APP_MANIFEST)).toContain('dataExtractionRules="@xml/secure_store_data_extraction_rules"');
  expect(generated(APP_MANIFEST)).not.toContain('usesCleartextTraffic');
});

test('notifee finds its core and its icon', () => {
  const [{ url }] = JSON.parse(/extraMavenRepos=(.*)/.exec(generated('android/gradle.properties'))![1]!);

  expect(existsSync(new URL(`${url}/app/notifee/core`))).toBe(true);
  expect(existsSync(join(project, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png'))).toBe(
    true,
  );
});

test('both systems hand the sign-in redirect to the app', () => {
  expect(generated(APP_MANIFEST)).toContain('android:scheme="tillslate"');
  expect(generated('ios/Tillslate/Info.plist')).toContain('<string>tillslate</string>');
});
