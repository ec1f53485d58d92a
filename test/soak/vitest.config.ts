// `npm run soak`: two shipped servers under load and faults. SOAK_SECONDS sets how long, and SEED what is asked of them.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/soak/*.check.ts'],
    reporters: ['verbose'],
    testTimeout: 300_000,
    hookTimeout: 300_000,
    // A job whose server was killed is tried again after about a minute, and card links are polled once a minute.
    expect: { poll: { timeout: 240_000, interval: 1000 } },
  },
});
