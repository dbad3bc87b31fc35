/** These publish only ES modules, JSX or Flow. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@notifee',
  'lucide-react-native',
  'uuid',
  'p-limit|yocto-queue',
  'p-retry|is-network-error',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/adapters'],
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.(m?js|tsx?)$': '<rootDir>/jest/transformer.js' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@settings/app$': '<rootDir>/../settings/app.json',
    '^@adapters/app$': '<rootDir>/adapters/index.ts',
    '^firebase/(app|auth|firestore|functions)$': '<rootDir>/jest/firebase.ts',
  },
  setupFiles: [
    '<rootDir>/jest/globals.js',
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest/setup.tsx'],
  clearMocks: true,
  maxWorkers: 1,
  // The first test of a run also compiles React Native.
  testTimeout: 240_000,
};
