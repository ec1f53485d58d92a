// Acts on what the gateway says of a link. A report may come twice, late or out of order.
import { type LinkReport, refuseCardLink } from '@pedhi/core/api/billing/card-links';
import { formatRupees } from '@pedhi/core/rules/money';
import { mayStillArrive } from '@pedhi/core/rules/payment-states';
import { eq } from 'drizzle-orm';
import type { GatewayLink } from '../../../adapters/card-gateway.ts';
import { cardLinks } from '../../../db/schema/card-links.ts';
import { payments } from '../../../db/schema/payments.ts';
import { enqueue, type Scope } from '../../../db/scope.ts';
import { sendSms } from '../../team/messages/jobs.ts';
import { markFailed } from '../payments/decisions.ts';
import { capturePayment, lockPayment } from '../payments/outcomes.ts';
import type { PaymentRow } from '../payments/payments.ts';

export interface Recipient {
  phone: string | null;
  /** The number of the invoice or order that the link is for. */
  document: string | null;
}

export async function updateLink(
  { db }: Scope,
  paymentId: string,
  changes: Partial<typeof cardLinks.$inferInsert>,
): Promise<void> {
  await db.update(cardLinks).set(changes).where(eq(cardLinks.paymentId, paymentId));
}

async function conclude(scope: Scope, payment: PaymentRow, { status, amount }: LinkReport): Promise<void> {
  if (status === 'open') return;
  const paidAnotherAmount = status === 'paid' && amount !== payment.amount;
  await updateLink(scope, payment.id, {
    nextCheckAt: null,
    reportedAmount: paidAnotherAmount ? amount : undefined,
  });
  if (status === 'paid') {
    if (!paidAnotherAmount && mayStillArrive(payment)) await capturePayment(scope, payment);
  } else if (payment.status === 'pending') {
    await markFailed(scope, payment.id, status);
  }
}

async function announce(
  scope: Scope,
  payment: PaymentRow,
  link: GatewayLink,
  { phone, document }: Recipient,
): Promise<void> {
  const sentTo = scope.services.sms && payment.status === 'pending' && link.status === 'open' ? phone : null;
  await scope.db.update(payments).set({ gatewayRef: link.id }).where(eq(payments.id, payment.id));
  // The payment may have been cancelled while the gateway was making its link. The link can still be paid, so it is polled
  // until it closes.
  await updateLink(scope, payment.id, { url: link.url, sentTo, nextCheckAt: scope.now });
  if (!sentTo) return;
  // A ₹ would make the SMS a Unicode message, which holds 70 characters instead of 160.
  const sum = formatRupees(payment.amount).replace('₹', 'Rs ');
  const text = `${scope.business.legalName} requests ${sum}${document ? ` for ${document}` : ''}. Pay by card: ${link.url}`;
  await enqueue(scope, sendSms, { to: sentTo, text });
}

/** The gateway's answer to a call of ours. The first one brings the link itself. */
export async function takeAnswer(
  scope: Scope,
  paymentId: string,
  link: GatewayLink,
  recipient: Recipient,
): Promise<void> {
  const payment = await lockPayment(scope, paymentId);
  if (!payment.gatewayRef) await announce(scope, payment, link, recipient);
  else if (payment.gatewayRef !== link.id) return;
  await conclude(scope, payment, link);
}

/** A notice that does not fit its payment changes nothing, and polling then finds out the truth. */
export async function takeNotice(scope: Scope, paymentId: string, report: LinkReport): Promise<void> {
  const payment = await lockPayment(scope, paymentId);
  if (report.id !== payment.gatewayRef || report.amount !== payment.amount)
    throw refuseCardLink.notice_differs();
  await conclude(scope, payment, report);
}

/** Stops asking about a link, unless it has been made since it was `seen`. A signed notice can still capture it. */
export async function giveUp(
  scope: Scope,
  seen: Pick<PaymentRow, 'id' | 'gatewayRef'>,
  failure: 'expired' | 'gateway_refused',
): Promise<void> {
  const { id, gatewayRef, status } = await lockPayment(scope, seen.id);
  if (gatewayRef !== seen.gatewayRef) return;
  await updateLink(scope, id, { nextCheckAt: null });
  if (status === 'pending') await markFailed(scope, id, failure);
}
