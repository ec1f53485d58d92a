// `npm run check:builds`: makes what ships, and checks what is in it.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/builds/*.check.ts'],
    testTimeout: 1_200_000,
    // Dropping a database waits for the disk, which the other suites keep busy.
    hookTimeout: 120_000,
    fileParallelism: false,
  },
});
