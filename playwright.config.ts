// The tests that use the screens in Chromium, against the real server and PostgreSQL.
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/server/web-build.ts';

export default defineConfig({
  testDir: 'test/e2e',
  // The walks take longest, so they start first, and no worker is left finishing one alone.
  projects: [
    { name: 'walks', testMatch: 'every-screen.spec.ts' },
    { name: 'journeys', testIgnore: 'every-screen.spec.ts' },
  ],
  globalSetup: './test/e2e/support/build.ts',
  fullyParallel: true,
  workers: 4,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    // Each test's browser is a new visitor, and compressing the app for it would take the server a second.
    extraHTTPHeaders: { 'accept-encoding': 'identity' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
});
