// What has changed under orders since they were written: an archived customer or product, or a new price.
import type { Refusal } from '@pedhi/core/api/refusals';
import type { Day } from '@pedhi/core/rules/calendar';
import { formerTerms, priceFor, samePrice } from '@pedhi/core/rules/customer-prices';
import { eq, sql } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { orderLines, orders } from '../../../db/schema/orders.ts';
import type { Scope } from '../../../db/scope.ts';
import { type OrderLineRow, type OrderRow, withLines } from './orders.ts';
import { insertOrderLines } from './place-order.ts';
import {
  atTodaysPrices,
  objectionToDraft,
  type PriceList,
  priceOrder,
  readPriceLists,
} from './price-order.ts';

export interface Review {
  lines: OrderLineRow[];
  customerName: string;
  priceList: PriceList;
  /** Why it could not be confirmed now. */
  objection: Refusal | undefined;
  /** Its lines that were at the usual price, where that has since changed. */
  priceChanges: { name: string; was: number; now: number; wasWithTax?: boolean }[];
}

/** The orders are of one day. */
export async function reviewOrders<Row extends Pick<OrderRow, 'id' | 'customerId'>>(
  scope: Scope,
  rows: readonly (Row & { standingDay?: Day | null })[],
): Promise<(Row & Review)[]> {
  const written = await withLines<Row>(scope, rows);
  const priceListOf = await readPriceLists(scope, written, rows[0]?.standingDay ?? undefined);
  return written.map((order) => {
    const { customer, ...priceList } = priceListOf(order.customerId);
    const priceChanges = order.lines.flatMap((line) => {
      const usual = priceFor(found([priceList.catalogue.get(line.productId)]), priceList.ownPrices);
      if (line.earnedBy || line.priceSetByHand || line.batchId || samePrice(line, usual)) return [];
      return {
        name: line.name,
        was: line.unitPrice,
        now: usual.unitPrice,
        wasWithTax: formerTerms(line, usual),
      };
    });
    const objection = objectionToDraft(customer, order.lines, priceList.catalogue);
    return { ...order, customerName: customer.name, priceList, objection, priceChanges };
  });
}

/** Brings locked drafts to today's prices. Prices set by hand stay. */
export async function repriceDrafts(scope: Scope, drafts: readonly (OrderRow & Review)[]): Promise<void> {
  const repriced = drafts
    .filter(({ objection, priceChanges }) => !objection && priceChanges.length > 0)
    .map((draft) => ({
      id: draft.id,
      ...priceOrder(scope, draft, atTodaysPrices(draft), draft.priceList, draft.lines),
    }));
  if (repriced.length === 0) return;
  for (const { id, lines, ...totals } of repriced)
    await scope.db.update(orders).set(totals).where(eq(orders.id, id));
  await scope.db
    .delete(orderLines)
    .where(sql`${orderLines.orderId} = any(${sql.param(repriced.map(({ id }) => id))})`);
  await insertOrderLines(
    scope.db,
    repriced.flatMap(({ lines }) => lines),
  );
}
