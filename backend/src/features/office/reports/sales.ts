// Sales by day for the charts, and by salesperson for targets: what was invoiced less what was credited, before GST.
import type { SalesByDay } from '@pedhi/core/api/office/reports';
import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  daysOfMonth,
  type Month,
  startOfDay,
} from '@pedhi/core/rules/calendar';
import {
  and,
  between,
  eq,
  gte,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { CREDITED, INVOICED, isDebit, linesWithin, type Source, within } from './lines.ts';

const signedTotal = (source: Source, column: SQLWrapper): SQL<number> =>
  source === INVOICED ? sql`sum(${column})` : sql`-sum(${column})`;

export async function salesByDay(
  { db }: Scope,
  { first, last }: { first: Day; last: Day },
): Promise<SalesByDay> {
  const read = (source: Source): Promise<SalesByDay> => {
    const { documents, liveDocument } = source;
    return db
      .select({ day: documents.issuedOn, sales: signedTotal(source, documents.subtotal) })
      .from(documents)
      .where(and(between(documents.issuedOn, first, last), liveDocument))
      .groupBy(documents.issuedOn);
  };
  const sales = new Map<Day, number>();
  for (const row of [...(await read(INVOICED)), ...(await read(CREDITED))])
    sales.set(row.day, (sales.get(row.day) ?? 0) + row.sales);
  const days = Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));
  return days.map((day) => ({ day, sales: sales.get(day) ?? 0 }));
}

export async function salesBySeller(
  { db }: Scope,
  month: Month,
): Promise<{ userId: string | null; sales: number }[]> {
  const days = daysOfMonth(month);
  const issued = and(within(invoices.issuedOn, days), INVOICED.liveDocument);
  // Most invoices bill one order, so their lines need not be read. The others' lines, and notes', each name an order.
  const byOrder = db
    .select({ orderId: invoices.orderId, sales: sql<number>`${invoices.subtotal}`.as('sales') })
    .from(invoices)
    .where(and(issued, isNotNull(invoices.orderId)))
    .unionAll(
      db
        .select({ orderId: invoiceLines.orderId, sales: signedTotal(INVOICED, invoiceLines.taxable) })
        .from(invoices)
        .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, invoices.id))
        .where(and(issued, isNull(invoices.orderId), or(ne(invoices.orders, []), isDebit(INVOICED))))
        .groupBy(invoiceLines.orderId),
    )
    .unionAll(
      db
        .select({ orderId: invoiceLines.orderId, sales: signedTotal(CREDITED, creditNoteLines.taxable) })
        .from(creditNoteLines)
        .innerJoin(creditNotes, eq(creditNotes.id, creditNoteLines.creditNoteId))
        .innerJoin(
          invoiceLines,
          and(
            eq(invoiceLines.invoiceId, creditNotes.invoiceId),
            eq(invoiceLines.id, creditNoteLines.invoiceLineId),
          ),
        )
        .where(linesWithin(CREDITED, days))
        .groupBy(invoiceLines.orderId),
    )
    .as('by_order');
  // Most of the orders were taken in the month, and are read together. Only the rest are looked up one by one.
  const inMonth = and(
    gte(orders.createdAt, startOfDay(`${month}-01`)),
    lt(orders.createdAt, startOfDay(`${addMonths(month, 1)}-01`)),
  );
  const seller = sql`case when source = 'field' then created_by end`;
  const userId = sql<string | null>`case when ${orders.id} is not null then ${seller}
    else (select ${seller} from ${orders} earlier where earlier.id = ${byOrder.orderId}) end`;
  return db
    .select({ userId, sales: sql<number>`sum(${byOrder.sales})` })
    .from(byOrder)
    .leftJoin(orders, and(eq(orders.id, byOrder.orderId), inMonth))
    .groupBy(sql`1`);
}
