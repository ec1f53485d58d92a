// Six-digit codes: random, short-lived, used once, stored hashed and limited in tries. A new one replaces the last.
import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from '../../../db/connection.ts';
import { codes } from '../../../db/schema/accounts.ts';
import type { Services } from '../../../services.ts';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

function hashCode({ settings }: Services, claim: string, code: string): string {
  return createHmac('sha256', settings.APP_SECRET).update(`${claim} ${code}`).digest('base64url');
}

export async function issueCode(services: Services, claim: string): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(services, claim, code),
    tries: 0,
    expiresAt: addMinutes(services.clock(), CODE_MINUTES),
  };
  await services.db
    .insert(codes)
    .values({ claim, ...fresh })
    .onConflictDoUpdate({ target: codes.claim, set: fresh });
  return code;
}

/** False when that is not the claim's code. */
export async function endCode(
  services: Services,
  claim: string,
  code: string,
  db: Db = services.db,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(codes)
    .where(and(eq(codes.claim, claim), eq(codes.codeHash, hashCode(services, claim, code))));
  return !!rowCount;
}

/** `dead` means that no code could have worked. A transaction given as `db` must commit even after a wrong code. */
export async function tryCode(
  services: Services,
  claim: string,
  code: string,
  db: Db = services.db,
): Promise<'right' | 'wrong' | 'dead'> {
  // The try is counted first and by itself, so guesses sent together cannot outnumber the limit.
  const counted = await db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(
      and(eq(codes.claim, claim), lt(codes.tries, TRIES_PER_CODE), gt(codes.expiresAt, services.clock())),
    );
  if (!counted.rowCount) return 'dead';
  return (await endCode(services, claim, code, db)) ? 'right' : 'wrong';
}
