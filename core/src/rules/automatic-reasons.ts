// The reasons that Pedhi itself gives. They are stored in English, as documents and exports show them.
import type { Language, Wording } from './language.ts';

export const AUTOMATIC_REASONS = {
  unpaid: { en: 'Not paid in time', hi: 'समय पर भुगतान नहीं हुआ' },
  cancelledByShopper: { en: 'Cancelled by the shopper', hi: 'खरीदार ने रद्द किया' },
  cancelledByCustomer: { en: 'Cancelled by the customer', hi: 'ग्राहक ने रद्द किया' },
  refusedAtDoor: { en: 'Not accepted at delivery', hi: 'डिलीवरी पर माल नहीं लिया' },
} satisfies Record<string, Wording>;

/** What a person typed stays as they typed it. */
export function reasonIn(language: Language, reason: string): string {
  return Object.values(AUTOMATIC_REASONS).find(({ en }) => en === reason)?.[language] ?? reason;
}
