// The words of creating, choosing and setting up a business.
import type { Wording } from '@pedhi/core/rules/language';

export const businesses = {
  create: { en: 'Create business', hi: 'व्यापार बनाएँ' },
  pickerTitle: { en: 'Your businesses', hi: 'आपके व्यापार' },
  noBusiness: { en: 'You are not in a business yet', hi: 'आप अभी किसी व्यापार में नहीं हैं' },
  noBusinessHint: {
    en: 'Create one, or ask its Owner to invite {{email}}.',
    hi: 'नया बनाएँ, या मालिक से कहें कि {{email}} को न्योता भेजें।',
  },
  legalName: { en: 'Legal name', hi: 'कानूनी नाम' },
  noGstinHint: {
    en: 'Without a GSTIN, your invoices charge no GST.',
    hi: 'GSTIN के बिना आपके इनवॉइस में GST नहीं लगेगा।',
  },
  fyStartMonth: { en: 'Financial year starts in', hi: 'वित्त वर्ष शुरू होने का महीना' },
} satisfies Record<string, Wording>;
