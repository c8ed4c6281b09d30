const expoPreset = require('jest-expo/jest-preset');

// These packages publish ES modules only, or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '(@)?react-native',
  '(@)?expo',
  '@react-navigation',
  'd3-',
  'internmap',
  'react-error-boundary',
];
const transformIgnorePatterns = [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`];

const transform = { ...expoPreset.transform, '\\.mjs$': 'babel-jest' };

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/e2e/', '<rootDir>/src/device/'],
      transform,
      transformIgnorePatterns,
      setupFilesAfterEnv: ['<rootDir>/test/helpers/failOnConsole.ts'],
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      transform,
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: ['<rootDir>/{src,dev,test}/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
      transformIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/helpers/mockNativeLibraries.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/helpers/failOnConsole.ts'],
    },
  ],
};
