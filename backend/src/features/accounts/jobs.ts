// The background work of accounts.
import type { Job } from '../../services.ts';

export const accountJobs: Job[] = [];
