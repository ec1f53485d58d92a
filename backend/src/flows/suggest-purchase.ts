// What to order from a supplier. It counts the standing orders that have no draft yet, such as tomorrow's milk.
import type { ToOrder } from '@pedhi/core/api/buying/purchase-orders';
import { addDays } from '@pedhi/core/rules/calendar';
import { qtyToOrder } from '@pedhi/core/rules/purchase-goods';
import { addQuantities, quantityByProduct } from '@pedhi/core/rules/quantity';
import type { Wanted } from '@pedhi/core/rules/standing-orders';
import type { Scope } from '../db/scope.ts';
import { outlookOf } from '../features/buying/purchase-orders/outlook.ts';
import { requireSupplier } from '../features/buying/suppliers/suppliers.ts';
import { dueOn } from '../features/field/standing-orders/make-round.ts';

/** Past a week, recent sales tell as much. */
const MOST_STANDING_DAYS = 7;

export async function suggestPurchase(scope: Scope, supplierId: string, days: number): Promise<ToOrder[]> {
  await requireSupplier(scope, supplierId);
  const lines: Wanted[][] = [];
  for (let ahead = 1; ahead <= Math.min(days, MOST_STANDING_DAYS); ahead++)
    for (const due of await dueOn(scope, addDays(scope.today, ahead))) lines.push(due.lines);
  const standing = quantityByProduct(lines.flat());
  return (await outlookOf(scope, supplierId)).map((goods) => {
    const outlook = { ...goods, wanted: addQuantities(goods.wanted, standing.get(goods.productId) ?? 0) };
    return { ...outlook, soldPerDay: Math.round(goods.soldPerDay * 10) / 10, qty: qtyToOrder(outlook, days) };
  });
}
