// Cancelling an order undoes what was set aside for it. Its invoice, if any, is left for the accountant.
import type { Scope } from '../db/scope.ts';
import { countCouponUse } from '../features/store/coupons/coupons.ts';
import { tellShopper } from '../features/store/store/shopper-news.ts';
import { audit } from '../features/team/audit/audit.ts';
import { voidCardLinks } from '../features/billing/payments/void-links.ts';
import { withdrawDeliveries } from '../features/field/deliveries/withdraw.ts';
import { lockOrder, moveOrders } from '../features/selling/orders/orders.ts';
import { freeOrderMoney } from '../features/billing/payments/advances.ts';
import { withdrawShipment } from '../features/store/shipments/shipments.ts';
import { releaseStock } from '../features/selling/orders/order-stock.ts';

export async function cancelOrder(scope: Scope, id: string, reason?: string | null): Promise<void> {
  const order = await lockOrder(scope, id);
  const holdsStock = order.status !== 'draft';
  await moveOrders(scope, [order], 'cancelled', { cancelReason: reason });
  if (holdsStock) await releaseStock(scope, id);
  if (order.source === 'store') await countCouponUse(scope, id, -1);
  await withdrawDeliveries(scope, id);
  await withdrawShipment(scope, id);
  await voidCardLinks(scope, { orderId: id });
  await freeOrderMoney(scope, id);
  await audit(scope, { action: 'order_cancelled', recordId: id, subject: order.number, reason });
}

export async function cancelOrderAndTellShopper(
  scope: Scope,
  id: string,
  reason?: string | null,
): Promise<void> {
  await cancelOrder(scope, id, reason);
  await tellShopper(scope, id, 'cancelled');
}
