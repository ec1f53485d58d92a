// The background work of store.
import type { Job } from '../../services.ts';

export const storeJobs: Job[] = [];
