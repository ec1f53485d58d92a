// The background work of standing orders.
import type { Job } from '../../services.ts';

export const standingOrderJobs: Job[] = [];
