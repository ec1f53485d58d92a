// Sends a customer their private link, for a member who may not open it.
import { refuseReminder } from '@pedhi/core/api/billing/reminders';
import { addMinutes } from '@pedhi/core/rules/calendar';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { customerLinks } from '../../../db/schema/reminders.ts';
import { enqueue, type Scope } from '../../../db/scope.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { requireLink } from '../../catalogue/customers/links.ts';
import { audit } from '../../team/audit/audit.ts';
import { deliverLink } from './jobs.ts';

const MINUTES_BETWEEN_SENDS = 10;

async function noteSending({ db, now }: Scope, customerId: string): Promise<void> {
  const { sentAt } = customerLinks;
  const isDue = or(isNull(sentAt), lte(sentAt, addMinutes(now, -MINUTES_BETWEEN_SENDS)));
  const noted = await db
    .update(customerLinks)
    .set({ sentAt: now })
    .where(and(eq(customerLinks.customerId, customerId), isDue))
    .returning({ sentAt });
  if (noted.length === 0) throw refuseReminder.link_just_sent();
}

/** A manager can edit a customer's number and address, so the audit trail says where the link went. */
export async function sendLink(scope: Scope, customerId: string): Promise<{ sentTo: string[] }> {
  const { business, services, language } = scope;
  const { name, phone, email, guest, archived } = await requireCustomer(scope, customerId);
  if (guest || archived || !business.tradeFeatures.includes('link_orders'))
    throw refuseReminder.link_takes_no_orders();
  const ways = [
    ...(phone && services.sms ? [{ channel: 'sms' as const, to: phone }] : []),
    ...(email ? [{ channel: 'mail' as const, to: email }] : []),
  ];
  if (ways.length === 0) throw refuseReminder.nowhere_to_send_link({ sms: services.sms !== null });

  await requireLink(scope, customerId);
  await noteSending(scope, customerId);
  for (const way of ways)
    await enqueue(scope, deliverLink, { ...way, businessId: business.id, customerId, language });
  const sentTo = ways.map(({ to }) => to);
  await audit(scope, {
    action: 'customer_link_sent',
    recordId: customerId,
    subject: name,
    reason: sentTo.join(', '),
  });
  return { sentTo };
}
