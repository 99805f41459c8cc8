import type { ExpoConfig } from 'expo/config';

/** Only JavaScript is served from here. The slug and scheme match the root's, whose native build loads it. */
const config: ExpoConfig = {
  name: 'Tillslate',
  slug: 'tillslate',
  scheme: 'tillslate',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
};

export default config;
