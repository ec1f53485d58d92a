// Where a store delivers. The list is kept apart and in stretches, so that a long one slows no page and saves quickly.
import { type PinRange, readPinCodes, writePinCodes } from '@pedhi/core/rules/pin-codes';
import { desc, lte } from 'drizzle-orm';
import { inBatches } from '../../../batches.ts';
import { found } from '../../../db/prepared.ts';
import { storePinRanges, storeSettings } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import type { StoreRow } from './settings.ts';

const RANGES_IN_A_ROW = 200;

/** `codes` passed `readPinCodes` when it was saved. */
function rangesIn(codes: string): PinRange[] {
  const read = readPinCodes(codes);
  return found(['ranges' in read ? read.ranges : undefined]);
}

/** Null when the store delivers everywhere. */
export async function pinCodesOf({ db }: Scope, { limitsDelivery }: StoreRow): Promise<string | null> {
  if (!limitsDelivery) return null;
  const rows = await db.select().from(storePinRanges).orderBy(storePinRanges.first);
  return rows.map(({ codes }) => codes).join(', ');
}

/** Gives the list as it will be read back. */
export async function setPinCodes({ db }: Scope, typed: string): Promise<string> {
  const rows: { first: number; codes: string }[] = [];
  for await (const ranges of inBatches<PinRange[]>(rangesIn(typed), RANGES_IN_A_ROW))
    rows.push({ first: found(ranges).first, codes: writePinCodes(ranges) });
  await db.delete(storePinRanges);
  if (rows.length > 0) await db.insert(storePinRanges).values(rows);
  await db.update(storeSettings).set({ limitsDelivery: rows.length > 0 });
  return rows.map(({ codes }) => codes).join(', ');
}

export async function deliversTo(
  { db }: Scope,
  { limitsDelivery }: StoreRow,
  pinCode: string,
): Promise<boolean> {
  if (!limitsDelivery) return true;
  const code = Number(pinCode);
  const [nearest] = await db
    .select()
    .from(storePinRanges)
    .where(lte(storePinRanges.first, code))
    .orderBy(desc(storePinRanges.first))
    .limit(1);
  return !!nearest && rangesIn(nearest.codes).some(({ first, last }) => first <= code && code <= last);
}
