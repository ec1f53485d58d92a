// Zod compiles its checks with `eval`, which the page's policy forbids. This must run before any schema is made.
import { z } from 'zod';

z.config({ jitless: true });
