// The words of a reminder, and of the message that brings a customer their link.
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

export function linkMessage(
  language: Language,
  businessName: string,
  link: string,
): { subject: string; text: string } {
  return language === 'hi'
    ? {
        subject: `${businessName} से ऑर्डर करने का आपका लिंक`,
        text: `${businessName} से ऑर्डर करें और अपने बिल देखें। यह लिंक किसी को न दें: ${link}`,
      }
    : {
        subject: `Your link for ordering from ${businessName}`,
        text: `Order from ${businessName} and see your bills. Keep this link to yourself: ${link}`,
      };
}
