// The words of cash in hand and its hand-over.
import type { Wording } from '@pedhi/core/rules/language';

export const cash = {
  title: { en: 'Cash in hand', hi: 'हाथ में नकद' },
  search: { en: 'Search by name', hi: 'नाम से खोजें' },
  withTeam: { en: 'With the team', hi: 'टीम के पास' },
  noStaff: { en: 'No field staff yet', hi: 'अभी कोई फ़ील्ड स्टाफ़ नहीं है' },
  noStaffHint: {
    en: 'Cash that salespeople and delivery staff collect shows here until they hand it over.',
    hi: 'सेल्सपर्सन और डिलीवरी स्टाफ़ का वसूला नकद, जमा होने तक यहाँ दिखता है।',
  },
  toHandOver: { en: 'To hand over', hi: 'जमा करना है' },
  handedExtra: { en: 'Handed over extra', hi: 'ज़्यादा जमा किया' },
  lastHandover: { en: 'Last handed over {{time}}', hi: 'पिछली बार {{time}} को जमा किया' },
  includesShort: {
    en: 'Includes {{amount}} short from the last hand-over.',
    hi: 'इसमें पिछली बार कम पड़े {{amount}} शामिल हैं।',
  },
  lessExtra: {
    en: 'Allows for {{amount}} extra at the last hand-over.',
    hi: 'पिछली बार ज़्यादा जमा हुए {{amount}} घटाकर।',
  },
  unsent: { en: 'Pending sync', hi: 'सिंक बाकी' },
  unsentHint: { en: 'Also with you, but not sent yet', hi: 'यह भी आपके पास है, पर अभी भेजा नहीं गया' },
  collections: { en: 'Collections', hi: 'वसूली' },
  handovers: { en: 'Hand-overs', hi: 'जमा का रिकॉर्ड' },
  unknownCustomer: { en: 'Customer not named yet', hi: 'ग्राहक अभी तय नहीं' },
  noCollections: { en: 'No cash to hand over', hi: 'जमा करने को कोई नकद नहीं है' },
  noneSince: { en: 'Nothing collected since the last hand-over', hi: 'पिछली बार जमा करने के बाद कोई वसूली नहीं' },
  noCollectionsHint: {
    en: 'Cash taken from customers shows here until it is handed over.',
    hi: 'ग्राहकों से लिया नकद, जमा होने तक यहाँ दिखता है।',
  },
  noHandovers: { en: 'No hand-overs yet', hi: 'अभी तक कुछ जमा नहीं हुआ' },
  noHandoversHint: {
    en: 'A manager or the accountant counts the cash and records it.',
    hi: 'मैनेजर या अकाउंटेंट नकद गिनकर दर्ज करते हैं।',
  },
  receivedBy: { en: 'Counted by {{name}}', hi: '{{name}} ने गिना' },
  ofExpected: { en: 'of {{amount}}', hi: '{{amount}} में से' },
  exact: { en: 'Matched', hi: 'पूरा' },
  short: { en: '{{amount}} short', hi: '{{amount}} कम' },
  extra: { en: '{{amount}} extra', hi: '{{amount}} ज़्यादा' },
  carried: { en: 'Carried forward', hi: 'आगे जोड़ा' },
  settled: { en: 'Settled', hi: 'निपटा दिया' },
  receive: { en: 'Receive cash', hi: 'नकद जमा करें' },
  receiveFrom: { en: 'Cash from {{name}}', hi: '{{name}} से नकद' },
  expected: { en: 'Expected', hi: 'हिसाब से' },
  counted: { en: 'Counted', hi: 'गिना गया' },
  carry: { en: 'Carry the difference forward', hi: 'अंतर आगे जोड़ें' },
  carryHint: { en: 'Turn this off to settle it now.', hi: 'अभी निपटाना हो तो इसे बंद करें।' },
  received: { en: '{{amount}} received', hi: '{{amount}} जमा हुए' },
} satisfies Record<string, Wording>;
