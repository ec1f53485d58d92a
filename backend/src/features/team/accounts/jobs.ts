// Clears away what has expired. Nothing relies on it for safety: every read checks expiry itself.
import { addMinutes } from '@pedhi/core/rules/calendar';
import { lt } from 'drizzle-orm';
import { codes, passkeyChallenges, rateLimits, sessions } from '../../../db/schema/accounts.ts';
import { replays } from '../../../db/schema/replays.ts';
import type { Job } from '../../../services.ts';
import { idleSince } from './sessions.ts';

const REPLAY_KEY_DAYS = 90;

export const housekeeping: Job = {
  name: 'housekeeping',
  schedule: '40 2 * * *',
  async run({ db, clock }) {
    const now = clock();
    await db.delete(codes).where(lt(codes.expiresAt, now));
    await db.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, now));
    await db.delete(sessions).where(lt(sessions.lastUsedAt, idleSince(now)));
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.parse(now)));
    await db.delete(replays).where(lt(replays.createdAt, addMinutes(now, -REPLAY_KEY_DAYS * 24 * 60)));
  },
};

export const accountJobs: Job[] = [housekeeping];
