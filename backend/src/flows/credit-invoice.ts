// A credit note lowers what is due, so what had been paid beyond that becomes the customer's advance.
import type { Restock, WantedCredit } from '@pedhi/core/api/billing/credit-notes';
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { leftToCredit } from '@pedhi/core/rules/credit';
import { keptQty } from '@pedhi/core/rules/kept-goods';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import { found } from '../db/prepared.ts';
import type { Scope } from '../db/scope.ts';
import { voidExcessLinks } from '../features/billing/payments/void-links.ts';
import { lockStock } from '../features/catalogue/stock/book.ts';
import { takeBack } from '../features/catalogue/stock/sales.ts';
import { draftCredit, issueCredit } from '../features/billing/credit-notes/credit-notes.ts';
import { freeGoodsToCredit } from '../features/billing/credit-notes/free-goods.ts';
import type { Issued } from '../features/billing/invoices/numbers.ts';
import { getInvoice, type StoredInvoice } from '../features/billing/invoices/read-invoice.ts';
import { linesOfOrders, lockOrder, type OrderRow, takeBackGoods } from '../features/selling/orders/orders.ts';
import { freeOrderMoney } from '../features/billing/payments/advances.ts';
import { releaseAllocations } from '../features/billing/payments/allocations.ts';

type Goods = readonly { productId: string; qty: number }[];

interface ByHand {
  lines: WantedCredit[];
  reason: string;
  restock?: Restock;
  withoutGst?: boolean;
}

/** The invoice was read under its customer's lock. */
export async function creditInvoice(
  scope: Scope,
  invoice: Invoice,
  wanted: WantedCredit[],
  reason: string,
  withoutGst = false,
): Promise<Issued> {
  const draft = draftCredit(invoice, wanted, withoutGst);
  await releaseAllocations(scope, invoice.id, invoice.total - invoice.credited - draft.total);
  const note = await issueCredit(scope, invoice, draft, reason);
  await voidExcessLinks(scope, [invoice.customerId]);
  return note;
}

/** An accountant's credit note. Goods that the invoice itself took from stock go back, in the batches that it billed. */
export async function creditByHand(
  scope: Scope,
  invoice: StoredInvoice,
  { lines: asked, reason, restock = 'saleable', withoutGst }: ByHand,
): Promise<Issued> {
  if (withoutGst || asked.every(({ qty }) => !qty))
    return creditInvoice(scope, invoice, asked, reason, withoutGst);
  const lines = [...asked, ...freeGoodsToCredit(invoice, asked)];
  if (!invoice.fromStock || restock === 'none') return creditInvoice(scope, invoice, lines, reason);
  const goods = lines.flatMap(({ invoiceLineId, qty }) => {
    const { productId, batches } = found([invoice.lines.find(({ id }) => id === invoiceLineId)]);
    return productId && qty ? { productId, qty, batchId: batches.at(-1)?.batchId, condition: restock } : [];
  });
  const book = await lockStock(
    scope,
    goods.map(({ productId }) => productId),
  );
  const note = await creditInvoice(scope, invoice, lines, reason);
  const source = { sourceKind: 'credit_note', sourceId: note.id, sourceNumber: note.number, reason } as const;
  await takeBack(book, { ...source, invoiceId: invoice.id }, goods);
  return note;
}

/** Credits what the order's invoice still bills beyond what the customer has kept, so a repeat credits nothing. */
async function creditUnkeptGoods(
  scope: Scope,
  { id: orderId, invoiceId }: OrderRow,
  reason: string,
): Promise<Issued | null> {
  if (!invoiceId) return null;
  const invoice = await getInvoice(scope, invoiceId);
  const billed = invoice.lines.filter((line) => line.orderId === orderId);
  const unkept = (await linesOfOrders(scope, [orderId])).flatMap((ordered) => {
    const line = billed.find(({ orderPosition }) => orderPosition === ordered.position);
    const qty = line ? addQuantities(leftToCredit(line), -keptQty(ordered)) : 0;
    return line && qty > 0 ? [{ invoiceLineId: line.id, qty }] : [];
  });
  return unkept.length > 0 ? creditInvoice(scope, invoice, unkept, reason) : null;
}

/** The order that paid for a locked order's goods: itself, unless it is a free replacement. */
export async function lockPayingOrder(scope: Scope, order: OrderRow): Promise<OrderRow> {
  return order.replacesOrderId ? lockOrder(scope, order.replacesOrderId) : order;
}

/** Finds a replacement's goods among the lines of the order that paid for them. */
async function sameGoodsOn(
  scope: Scope,
  sale: OrderRow,
  goods: Goods,
): Promise<{ position: number; qty: number }[]> {
  const unplaced = quantityByProduct(goods);
  return (await linesOfOrders(scope, [sale.id])).map((line) => {
    const wanted = unplaced.get(line.productId) ?? 0;
    const qty = Math.min(wanted, keptQty(line));
    unplaced.set(line.productId, addQuantities(wanted, -qty));
    return { position: line.position, qty };
  });
}

/**
 * Puts the money right once goods are recorded as refused or returned on a locked order. A replacement is free, so its
 * goods are credited on the order that paid for them. With no invoice there is no credit note: one will bill what was kept.
 */
export async function creditGoodsBack(
  scope: Scope,
  order: OrderRow,
  goods: Goods,
  reason: string,
): Promise<Issued | null> {
  const sale = await lockPayingOrder(scope, order);
  if (sale !== order) await takeBackGoods(scope, sale, 'returned', await sameGoodsOn(scope, sale, goods));
  if (sale.status === 'returned') await freeOrderMoney(scope, sale.id);
  await voidExcessLinks(scope, [sale.customerId]);
  return creditUnkeptGoods(scope, sale, reason);
}
