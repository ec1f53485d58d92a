// Approving a return from an outlet stocks its goods, and credits each sale that they are found to have come from.
import type { CheckedInputOf } from '@pedhi/core/api/endpoint';
import {
  type outletReturnApi,
  type OutletReturnLine,
  refuseOutletReturn,
  type ReturnCredit,
} from '@pedhi/core/api/field/outlet-returns';
import { refuse } from '@pedhi/core/api/refusals';
import { addQuantities, fitsUnit } from '@pedhi/core/rules/quantity';
import { and, eq } from 'drizzle-orm';
import { found } from '../db/prepared.ts';
import { creditNotes } from '../db/schema/credit-notes.ts';
import { outletReturnLines } from '../db/schema/outlet-returns.ts';
import type { MemberScope, Scope } from '../db/scope.ts';
import type { Issued } from '../features/billing/invoices/numbers.ts';
import { getInvoice } from '../features/billing/invoices/read-invoice.ts';
import { move, readLots, saveStock, type StockBook } from '../features/catalogue/stock/book.ts';
import { takeBack } from '../features/catalogue/stock/sales.ts';
import {
  linesOfReturn,
  type MatchedLine,
  matchLines,
  toBeCredited,
  usualPlaceOf,
} from '../features/field/outlet-returns/reads.ts';
import { lockWaitingReturn, markDecided, type ReturnRow } from '../features/field/outlet-returns/returns.ts';
import { byBill, type OutletSale } from '../features/field/outlet-returns/sales.ts';
import { lockStockOf } from '../features/selling/orders/order-stock.ts';
import { lockOrders, type OrderRow, takeBackGoods } from '../features/selling/orders/orders.ts';
import { creditGoodsBack, creditInvoice } from './credit-invoice.ts';

type Approval = CheckedInputOf<typeof outletReturnApi.approveOutletReturn>;

function asAccepted(lines: OutletReturnLine[], changes: Approval['lines']): OutletReturnLine[] {
  if (changes.some(({ position }) => position >= lines.length)) throw refuse.not_found();
  const accepted = lines.map((line) => {
    const { qty, condition } = changes.findLast(({ position }) => position === line.position) ?? line;
    if (qty > line.reportedQty) throw refuseOutletReturn.more_than_reported({ name: line.name });
    if (!fitsUnit(qty, line.unit)) throw refuse.whole_quantity_needed({ name: line.name });
    return { ...line, qty, condition };
  });
  if (accepted.every(({ qty }) => qty === 0)) throw refuseOutletReturn.no_goods_accepted();
  return accepted;
}

/** Goods come back in the batches that their sales sent out. Those that no sale took from stock are booked as found. */
async function restock(
  book: StockBook,
  { id, number }: ReturnRow,
  placeId: string,
  { productId, condition, qty, matches }: MatchedLine,
): Promise<void> {
  const source = { sourceKind: 'return', sourceId: id, sourceNumber: number } as const;
  const stocked: number[] = [];
  for (const { typed, saleId, batchId, qty: share } of matches) {
    const sale = typed ? { invoiceId: saleId } : { orderId: saleId };
    const goods = {
      productId,
      qty: share,
      condition,
      placeId,
      batchId: condition === 'expired' ? batchId : undefined,
    };
    stocked.push(...(await takeBack(book, { ...source, ...sale }, [goods])).map((lot) => -lot.qty));
  }
  const lot = { productId, placeId, batchId: null, condition };
  await readLots(book, [lot]);
  move(book, source, 'count', lot, { onHand: addQuantities(qty, ...stocked) });
  await saveStock(book);
}

/** An order with no invoice yet gets no credit note: its invoice will bill what was kept. */
async function creditBill(
  scope: Scope,
  orders: OrderRow[],
  goods: OutletSale[],
  reason: string,
): Promise<Issued | null> {
  const { invoiceId } = found(goods);
  for (const order of orders.filter(({ id }) => goods.some(({ saleId }) => saleId === id))) {
    const own = goods.filter(({ saleId }) => saleId === order.id);
    await takeBackGoods(scope, order, 'returned', own);
    if (!invoiceId) await creditGoodsBack(scope, order, own, reason);
  }
  if (!invoiceId) return null;
  const wanted = goods.flatMap(({ invoiceLineId, qty }) => (invoiceLineId ? { invoiceLineId, qty } : []));
  return creditInvoice(scope, await getInvoice(scope, invoiceId), wanted, reason);
}

export async function approveOutletReturn(scope: MemberScope, approval: Approval): Promise<void> {
  const { db } = scope;
  const request = await lockWaitingReturn(scope, approval.id);
  const { id, number, customerId } = request;
  const accepted = asAccepted(await linesOfReturn(scope, id), approval.lines);
  const lines = await matchLines(scope, customerId, accepted);
  const matched = lines.flatMap(({ matches }) => matches);
  const orders = await lockOrders(
    scope,
    matched.flatMap(({ typed, saleId }) => (typed ? [] : saleId)),
  );
  const usualPlaceId = await usualPlaceOf(scope, request);
  const placeId = approval.placeId ?? usualPlaceId;
  const book = await lockStockOf(scope, lines);

  for (const line of lines) {
    await restock(book, request, placeId, line);
    const { position, qty, condition, unmatchedQty, value } = line;
    await db
      .update(outletReturnLines)
      .set({ qty, condition, unmatchedQty, value })
      .where(and(eq(outletReturnLines.returnId, id), eq(outletReturnLines.position, position)));
  }

  const credits: ReturnCredit[] = [];
  for (const goods of byBill(matched)) {
    const issued = await creditBill(scope, orders, goods, `Goods returned, ${number}`);
    const [note] = issued ? await db.select().from(creditNotes).where(eq(creditNotes.id, issued.id)) : [];
    credits.push({
      ...toBeCredited(goods[0]),
      ...(note && { creditNoteId: note.id, creditNoteNumber: note.number, total: note.total }),
    });
  }
  await markDecided(scope, id, { status: 'approved', placeId, credits });
}
