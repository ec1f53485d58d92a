// What becomes of a payment after it is recorded: it is captured, it fails, or it is reversed.
import { refusePayment } from '@pedhi/core/api/billing/payments';
import { matchUp, totalOf } from '@pedhi/core/rules/allocation';
import { type PaymentAction, paymentAllows } from '@pedhi/core/rules/payment-states';
import { eq } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { allocations, payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import { audit } from '../../team/audit/audit.ts';
import { type Entry, lockCustomer, postEntry } from '../../catalogue/balances/balances.ts';
import { orders } from '../../../db/schema/orders.ts';
import { owedOnOrder } from '../../selling/orders/owed.ts';
import { applySurplus, freeCredits } from './advances.ts';
import { allocate, payDues, standingAllocations, takeBack } from './allocations.ts';
import { decide, markFailed } from './decisions.ts';
import { isOpening, openingDue } from './dues.ts';
import { type PaymentRow, receive } from './payments.ts';
import { refuseRepeatedCheque } from './repeated-cheques.ts';

/** Locks the customer, or `payerId` where the payment is about to become theirs, and then the payment. */
export async function lockPayment(scope: Scope, id: string, payerId?: string): Promise<PaymentRow> {
  const query = scope.db.select().from(payments).where(eq(payments.id, id));
  const customerId = payerId ?? found(await query).customerId;
  if (customerId) await lockCustomer(scope, customerId);
  const payment = found(await query.for('no key update'));
  // Someone else has just settled it as another customer's, so the wrong lock is held.
  if (!payerId && payment.customerId !== customerId) throw refusePayment.wrong_payment_state();
  return payment;
}

export function requireAction(payment: PaymentRow, action: PaymentAction): void {
  if (!paymentAllows(payment, action)) throw refusePayment.wrong_payment_state();
}

export function payerOf({ customerId }: PaymentRow): string {
  if (!customerId) throw refusePayment.payer_needed();
  return customerId;
}

/** The customer is credited as of now, and the money goes where it would if it had just been paid. */
export async function capturePayment(scope: Scope, payment: PaymentRow): Promise<PaymentRow> {
  const customerId = payerOf(payment);
  const { columns, pairs } = await receive(scope, { ...payment, customerId, at: scope.now });
  const captured = await decide(scope, payment.id, {
    ...columns,
    customerId,
    status: 'captured',
    unallocated: payment.amount - totalOf(pairs),
    failure: null,
    failReason: null,
    bouncedAt: null,
    // A card link is only a request until it is paid.
    at: payment.method === 'card_link' ? scope.now : payment.at,
  });
  // Last, because it voids links that ask for too much, and this one must not count as open.
  await payDues(scope, customerId, pairs);
  return captured;
}

export async function settlePayment(scope: Scope, id: string, payerId?: string): Promise<PaymentRow> {
  const payment = await lockPayment(scope, id, payerId);
  requireAction(payment, 'settle');
  const customerId = payerId ?? payment.customerId;
  if (customerId !== payment.customerId && !payment.handedIn) throw refusePayment.payer_fixed();
  requireBankable(scope, payment);
  await refuseRepeatedCheque(scope, { ...payment, customerId }, ['captured']);
  const captured = await capturePayment(scope, { ...payment, customerId });
  return captured.cheque ? passOnSurplus(scope, captured) : captured;
}

export function requireBankable({ today }: Scope, { chequeDate }: PaymentRow): void {
  if (chequeDate && chequeDate > today) throw refusePayment.cheque_post_dated({ day: chequeDate });
}

/** A cheque taken at a delivery may be for earlier dues as well as the order. */
async function passOnSurplus(scope: Scope, payment: PaymentRow): Promise<PaymentRow> {
  const { id, orderId, unallocated, refundDue } = payment;
  if (!orderId || unallocated === 0 || refundDue) return payment;
  const { owed } = found(
    await scope.db.select({ owed: owedOnOrder }).from(orders).where(eq(orders.id, orderId)),
  );
  await applySurplus(scope, payerOf(payment), {
    paymentId: id,
    amount: Math.min(unallocated, owed.owedBack),
  });
  return found(await scope.db.select().from(payments).where(eq(payments.id, id)));
}

/** Whatever the payment had met, a refund included, is due again, and takes any other advance the customer has. */
export async function reversePayment(
  scope: Scope,
  id: string,
  reason: string,
  shownAs?: Pick<Entry, 'kind' | 'reference'>,
): Promise<PaymentRow> {
  const payment = await lockPayment(scope, id);
  requireAction(payment, 'reverse');
  const { amount, method } = payment;
  const customerId = payerOf(payment);
  const met = await standingAllocations(scope, eq(allocations.paymentId, id));
  await takeBack(scope, customerId, met);
  const reversed = await markFailed(scope, id, 'reversed', reason);
  const account = await postEntry(scope, {
    customerId,
    kind: 'payment_reversed',
    amount,
    recordId: id,
    reference: method,
    ...shownAs,
  });

  // The opening dues may have been changed since the payment met them.
  const dueAgain = [
    ...(met.some(isOpening) ? [openingDue(account)] : []),
    ...met.toReversed().flatMap(({ paymentId, ...due }) => (isOpening(due) ? [] : due)),
  ];
  await allocate(scope, customerId, matchUp(await freeCredits(scope, account), dueAgain));
  await audit(scope, {
    action: 'payment_reversed',
    recordId: id,
    subject: account.name,
    before: amount,
    reason,
  });
  return reversed;
}
