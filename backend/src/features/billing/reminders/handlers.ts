// The endpoints of reminders and of customers' private links.
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { implement } from '../../../http/route.ts';
import { requireCustomer } from '../../catalogue/customers/customers.ts';
import { linkOf, requireLink, withdrawLink } from '../../catalogue/customers/links.ts';
import { listOverdue, pageOfReminders } from './queue.ts';
import { sendReminders, shareReminder } from './reminders.ts';
import { sendLink } from './send-link.ts';

export const reminderHandlers = implement(reminderApi, {
  listOverdue,

  getReminderSettings: ({ services }) => ({ sms: services.sms !== null }),

  sendReminders,

  async listReminders(scope, query) {
    await requireCustomer(scope, query.id);
    return pageOfReminders(scope.db, query);
  },

  shareReminder: (scope, { id }) => shareReminder(scope, id),

  async getCustomerLink(scope, { id }) {
    await requireCustomer(scope, id);
    return { url: await linkOf(scope, id) };
  },

  makeCustomerLink: async (scope, { id }) => ({ url: await requireLink(scope, id) }),

  sendCustomerLink: (scope, { id }) => sendLink(scope, id),

  async withdrawCustomerLink(scope, { id }) {
    await withdrawLink(scope, id);
    return { url: null };
  },
});
