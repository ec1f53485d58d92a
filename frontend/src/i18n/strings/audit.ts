// The words of the audit trail.
import { AUDIT_WORDS } from '@pedhi/core/api/team/audit-words';
import type { Wording } from '@pedhi/core/rules/language';

export const audit = {
  search: { en: 'Search by person, record or change', hi: 'व्यक्ति, रिकॉर्ड या बदलाव से खोजें' },
  noneHint: {
    en: 'Changes to roles, prices and stock appear here, with every cancellation and reversal.',
    hi: 'भूमिका, दाम और स्टॉक के बदलाव, और रद्द की गई हर चीज़ यहाँ दिखेगी।',
  },
  automatic: { en: 'Automatic', hi: 'अपने आप' },
  none: { en: 'None', hi: 'कुछ नहीं' },
  rows_one: { en: '{{count}} row', hi: '{{count}} पंक्ति' },
  rows_other: { en: '{{count}} rows', hi: '{{count}} पंक्तियाँ' },
  'switch.true': { en: 'On', hi: 'चालू' },
  'switch.false': { en: 'Off', hi: 'बंद' },
  topic: { en: 'Kind of change', hi: 'बदलाव का प्रकार' },
  'topic.team': { en: 'Team', hi: 'टीम' },
  'topic.prices': { en: 'Prices', hi: 'दाम' },
  'topic.stock': { en: 'Stock', hi: 'स्टॉक' },
  'topic.cancellations': { en: 'Cancellations', hi: 'रद्द' },
  'topic.money': { en: 'Money', hi: 'पैसा' },
  'topic.purchases': { en: 'Purchases', hi: 'खरीद' },
  'topic.business': { en: 'Business', hi: 'व्यापार' },
  'records.products': { en: 'Products', hi: 'प्रोडक्ट' },
  'records.customers': { en: 'Customers', hi: 'ग्राहक' },
  'records.suppliers': { en: 'Suppliers', hi: 'सप्लायर' },
  'records.customer-bills': { en: "Customers' unpaid bills", hi: 'ग्राहकों के बाकी बिल' },
  'records.supplier-bills': { en: "Suppliers' unpaid bills", hi: 'सप्लायरों के बाकी बिल' },
  'records.part': { en: 'Part of everything', hi: 'सारे रिकॉर्ड का एक हिस्सा' },
  'records.everything': { en: 'Everything', hi: 'सब कुछ' },
  ...AUDIT_WORDS,
} satisfies Record<string, Wording>;
