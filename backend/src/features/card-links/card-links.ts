// Asks for card links and withdraws them. The gateway hears of either only once the transaction has committed.
import { refuseCardLink } from '@pedhi/core/api/card-links';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { and, eq } from 'drizzle-orm';
import { cardLinks } from '../../db/schema/card-links.ts';
import { payments } from '../../db/schema/payments.ts';
import { enqueue, type Scope } from '../../db/scope.ts';
import { markFailed } from '../payments/outcomes.ts';
import { type NewPayment, type PaymentRow, recordPayment } from '../payments/payments.ts';
import { cardSettingsOf } from './merchant-keys.ts';
import { checkCardLink, syncCardLink } from './sync.ts';

const WEEK_MINUTES = 7 * 24 * 60;

export interface NewCardLink extends Omit<NewPayment, 'method' | 'status' | 'cheque' | 'at'> {
  /** For a shopper, who is taken to the link and back instead of being sent it. */
  returnUrl?: string;
  /** How long the link can be paid for. */
  minutes?: number;
}

export async function hasGateway(scope: Scope): Promise<boolean> {
  return (await cardSettingsOf(scope)).ready;
}

export async function requestCardLink(
  scope: Scope,
  { returnUrl, minutes = WEEK_MINUTES, ...asked }: NewCardLink,
): Promise<PaymentRow> {
  const { db, services, business, now } = scope;
  if (!(await hasGateway(scope))) throw refuseCardLink.no_card_gateway();
  const payment = await recordPayment(scope, { ...asked, method: 'card_link', status: 'pending', at: now });
  await db
    .insert(cardLinks)
    .values({ paymentId: payment.id, returnUrl, expiresAt: addMinutes(now, minutes), nextCheckAt: now });
  scope.afterCommit(() => syncCardLink(services, business.id, payment.id));
  return payment;
}

/** If the customer pays before the gateway hears of this, the money is still captured. */
export async function voidCardLink(scope: Scope, paymentId: string): Promise<PaymentRow> {
  await enqueue(scope, checkCardLink, { businessId: scope.business.id, paymentId });
  return markFailed(scope, paymentId, 'cancelled');
}

/** The caller holds the customer's lock. */
export async function voidCardLinks(
  scope: Scope,
  of: { invoiceId: string } | { orderId: string },
): Promise<void> {
  const isFor = 'orderId' in of ? eq(payments.orderId, of.orderId) : eq(payments.invoiceId, of.invoiceId);
  const open = await scope.db
    .select({ id: payments.id })
    .from(payments)
    .where(and(isFor, eq(payments.method, 'card_link'), eq(payments.status, 'pending')));
  for (const { id } of open) await voidCardLink(scope, id);
}
