// Carries the odd paisa of tax from one document to the next, so that a month's CGST and SGST do not drift apart.
import { type Day, monthOf } from '@pedhi/core/rules/calendar';
import { cgstLeadOf, levelHalves, type TaxAmounts, type Totals, totalsOf } from '@pedhi/core/rules/pricing';
import { inArray, sql } from 'drizzle-orm';
import { counters } from '../../../db/schema/counters.ts';
import type { Scope } from '../../../db/scope.ts';
import { seriesOf } from './numbers.ts';

/** Invoices that are dated in an earlier month keep a count of their own, so that they unbalance neither month. */
function lateSeriesOf({ today }: Scope, day: Day | undefined): string | undefined {
  return day && monthOf(day) < monthOf(today) ? `late_invoice/${monthOf(day)}` : undefined;
}

/**
 * Tax of 5 paise splits as 3 and 2. This gives the first such extra paisa to CGST or SGST, whichever is behind this
 * year.
 */
export async function withOddPaisa<Bill extends Totals & { lines: TaxAmounts[] }>(
  scope: Scope,
  bill: Bill,
  earlierDay?: Day,
): Promise<Bill> {
  if (bill.lines.every(({ cgst, sgst }) => cgst === sgst)) return bill;
  const late = lateSeriesOf(scope, earlierDay);
  const [year] = await scope.db
    .select({ lead: sql<number>`coalesce(sum(${counters.cgstLead}), 0)::int` })
    .from(counters)
    .where(
      inArray(counters.series, late ? [late] : [seriesOf(scope, 'invoice'), seriesOf(scope, 'credit_note')]),
    );
  const lines = levelHalves(bill.lines, !!year && year.lead > 0);
  return { ...bill, ...totalsOf(lines), lines };
}

/** An invoice adds its odd paisa to the count. A credit note and a cancellation take theirs off. */
export async function countOddPaisa(
  scope: Scope,
  event: 'invoice' | 'credit_note' | 'cancellation',
  totals: Totals,
  earlierDay?: Day,
): Promise<void> {
  const lead = cgstLeadOf(totals);
  if (lead === 0) return;
  const change = event === 'invoice' ? lead : -lead;
  const series =
    lateSeriesOf(scope, earlierDay) ?? seriesOf(scope, event === 'credit_note' ? event : 'invoice');
  await scope.db
    .insert(counters)
    .values({ series, last: 0, cgstLead: change })
    .onConflictDoUpdate({
      target: [counters.businessId, counters.series],
      set: { cgstLead: sql`${counters.cgstLead} + ${change}` },
    });
}
