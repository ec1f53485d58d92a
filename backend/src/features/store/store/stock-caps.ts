// Caps on what orders that are neither paid nor packed may hold, so that one stranger cannot tie up the stock.
import { refuseShopper } from '@pedhi/core/api/store/checkout';
import { addMinutes, type Moment } from '@pedhi/core/rules/calendar';
import { quantityByProduct } from '@pedhi/core/rules/quantity';
import { and, eq, gt, sql } from 'drizzle-orm';
import { prepared } from '../../../db/prepared.ts';
import { orders } from '../../../db/schema/orders.ts';
import { storeOrders } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { linesOfOrders } from '../../selling/orders/orders.ts';
import { owedOnOrder } from '../../selling/orders/owed.ts';
import type { StoreRow } from './settings.ts';

const ORDERS_PER_PHONE = 5;
const ORDERS_PER_NETWORK = 20;
/** One network may hold this many times what one order may take of a product. */
const FULL_ORDERS_PER_NETWORK = 3;
const MINUTES_LOOKED_BACK = 30 * 24 * 60;

type Origin = { phone: string } | { networkHash: string };

const findUnpacked = prepared<{ phone?: string; networkHash?: string; since: Moment }>()((db, slots) =>
  db
    .select({ id: orders.id, owed: owedOnOrder })
    .from(storeOrders)
    .innerJoin(orders, eq(orders.id, storeOrders.orderId))
    .where(
      and(
        slots.phone && eq(storeOrders.phone, slots.phone),
        slots.networkHash && eq(storeOrders.networkHash, slots.networkHash),
        gt(storeOrders.createdAt, slots.since),
        sql`${orders.status} = 'confirmed'`,
      ),
    ),
);

async function waitingOrderIds({ db, now }: Scope, from: Origin): Promise<string[]> {
  const unpacked = await findUnpacked(db, { ...from, since: addMinutes(now, -MINUTES_LOOKED_BACK) });
  return unpacked.filter(({ owed }) => owed.amountDue > 0).map(({ id }) => id);
}

/** Call it once the new order is saved: it then counts too, and the order counter's lock makes checkouts take turns. */
export async function requireWithinCaps(
  scope: Scope,
  store: StoreRow,
  { phone, networkHash }: { phone: string; networkHash: string },
  productIds: string[],
): Promise<void> {
  const fromPhone = await waitingOrderIds(scope, { phone });
  const fromNetwork = await waitingOrderIds(scope, { networkHash });
  const held = quantityByProduct(await linesOfOrders(scope, fromNetwork));
  const hoards = productIds.some((id) => (held.get(id) ?? 0) > store.maxQtyPerItem * FULL_ORDERS_PER_NETWORK);
  if (hoards || fromPhone.length > ORDERS_PER_PHONE || fromNetwork.length > ORDERS_PER_NETWORK)
    throw refuseShopper.too_many_waiting_orders();
}
