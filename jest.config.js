const preset = require('@react-native/jest-preset');

/** Runs every app test as the given platform, so both `Platform.OS` branches are exercised. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|uuid|immer|react-redux|@reduxjs|react-error-boundary)/)',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a test file exceeds the 5 s default on a cold transform cache.
  testTimeout: 60000,
};
