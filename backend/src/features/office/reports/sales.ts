// Sales by day, product and salesperson: what was invoiced less what was credited, before GST.
import { CHANNEL_NAMES } from '@pedhi/core/api/office/profit';
import type { Download } from '@pedhi/core/api/fields';
import type { SalesReport } from '@pedhi/core/api/office/reports';
import { addDays, type Day, daysBetween, daysOfMonth, type Month } from '@pedhi/core/rules/calendar';
import { sumBy } from '@pedhi/core/rules/exact';
import { addQuantities } from '@pedhi/core/rules/quantity';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, between, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoiceLines } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { memberName } from '../../team/members/members.ts';
import { csvDownload } from '../../../spreadsheets/csv.ts';
import { CREDITED, INVOICED, linesWithin, type Source } from './lines.ts';

const signedTotal = (source: Source, column: SQLWrapper): SQL<number> =>
  source === INVOICED ? sql`sum(${column})` : sql`-sum(${column})`;
const salesOf = (rows: { sales: number }[]): number => sumBy(rows, ({ sales }) => sales);
const bestFirst = (a: { sales: number }, b: { sales: number }): number => b.sales - a.sales;

export async function salesByDay(
  { db }: Scope,
  { first, last }: { first: Day; last: Day },
): Promise<SalesReport['days']> {
  const read = (source: Source): Promise<SalesReport['days']> => {
    const { documents, liveDocument } = source;
    return db
      .select({ day: documents.issuedOn, sales: signedTotal(source, documents.subtotal) })
      .from(documents)
      .where(and(between(documents.issuedOn, first, last), liveDocument))
      .groupBy(documents.issuedOn);
  };
  const rows = [...(await read(INVOICED)), ...(await read(CREDITED))];
  const days = Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
  return days.map((day) => ({ day, sales: salesOf(rows.filter((row) => row.day === day)) }));
}

async function salesByProduct({ db }: Scope, month: Month): Promise<SalesReport['products']> {
  const read = (
    source: Source,
  ): Promise<(SalesReport['products'][number] & { productId: string | null })[]> => {
    const { productId, description, unit, qty, taxable } = source.lines;
    return db
      .select({
        productId,
        name: description,
        unit,
        qty: signedTotal(source, qty),
        sales: signedTotal(source, taxable),
      })
      .from(source.lines)
      .where(linesWithin(source, daysOfMonth(month)))
      .groupBy(productId, description, unit);
  };
  const rows = [...(await read(INVOICED)), ...(await read(CREDITED))];
  return groupsOf(rows, (row) => `${row.productId ?? row.name.toLowerCase()} ${row.unit}`)
    .map((group) => ({
      ...group[0],
      qty: addQuantities(...group.map(({ qty }) => qty)),
      sales: salesOf(group),
    }))
    .sort(bestFirst);
}

export async function salesBySeller(
  { db }: Scope,
  month: Month,
): Promise<(SalesReport['sellers'][number] & { userId: string | null })[]> {
  const byOrder = db
    .select({ orderId: invoiceLines.orderId, sales: signedTotal(INVOICED, invoiceLines.taxable).as('sales') })
    .from(invoiceLines)
    .where(linesWithin(INVOICED, daysOfMonth(month)))
    .groupBy(invoiceLines.orderId)
    .unionAll(
      db
        .select({
          orderId: invoiceLines.orderId,
          sales: signedTotal(CREDITED, creditNoteLines.taxable).as('sales'),
        })
        .from(creditNoteLines)
        .innerJoin(creditNotes, eq(creditNotes.id, creditNoteLines.creditNoteId))
        .innerJoin(
          invoiceLines,
          and(
            eq(invoiceLines.invoiceId, creditNotes.invoiceId),
            eq(invoiceLines.id, creditNoteLines.invoiceLineId),
          ),
        )
        .where(linesWithin(CREDITED, daysOfMonth(month)))
        .groupBy(invoiceLines.orderId),
    )
    .as('by_order');
  const channel = sql<
    SalesReport['sellers'][number]['channel']
  >`coalesce(nullif(${orders.source}, 'manual'), 'office')`;
  const sellerId = sql`case when ${orders.source} = 'field' then ${orders.createdBy} end`;
  const bySeller = db
    .select({
      channel: channel.as('channel'),
      sellerId: sellerId.as('seller_id'),
      sales: sql<number>`sum(${byOrder.sales})`.as('sales'),
    })
    .from(byOrder)
    .leftJoin(orders, eq(orders.id, byOrder.orderId))
    .groupBy(channel, sellerId)
    .as('by_seller');
  const sellers = await db
    .select({
      channel: bySeller.channel,
      userId: sql<string | null>`${bySeller.sellerId}`,
      name: memberName(bySeller.sellerId),
      sales: bySeller.sales,
    })
    .from(bySeller);
  return sellers.sort(bestFirst);
}

export async function salesReport(scope: Scope, month: Month): Promise<SalesReport> {
  return {
    days: await salesByDay(scope, daysOfMonth(month)),
    products: await salesByProduct(scope, month),
    sellers: await salesBySeller(scope, month),
  };
}

export async function salesReportFile(scope: Scope, month: Month): Promise<Download> {
  const { days, products, sellers } = await salesReport(scope, month);
  return csvDownload(`Sales-${month}.csv`, [
    ['By', 'Name', 'Quantity', 'Unit', 'Sales before GST'],
    ...days.map(({ day, sales }) => ['Day', day, null, null, sales / 100]),
    ...sellers.map(({ channel, name, sales }) => [
      'Salesperson',
      name ?? CHANNEL_NAMES[channel],
      null,
      null,
      sales / 100,
    ]),
    ...products.map(({ name, qty, unit, sales }) => ['Product', name, qty, unit, sales / 100]),
  ]);
}
