// The duties that a user has open. They are noted on disk, so that signing out can end them in every business.
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { dayOf, type Moment } from '@pedhi/core/rules/calendar';
import { type Api, Refused } from '@/src/api/client';
import { CACHE_SHELVES, type SessionStore } from '@/src/auth/session';
import type { Storage } from '@/src/device/storage';
import type { EntryState } from './entries';
import { apiOf, type Owner } from './owner';
import { sendPings } from './pings';
import { createQueue, type QueuedWrite } from './queue';

interface OpenDuty {
  id: string;
  startedAt: Moment;
}

const SHELF = `${CACHE_SHELVES}open-duties`;

export function noteOpenDuty(storage: Storage, owner: Owner, duty: OpenDuty | null): Promise<void> {
  const key = `${owner.businessId}/${owner.userId}`;
  return duty
    ? storage.put(SHELF, [{ key, value: JSON.stringify({ owner, duty }) }])
    : storage.remove(SHELF, [key]);
}

export function endDuty(queue: QueuedWrite, id: string, title: string): Promise<unknown> {
  return queue(trackingApi.endDuty, { id, at: new Date().toISOString() }, { title, dependsOn: [id] });
}

interface Leaving {
  storage: Storage;
  api: Api;
  session: SessionStore;
  newId: () => string;
  /** What the queue calls the entry. */
  title: string;
}

/** Says for each duty whether its end has landed, or waits with the user's other unsent writes. */
export async function endOpenDuties({
  storage,
  session,
  newId,
  title,
  ...parts
}: Leaving): Promise<EntryState[]> {
  const ends: EntryState[] = [];
  for (const { value } of await storage.list(SHELF)) {
    const { owner, duty } = JSON.parse(value) as { owner: Owner; duty: OpenDuty };
    if (owner.userId !== session.getState().user?.id || dayOf(duty.startedAt) !== dayOf(new Date())) continue;
    const api = apiOf(owner, parts.api, session);
    // The business may not be the open one. If it is, replay keys keep its own sender from doubling anything.
    const queue = createQueue({
      storage,
      api,
      owner,
      newId,
      onWork: () => void queue.send().catch(() => {}),
    });
    try {
      const landed = await endDuty(queue.add, duty.id, title);
      if (landed) await sendPings(storage, api, owner);
      ends.push(landed ? 'landed' : 'waiting');
    } catch (fault) {
      // Someone who has left the team or changed role is off duty already.
      if (!(fault instanceof Refused)) throw fault;
    }
  }
  return ends;
}
