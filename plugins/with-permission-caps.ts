import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Asks for each named permission only up to its API level, whatever a library's manifest says. */
const withPermissionCaps: ConfigPlugin<Record<string, number>> = (config, caps) =>
  withAndroidManifest(config, (android) => {
    const { manifest } = android.modResults;
    const capped = Object.entries(caps).map(([name, level]) => ({
      $: {
        'android:name': `android.permission.${name}`,
        'android:maxSdkVersion': String(level),
        'tools:replace': 'android:maxSdkVersion',
      },
    }));
    const names = capped.map(({ $ }) => $['android:name']);
    const others = manifest['uses-permission']?.filter(({ $ }) => !names.includes($['android:name'])) ?? [];
    manifest['uses-permission'] = [...others, ...capped];
    return android;
  });

export default withPermissionCaps;
