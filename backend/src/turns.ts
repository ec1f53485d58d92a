// Businesses share one server by taking turns. Whatever waits for a turn holds no database connection.
import { refuse } from '@pedhi/core/api/refusals';
import type { Progress } from '@pedhi/core/api/system';
import pLimit, { type LimitFunction } from 'p-limit';

interface QueueLimits {
  /** How many may run at once for one business, and for all together. */
  running: { each: number; all: number };
  /** Each business can always run one piece of work, which does not count towards `running.all`. */
  firstIsFree?: boolean;
  /** How many may be running or waiting. Any more are refused at once. */
  places: { each: number; all: number };
  longestWaitMs: number;
  retryAfterSeconds: number;
}

/** Runs `work` when its turn comes, or refuses as busy if that takes too long. */
type TakeTurn = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Keeps a place in the queue for as long as `visit` lasts. */
type Queue = <Result>(businessId: string, visit: (takeTurn: TakeTurn) => Promise<Result>) => Promise<Result>;

export interface Turns {
  /** For a database connection. */
  connection: Queue;
  /** For the work of an endpoint that is declared `heavy`. */
  heavy: Queue;
  /** The heavy work that is waiting or running on this server. */
  heavyWork: Set<{ userId: string } & Progress>;
}

function inFirstLane(lanes: LimitFunction[], work: () => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    let started = false;
    for (const lane of lanes)
      void lane(async () => {
        if (started) return;
        started = true;
        await work().then(resolve, reject);
      });
  });
}

interface BusinessTurns {
  limit: LimitFunction;
  /** The business's work runs in whichever lane has room first. */
  lanes: LimitFunction[];
  placesTaken: number;
}

export function createQueue(limits: QueueLimits): Queue {
  const { running, firstIsFree, places, longestWaitMs, retryAfterSeconds } = limits;
  const sharedLane = pLimit(running.all);
  const businesses = new Map<string, BusinessTurns>();
  let placesTaken = 0;
  const busy = (): Error => refuse.busy({ seconds: retryAfterSeconds });
  const newBusiness = (): BusinessTurns => ({
    limit: pLimit(running.each),
    lanes: firstIsFree ? [pLimit(1), sharedLane] : [sharedLane],
    placesTaken: 0,
  });

  // A business waits on its own limit first, so that its backlog is never ahead of another business.
  function takeTurn<Result>({ limit, lanes }: BusinessTurns, work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      let gaveUp = false;
      const timer = setTimeout(() => {
        gaveUp = true;
        reject(busy());
      }, longestWaitMs);
      limit(inFirstLane, lanes, async () => {
        clearTimeout(timer);
        if (!gaveUp) resolve(await work());
      }).catch(reject);
    });
  }

  return async (businessId, visit) => {
    const business = businesses.get(businessId) ?? newBusiness();
    if (business.placesTaken >= places.each || placesTaken >= places.all) throw busy();
    businesses.set(businessId, business);
    business.placesTaken++;
    placesTaken++;
    try {
      return await visit((work) => takeTurn(business, work));
    } finally {
      placesTaken--;
      if (--business.placesTaken === 0) businesses.delete(businessId);
    }
  };
}

export function createTurns(poolSize: number): Turns {
  return {
    connection: createQueue({
      // So a few businesses that wait for locks cannot fill the pool between them.
      running: { each: Math.ceil(poolSize / 2), all: Math.ceil(poolSize / 2) },
      firstIsFree: true,
      places: { each: 500, all: Infinity },
      longestWaitMs: 10_000,
      retryAfterSeconds: 2,
    }),
    heavy: createQueue({
      running: { each: 1, all: 2 },
      // Few, because each waiting request may hold an upload of 10 MB in memory.
      places: { each: 8, all: 20 },
      // Under the minute after which most proxies give up on a reply.
      longestWaitMs: 30_000,
      retryAfterSeconds: 5,
    }),
    heavyWork: new Set(),
  };
}

/** Opening a picture or a workbook can take 500 MB, so the process opens one at a time. */
export const oneAtATime: TakeTurn = pLimit(1);
