const {availableParallelism} = require('node:os');

// Modules that import nothing from React Native run in plain Node, which starts faster and has real HTTP.
const NODE_TEST_PATTERNS = [
  '<rootDir>/src/{api,backup,catalogSync,database,domain}/**/*.test.ts',
  '<rootDir>/{dev,scripts}/**/*.test.ts',
  '<rootDir>/test/release/**/*.test.ts',
];
const ACCEPTANCE_TEST_PATTERN = '<rootDir>/test/acceptance/**/*.test.tsx';

// Packages that publish ES modules, Flow or JSX.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

const createPhoneProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
});

module.exports = {
  testTimeout: 90_000,
  // Jest's default leaves one core idle, which halves a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {displayName: 'node', testEnvironment: 'node', testMatch: NODE_TEST_PATTERNS},
    createPhoneProject('android', [
      '<rootDir>/src/**/*.test.tsx',
      '<rootDir>/src/{device,i18n,redux,styles}/**/*.test.ts',
      ACCEPTANCE_TEST_PATTERN,
    ]),
    createPhoneProject('ios', [ACCEPTANCE_TEST_PATTERN]),
    {
      displayName: 'browser',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/globalSetup.ts',
    },
  ],
};
