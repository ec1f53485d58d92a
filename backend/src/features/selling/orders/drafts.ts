// Confirming a draft, as it stands or as it was quoted.
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import { type Order, versionedOrder } from '@pedhi/core/api/selling/orders';
import { requireVersion } from '@pedhi/core/api/versions';
import { wantedLinesOf } from '@pedhi/core/rules/order-edits';
import { promisedOn } from '@pedhi/core/rules/scheme-grants';
import { eq } from 'drizzle-orm';
import { prepared } from '../../../db/prepared.ts';
import { orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { editOrder } from './edit-order.ts';
import { lockStockOf, reserveStock } from './order-stock.ts';
import { moveOrders } from './orders.ts';
import { objectionToDraft } from './price-order.ts';
import { getOrder } from './read-orders.ts';

const lockRow = prepared<{ id: string }>()((db, { id }) =>
  db.select({ id: orders.id }).from(orders).where(eq(orders.id, id)).for('no key update'),
);

/** The read follows the lock, so that it sees the lines of an edit that it waited for. */
export async function lockDraft(scope: Scope, id: string, version?: number): Promise<Order> {
  // No money moves, so the customer is left unlocked.
  await lockRow(scope.db, { id });
  const draft = await getOrder(scope, id);
  if (draft.status !== 'draft')
    throw refuseOrder.wrong_order_state({ number: draft.number, status: draft.status });
  requireVersion(versionedOrder, draft, version);
  return draft;
}

/** Puts back the prices and schemes that the salesperson quoted before they changed. */
export async function honourQuotes(scope: Scope, draft: Order): Promise<Order> {
  const prices = draft.notices.flatMap((notice) => (notice.kind === 'price_changed' ? notice.lines : []));
  const schemes = draft.notices.flatMap((notice) => (notice.kind === 'scheme_changed' ? notice.lines : []));
  if (prices.length + schemes.length === 0) return draft;
  const lines = wantedLinesOf(draft).map((line) => {
    const quote = prices.find(({ position }) => position === line.position);
    if (!quote) return line;
    return { ...line, unitPrice: quote.quoted, priceIncludesTax: quote.wasWithTax ?? line.priceIncludesTax };
  });
  // A discount in percent was worked from the quoted price, so with that price goes the whole quote.
  const whole = draft.notices.find((notice) => notice.kind === 'price_changed')?.quotedSchemes;
  const unchanged = promisedOn(draft).grants.filter(({ productId }) =>
    schemes.every(({ quoted }) => quoted.productId !== productId),
  );
  return editOrder(scope, draft, {
    lines,
    grants: whole ?? [...unchanged, ...schemes.map(({ quoted }) => quoted)],
  });
}

export async function confirmDraft(scope: Scope, draft: Order): Promise<Order> {
  const customer = await requireCustomer(scope, draft.customerId);
  const lines = [...draft.lines, ...draft.freeLines];
  await moveOrders(scope, [draft], 'confirmed');
  const book = await lockStockOf(scope, lines);
  // An exchange replaces what was sold, even if it is sold no longer.
  const objection = !draft.replacesOrderId && objectionToDraft(customer, lines, book.products);
  if (objection) throw objection;
  await reserveStock(book, lines);
  return { ...draft, notices: [] };
}
