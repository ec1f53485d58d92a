// How a shopper may pay, and how much of an order is still unpaid.
import { MINUTES_TO_PAY, WAYS_TO_PAY, type WayToPay } from '@pedhi/core/rules/store';
import { type SQL, sql } from 'drizzle-orm';
import { customers } from '../../db/schema/customers.ts';
import { invoices } from '../../db/schema/invoices.ts';
import { payments } from '../../db/schema/payments.ts';
import type { Scope } from '../../db/scope.ts';
import { hasGateway, requestCardLink } from '../card-links/card-links.ts';
import { invoiceSettingsOf } from '../invoices/settings.ts';
import { publicUrl, storePath } from './links.ts';
import type { StoreRow } from './settings.ts';

export async function waysToPay(scope: Scope, store: StoreRow): Promise<WayToPay[]> {
  const { upiId } = await invoiceSettingsOf(scope);
  const offered = { cod: store.cashOnDelivery, upi: upiId !== null, card: await hasGateway(scope) };
  return WAYS_TO_PAY.filter((way) => offered[way]);
}

/** A column for a select from `orders`. A guest has one order, so their money counts even if it does not name it. */
export const unpaidOnOrder: SQL<number> = sql`greatest(0, least(orders.total, coalesce(
  (select bill.total - bill.paid - bill.credited from ${invoices} bill where bill.id = orders.invoice_id),
  (select orders.total + buyer.balance from ${customers} buyer where buyer.id = orders.customer_id and buyer.guest),
  (select orders.total - sum(held.unallocated) from ${payments} held where held.order_id = orders.id))))`;

/** A column for a select from `orders`: what its customer has paid that nothing is using or waiting for. */
export const creditOfCustomer: SQL<number> = sql`(select coalesce(sum(spare.unallocated), 0) from ${payments} spare
  where spare.customer_id = orders.customer_id and spare.unallocated > 0 and not spare.held)`;

/** The gateway is not told the private link: the shopper's own browser knows the way back to it. */
export async function askForCard(
  scope: Scope,
  store: StoreRow,
  order: { id: string; customerId: string },
  amount: number,
): Promise<void> {
  await requestCardLink(scope, {
    customerId: order.customerId,
    orderId: order.id,
    amount,
    minutes: MINUTES_TO_PAY.card,
    returnUrl: publicUrl(scope, `${storePath(store)}/orders/${order.id}`),
  });
}
