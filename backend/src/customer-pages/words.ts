// The words of a customer's own pages.
import { LEDGER_KIND_NAMES } from '@pedhi/core/api/billing/ledger';
import type { Wording } from '@pedhi/core/rules/language';

export const WORDS = {
  ...LEDGER_KIND_NAMES,
  otherLanguage: { en: 'हिन्दी', hi: 'English' },
  account: { en: 'Your account', hi: 'आपका खाता' },
  due: { en: 'You owe', hi: 'आपका बकाया' },
  advance: { en: 'You have paid in advance', hi: 'आपका एडवांस जमा है' },
  settled: { en: 'Nothing is due', hi: 'कुछ बकाया नहीं' },
  unbilled: { en: 'Delivered, not yet billed', hi: 'माल मिला, बिल बाकी' },
  chequesPending: { en: 'Cheques not yet cleared', hi: 'चेक जो अभी पास नहीं हुए' },
  pay: { en: 'Pay by UPI', hi: 'UPI से भुगतान करें' },
  upiQr: { en: 'UPI QR code', hi: 'UPI QR कोड' },
  upiWait: {
    en: 'Your payment shows here once the seller has recorded it.',
    hi: 'विक्रेता के दर्ज करने पर आपका भुगतान यहाँ दिखेगा।',
  },
  bills: { en: 'Unpaid bills', hi: 'बाकी बिल' },
  overdue: { en: 'Overdue since', hi: 'तारीख निकली:' },
  dueOn: { en: 'Due on', hi: 'देने की तारीख' },
  statement: { en: 'Statement', hi: 'स्टेटमेंट' },
  noEntries: { en: 'No entries in this period.', hi: 'इस अवधि में कोई एंट्री नहीं।' },
  openingBalance: { en: 'Balance before these', hi: 'इनसे पहले का बैलेंस' },
  balance: { en: 'Balance', hi: 'बैलेंस' },
  earlier: { en: 'Earlier', hi: 'इससे पहले' },
  latest: { en: 'Latest', hi: 'सबसे नया' },
  private: {
    en: 'Anyone with this link can see this account. To stop it, tell the seller.',
    hi: 'जिसके पास यह लिंक है वह यह खाता देख सकता है। इसे बंद कराने के लिए विक्रेता से कहें।',
  },
  gone: { en: 'This link does not work', hi: 'यह लिंक काम नहीं करता' },
  goneHint: { en: 'Ask the seller for a new one.', hi: 'विक्रेता से नया लिंक माँगें।' },
  failed: { en: 'The page could not be shown', hi: 'पेज नहीं खुल सका' },
} satisfies Record<string, Wording>;
