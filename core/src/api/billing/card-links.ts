// A business's card gateway, and what the gateway tells the server. `POST /payments` makes a link.
import { z } from 'zod';
import { ANY_APP } from '../../rules/apps.ts';
import { formatRupees } from '../../rules/money.ts';
import { endpoints } from '../endpoint.ts';
import * as field from '../fields.ts';
import { payment } from './payments.ts';
import { problem } from '../problems.ts';
import { refusals } from '../refusals.ts';

/** What a gateway says of a link, in a notice or when asked. */
export const linkReport = z.object({
  id: field.text(200),
  status: z.enum(['open', 'paid', 'declined', 'expired', 'cancelled']),
  amount: field.paise,
});
export type LinkReport = z.infer<typeof linkReport>;

const cardSettings = z.object({
  /** Whether whoever runs the server has given it a gateway's address. */
  serverHasGateway: z.boolean(),
  /** When the business's own key was entered. The key itself is never sent back. */
  keySavedAt: z.string().nullable(),
  ready: z.boolean(),
});
export type CardSettings = z.infer<typeof cardSettings>;

const merchantKey = field.text(500).refine(
  (key) => /^[!-~]*$/.test(key),
  problem({
    en: 'A key has only English letters, digits and signs, with no spaces.',
    hi: 'कुंजी में सिर्फ़ अंग्रेज़ी अक्षर, अंक और चिह्न होते हैं, खाली जगह नहीं।',
  }),
);

const SETTINGS = {
  path: '/card-settings',
  apps: ANY_APP,
  input: field.nothing,
  output: cardSettings,
} as const;

export const cardLinkApi = endpoints({
  getCardSettings: {
    ...SETTINGS,
    method: 'GET',
    summary: 'Read whether card links can be sent',
    access: 'payments.collect',
  },
  saveMerchantKey: {
    ...SETTINGS,
    method: 'PUT',
    summary: "Save the business's key at the card gateway",
    access: 'business.manage',
    input: z.object({ merchantKey }),
  },
  removeMerchantKey: {
    ...SETTINGS,
    method: 'DELETE',
    summary: "Forget the business's key at the card gateway",
    access: 'business.manage',
  },
  cancelCardLink: {
    method: 'POST',
    path: '/payments/:id/cancel-link',
    summary: 'Cancel a card link that has not been paid',
    access: 'payments.collect',
    apps: ANY_APP,
    input: field.byId,
    output: payment,
  },
  takeCardNotice: {
    method: 'POST',
    path: '/card-notices/:businessId/:paymentId',
    summary: "Take the gateway's signed notice about a link",
    access: 'public',
    input: linkReport.extend({ businessId: field.id, paymentId: field.id, signature: field.text(200) }),
    output: field.done,
  },
});

export const refuseCardLink = refusals({
  no_card_gateway: () => ({
    status: 409,
    en: 'No card gateway is set up for this business, so a card link cannot be sent.',
    hi: 'इस व्यापार के लिए कार्ड गेटवे सेट नहीं है, इसलिए कार्ड लिंक नहीं भेजा जा सकता।',
  }),
  link_above_due: ({ limit }: { limit: number }) => ({
    status: 409,
    field: 'amount',
    en: `A card link cannot ask for more than is due. Leaving out other open links, that is ${formatRupees(limit)}.`,
    hi: `कार्ड लिंक से बकाया से ज़्यादा नहीं माँगा जा सकता। दूसरे खुले लिंक छोड़कर बकाया ${formatRupees(limit)} है।`,
  }),
  bad_signature: () => ({
    status: 401,
    en: "The notice's signature is wrong.",
    hi: 'सूचना का हस्ताक्षर गलत है।',
  }),
  notice_differs: () => ({
    status: 409,
    en: 'The notice names another link or amount than the payment has.',
    hi: 'सूचना का लिंक या रकम इस भुगतान से मेल नहीं खाती।',
  }),
});
