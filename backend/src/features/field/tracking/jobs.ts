// Forgets where people were, once it is 90 days ago.
import { addMinutes } from '@pedhi/core/rules/calendar';
import { PINGS_KEPT_DAYS } from '@pedhi/core/rules/tracking';
import { lt } from 'drizzle-orm';
import { locationPings } from '../../../db/schema/tracking.ts';
import type { Job } from '../../../services.ts';

export const deleteOldPings: Job = {
  name: 'delete-old-pings',
  schedule: '20 * * * *',
  async run({ db, clock }) {
    await db
      .delete(locationPings)
      .where(lt(locationPings.at, addMinutes(clock(), -PINGS_KEPT_DAYS * 24 * 60)));
  },
};

export const trackingJobs: Job[] = [deleteOldPings];
