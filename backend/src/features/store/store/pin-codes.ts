// Where a store delivers. The ranges have a table of their own, so that a long list slows no page.
import { type PinRange, writePinCodes } from '@pedhi/core/rules/pin-codes';
import { desc, lte, sql } from 'drizzle-orm';
import { insertRows } from '../../../db/rows.ts';
import { storePinRanges, storeSettings } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import type { StoreRow } from './settings.ts';

const insertRanges = insertRows(storePinRanges);

/** Null when the store delivers everywhere. */
export async function pinCodesOf({ db }: Scope, { limitsDelivery }: StoreRow): Promise<string | null> {
  if (!limitsDelivery) return null;
  // One row, since thousands would take longer to map than to read.
  const [all] = await db
    .select({
      ranges: sql<
        PinRange[] | null
      >`json_agg(json_build_object('first', first, 'last', last) order by first)`,
    })
    .from(storePinRanges);
  return writePinCodes(all?.ranges ?? []);
}

export async function setPinRanges({ db, business }: Scope, ranges: PinRange[]): Promise<void> {
  await db.delete(storePinRanges);
  await insertRanges(
    db,
    ranges.map((range) => ({ ...range, businessId: business.id })),
  );
  await db.update(storeSettings).set({ limitsDelivery: ranges.length > 0 });
}

export async function deliversTo(
  { db }: Scope,
  { limitsDelivery }: StoreRow,
  pinCode: string,
): Promise<boolean> {
  if (!limitsDelivery) return true;
  const [nearest] = await db
    .select()
    .from(storePinRanges)
    .where(lte(storePinRanges.first, Number(pinCode)))
    .orderBy(desc(storePinRanges.first))
    .limit(1);
  return !!nearest && Number(pinCode) <= nearest.last;
}
