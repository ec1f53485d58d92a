// Reminds customers, and notes who did and when.
import {
  type OverdueCustomer,
  refuseReminder,
  type ReminderChannel,
} from '@pedhi/core/api/billing/reminders';
import type { BulkResult } from '@pedhi/core/api/bulk';
import type { Refusal } from '@pedhi/core/api/refusals';
import { startOfDay } from '@pedhi/core/rules/calendar';
import { and, eq, gte } from 'drizzle-orm';
import { found } from '../../../db/prepared.ts';
import { insertRows, isAmong } from '../../../db/rows.ts';
import { reminders } from '../../../db/schema/reminders.ts';
import { enqueue, type MemberScope } from '../../../db/scope.ts';
import { lockCustomers } from '../../catalogue/balances/balances.ts';
import { makeLinks, requireLink } from '../../catalogue/customers/links.ts';
import { sendReminder } from './jobs.ts';
import { reminderMessage } from './message.ts';
import { overdueOf } from './queue.ts';

const insertReminders = insertRows(reminders);

function note(
  { db, actor, now }: MemberScope,
  reminded: OverdueCustomer[],
  channel: ReminderChannel,
): Promise<void> {
  return insertReminders(
    db,
    reminded.map(({ id, overdue }) => ({
      customerId: id,
      channel,
      amount: overdue,
      sentBy: actor.userId,
      at: now,
    })),
  );
}

export async function shareReminder(scope: MemberScope, customerId: string): Promise<{ text: string }> {
  const link = await requireLink(scope, customerId);
  const customer = found(await overdueOf(scope, [customerId]));
  if (customer.overdue === 0) throw refuseReminder.nothing_overdue();
  await note(scope, [customer], 'share');
  return reminderMessage(scope.language, scope.business.legalName, customer, link);
}

export async function sendReminders(
  scope: MemberScope,
  { customerIds, channel }: { customerIds: string[]; channel: 'sms' | 'mail' },
): Promise<BulkResult> {
  const { db, services, business, language, today } = scope;
  if (channel === 'sms' && !services.sms) throw refuseReminder.no_sms_for_reminders();
  await lockCustomers(scope, customerIds);
  const todays = await db
    .select({ customerId: reminders.customerId })
    .from(reminders)
    .where(
      and(
        isAmong(reminders.customerId, customerIds),
        eq(reminders.channel, channel),
        gte(reminders.at, startOfDay(today)),
      ),
    );
  const remindedToday = new Set(todays.map(({ customerId }) => customerId));

  function objectionTo({ id, overdue, phone, email }: OverdueCustomer): Refusal | undefined {
    if (overdue === 0) return refuseReminder.nothing_overdue();
    if (remindedToday.has(id)) return refuseReminder.reminded_today();
    if (channel === 'sms') return phone ? undefined : refuseReminder.no_phone_to_remind();
    return email ? undefined : refuseReminder.no_email_to_remind();
  }

  const fit: OverdueCustomer[] = [];
  const refused: BulkResult['refused'] = [];
  for (const customer of await overdueOf(scope, customerIds)) {
    const objection = objectionTo(customer);
    if (objection)
      refused.push({ id: customer.id, name: customer.name, message: objection.reason[language] });
    else fit.push(customer);
  }
  const done = fit.map(({ id }) => id);
  await makeLinks(scope, done);
  await note(scope, fit, channel);
  for (const customerId of done)
    await enqueue(scope, sendReminder, { businessId: business.id, customerId, channel, language });
  return { done, refused };
}
