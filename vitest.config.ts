// The tests of the rules and of the server.
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) } },
  test: {
    include: ['core/test/**/*.test.ts', 'backend/test/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: ['test/support/migrated-template.ts'],
    // Files share a worker's modules, so that the server's code is loaded once and not once a file.
    isolate: false,
    // Each worker takes up to 20 of PostgreSQL's usual 100 connections.
    maxWorkers: 3,
    setupFiles: ['test/support/seed-properties.ts', 'test/support/typescript-children.ts'],
    // The server makes much short-lived garbage, and is quicker with room for it.
    execArgv: ['--max-semi-space-size=64'],
    // Commits do not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    tags: [
      { name: 'release', description: 'Slow, so run by `npm run check:release` and not by `npm test`.' },
    ],
    testTimeout: process.env.RELEASE ? 900_000 : 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
