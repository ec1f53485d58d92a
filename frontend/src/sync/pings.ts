// Turns fixes into pings on disk, and sends them. It runs with the screen off, so all that it knows is on disk.
import { MAX_PINGS, trackingApi } from '@pedhi/core/api/field/tracking';
import { dayOf, type Moment } from '@pedhi/core/rules/calendar';
import { type Fix, fixesWorthKeeping } from '@pedhi/core/rules/tracking';
import { type Api, Refused } from '@/src/api/client';
import type { SessionStore } from '@/src/auth/session';
import type { Device } from '@/src/device/device';
import type { TrackingNotice } from '@/src/device/location';
import type { Storage } from '@/src/device/storage';
import { isUnsent, readEntries } from './entries';
import { apiOf, type Owner } from './owner';

export type Tracker = Pick<Device, 'storage' | 'location' | 'isBrowser'>;

interface Tracked extends Owner {
  dutyId: string;
  startedAt: Moment;
}

type Ping = Fix & { dutyId: string };

const SHELF = 'tracking';
// Android ends a background job after 15 s.
const UPLOAD_TIMEOUT_MS = 10_000;

const pingShelf = ({ businessId, userId }: Owner): string => `pings/${businessId}/${userId}`;

async function read<Value>(storage: Storage, key: 'duty' | 'lastKept'): Promise<Value | null> {
  return JSON.parse((await storage.get(SHELF, key)) ?? 'null') as Value | null;
}

/** False when the phone will not give its position. */
export async function startTracking(
  { storage, location }: Tracker,
  duty: Tracked,
  notice: TrackingNotice,
): Promise<boolean> {
  await storage.put(SHELF, [{ key: 'duty', value: JSON.stringify(duty) }]);
  return location.startUpdates(notice);
}

/** With `businessId`, a duty in any other business goes on being tracked. */
export async function stopTracking({ storage, location }: Tracker, businessId?: string): Promise<void> {
  if (businessId && (await read<Tracked>(storage, 'duty'))?.businessId !== businessId) return;
  await storage.clear(SHELF);
  await location.stopUpdates();
}

/** Sends one batch, the newest first, of the pings whose duty has landed. True when more are ready. */
export async function sendPings(storage: Storage, api: Api, owner: Owner): Promise<boolean> {
  const rows = await storage.list(pingShelf(owner));
  if (rows.length === 0) return false;
  const unsent = new Set((await readEntries(storage, owner)).filter(isUnsent).map(({ creates }) => creates));
  const ready = rows
    .map(({ value }) => JSON.parse(value) as Ping)
    .filter(({ dutyId }) => !unsent.has(dutyId));
  const pings = ready.slice(-MAX_PINGS).map(({ dutyId, ...fix }) => fix);
  if (pings.length === 0) return false;
  try {
    await api.call(trackingApi.postPings, { pings }, { timeoutMs: UPLOAD_TIMEOUT_MS });
  } catch (fault) {
    const neverWanted = fault instanceof Refused && fault.isFinal && fault.status !== 401;
    if (!neverWanted) return false;
  }
  await storage.remove(
    pingShelf(owner),
    pings.map(({ at }) => at),
  );
  return ready.length > pings.length;
}

async function savePings(storage: Storage, duty: Tracked, fixes: Fix[]): Promise<void> {
  const onThisDuty = ({ at }: Fix): boolean => at >= duty.startedAt && dayOf(at) === dayOf(duty.startedAt);
  const lastKept = await read<Fix>(storage, 'lastKept');
  const kept = fixesWorthKeeping(
    lastKept && onThisDuty(lastKept) ? lastKept : null,
    fixes.filter(onThisDuty),
  );
  if (kept.length === 0) return;
  await storage.put(
    pingShelf(duty),
    kept.map((fix) => ({ key: fix.at, value: JSON.stringify({ ...fix, dutyId: duty.dutyId }) })),
  );
  await storage.put(SHELF, [{ key: 'lastKept', value: JSON.stringify(kept.at(-1)) }]);
}

/** For the entry point to call, since the system may start the app for a fix with no screen at all. */
export function listenForFixes({
  device,
  api,
  session,
}: {
  device: Tracker;
  api: Api;
  session: SessionStore;
}): void {
  const { storage, location } = device;
  location.onFixes(async (fixes) => {
    const duty = await read<Tracked>(storage, 'duty');
    if (!duty) return stopTracking(device);
    await savePings(storage, duty, fixes);
    if (dayOf(new Date()) > dayOf(duty.startedAt)) await stopTracking(device);
    if (!session.getState().restored) await session.getState().restore();
    if (session.getState().user?.id !== duty.userId) return stopTracking(device);
    await sendPings(storage, apiOf(duty, api, session), duty);
  });
  session.subscribe(({ user }, before) => {
    // If this fails, the next fix finds no one signed in and stops.
    if (before.user && !user) stopTracking(device).catch(() => {});
  });
}
