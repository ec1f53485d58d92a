// Property tests run from a fixed seed, so a failure repeats. SEED tries another.
import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.SEED ?? 20270107) });
