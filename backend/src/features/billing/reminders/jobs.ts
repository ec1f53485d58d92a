// Sends a reminder or a link. Each is worded only now, so that no job holds a private link or an amount that has since been paid.
import type { Language } from '@pedhi/core/rules/language';
import { found } from '../../../db/prepared.ts';
import type { Job } from '../../../services.ts';
import { linkOf } from '../../catalogue/customers/links.ts';
import { asBusiness } from '../../team/businesses/businesses.ts';
import { linkMessage, reminderMessage } from './message.ts';
import { overdueOf } from './queue.ts';

interface Asked {
  businessId: string;
  customerId: string;
  channel: 'sms' | 'mail';
  language: Language;
}

export const sendReminder: Job<Asked> = {
  name: 'send-reminder',
  async run(services, { businessId, customerId, channel, language }) {
    const { business, customer, link } = await asBusiness(services, businessId, async (scope) => ({
      business: scope.business,
      customer: found(await overdueOf(scope, [customerId])),
      link: await linkOf(scope, customerId),
    }));
    if (!link || customer.overdue === 0) return;
    const { phone, email } = customer;
    const { subject, text } = reminderMessage(language, business.legalName, customer, link);
    if (channel === 'mail' && email) await services.mail.send({ to: email, subject, text });
    // The rupee sign would make a text message in English cost twice as much.
    if (channel === 'sms' && phone) await services.sms?.send({ to: phone, text: text.replace('₹', 'Rs ') });
  },
};

export const deliverLink: Job<Asked & { to: string }> = {
  name: 'deliver-link',
  async run(services, { businessId, customerId, channel, to, language }) {
    const message = await asBusiness(services, businessId, async (scope) => {
      const link = await linkOf(scope, customerId);
      return link && linkMessage(language, scope.business.legalName, link);
    });
    if (!message) return;
    if (channel === 'mail') await services.mail.send({ to, ...message });
    else await services.sms?.send({ to, text: message.text });
  },
};

export const reminderJobs: Job[] = [sendReminder, deliverLink];
