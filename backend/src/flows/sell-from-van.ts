// A van's sale arrives: it becomes a delivered order, gets its invoice, and is paid by the money taken.
import { doorParts } from '@pedhi/core/rules/payment-parts';
import type { MemberScope } from '../db/scope.ts';
import { takeOrderMoney } from '../features/billing/payments/order-money.ts';
import { recordVanSale, type Sale } from '../features/field/van-sales/sell.ts';
import { invoiceIfPossible } from './issue-invoice.ts';

/** Gives the sale's id. */
export async function sellFromVan(scope: MemberScope, sale: Sale): Promise<string> {
  const order = await recordVanSale(scope, sale);
  // The money comes first, so that the invoice takes it and leaves the outlet's advance alone.
  await takeOrderMoney(
    scope,
    { customerId: order.customerId, orderId: order.id, at: sale.at },
    doorParts(sale),
    () => Promise.resolve(order.total),
  );
  await invoiceIfPossible(scope, [order.id]);
  return order.id;
}
