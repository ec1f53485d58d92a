// Reminding customers of overdue money, and the private link at which each sees their own account.
import { z } from 'zod';
import { ANY_APP, DISTRIBUTION } from '../../rules/apps.ts';
import { bulkResult, manyIds } from '../bulk.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { pageOf, pageQuery } from '../paging.ts';
import { refusals } from '../refusals.ts';

/** `share` is the phone's share sheet, which does not say whether the message went. */
export const REMINDER_CHANNELS = ['share', 'sms', 'mail'] as const;
export type ReminderChannel = (typeof REMINDER_CHANNELS)[number];

/** How long a reminded customer stays out of the queue. */
export const DAYS_BETWEEN_REMINDERS = 7;

const reminder = z.object({
  channel: z.enum(REMINDER_CHANNELS),
  amount: z.number(),
  sentByName: z.string().nullable(),
  at: z.string(),
});
export type Reminder = z.infer<typeof reminder>;

const overdueCustomer = z.object({
  id: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  /** Less any cheques that have yet to clear. */
  overdue: z.number(),
  firstDueOn: z.string().nullable(),
  lastReminder: reminder.nullable(),
});
export type OverdueCustomer = z.infer<typeof overdueCustomer>;

const customerLink = z.object({ url: z.string().nullable() });

const MANAGING = { method: 'POST', access: 'payments.manage', apps: ANY_APP, input: field.byId } as const;

export const reminderApi = endpoints({
  listOverdue: {
    ...MANAGING,
    method: 'GET',
    path: '/reminders',
    summary: `List overdue customers who have had no reminder for ${DAYS_BETWEEN_REMINDERS} days, or those who have`,
    input: pageQuery.extend({ reminded: field.flag.default(false) }),
    output: pageOf(overdueCustomer),
  },
  getReminderSettings: {
    ...MANAGING,
    method: 'GET',
    path: '/reminders/settings',
    summary: 'Learn whether this server can send text messages',
    input: field.nothing,
    output: z.object({ sms: z.boolean() }),
  },
  sendReminders: {
    ...MANAGING,
    path: '/reminders',
    summary: 'Remind many overdue customers by text message or mail, each at most once a day',
    input: z.object({ customerIds: manyIds, channel: z.enum(['sms', 'mail']) }),
    output: bulkResult,
  },
  listReminders: {
    ...MANAGING,
    method: 'GET',
    path: '/customers/:id/reminders',
    summary: "List a customer's reminders, newest first",
    input: pageQuery.extend({ id: field.id }),
    output: pageOf(reminder),
  },
  shareReminder: {
    ...MANAGING,
    path: '/customers/:id/reminders',
    summary: "Get an overdue customer's reminder to share by hand, and note that they were reminded",
    output: z.object({ text: z.string() }),
  },
  getCustomerLink: {
    ...MANAGING,
    method: 'GET',
    path: '/customers/:id/link',
    summary: "Read a customer's private link, if they have one",
    output: customerLink,
  },
  makeCustomerLink: {
    ...MANAGING,
    method: 'PUT',
    path: '/customers/:id/link',
    summary: "Get a customer's private link, making it if they have none",
    output: z.object({ url: z.string() }),
  },
  // For those who meet customers but may not read the books, which the link would open to them.
  sendCustomerLink: {
    method: 'POST',
    path: '/customers/:id/link/send',
    summary: 'Send a customer their private link by text message and mail, without showing it to the sender',
    access: 'customers.read',
    apps: DISTRIBUTION,
    input: field.byId,
    output: z.object({ sentTo: z.array(z.string()) }),
  },
  withdrawCustomerLink: {
    ...MANAGING,
    method: 'DELETE',
    path: '/customers/:id/link',
    summary: "Stop a customer's private link for good. The next one is different",
    output: customerLink,
  },
});

export const refuseReminder = refusals({
  nothing_overdue: () => ({
    status: 409,
    en: 'Nothing is overdue any more.',
    hi: 'अब कुछ भी तारीख निकला बकाया नहीं है।',
  }),
  reminded_today: () => ({
    status: 409,
    en: 'Already reminded this way today.',
    hi: 'आज इसी तरीके से याद दिलाया जा चुका है।',
  }),
  no_phone_to_remind: () => ({ status: 409, en: 'No phone number.', hi: 'फ़ोन नंबर नहीं है।' }),
  no_email_to_remind: () => ({ status: 409, en: 'No email address.', hi: 'ईमेल पता नहीं है।' }),
  link_takes_no_orders: () => ({
    status: 409,
    en: 'This customer cannot order by a link.',
    hi: 'यह ग्राहक लिंक से ऑर्डर नहीं कर सकता।',
  }),
  nowhere_to_send_link: ({ sms }: { sms: boolean }) => ({
    status: 409,
    en: `This customer has no ${sms ? 'mobile number or email address' : 'email address, and this server cannot send text messages'}. Ask the Owner or an accountant to share the link.`,
    hi: `इस ग्राहक का ${sms ? 'मोबाइल नंबर या ईमेल पता नहीं है' : 'ईमेल पता नहीं है, और यह सर्वर SMS नहीं भेज सकता'}। मालिक या अकाउंटेंट से लिंक शेयर करने को कहें।`,
  }),
  link_just_sent: () => ({
    status: 409,
    en: 'The link was sent a few minutes ago. Give it time to arrive.',
    hi: 'लिंक कुछ मिनट पहले भेजा जा चुका है। उसके पहुँचने का इंतज़ार करें।',
  }),
  no_sms_for_reminders: () => ({
    status: 409,
    en: 'This server cannot send text messages. Use mail, or share each reminder.',
    hi: 'यह सर्वर SMS नहीं भेज सकता। ईमेल करें, या हर रिमाइंडर शेयर करें।',
  }),
});
