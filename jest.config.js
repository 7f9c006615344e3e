module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: './test/environment.js',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '@shopify/flash-list/jestSetup.js',
    './test/libraryMocks.js',
  ],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|@shopify|standard-navigation)',
  ],
  // The first screen test transforms React Native, which takes about a minute on two cores.
  testTimeout: 120_000,
};
