// The words of reports.
import type { Wording } from '@pedhi/core/rules/language';

export const reports = {
  title: { en: 'Reports', hi: 'रिपोर्ट' },
  gst: { en: 'GST report', hi: 'GST रिपोर्ट' },
  'gst.hint': { en: "A month's tax on sales, rate by rate", hi: 'महीने की बिक्री पर कर, दर के हिसाब से' },
  taxOnSales: { en: 'Tax on sales', hi: 'बिक्री पर कर' },
  beforeInputCredit: { en: 'Before input credit', hi: 'इनपुट क्रेडिट से पहले' },
  netOfCredits: { en: 'After credit notes', hi: 'क्रेडिट नोट घटाकर' },
  allRates: { en: 'All rates', hi: 'सभी दरें' },
  invoiced: { en: 'Invoices', hi: 'इनवॉइस' },
  credited: { en: 'Less credit notes', hi: 'घटाएँ: क्रेडिट नोट' },
  noSales: { en: 'No invoices this month', hi: 'इस महीने कोई इनवॉइस नहीं' },
  noSalesHint: { en: 'Figures appear here as invoices are issued.', hi: 'इनवॉइस जारी होते ही आँकड़े यहाँ दिखेंगे।' },
  chargesNoGst: {
    en: 'This business charges no GST, since it has no GSTIN or is a composition dealer.',
    hi: 'यह व्यापार GST नहीं लेता, क्योंकि इसका GSTIN नहीं है या यह कंपोज़िशन डीलर है।',
  },
  exportCsv: { en: 'Export CSV', hi: 'CSV एक्सपोर्ट करें' },
  netSales: { en: 'Sales before GST', hi: 'GST से पहले बिक्री' },
} satisfies Record<string, Wording>;
