// Remembers the lines typed on blank invoices, so that they need not be typed again.
import type { BilledItem } from '@pedhi/core/api/billing/invoices';
import { getTableColumns, sql } from 'drizzle-orm';
import { alphabetical, pagedList } from '../../../db/paging.ts';
import { billedItems } from '../../../db/schema/invoices.ts';
import type { Scope } from '../../../db/scope.ts';

export const pageOfBilledItems = pagedList()({
  select: (db, sortColumns) =>
    db
      .select({ ...getTableColumns(billedItems), ...sortColumns })
      .from(billedItems)
      .$dynamic(),
  search: billedItems.searchText,
  sort: alphabetical(billedItems.searchText, billedItems.businessId),
});

/** The caller holds the invoice counter, so two invoices never wait for each other's rows here. */
export async function rememberItems({ db }: Scope, items: BilledItem[]): Promise<void> {
  const latest = new Map(items.map((item) => [item.description.toLowerCase(), item]));
  if (latest.size === 0) return;
  await db
    .insert(billedItems)
    .values([...latest].map(([searchText, item]) => ({ ...item, searchText })))
    .onConflictDoUpdate({
      target: [billedItems.businessId, billedItems.searchText],
      set: {
        description: sql`excluded.description`,
        hsn: sql`excluded.hsn`,
        unit: sql`excluded.unit`,
        unitPrice: sql`excluded.unit_price`,
        priceIncludesTax: sql`excluded.price_includes_tax`,
        gstRate: sql`excluded.gst_rate`,
        untaxedKind: sql`excluded.untaxed_kind`,
      },
    });
}
