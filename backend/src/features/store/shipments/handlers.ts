// The endpoints of the Shipments screens. Each step of a parcel moves its order.
import { DONE } from '@pedhi/core/api/fields';
import { refuseShipment, shipmentApi } from '@pedhi/core/api/store/shipments';
import { ORDER_STATUS_WHEN, type ShipmentStatus } from '@pedhi/core/rules/shipment-states';
import { found } from '../../../db/prepared.ts';
import { shipments } from '../../../db/schema/shipments.ts';
import type { Scope } from '../../../db/scope.ts';
import { invoiceIfAutomatic } from '../../../flows/issue-invoice.ts';
import { implement } from '../../../http/route.ts';
import { bringBackStock, sendOutStock } from '../../selling/orders/order-stock.ts';
import { lockOrder, moveOrders, type OrderRow } from '../../selling/orders/orders.ts';
import { completeExchanges } from '../returns/exchanges.ts';
import { tellShopper } from '../store/shopper-news.ts';
import { listParcels, parcelOf } from './parcels.ts';
import { liveShipmentOf, type ShipmentRow, withdrawShipment } from './shipments.ts';

/** Locks an order whose parcel is at one of these steps. */
async function lockParcel(scope: Scope, orderId: string, ...steps: ShipmentStatus[]): Promise<OrderRow> {
  const order = await lockOrder(scope, orderId);
  const [shipment] = await scope.db.select().from(shipments).where(liveShipmentOf(orderId));
  if (!shipment || !steps.includes(shipment.status)) throw refuseShipment.wrong_shipment_state();
  return order;
}

async function changeShipment(
  { db }: Scope,
  orderId: string,
  changes: Partial<ShipmentRow>,
): Promise<ShipmentRow> {
  return found(await db.update(shipments).set(changes).where(liveShipmentOf(orderId)).returning());
}

/** The goods stay reserved, ready to be sent again. */
async function undoShipment(scope: Scope, order: OrderRow, cameBackReason?: string): Promise<typeof DONE> {
  if (order.status === ORDER_STATUS_WHEN.shipped) await bringBackStock(scope, order.id, 'all');
  await moveOrders(scope, [order], ORDER_STATUS_WHEN.to_pack);
  await withdrawShipment(scope, order.id, cameBackReason);
  return DONE;
}

export const shipmentHandlers = implement(shipmentApi, {
  listShipments: listParcels,

  getShipment: (scope, { orderId }) => parcelOf(scope, orderId),

  async packShipment(scope, { orderId }) {
    const order = await lockOrder(scope, orderId);
    await moveOrders(scope, [order], ORDER_STATUS_WHEN.packed);
    return found(
      await scope.db
        .insert(shipments)
        .values({ orderId, customerId: order.customerId, status: 'packed', packedAt: scope.now })
        .returning(),
    );
  },

  async shipShipment(scope, { orderId, ...tracking }) {
    const order = await lockParcel(scope, orderId, 'packed', 'shipped');
    if (order.status === ORDER_STATUS_WHEN.shipped) return changeShipment(scope, orderId, tracking);
    await moveOrders(scope, [order], ORDER_STATUS_WHEN.shipped);
    await sendOutStock(scope, [orderId]);
    await invoiceIfAutomatic(scope, [orderId]);
    await tellShopper(scope, orderId, 'shipped');
    return changeShipment(scope, orderId, { ...tracking, status: 'shipped', shippedAt: scope.now });
  },

  async deliverShipment(scope, { orderId }) {
    await moveOrders(scope, [await lockParcel(scope, orderId, 'shipped')], ORDER_STATUS_WHEN.delivered);
    await completeExchanges(scope, [orderId]);
    return changeShipment(scope, orderId, { status: 'delivered', deliveredAt: scope.now });
  },

  unpackShipment: async (scope, { orderId }) =>
    undoShipment(scope, await lockParcel(scope, orderId, 'packed')),

  async takeBackShipment(scope, { orderId, reason }) {
    const order = await lockParcel(scope, orderId, 'shipped');
    await tellShopper(scope, orderId, 'came_back');
    return undoShipment(scope, order, reason);
  },
});
