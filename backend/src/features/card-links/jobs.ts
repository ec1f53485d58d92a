// The background work of card links.
import type { Job } from '../../services.ts';

export const cardLinkJobs: Job[] = [];
