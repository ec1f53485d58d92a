// What a manager does with a draft: change it, and confirm it.
import { type Order, refuseOrder, versionedOrder, type WantedLine } from '@pedhi/core/api/selling/orders';
import { requireVersion } from '@pedhi/core/api/versions';
import { eq } from 'drizzle-orm';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { peekAtStock, readLots } from '../../catalogue/stock/book.ts';
import { splitByBatchPrice } from './batch-prices.ts';
import { lockStockOf, reserveStock } from './order-stock.ts';
import { linesOfOrders, moveOrders } from './orders.ts';
import { insertOrderLines } from './place-order.ts';
import { auditPrices } from './price-audit.ts';
import { objectionToDraft, ownPricesOf, priceOrder, productIdsOf } from './price-order.ts';
import { getOrder } from './read-orders.ts';

interface DraftChanges {
  lines?: readonly WantedLine[];
  billDiscount?: number;
  note?: string | null;
}

/** The read follows the lock, so that it sees the lines of an edit that it waited for. */
export async function lockDraft(scope: Scope, id: string, version?: number): Promise<Order> {
  // No money moves, so the customer is left unlocked.
  await scope.db.select({ id: orders.id }).from(orders).where(eq(orders.id, id)).for('no key update');
  const draft = await getOrder(scope, id);
  if (draft.status !== 'draft')
    throw refuseOrder.wrong_order_state({ number: draft.number, status: draft.status });
  requireVersion(versionedOrder, draft, version);
  return draft;
}

/** New lines answer whatever the notices said about the old ones. */
export async function editDraft(scope: Scope, draft: Order, changes: DraftChanges): Promise<Order> {
  if (draft.replacesOrderId) throw refuseOrder.exchange_not_editable();
  const { lines: wanted = draft.lines, billDiscount = draft.billDiscount, note = draft.note } = changes;
  const book = await peekAtStock(scope, productIdsOf(wanted));
  await readLots(book, wanted);
  const ownPrices = await ownPricesOf(scope, draft.customerId);
  const earlier = await linesOfOrders(scope, [draft.id]);
  const { lines, ...totals } = priceOrder(
    scope,
    { ...draft, billDiscount },
    draft.standingDay || draft.source === 'store' ? wanted : await splitByBatchPrice(book, wanted, ownPrices),
    { catalogue: book.products, batches: book.batches, ownPrices },
    earlier,
  );
  const changed = { ...totals, billDiscount, note, notices: changes.lines ? [] : draft.notices };
  await scope.db.update(orders).set(changed).where(eq(orders.id, draft.id));
  await scope.db.delete(orderLines).where(eq(orderLines.orderId, draft.id));
  await insertOrderLines(scope.db, lines);
  const edited = { ...draft, ...changed, lines };
  await auditPrices(scope, edited, draft);
  return edited;
}

/** Puts back the prices that the salesperson quoted before they changed. */
export async function honourQuotes(scope: Scope, draft: Order): Promise<Order> {
  const quotes = draft.notices.flatMap((notice) => (notice.kind === 'price_changed' ? notice.lines : []));
  if (quotes.length === 0) return draft;
  const lines = draft.lines.map((line) => {
    const quote = quotes.find(({ position }) => position === line.position);
    if (!quote) return line;
    return { ...line, unitPrice: quote.quoted, priceIncludesTax: quote.wasWithTax ?? line.priceIncludesTax };
  });
  return editDraft(scope, draft, { lines });
}

export async function confirmDraft(scope: Scope, draft: Order): Promise<Order> {
  const customer = await requireCustomer(scope, draft.customerId);
  const book = await lockStockOf(scope, draft.lines);
  await moveOrders(scope, [draft], 'confirmed');
  // An exchange replaces what was sold, even if it is sold no longer.
  const objection = !draft.replacesOrderId && objectionToDraft(customer, draft.lines, book.products);
  if (objection) throw objection;
  await reserveStock(book, draft.lines);
  return { ...draft, notices: [] };
}
