// Every job that the server runs.
import { accountJobs } from '../features/accounts/jobs.ts';
import { businessJobs } from '../features/businesses/jobs.ts';
import { cardLinkJobs } from '../features/card-links/jobs.ts';
import { messageJobs } from '../features/messages/jobs.ts';
import { routeJobs } from '../features/routes/jobs.ts';
import { standingOrderJobs } from '../features/standing-orders/jobs.ts';
import { storeJobs } from '../features/store/jobs.ts';
import { trackingJobs } from '../features/tracking/jobs.ts';
import type { Job } from '../services.ts';

export const allJobs: Job[] = [
  accountJobs,
  businessJobs,
  cardLinkJobs,
  messageJobs,
  routeJobs,
  standingOrderJobs,
  storeJobs,
  trackingJobs,
].flat();
