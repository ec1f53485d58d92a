// The background work of routes.
import type { Job } from '../../services.ts';

export const routeJobs: Job[] = [];
