// A write sent with an Idempotency-Key applies once, however often it arrives.
import { createHash } from 'node:crypto';
import { refuse } from '@pedhi/core/api/refusals';
import { and, eq, type SQL } from 'drizzle-orm';
import { found, prepared, type Slots } from '../db/prepared.ts';
import { replays } from '../db/schema/replays.ts';
import type { MemberScope, UserScope } from '../db/scope.ts';

const NO_BUSINESS = '00000000-0000-0000-0000-000000000000';
const MAX_KEY_LENGTH = 200;

interface Key {
  businessId: string;
  userId: string;
  key: string;
}

const matches = (slots: Slots<Key>): SQL | undefined =>
  and(eq(replays.businessId, slots.businessId), eq(replays.userId, slots.userId), eq(replays.key, slots.key));

// A second request with the same key waits on this insert until the first has committed or rolled back.
const claim = prepared<Key & { fingerprint: string; createdAt: string }>()((db, slots) =>
  db.insert(replays).values(slots).onConflictDoNothing(),
);
const read = prepared<Key>()((db, slots) => db.select().from(replays).where(matches(slots)));
const save = prepared<Key & { reply: string }>()((db, slots) =>
  db.update(replays).set({ reply: slots.reply }).where(matches(slots)),
);

function fingerprintOf(endpointName: string, { file, ...fields }: Record<string, unknown>): string {
  const hash = createHash('sha256').update(endpointName).update(JSON.stringify(fields));
  return (file instanceof Uint8Array ? hash.update(file) : hash).digest('base64url');
}

export async function applyOnce(
  scope: MemberScope | UserScope,
  write: { key: string; endpointName: string; input: Record<string, unknown> },
  apply: () => Promise<unknown>,
): Promise<unknown> {
  if (write.key.length > MAX_KEY_LENGTH) throw refuse.bad_replay_key();
  const owner =
    'actor' in scope
      ? { businessId: scope.business.id, userId: scope.actor.userId }
      : { businessId: NO_BUSINESS, userId: scope.user.id };
  const key = { ...owner, key: write.key };
  const fingerprint = fingerprintOf(write.endpointName, write.input);

  const { rowCount } = await claim(scope.db, { ...key, fingerprint, createdAt: scope.now });
  if (rowCount === 0) {
    const earlier = found(await read(scope.db, key));
    if (earlier.fingerprint !== fingerprint) throw refuse.replay_key_reused({ reply: earlier.reply });
    return earlier.reply;
  }
  const reply = await apply();
  await save(scope.db, { ...key, reply: JSON.stringify(reply) });
  return reply;
}
