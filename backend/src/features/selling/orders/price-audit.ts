// Tells the Owner when a manager sells at other than the usual price.
import type { Order } from '@pedhi/core/api/selling/orders';
import { sumBy } from '@pedhi/core/rules/exact';
import type { Scope } from '../../../db/scope.ts';
import { audit, type Change } from '../../team/audit/audit.ts';
import type { PricedLine } from './price-order.ts';

type Sold = Pick<Order, 'id' | 'number' | 'subtotal' | 'billDiscount'> & { lines: PricedLine[] };

const discountsOn = (order: Order | Sold): number =>
  order.billDiscount +
  sumBy<{ discount: number; schemeDiscount: number }>(
    order.lines,
    (line) => line.discount - line.schemeDiscount,
  );

/** Each price is an entry, and all discounts together are one more. What `earlier` already had is not repeated. */
export function auditPrices(scope: Scope, order: Sold, earlier?: Order): Promise<void> {
  const known = new Set(earlier?.lines.map((line) => `${line.productId} ${line.unitPrice}`));
  const entry = { action: 'order_price_set', recordId: order.id } as const;
  const changes: Change[] = order.lines
    .filter((line) => !line.earnedBy && !known.has(`${line.productId} ${line.unitPrice}`))
    .map((line) => ({
      ...entry,
      subject: `${order.number} · ${line.name}`,
      before: line.usualPrice,
      after: line.unitPrice,
    }));
  const added = discountsOn(order) - (earlier ? discountsOn(earlier) : 0);
  changes.push({
    ...entry,
    subject: order.number,
    before: Math.max(order.subtotal + added, 0),
    after: order.subtotal,
  });
  return audit(scope, ...changes);
}
