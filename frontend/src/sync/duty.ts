// One's own duty as the phone knows it, and keeping the tracking in step with it.
import { type Duty, trackingApi } from '@pedhi/core/api/field/tracking';
import { type Day, dayOf, type Moment } from '@pedhi/core/rules/calendar';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Api } from '@/src/api/client';
import type { TrackingNotice } from '@/src/device/location';
import type { Copy } from './copy';
import { type Entry, isCallTo } from './entries';
import { noteOpenDuty } from './open-duties';
import type { Owner } from './owner';
import { sendPings, startTracking, stopTracking, type Tracker } from './pings';
import type { Queue } from './queue';
import { inTurn } from './turns';
import type { Work } from './work-copy';

export type OwnDuty = Pick<Duty, 'id' | 'startedAt' | 'endedAt'>;

/** The day's latest duty: the server's, with the starts and ends that are still in the queue laid over it. */
export function latestDuty(
  fromServer: Duty | null | undefined,
  entries: Entry[],
  today: Day,
): OwnDuty | null {
  let duty: OwnDuty | null = fromServer ?? null;
  for (const entry of entries) {
    const { id, at } = entry.input as { id: string; at: Moment };
    if (isCallTo(trackingApi.startDuty, entry) && entry.state !== 'attention' && duty?.id !== id)
      duty = { id, startedAt: at, endedAt: null };
    // Someone who has ended duty is not tracked, even if the server refused to hear it.
    if (isCallTo(trackingApi.endDuty, entry) && duty?.id === id)
      duty = { id, startedAt: duty.startedAt, endedAt: at };
  }
  return duty && dayOf(duty.startedAt) === today ? duty : null;
}

export interface DutyFollower {
  /** Null while off duty. */
  mirror: StoreApi<{ locationOn: boolean | null }>;
  follow(): Promise<void>;
  /** Android forgets the interval of updates that it restores, so they are started again at each return to the front. */
  restart(): Promise<void>;
  /** Tells the server whether location is on, and sends the pings. */
  report(): Promise<void>;
}

interface FollowerParts {
  device: Tracker;
  api: Api;
  owner: Owner;
  queue: Queue;
  work: Copy<Work>;
  notice: () => TrackingNotice;
}

export function createDutyFollower({ device, api, owner, queue, work, notice }: FollowerParts): DutyFollower {
  const mirror = createStore<{ locationOn: boolean | null }>(() => ({ locationOn: null }));
  let trackedId: string | undefined;
  let noted: { id: string | undefined } | undefined;

  const follow = inTurn(async () => {
    // A duty belongs to the phone that tracks it, so the web app neither reports on it nor ends it at sign-out.
    if (device.isBrowser) return;
    await Promise.all([queue.load(), work.load()]);
    const duty = latestDuty(
      work.mirror.getState().data?.duty,
      queue.mirror.getState().entries,
      dayOf(new Date()),
    );
    const open = duty?.endedAt ? null : duty;
    if (!noted || noted.id !== open?.id) await noteOpenDuty(device.storage, owner, open);
    noted = { id: open?.id };
    if (!open) {
      trackedId = undefined;
      mirror.setState({ locationOn: null });
      return stopTracking(device, owner.businessId);
    }
    const locationOn =
      (await device.location.access()) === 'granted' &&
      (trackedId === open.id ||
        (await startTracking(device, { ...owner, dutyId: open.id, startedAt: open.startedAt }, notice())));
    trackedId = locationOn ? open.id : undefined;
    mirror.setState({ locationOn });
  });

  return {
    mirror,
    follow,

    restart() {
      trackedId = undefined;
      return follow();
    },

    report: inTurn(async () => {
      await follow();
      while (await sendPings(device.storage, api, owner));
      const duty = work.mirror.getState().data?.duty;
      const { locationOn } = mirror.getState();
      if (duty && !duty.endedAt && locationOn !== null && locationOn !== duty.locationOn)
        await api.call(trackingApi.setDutyLocation, { id: duty.id, locationOn });
    }),
  };
}
