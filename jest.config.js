const expoPreset = require('jest-expo/jest-preset');

const commonOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(.cache|server|dist|modules/smb/core)/'],
};

const nodeOptions = { ...commonOptions, testEnvironment: 'node' };

const reactNativeOptions = {
  ...commonOptions,
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpReactNative.ts'],
  // These packages publish ES modules only, in addition to those that the preset lists.
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@shopify/flash-list|react-error-boundary|'),
  ),
};

const unitTestRoots = '<rootDir>/{src,modules,dev,bench,test/unit}';

module.exports = {
  testTimeout: 180_000,
  projects: [
    { ...nodeOptions, displayName: 'logic', testMatch: [`${unitTestRoots}/**/*.test.ts`] },
    {
      ...reactNativeOptions,
      displayName: 'screens',
      testMatch: [`${unitTestRoots}/**/*.test.tsx`],
    },
    {
      ...nodeOptions,
      displayName: 'integration',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
    {
      ...reactNativeOptions,
      displayName: 'integration-screens',
      testMatch: ['<rootDir>/test/integration/**/*.test.tsx'],
    },
    { ...nodeOptions, displayName: 'native', testMatch: ['<rootDir>/test/native/**/*.test.ts'] },
  ],
};
