// Carries the odd paisa of tax from one document to the next, so that a month's CGST and SGST do not drift apart.
import { cgstLeadOf, levelHalves, type TaxAmounts, type Totals, totalsOf } from '@pedhi/core/rules/pricing';
import { eq, inArray, sql } from 'drizzle-orm';
import { counters } from '../../../db/schema/counters.ts';
import type { Scope } from '../../../db/scope.ts';
import { seriesOf } from './numbers.ts';

/**
 * Tax of 5 paise splits as 3 and 2. This gives the first such extra paisa to CGST or SGST, whichever is behind this
 * year.
 */
export async function withOddPaisa<Bill extends Totals & { lines: TaxAmounts[] }>(
  scope: Scope,
  bill: Bill,
): Promise<Bill> {
  if (bill.lines.every(({ cgst, sgst }) => cgst === sgst)) return bill;
  const [year] = await scope.db
    .select({ lead: sql<number>`coalesce(sum(${counters.cgstLead}), 0)::int` })
    .from(counters)
    .where(inArray(counters.series, [seriesOf(scope, 'invoice'), seriesOf(scope, 'credit_note')]));
  const lines = levelHalves(bill.lines, !!year && year.lead > 0);
  return { ...bill, ...totalsOf(lines), lines };
}

/** An invoice adds its odd paisa to the count. A credit note and a cancellation take theirs off. */
export async function countOddPaisa(
  scope: Scope,
  event: 'invoice' | 'credit_note' | 'cancellation',
  totals: Totals,
): Promise<void> {
  const lead = cgstLeadOf(totals);
  if (lead === 0) return;
  await scope.db
    .update(counters)
    .set({ cgstLead: sql`${counters.cgstLead} + ${event === 'invoice' ? lead : -lead}` })
    .where(eq(counters.series, seriesOf(scope, event === 'credit_note' ? event : 'invoice')));
}
