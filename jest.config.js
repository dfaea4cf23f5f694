const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{domain,infrastructure,state,theme,screens}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver.js',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transformIgnorePatterns,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/mockNativeModules.js',
    ],
  };
}

module.exports = {
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    { displayName: 'config', testMatch: ['<rootDir>/test/config/*.test.js'] },
  ],
  globalSetup: '<rootDir>/test/setup/compileStyles.js',
  // The first screen test of a cold run transforms the whole app.
  testTimeout: 180_000,
  collectCoverageFrom: ['src/**/*.{ts,tsx}'],
  coverageReporters: ['text-summary', 'html', 'json-summary'],
  coverageThreshold: {
    global: { branches: 85 },
    './src/domain/': { branches: 95 },
  },
};
