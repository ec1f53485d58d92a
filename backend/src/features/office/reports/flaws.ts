// What an accountant should put right before filing a period's GSTR-1.
import type { Flaw } from '@pedhi/core/api/office/reports';
import { addDays, startOfDay } from '@pedhi/core/rules/calendar';
import { hasRightCheckCharacter } from '@pedhi/core/rules/gstin';
import type { TaxPeriod } from '@pedhi/core/rules/tax-periods';
import { and, count, gte, inArray, isNotNull, lt, not, sql } from 'drizzle-orm';
import { creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { awaitsInvoice, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { needsCancelOrCredit } from '../../billing/invoices/list-invoices.ts';
import { buyerGstinOf, filingGstin, underThisGstin } from './filer.ts';
import { INVOICED, lateNotes, within } from './lines.ts';
import type { Gstr1 } from './return-figures.ts';

const MOST_BUYERS_NAMED = 50;

async function doubtfulBuyers(scope: Scope, period: TaxPeriod): Promise<Flaw[]> {
  const gstin = sql<string>`${buyerGstinOf(INVOICED)}`;
  const buyers = await scope.db
    .select({
      customerId: invoices.customerId,
      gstin,
      name: sql<string>`min(${invoices.buyer} ->> 'name')`,
      count: count(),
    })
    .from(invoices)
    .where(
      and(
        within(invoices.issuedOn, period),
        INVOICED.liveDocument,
        underThisGstin(scope, INVOICED),
        isNotNull(gstin),
      ),
    )
    .groupBy(invoices.customerId, gstin);
  const own = filingGstin(scope);
  return buyers
    .filter((buyer) => buyer.gstin === own || !hasRightCheckCharacter(buyer.gstin))
    .slice(0, MOST_BUYERS_NAMED)
    .map((buyer) => ({
      ...buyer,
      kind: buyer.gstin === own ? 'sold_to_self' : 'buyer_gstin',
      subject: `${buyer.name} (${buyer.gstin})`,
    }));
}

/** Rows in which credit notes come to more than the period's sales. */
function negativeRows({ b2cs, nil, hsn_b2b, hsn_b2c }: Gstr1): number {
  return [
    ...b2cs.map((row) => row.taxable),
    ...nil.map((row) => Math.min(row.exempt, row.nil_rated, row.non_gst)),
    ...[...hsn_b2b, ...hsn_b2c].map((row) => Math.min(row.taxable, row.qty)),
  ].filter((lowest) => lowest < 0).length;
}

export async function flawsOf(scope: Scope, gstr1: Gstr1): Promise<Flaw[]> {
  const { db } = scope;
  const { period } = gstr1;
  const own = filingGstin(scope);
  const issued = within(invoices.issuedOn, period);
  const delivered = and(
    gte(orders.deliveredAt, startOfDay(period.first)),
    lt(orders.deliveredAt, startOfDay(addDays(period.last, 1))),
  );
  const flaws: Flaw[] = [
    { kind: 'own_gstin', subject: own, count: hasRightCheckCharacter(own) ? 0 : 1 },
    { kind: 'cancel_or_credit', count: await db.$count(invoices, and(issued, needsCancelOrCredit)) },
    { kind: 'uninvoiced', count: await db.$count(orders, and(delivered, awaitsInvoice)) },
    {
      kind: 'left_out',
      count: await db.$count(
        invoices,
        and(issued, INVOICED.liveDocument, not(underThisGstin(scope, INVOICED))),
      ),
    },
    { kind: 'late_credit', count: await db.$count(creditNotes, inArray(creditNotes.id, lateNotes(period))) },
    { kind: 'negative_rows', count: negativeRows(gstr1) },
    ...(await doubtfulBuyers(scope, period)),
  ];
  return flaws.filter((flaw) => flaw.count > 0);
}
