// What an accountant should put right before filing a month's GSTR-1.
import type { Flaw } from '@pedhi/core/api/reports';
import { addMonths, type Month, startOfDay } from '@pedhi/core/rules/calendar';
import { hasRightCheckCharacter } from '@pedhi/core/rules/gstin';
import { and, count, gte, isNotNull, lt, not, sql } from 'drizzle-orm';
import { invoices } from '../../db/schema/invoices.ts';
import { awaitsInvoice, orders } from '../../db/schema/orders.ts';
import type { Scope } from '../../db/scope.ts';
import { needsCancelOrCredit } from '../invoices/list-invoices.ts';
import { inMonth, INVOICED } from './lines.ts';
import { buyerGstinOf, filingGstin, underThisGstin } from './return-figures.ts';

const MOST_BUYERS_NAMED = 50;

async function doubtfulBuyers(scope: Scope, month: Month): Promise<Flaw[]> {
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
        inMonth(invoices.issuedOn, month),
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

export async function flawsOf(scope: Scope, month: Month): Promise<Flaw[]> {
  const { db } = scope;
  const own = filingGstin(scope);
  const issued = inMonth(invoices.issuedOn, month);
  const delivered = and(
    gte(orders.deliveredAt, startOfDay(`${month}-01`)),
    lt(orders.deliveredAt, startOfDay(`${addMonths(month, 1)}-01`)),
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
    ...(await doubtfulBuyers(scope, month)),
  ];
  return flaws.filter((flaw) => flaw.count > 0);
}
