// The app's screens and device services, under the Android and the iOS preset.

// Screens differ by platform only in that iOS opens a dialog later, so Android runs them only before a release.
const SCREENS = ['dialogs', 'keyboard', 'lists', 'screens', 'server-faults'].map(
  (name) => `/test/${name}.test`,
);

module.exports = {
  testTimeout: 120_000,
  // Replies from a real server arrive outside act(), and React would warn of each.
  silent: true,
  // More workers would each transform the same files at once.
  maxWorkers: 1,
  globalSetup: '<rootDir>/test/support/start-backend.js',
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: platform === 'android' && !process.env.RELEASE ? SCREENS : [],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
  })),
};
