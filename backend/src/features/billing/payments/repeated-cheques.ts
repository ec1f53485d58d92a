// Keeps one cheque, entered at the shop and again at the office, from being credited twice.
import { refusePayment } from '@pedhi/core/api/billing/payments';
import type { PaymentStatus } from '@pedhi/core/rules/payment-states';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';

type Cheque = typeof payments.$inferSelect;

const numberOf = ({ reference }: Cheque): string => (reference ?? '').replace(/\s/g, '').replace(/^0+/, '');

/** One cheque may be entered in equal parts, each for an order or an invoice of its own. */
function areForDifferentSales(one: Cheque, other: Cheque): boolean {
  const [first, second] = [one, other].map(({ orderId, invoiceId }) => orderId ?? invoiceId);
  return !!first && !!second && first !== second;
}

/** Refuses a cheque whose locked customer has another of the same number and amount, in one of these states. */
export async function refuseRepeatedCheque(
  { db }: Scope,
  payment: Cheque,
  states: PaymentStatus[],
): Promise<void> {
  const { id, customerId, cheque, amount, reference } = payment;
  if (!cheque || !customerId || !reference) return;
  const sameAmount = await db
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.customerId, customerId),
        eq(payments.cheque, true),
        eq(payments.amount, amount),
        inArray(payments.status, states),
        ne(payments.id, id),
      ),
    );
  if (
    sameAmount.some((other) => numberOf(other) === numberOf(payment) && !areForDifferentSales(payment, other))
  )
    throw refusePayment.cheque_repeated({ number: reference });
}
