// Cancelling an order undoes what was set aside for it. Its invoice, if any, is left for the accountant.
import type { Scope } from '../db/scope.ts';
import { audit } from '../features/audit/audit.ts';
import { voidCardLinks } from '../features/card-links/voiding.ts';
import { withdrawDeliveries } from '../features/deliveries/withdraw.ts';
import { linesOfOrders, lockOrder, moveOrders } from '../features/orders/orders.ts';
import { freeOrderMoney } from '../features/payments/advances.ts';
import { withdrawShipment } from '../features/shipments/shipments.ts';
import { moveStock } from '../features/stock/stock.ts';

export async function cancelOrder(scope: Scope, id: string, reason?: string | null): Promise<void> {
  const order = await lockOrder(scope, id);
  const holdsStock = order.status !== 'draft';
  await moveOrders(scope, [order], 'cancelled', { cancelReason: reason });
  if (holdsStock) {
    const lines = await linesOfOrders(scope, [id]);
    await moveStock(
      scope,
      lines.map(({ productId, qty }) => ({ productId, kind: 'released', qty, orderId: id })),
    );
  }
  await withdrawDeliveries(scope, id);
  await withdrawShipment(scope, id);
  await voidCardLinks(scope, { orderId: id });
  await freeOrderMoney(scope, id);
  await audit(scope, { action: 'order_cancelled', recordId: id, subject: order.number, reason });
}
