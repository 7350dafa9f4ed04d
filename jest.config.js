const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupJest.ts'],
  // Under Jest, `scheduleOnRN` is a microtask.
  fakeTimers: { doNotFake: ['queueMicrotask'] },
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/__tests__/(signal|release)/'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|standard-navigation|react-error-boundary)/)',
  ],
};

// The rendered signal and the release projects need no React Native runtime.
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/__tests__/(signal|release)/**/*.test.ts'],
};

module.exports = { projects: [appProject, nodeProject], testTimeout: 120_000 };
