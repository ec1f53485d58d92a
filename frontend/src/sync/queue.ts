// The offline queue. A write reaches the disk first, then the mirror that screens watch, then the server.
import { businessApi } from '@pedhi/core/api/team/businesses';
import type { Endpoint, InputOf, OutputOf } from '@pedhi/core/api/endpoint';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Api, Refused } from '@/src/api/client';
import type { Storage } from '@/src/device/storage';
import {
  type Entry,
  ENTRY_FORMAT,
  readEntries,
  removeEntries,
  withDependents,
  writeEntry,
  type WriteNote,
} from './entries';
import { asHandIn, holdsMoney, recoveredHandIn } from './hand-in';
import type { Owner } from './owner';
import { inTurn, once } from './turns';

const PATIENCE_MS = 2000;
const FAULTS_BEFORE_ATTENTION = 5;

/**
 * Resolves once the write is on disk: with the server's output if that comes soon, else with null.
 * A refusal that comes as soon is thrown, for the form that is still open to show, and nothing new stays queued.
 * `replaces` is the id of an entry that is being mended.
 */
export type QueuedWrite = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  note: WriteNote & { replaces?: string },
) => Promise<OutputOf<E> | null>;

export interface Queue {
  mirror: StoreApi<{ entries: Entry[] }>;
  load(): Promise<void>;
  add: QueuedWrite;
  /** Sends what waits, in order. False when something has to be tried again. */
  send(): Promise<boolean>;
  retry(id: string): Promise<void>;
  /** Money taken is handed in for the accountant to settle. Anything else is dropped. */
  giveUp(id: string): Promise<void>;
  /** Forgets landed entries, once the reads show them. */
  retire(ids: string[]): Promise<void>;
}

interface QueueParts {
  storage: Storage;
  api: Api;
  owner: Owner;
  newId: () => string;
  /** There is something new to send. */
  onWork: () => void;
}

interface Caller {
  resolve(output: unknown): void;
  reject(refusal: Refused): void;
  timer: ReturnType<typeof setTimeout>;
}

export function createQueue({ storage, api, owner, newId, onWork }: QueueParts): Queue {
  const mirror = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  const stored = new Map<string, Entry>();
  const callers = new Map<string, Caller>();
  const mended = new Set<string>();
  const faults = new Map<string, number>();
  let lastPosition = 0;
  /** Until when the server has asked to be left alone. */
  let pausedUntil = 0;

  function publish(): void {
    mirror.setState({
      entries: withDependents([...stored.values()].sort((a, b) => a.position - b.position)),
    });
  }

  async function save(entry: Entry): Promise<void> {
    await writeEntry(storage, owner, entry);
    stored.set(entry.id, entry);
    publish();
  }

  async function remove(ids: string[]): Promise<void> {
    await removeEntries(storage, owner, ids);
    for (const id of ids) stored.delete(id);
    publish();
  }

  async function readFromDisk(): Promise<void> {
    const entries = await readEntries(storage, owner);
    if (entries.length === 0 && stored.size === 0) return;
    stored.clear();
    for (const entry of entries) stored.set(entry.id, entry);
    lastPosition = Math.max(lastPosition, entries.at(-1)?.position ?? 0);
    publish();
  }

  // Where tabs share the storage, another may have added or sent entries since the last read.
  const load = storage.exclusively ? readFromDisk : once(readFromDisk);

  /** Removes the caller who waits for this entry and stops its timeout, so whoever calls this must resolve or reject it. */
  function takeCaller(id: string): Caller | undefined {
    const caller = callers.get(id);
    callers.delete(id);
    clearTimeout(caller?.timer);
    return caller;
  }

  /** A 500 counts against an entry only while the server answers other calls. */
  async function keepsFailingAlone({ id }: Entry): Promise<boolean> {
    const othersWork = await api.call(businessApi.getBusiness, {}).then(
      () => true,
      () => false,
    );
    const count = (faults.get(id) ?? 0) + Number(othersWork);
    faults.set(id, count % FAULTS_BEFORE_ATTENTION);
    return count === FAULTS_BEFORE_ATTENTION;
  }

  async function setAside(entry: Entry, refusal: Refused): Promise<void> {
    const caller = takeCaller(entry.id);
    try {
      if (caller && !mended.has(entry.id)) await remove([entry.id]);
      else
        await save({
          ...entry,
          state: 'attention',
          problem: { code: refusal.code, message: refusal.message },
        });
    } finally {
      caller?.reject(refusal);
    }
  }

  /** False when the queue has to pause. */
  async function dealWith(entry: Entry, fault: unknown): Promise<boolean> {
    if (!(fault instanceof Refused) || fault.status === 401) return false;
    pausedUntil = performance.now() + fault.waitMs;
    const final = fault.isFinal || (fault.status === 500 && (await keepsFailingAlone(entry)));
    if (!final) return false;
    const recovered = recoveredHandIn(entry, fault);
    await (recovered ? save(recovered) : setAside(entry, fault));
    return true;
  }

  function sendOne(entry: Entry): Promise<boolean> {
    return api.call(entry.endpoint as Endpoint, entry.input, { replayKey: entry.id }).then(
      async (output) => {
        await save({ ...entry, state: 'landed' });
        takeCaller(entry.id)?.resolve(output);
        return true;
      },
      (fault: unknown) => dealWith(entry, fault),
    );
  }

  async function sendAgain(entry: Entry): Promise<void> {
    await save({ ...entry, state: 'waiting', problem: undefined });
    onWork();
  }

  const needingAttention = (id: string | undefined): Entry | undefined =>
    mirror.getState().entries.find((entry) => entry.id === id && entry.state === 'attention');
  const firstWaiting = (): Entry | undefined =>
    mirror.getState().entries.find(({ state }) => state === 'waiting');

  async function sendWaiting(): Promise<boolean> {
    await load();
    let entry = firstWaiting();
    while (entry && performance.now() >= pausedUntil && (await sendOne(entry))) entry = firstWaiting();
    for (const id of [...callers.keys()]) takeCaller(id)?.resolve(null);
    return !entry;
  }

  return {
    mirror,
    load,
    retire: remove,

    async add({ method, path }, input, { replaces, ...note }) {
      await load();
      const before = needingAttention(replaces);
      if (before) mended.add(before.id);
      // A mended entry keeps its place and its replay key, so it cannot land beside its first form.
      const { id, position, queuedAt } = before ?? {
        id: newId(),
        position: ++lastPosition,
        queuedAt: new Date().toISOString(),
      };
      const { businessId } = owner;
      await save({
        ...note,
        format: ENTRY_FORMAT,
        id,
        position,
        businessId,
        endpoint: { method, path },
        input,
        queuedAt,
        state: 'waiting',
      });
      onWork();
      if (!api.connection.getState().online) return null;
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => takeCaller(id)?.resolve(null), PATIENCE_MS);
        callers.set(id, { resolve, reject, timer });
      });
    },

    send: inTurn(() => storage.exclusively?.(`queue/${owner.businessId}`, sendWaiting) ?? sendWaiting()),

    async retry(id) {
      const entry = needingAttention(id);
      if (entry) await sendAgain(entry);
    },

    async giveUp(id) {
      const entry = needingAttention(id);
      if (!entry) return;
      if (holdsMoney(entry)) return sendAgain(asHandIn(entry));
      await remove([id]);
      onWork();
    },
  };
}
