const preset = require('@react-native/jest-preset');

// Layers that import neither React nor React Native.
const PLAIN_DIRECTORIES = [
  'src/api',
  'src/config',
  'src/domain',
  'src/schemas',
  'src/services',
  'src/store',
];
const SCREEN_DIRECTORIES = [
  'src/components',
  'src/hooks',
  'src/navigation',
  'src/screens',
];
// Code that branches on the platform, or whose fakes reproduce one platform's behavior.
const PLATFORM_DIRECTORIES = [
  'src/__tests__',
  'src/adapters',
  'src/components/dialogs',
  'src/components/reminders',
  'src/services/calendar',
  'src/services/notifications',
  'src/services/reminders',
];

const resolvePaths = directories =>
  directories.map(directory => `<rootDir>/${directory}/`);

const commonOptions = {
  testMatch: ['**/__tests__/**/*.test.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|uuid|immer|react-redux|@reduxjs|react-error-boundary)/)',
  ],
};

function createPlatformProject(platform, options) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...preset.haste, defaultPlatform: platform },
    setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
    transform: {
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    ...options,
  };
}

module.exports = {
  projects: [
    {
      ...commonOptions,
      displayName: 'node',
      roots: resolvePaths(PLAIN_DIRECTORIES),
      testPathIgnorePatterns: resolvePaths(PLATFORM_DIRECTORIES),
    },
    createPlatformProject('ios', {
      roots: resolvePaths([...SCREEN_DIRECTORIES, ...PLATFORM_DIRECTORIES]),
    }),
    createPlatformProject('android', {
      roots: resolvePaths(PLATFORM_DIRECTORIES),
    }),
  ],
  // The first render of a test file exceeds the 5 s default on a cold transform cache.
  testTimeout: 60000,
  // With `--expose-gc`, this collects garbage after each file. Otherwise a worker's heap reaches
  // 2 GB, and its teardown misses Jest's 500 ms exit deadline.
  logHeapUsage: true,
};
