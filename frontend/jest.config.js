// The app's screens and device services, under the Android and the iOS preset.
module.exports = {
  testTimeout: 120_000,
  // Replies from a real server arrive outside act(), and React would warn of each.
  silent: true,
  globalSetup: '<rootDir>/test/support/start-backend.js',
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': require.resolve('axios') },
  })),
};
