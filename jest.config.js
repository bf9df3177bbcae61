/** Packages that publish ES modules or JSX for React Native, matched by name prefix. */
const UNCOMPILED_PACKAGES = [
  '@op-engineering',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/react-native-skia',
  '@expo',
  'burnt',
  'expo',
  'fast-check',
  'immer',
  'pure-rand',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/test/setup/SkiaEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    '<rootDir>/test/setup/mockNativeBindings.js',
    '<rootDir>/test/setup/installIdleCallback.ts',
  ],
  restoreMocks: true,
  testMatch: ['**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(e2e|bench|ios|android|\\.cache)/'],
  modulePathIgnorePatterns: ['<rootDir>/\\.cache/'],
  // The first test of a file also pays for compiling React Native when the cache is cold.
  testTimeout: 120_000,
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Lucide's CommonJS build spares compiling one ES module for each icon.
  moduleNameMapper: {
    '^lucide-react-native$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/lucide-react-native.js',
    '^lucide-react-native/icons/(.+)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
};
