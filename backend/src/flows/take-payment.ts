// Takes a payment from the payment form: money in hand, a cheque, or a card link for the customer to pay.
import type { paymentApi } from '@pedhi/core/api/billing/payments';
import type { z } from 'zod';
import { found } from '../db/prepared.ts';
import type { MemberScope } from '../db/scope.ts';
import { requestCardLink } from '../features/billing/card-links/card-links.ts';
import { eachPart, type PaymentRow, recordPayment } from '../features/billing/payments/payments.ts';
import { refuseRepeatedCheque } from '../features/billing/payments/repeated-cheques.ts';
import { requireCustomer } from '../features/catalogue/customers/customers.ts';

export async function takePayment(
  scope: MemberScope,
  input: z.output<typeof paymentApi.createPayment.input>,
): Promise<PaymentRow> {
  if (scope.actor.role === 'salesperson') await requireCustomer(scope, input.customerId);
  if (input.method === 'card_link') return requestCardLink(scope, input);
  const recorded: PaymentRow[] = [];
  for (const part of eachPart(input))
    recorded.push(await recordPayment(scope, { ...part, status: part.cheque ? 'pending' : 'captured' }));
  for (const payment of recorded) await refuseRepeatedCheque(scope, payment, ['pending', 'captured']);
  return found(recorded);
}
