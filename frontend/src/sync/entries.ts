// A queued write as it lies on disk, one row apiece.
import type { Endpoint } from '@pedhi/core/api/endpoint';
import type { Moment } from '@pedhi/core/rules/calendar';
import type { DirectMethod } from '@pedhi/core/rules/payment-states';
import type { Storage } from '@/src/device/storage';
import type { Owner } from './owner';

/** A phone may hold entries through any update. So fields are only added, and only as optional. */
export const ENTRY_FORMAT = 1;

/** What the screens need to know about a write while the server does not have it. */
export interface WriteNote<Shown = object> {
  title: string;
  subtitle?: string;
  amount?: number;
  /** What else someone would need to enter it by hand, such as an order's lines. */
  details?: string;
  /** Says that `amount` was taken from a customer, so the entry can be handed in but never discarded. */
  money?: { customerId: string; method: DirectMethod };
  /** The id of the record that it makes, for other entries' `dependsOn`. */
  creates?: string;
  dependsOn?: string[];
  /** The form that mends it, which is opened with `mend` set to the entry's id. */
  mendHref?: string;
  shown?: Shown;
}

/** An entry that has landed stays until the reads have caught up with it. */
export type EntryState = 'waiting' | 'attention' | 'landed';

export interface Entry<Input = Record<string, unknown>, Shown = object> extends WriteNote<Shown> {
  format: number;
  /** The entry's id, which is also its replay key. */
  id: string;
  position: number;
  businessId: string;
  /** The request itself is stored, so that it can be sent by a release that declares things differently. */
  endpoint: Pick<Endpoint, 'method' | 'path'>;
  input: Input;
  queuedAt: Moment;
  state: EntryState;
  /** The server's refusal. */
  problem?: { code: string; message: string };
}

const shelfOf = (userId: string): string => `queue/${userId}`;

async function entriesOfUser(storage: Storage, userId: string): Promise<Entry[]> {
  const rows = await storage.list(shelfOf(userId));
  // An entry from a later release stays on disk, unread, until that release is back.
  return rows.map(({ value }) => JSON.parse(value) as Entry).filter(({ format }) => format <= ENTRY_FORMAT);
}

/** Oldest first. */
export async function readEntries(storage: Storage, { userId, businessId }: Owner): Promise<Entry[]> {
  const entries = await entriesOfUser(storage, userId);
  return entries.filter((entry) => entry.businessId === businessId).sort((a, b) => a.position - b.position);
}

export function writeEntry(storage: Storage, { userId }: Owner, entry: Entry): Promise<void> {
  return storage.put(shelfOf(userId), [{ key: entry.id, value: JSON.stringify(entry) }]);
}

export function removeEntries(storage: Storage, { userId }: Owner, ids: string[]): Promise<void> {
  return storage.remove(shelfOf(userId), ids);
}

export function removeAllEntries(storage: Storage, userId: string): Promise<void> {
  return storage.clear(shelfOf(userId));
}

export function isUnsent({ state }: Entry): boolean {
  return state !== 'landed';
}

/** In all of the user's businesses, oldest first. */
export async function readUnsent(storage: Storage, userId: string): Promise<Entry[]> {
  const entries = await entriesOfUser(storage, userId);
  return entries.filter(isUnsent).sort((a, b) => a.queuedAt.localeCompare(b.queuedAt));
}

export async function countUnsent(storage: Storage, userId: string): Promise<number> {
  return (await readUnsent(storage, userId)).length;
}

export function isCallTo({ method, path }: Entry['endpoint'], { endpoint }: Entry): boolean {
  return endpoint.method === method && endpoint.path === path;
}

/** Whatever depends on an entry that needs attention needs it too, with no `problem` of its own, until that one moves. */
export function withDependents(entries: Entry[]): Entry[] {
  const missing = new Set<string>();
  return entries.map((entry) => {
    const heldBack = entry.state === 'waiting' && entry.dependsOn?.some((id) => missing.has(id));
    if (entry.creates && (heldBack || entry.state === 'attention')) missing.add(entry.creates);
    return heldBack ? { ...entry, state: 'attention' } : entry;
  });
}
