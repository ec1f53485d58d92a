// What an outlet still has of some products, sale by sale, for returned goods to be set against.
import { addDays } from '@pedhi/core/rules/calendar';
import { scale, sumBy } from '@pedhi/core/rules/exact';
import type { SoldLine } from '@pedhi/core/rules/outlet-returns';
import { toThousandths } from '@pedhi/core/rules/quantity';
import { EXPIRY_WARNING_DAYS } from '@pedhi/core/rules/stock-lots';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import { creditNoteLines, creditNotes } from '../../../db/schema/credit-notes.ts';
import { invoiceLines, invoices } from '../../../db/schema/invoices.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';

/** `saleId` is an order, or else a typed invoice. */
export interface OutletSale extends SoldLine {
  typed: boolean;
  /** The invoice's number, or the order's while it has none. */
  saleNumber: string;
  invoiceId: string | null;
  invoiceLineId: string | null;
  position: number;
  /** The batch that makes it `old`. */
  batchId: string | null;
  /** The whole line, as it was sold. */
  soldQty: number;
  taxable: number;
}

export function valueOf(matches: readonly OutletSale[]): number {
  return sumBy(matches, ({ taxable, qty, soldQty }) =>
    scale(taxable, toThousandths(qty), toThousandths(soldQty)),
  );
}

/** A group for each invoice, which may bill many orders, and for each order that has none. */
export function byBill(matches: readonly OutletSale[]): [OutletSale, ...OutletSale[]][] {
  return groupsOf(matches, ({ invoiceId, saleId }) => invoiceId ?? saleId);
}

const creditedQty = sql`(select coalesce(sum(credited.qty), 0) from ${creditNotes} note
  join ${creditNoteLines} credited on credited.credit_note_id = note.id
  where note.invoice_id = invoice_lines.invoice_id and credited.invoice_line_id = invoice_lines.id)`;

/** Newest first. Goods that have not been delivered yet cannot come back, so their orders are left out. */
export async function salesTo(
  { db, today }: Scope,
  customerId: string,
  productIds: string[],
): Promise<OutletSale[]> {
  const billed = { invoiceId: invoices.id, invoiceLineId: invoiceLines.id, batches: invoiceLines.batches };
  const ordered = await db
    .select({
      ...billed,
      saleId: orders.id,
      saleNumber: sql<string>`coalesce(${invoices.number}, ${orders.number})`,
      at: orders.createdAt,
      seq: orders.seq,
      productId: orderLines.productId,
      position: orderLines.position,
      unitPrice: orderLines.unitPrice,
      soldQty: orderLines.qty,
      taxable: orderLines.taxable,
      // `least` passes over the null of an order with no invoice.
      qty: sql<number>`least(${orderLines.qty} - ${orderLines.refusedQty} - ${orderLines.returnedQty},
        ${invoiceLines.qty} - ${creditedQty})`,
    })
    .from(orders)
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .leftJoin(invoices, eq(invoices.id, orders.invoiceId))
    .leftJoin(
      invoiceLines,
      and(
        eq(invoiceLines.invoiceId, orders.invoiceId),
        eq(invoiceLines.orderId, orders.id),
        eq(invoiceLines.orderPosition, orderLines.position),
      ),
    )
    .where(
      and(
        eq(orders.customerId, customerId),
        eq(orders.status, 'delivered'),
        isNull(orders.replacesOrderId),
        inArray(orderLines.productId, productIds),
      ),
    );
  const typed = await db
    .select({
      ...billed,
      saleId: invoices.id,
      saleNumber: invoices.number,
      at: invoices.issuedAt,
      seq: invoices.seq,
      productId: sql<string>`${invoiceLines.productId}`,
      position: invoiceLines.position,
      unitPrice: invoiceLines.unitPrice,
      soldQty: invoiceLines.qty,
      taxable: invoiceLines.taxable,
      qty: sql<number>`${invoiceLines.qty} - ${creditedQty}`,
    })
    .from(invoices)
    .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, invoices.id))
    .where(
      and(
        eq(invoices.customerId, customerId),
        ne(invoices.status, 'cancelled'),
        isNull(invoices.debitedInvoiceId),
        isNull(invoiceLines.orderId),
        inArray(invoiceLines.productId, productIds),
      ),
    );

  const soon = addDays(today, EXPIRY_WARNING_DAYS);
  return [
    ...ordered.map((line) => ({ ...line, typed: false })),
    ...typed.map((line) => ({ ...line, typed: true })),
  ]
    .filter(({ qty }) => qty > 0)
    .sort((a, b) => b.at.localeCompare(a.at) || b.seq - a.seq || a.position - b.position)
    .map(({ batches, unitPrice, ...line }) => {
      const old = batches?.find(({ expiresOn }) => !!expiresOn && expiresOn <= soon);
      return { ...line, free: unitPrice === 0, old: !!old, batchId: old?.batchId ?? null };
    });
}
