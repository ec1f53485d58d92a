// Gives back the stock of orders that were not paid in time.
import { AUTOMATIC_REASONS } from '@pedhi/core/rules/automatic-reasons';
import { and, eq, lte, sql } from 'drizzle-orm';
import { storeOrders } from '../../../db/schema/store.ts';
import type { Scope } from '../../../db/scope.ts';
import { cancelOrder } from '../../../flows/cancel-order.ts';
import type { Job } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { workThrough } from '../../team/businesses/job-loop.ts';
import { lockOrder } from '../../selling/orders/orders.ts';
import { checkCardPayment } from './card-check.ts';
import { sendShopperNews, tellShopper } from '../store/shopper-news.ts';
import { shopperOrder } from './shopper-orders.ts';

async function cancelIfUnpaid(scope: Scope, orderId: string): Promise<void> {
  await lockOrder(scope, orderId);
  const { status, owed, payUntil } = await shopperOrder(scope, orderId);
  await scope.db.update(storeOrders).set({ payUntil: null }).where(eq(storeOrders.orderId, orderId));
  if (!payUntil || status !== 'confirmed' || owed.amountDue === 0) return;
  await cancelOrder(scope, orderId, AUTOMATIC_REASONS.unpaid.en);
  await tellShopper(scope, orderId, 'timed_out');
}

export const cancelUnpaidOrders: Job = {
  name: 'cancel-unpaid-orders',
  schedule: '* * * * *',
  async run(services) {
    const overdue = await services.db
      .select({ businessId: storeOrders.businessId, orderId: storeOrders.orderId })
      .from(storeOrders)
      .where(and(sql`pay_until is not null`, lte(storeOrders.payUntil, services.clock())));
    await workThrough(services, cancelUnpaidOrders, overdue, async ({ businessId, orderId }) => {
      await checkCardPayment(services, businessId, orderId);
      await asBusiness(services, businessId, (scope) => cancelIfUnpaid(scope, orderId));
    });
  },
};

export const storeJobs: Job[] = [cancelUnpaidOrders, sendShopperNews];
