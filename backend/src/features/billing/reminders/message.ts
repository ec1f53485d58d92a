// The words of a reminder.
import type { OverdueCustomer } from '@pedhi/core/api/billing/reminders';
import type { Language } from '@pedhi/core/rules/language';
import { formatRupees } from '@pedhi/core/rules/money';

/** An archived customer's link opens nothing, so theirs goes without it. */
export function reminderMessage(
  language: Language,
  businessName: string,
  { name, overdue, archived }: OverdueCustomer & { archived: boolean },
  link: string,
): { subject: string; text: string } {
  const amount = formatRupees(overdue);
  return language === 'hi'
    ? {
        subject: `${businessName}: ${amount} बकाया`,
        text: `नमस्ते ${name}, ${businessName} के ${amount} की तारीख निकल चुकी है। कृपया भुगतान करें।${archived ? '' : ` अपने बिल यहाँ देखें: ${link}`}`,
      }
    : {
        subject: `${amount} is overdue to ${businessName}`,
        text: `Dear ${name}, ${amount} is overdue to ${businessName}. Please pay it soon.${archived ? '' : ` See your bills here: ${link}`}`,
      };
}
