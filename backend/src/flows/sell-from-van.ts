// A van's sale arrives: it becomes a delivered order, gets its invoice, and is paid by the money taken.
import type { MemberScope } from '../db/scope.ts';
import { recordVanSale, type Sale, takeVanMoney } from '../features/field/van-sales/sell.ts';
import { invoiceIfPossible } from './issue-invoice.ts';

/** Gives the sale's id. */
export async function sellFromVan(scope: MemberScope, sale: Sale): Promise<string> {
  const order = await recordVanSale(scope, sale);
  // The money comes first, so that the invoice takes it and leaves the outlet's advance alone.
  await takeVanMoney(scope, order, sale);
  await invoiceIfPossible(scope, [order.id]);
  return order.id;
}
