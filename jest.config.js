/** Packages that ship JSX, Flow or ES modules only. */
const UNCOMPILED = [
  '(@?react-native|@?expo)[^/]*',
  'standard-navigation',
  '@noble',
  '@notifee',
  '@shopify/flash-list',
  '@point-of-sale',
  '@kayahr',
];

const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['**/*.native.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // Metro follows a package's `browser` field on phones too, and Jest does not.
    '^@canvas/image-data$': '@canvas/image-data/browser.js',
  },
  setupFiles: ['<rootDir>/test/native/setup-hermes.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED.join('|')})/)`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  clearMocks: true,
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };
