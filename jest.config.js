const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
];

// These contain platform branches or are the acceptance checks, so they run under both presets.
const CROSS_PLATFORM_TESTS = [
  '<rootDir>/src/__tests__/acceptance.test.js',
  '<rootDir>/src/services/device/**/*.test.js',
];

function buildProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch,
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/testLifecycle.js'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  projects: [
    buildProject('android', ['<rootDir>/src/**/*.test.js']),
    buildProject('ios', CROSS_PLATFORM_TESTS),
  ],
  globalSetup: '<rootDir>/dev/testing/globalSetup.js',
  globalTeardown: '<rootDir>/dev/testing/globalTeardown.js',
  maxWorkers: 2,
  // A worker with a large heap takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '400MB',
  // The first render of a run includes transforming React Native.
  testTimeout: 180_000,
};
