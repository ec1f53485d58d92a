// Every job that the server runs.
import { accountJobs } from '../features/team/accounts/jobs.ts';
import { businessJobs } from '../features/team/businesses/jobs.ts';
import { cardLinkJobs } from '../features/billing/card-links/jobs.ts';
import { daySummaryJobs } from '../features/office/day-summary/jobs.ts';
import { reminderJobs } from '../features/billing/reminders/jobs.ts';
import { messageJobs } from '../features/team/messages/jobs.ts';
import { profitJobs } from '../features/office/profit/jobs.ts';
import { routeJobs } from '../features/field/routes/jobs.ts';
import { standingOrderJobs } from '../features/field/standing-orders/jobs.ts';
import { stockJobs } from '../features/catalogue/stock/jobs.ts';
import { storeJobs } from '../features/store/checkout/jobs.ts';
import { trackingJobs } from '../features/field/tracking/jobs.ts';
import { retaxOrders } from '../flows/retax-orders.ts';
import type { Job } from '../services.ts';

export const allJobs: Job[] = [
  accountJobs,
  businessJobs,
  cardLinkJobs,
  daySummaryJobs,
  messageJobs,
  reminderJobs,
  retaxOrders,
  profitJobs,
  routeJobs,
  standingOrderJobs,
  stockJobs,
  storeJobs,
  trackingJobs,
].flat();
