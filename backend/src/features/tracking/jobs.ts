// The background work of tracking.
import type { Job } from '../../services.ts';

export const trackingJobs: Job[] = [];
