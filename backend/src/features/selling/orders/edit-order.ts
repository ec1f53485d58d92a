// Changes an order until it is invoiced or has left. What it holds in stock follows, all or nothing.
import { refuseOrder } from '@pedhi/core/api/selling/order-refusals';
import { type Order, versionedOrder, type WantedLine } from '@pedhi/core/api/selling/orders';
import { requireVersion } from '@pedhi/core/api/versions';
import { isEditable, schemeDayOf, wantedLinesOf } from '@pedhi/core/rules/order-edits';
import { type Grant, promisedOn } from '@pedhi/core/rules/scheme-grants';
import { eq } from 'drizzle-orm';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { lockStock, peekAtStock, readLots } from '../../catalogue/stock/book.ts';
import { audit } from '../../team/audit/audit.ts';
import { splitByBatchPrice } from './batch-prices.ts';
import { followEdit } from './order-stock.ts';
import { linesOfOrders, lockOrder } from './orders.ts';
import { insertOrderLines } from './place-order.ts';
import { auditPrices } from './price-audit.ts';
import { priceOrder, productIdsOf, termsFor } from './price-order.ts';
import { getOrder, withFreeLinesApart } from './read-orders.ts';

interface OrderChanges {
  lines?: readonly WantedLine[];
  billDiscount?: number;
  billDiscountPercent?: number | null;
  note?: string | null;
  /** What these lines are to get, whatever the schemes now say. */
  grants?: readonly Grant[];
}

export async function lockEditable(scope: Scope, id: string, version?: number): Promise<Order> {
  await lockOrder(scope, id);
  const order = await getOrder(scope, id);
  if (!isEditable(order)) throw whyFixed(order);
  requireVersion(versionedOrder, order, version);
  return order;
}

function whyFixed({ number, status, replacesOrderId, invoiceId }: Order): Error {
  if (status !== 'draft' && status !== 'confirmed' && status !== 'scheduled')
    return refuseOrder.wrong_order_state({ number, status });
  if (replacesOrderId) return refuseOrder.exchange_not_editable();
  return invoiceId ? refuseOrder.invoiced_not_editable({ number }) : refuseOrder.store_order_not_editable();
}

/** The order is locked. New lines answer whatever the notices said about the old ones. */
export async function editOrder(scope: Scope, order: Order, changes: OrderChanges): Promise<Order> {
  const {
    lines: wanted = wantedLinesOf(order),
    billDiscount = order.billDiscount,
    note = order.note,
    grants,
  } = changes;
  // A discount in rupees takes the place of one in percent.
  const { billDiscountPercent = billDiscount === order.billDiscount ? order.billDiscountPercent : null } =
    changes;
  const percentDropped = billDiscountPercent === null && order.billDiscountPercent !== null;
  const promised = grants ? { lines: wanted, grants } : promisedOn(order);
  const holdsStock = order.status !== 'draft';

  const customer = await requireCustomer(scope, order.customerId);
  const earlier = await linesOfOrders(scope, [order.id]);
  const { gifts, ...terms } = await termsFor(scope, customer, wanted, { day: schemeDayOf(order) });
  const ids = productIdsOf([
    ...wanted,
    ...earlier,
    ...gifts,
    ...promised.grants.flatMap(({ free }) => free ?? []),
  ]);
  const book = await (holdsStock ? lockStock : peekAtStock)(scope, ids);
  await readLots(book, [...wanted, ...earlier]);
  const { lines, ...totals } = priceOrder(
    scope,
    {
      ...order,
      billDiscount: percentDropped ? (changes.billDiscount ?? 0) : billDiscount,
      billDiscountPercent,
    },
    order.standingDay || order.source === 'store'
      ? wanted
      : await splitByBatchPrice(book, wanted, terms.ownPrices),
    { catalogue: book.products, batches: book.batches, ...terms, promised },
    earlier,
  );
  if (holdsStock) await followEdit(book, earlier, lines);

  const changed = { ...totals, billDiscountPercent, note, notices: changes.lines ? [] : order.notices };
  await scope.db.update(orders).set(changed).where(eq(orders.id, order.id));
  await scope.db.delete(orderLines).where(eq(orderLines.orderId, order.id));
  await insertOrderLines(scope.db, lines);
  const edited = { ...order, ...changed, lines };
  await auditPrices(scope, edited, order);
  if (holdsStock)
    await audit(scope, {
      action: 'order_changed',
      recordId: order.id,
      subject: order.number,
      before: order.total,
      after: totals.total,
    });
  return withFreeLinesApart(edited);
}
