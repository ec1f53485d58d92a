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
  identity: { en: 'Printed on your invoices', hi: 'आपके इनवॉइस पर छपेगा' },
  tax: { en: 'GST', hi: 'GST' },
  composition: { en: 'Composition scheme', hi: 'कंपोज़िशन स्कीम' },
  compositionHint: {
    en: 'You charge no GST and issue a Bill of Supply.',
    hi: 'आप GST नहीं लेते और बिल ऑफ़ सप्लाई देते हैं।',
  },
  gstRates: { en: 'GST rates', hi: 'GST दरें' },
  gstRatesHint: {
    en: 'Offered on products and invoice lines. What is already saved keeps its rate.',
    hi: 'ये प्रोडक्ट और इनवॉइस में चुनी जा सकेंगी। पहले से सेव चीज़ों की दर नहीं बदलेगी।',
  },
  otherRate: { en: 'Add another rate', hi: 'दूसरी दर जोड़ें' },
  rate: { en: 'Rate', hi: 'दर' },
  invoiceSettings: { en: 'Invoice settings', hi: 'इनवॉइस की सेटिंग' },
  invoiceSettingsHint: {
    en: 'Numbering, due dates and payment details',
    hi: 'नंबर, भुगतान की तारीख और बैंक की जानकारी',
  },
  saved: { en: 'Settings saved', hi: 'सेटिंग सेव हो गई' },
} satisfies Record<string, Wording>;
