// The tests that use the screens in Chromium, against the real server and PostgreSQL.
import { defineConfig } from '@playwright/test';
import { chromiumPath } from './dev/server/web-build.ts';

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  globalSetup: './test/e2e/support/build.ts',
  fullyParallel: true,
  workers: '100%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
});
