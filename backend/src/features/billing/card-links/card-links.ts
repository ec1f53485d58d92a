// Asks for card links. The gateway hears of one only once the transaction has committed.
import { refuseCardLink } from '@pedhi/core/api/billing/card-links';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { cardLinks } from '../../../db/schema/card-links.ts';
import type { Scope } from '../../../db/scope.ts';
import { type NewPayment, type PaymentRow, recordPayment } from '../payments/payments.ts';
import { cardSettingsOf } from './merchant-keys.ts';
import { syncCardLink } from './sync.ts';
import { voidExcessLinks } from '../payments/void-links.ts';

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

/** The new link replaces any open link for the same invoice, order or account. */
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
  const excess = (await voidExcessLinks(scope, [asked.customerId])).find(({ id }) => id === payment.id);
  if (excess) throw refuseCardLink.link_above_due({ limit: excess.limit });
  scope.afterCommit(() => syncCardLink(services, business.id, payment.id));
  return payment;
}
