// Records money that is handed over with an order's goods, at a door or from a van.
import type { PaymentPart } from '@pedhi/core/api/billing/payments';
import type { Scope } from '../../../db/scope.ts';
import { applySurplus } from './advances.ts';
import { type NewPayment, recordPayment } from './payments.ts';

/** Money beyond the price of the goods pays the customer's earlier dues. `priceOf` is asked only if there is no invoice yet. */
export async function takeOrderMoney(
  scope: Scope,
  taken: Pick<NewPayment, 'customerId' | 'orderId' | 'collectedBy' | 'at'>,
  parts: readonly PaymentPart[],
  priceOf: () => Promise<number>,
): Promise<void> {
  let toHold: number | undefined;
  for (const part of parts) {
    const payment = await recordPayment(scope, {
      ...part,
      ...taken,
      status: part.cheque ? 'pending' : 'captured',
    });
    toHold ??= payment.invoiceId ? 0 : await priceOf();
    const held = Math.min(toHold, payment.unallocated);
    toHold -= held;
    await applySurplus(scope, taken.customerId, {
      paymentId: payment.id,
      amount: payment.unallocated - held,
    });
  }
}
