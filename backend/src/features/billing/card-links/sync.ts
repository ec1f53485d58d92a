// Brings one link and the gateway into step: makes it, cancels it or asks after it, between two transactions.
import { API_ROOT } from '@pedhi/core/api/endpoint';
import { addMinutes, type Moment } from '@pedhi/core/rules/calendar';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import {
  type CardGateway,
  type GatewayLink,
  GatewayRefusal,
  type LinkRequest,
} from '../../../adapters/card-gateway.ts';
import { cardLinks } from '../../../db/schema/card-links.ts';
import { customers } from '../../../db/schema/customers.ts';
import { invoices } from '../../../db/schema/invoices.ts';
import { orders } from '../../../db/schema/orders.ts';
import { payments } from '../../../db/schema/payments.ts';
import type { Scope } from '../../../db/scope.ts';
import type { Services } from '../../../services.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import type { PaymentRow } from '../payments/payments.ts';
import { merchantKeyOf } from './merchant-keys.ts';
import { giveUp, type Recipient, takeAnswer, updateLink } from './reports.ts';
import { noticeSecret } from './secrets.ts';

const LONGEST_WAIT_MS = 60 * 60 * 1000;
/** A link that was paid just before it ran out is still found if the gateway is then down for days. */
const GRACE_MINUTES = 3 * 24 * 60;

interface Step extends Recipient {
  payment: PaymentRow;
  call(gateway: CardGateway): Promise<GatewayLink>;
}

interface OpenLink {
  link: typeof cardLinks.$inferSelect;
  payment: PaymentRow;
  phone: string | null;
  document: string | null;
}

/** Most links are paid soon, so the wait is a tenth of the link's age. */
function nextCheck(askedAt: Moment, now: Moment): Moment {
  const age = Math.max(0, Date.parse(now) - Date.parse(askedAt));
  return new Date(Date.parse(now) + Math.min(age / 10, LONGEST_WAIT_MS)).toISOString();
}

function linkRequest({ services, business, now }: Scope, { link, payment, document }: OpenLink): LinkRequest {
  return {
    // A phone may choose a payment's id, so that is unique only within its business.
    reference: `${business.id}:${payment.id}`,
    amount: payment.amount,
    merchant: { id: business.id, name: business.legalName },
    description: document ?? 'Payment on account',
    expiresInSeconds: Math.ceil((Date.parse(link.expiresAt) - Date.parse(now)) / 1000),
    notifyUrl: `${services.settings.PUBLIC_URL}${API_ROOT}/card-notices/${business.id}/${payment.id}`,
    noticeSecret: noticeSecret(services, business.id, payment.id),
    returnUrl: link.returnUrl,
  };
}

/** Also sets the next check, so that one follows whatever becomes of this call. */
async function nextStep(scope: Scope, paymentId: string): Promise<Step | undefined> {
  const { db, now } = scope;
  const [open] = await db
    .select({
      link: cardLinks,
      payment: payments,
      phone: customers.phone,
      document: sql<string | null>`coalesce(${invoices.number}, ${orders.number})`,
    })
    .from(cardLinks)
    .innerJoin(payments, eq(payments.id, cardLinks.paymentId))
    .innerJoin(customers, eq(customers.id, payments.customerId))
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .leftJoin(orders, eq(orders.id, payments.orderId))
    .where(and(eq(cardLinks.paymentId, paymentId), isNotNull(cardLinks.nextCheckAt)));
  if (!open) return undefined;
  const { link, payment, document } = open;
  const { gatewayRef } = payment;
  const wanted = payment.status === 'pending';
  const isOver = gatewayRef
    ? now > addMinutes(link.expiresAt, GRACE_MINUTES)
    : !wanted || now >= link.expiresAt;
  if (isOver) await giveUp(scope, payment, 'expired');
  else await updateLink(scope, paymentId, { nextCheckAt: nextCheck(payment.at, now) });

  const { key } = await merchantKeyOf(scope);
  if (!key || (isOver && !gatewayRef)) return undefined;
  return {
    phone: link.returnUrl ? null : open.phone,
    document,
    payment,
    call(gateway) {
      if (!gatewayRef) return gateway.createLink(key, linkRequest(scope, open));
      return wanted ? gateway.readLink(key, gatewayRef) : gateway.cancelLink(key, gatewayRef);
    },
  };
}

/** Call it outside any transaction. It never throws: polling comes back to a link that is not finished. */
export async function syncCardLink(services: Services, businessId: string, paymentId: string): Promise<void> {
  try {
    const step = await asBusiness(services, businessId, (scope) => nextStep(scope, paymentId));
    if (!step || !services.gateway) return;
    const answer = await step.call(services.gateway).catch((fault: unknown) => {
      if (!step.payment.gatewayRef && fault instanceof GatewayRefusal) return null;
      throw fault;
    });
    await asBusiness(services, businessId, (scope) =>
      answer ? takeAnswer(scope, paymentId, answer, step) : giveUp(scope, step.payment, 'gateway_refused'),
    );
  } catch (fault) {
    services.log.warn({ fault, paymentId }, 'card link not checked');
  }
}
