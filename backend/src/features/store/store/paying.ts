// How a shopper may pay.
import { MINUTES_TO_PAY, WAYS_TO_PAY, type WayToPay } from '@pedhi/core/rules/store';
import type { Scope } from '../../../db/scope.ts';
import { hasGateway, requestCardLink } from '../../billing/card-links/card-links.ts';
import { invoiceSettingsOf } from '../../billing/invoices/settings.ts';
import { recordPayment } from '../../billing/payments/payments.ts';
import { publicUrl, storePath } from './links.ts';
import type { StoreRow } from './settings.ts';

export async function waysToPay(scope: Scope, store: StoreRow): Promise<WayToPay[]> {
  const { upiId } = await invoiceSettingsOf(scope);
  const offered = { cod: store.cashOnDelivery, upi: upiId !== null, card: await hasGateway(scope) };
  return WAYS_TO_PAY.filter((way) => offered[way]);
}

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

/** A UPI payment waits as `pending` until someone has seen the money. Cash needs nothing beforehand. */
export async function askForMoney(
  scope: Scope,
  store: StoreRow,
  order: { id: string; customerId: string },
  payBy: WayToPay,
  amount: number,
): Promise<void> {
  const { id: orderId, customerId } = order;
  if (amount === 0) return;
  if (payBy === 'card') await askForCard(scope, store, order, amount);
  if (payBy === 'upi')
    await recordPayment(scope, { customerId, orderId, amount, method: 'upi', status: 'pending' });
}
