// The sender: it sends the queue, refreshes the copy, reports the duty, and decides when to do so again.
import { DISTRIBUTION, GOODS_APPS, hasApp } from '@pedhi/core/rules/apps';
import type { Product } from '@pedhi/core/api/catalogue/products';
import { may } from '@pedhi/core/rules/roles';
import type { Api } from '@/src/api/client';
import type { SessionStore, Workplace } from '@/src/auth/session';
import type { TrackingNotice } from '@/src/device/location';
import type { Copy } from './copy';
import { createDutyFollower, type DutyFollower } from './duty';
import { apiOf, type Owner } from './owner';
import type { Tracker } from './pings';
import { createProductCopy } from './product-copy';
import { createQueue, type Queue } from './queue';
import type { Records } from './record-shelf';
import { createWorkCopy, type Work } from './work-copy';

const IDLE_MS = 60_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface Sync {
  queue: Queue;
  work: Copy<Work>;
  products: Copy<Records<Product>>;
  duty: DutyFollower;
  /** One round, now. False when part of it has to be tried again. It never throws. */
  run: () => Promise<boolean>;
  /** For when the app comes back to the front. */
  resume(): void;
  /** Syncs now, on reconnecting and on a timer. Call the function that it returns to stop. */
  start(): () => void;
}

interface SyncParts {
  device: Tracker;
  api: Api;
  session: SessionStore;
  owner: Owner;
  newId: () => string;
  notice: () => TrackingNotice;
  /** Fetches again whatever the screens read straight from the server. */
  refreshReads: () => Promise<void>;
}

export function worksFromCopy({ role, apps }: Workplace): boolean {
  return role === 'salesperson' && hasApp(apps, DISTRIBUTION);
}

function hasFieldWork({ role, apps }: Workplace): boolean {
  return (may(role, 'duty.work') || may(role, 'deliveries.work')) && hasApp(apps, GOODS_APPS);
}

/** Spread out, so that a team whose server comes back does not call it all at once. */
function delayAfter(failures: number): number {
  if (failures === 0) return IDLE_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);
}

// The next round tries again.
const leaveForLater = (): false => false;

export function createSync({
  device,
  session,
  owner,
  newId,
  notice,
  refreshReads,
  ...parts
}: SyncParts): Sync {
  const api = apiOf(owner, parts.api, session);
  const shared = { storage: device.storage, api, owner };
  const queue = createQueue({ ...shared, newId, onWork: () => void run() });
  const work = createWorkCopy(shared);
  const products = createProductCopy(shared);
  const duty = createDutyFollower({ device, api, owner, queue, work, notice });
  let timer: ReturnType<typeof setTimeout> | undefined;
  let started = false;
  let running = 0;
  let failures = 0;

  function copies(): Copy<unknown>[] {
    const { business } = session.getState();
    if (business?.id !== owner.businessId || !hasFieldWork(business)) return [];
    return worksFromCopy(business) ? [work, products] : [work];
  }

  async function catchUp(): Promise<boolean> {
    const landed = queue.mirror.getState().entries.filter(({ state }) => state === 'landed');
    const [refreshed] = await Promise.all([
      Promise.all(copies().map((copy) => copy.refresh())),
      landed.length > 0 ? refreshReads() : Promise.resolve(),
    ]);
    const fresh = refreshed.every(Boolean) && api.connection.getState().online;
    if (fresh && landed.length > 0) await queue.retire(landed.map(({ id }) => id));
    return fresh;
  }

  // Rounds may overlap, each step taking its own turns, so that an order never waits behind a catalogue or pings.
  async function round(): Promise<boolean> {
    // The queue first, so that no screen shows the copy without what was done since.
    await queue.load();
    for (const copy of copies()) copy.load().catch(leaveForLater);
    duty.follow().catch(leaveForLater);
    const sent = await queue.send();
    const fresh = await catchUp();
    await duty.report();
    return sent && fresh;
  }

  async function run(): Promise<boolean> {
    running += 1;
    const done = await round().catch(leaveForLater);
    running -= 1;
    failures = done ? 0 : failures + 1;
    clearTimeout(timer);
    if (started) timer = setTimeout(() => void run(), delayAfter(failures));
    return done;
  }

  return {
    queue,
    work,
    products,
    duty,
    run,

    resume() {
      duty.restart().catch(leaveForLater);
      void run();
    },

    start() {
      started = true;
      void run();
      // A round's own calls change `online` too, which must not start the next round without a pause.
      const unsubscribe = api.connection.subscribe(
        ({ online }, before) => online && !before.online && running === 0 && void run(),
      );
      return () => {
        started = false;
        clearTimeout(timer);
        unsubscribe();
      };
    },
  };
}
