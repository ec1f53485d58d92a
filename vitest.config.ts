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
    maxWorkers: '100%',
    setupFiles: ['test/support/seed-properties.ts'],
    // The server starts its XLSX parser as a process of its own, which inherits this.
    execArgv: ['--import', 'tsx'],
    tags: [
      { name: 'release', description: 'Slow, so run by `npm run check:release` and not by `npm test`.' },
    ],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
