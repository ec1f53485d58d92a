// The words of the Tally export.
import type { Wording } from '@pedhi/core/rules/language';

export const tally = {
  steps: {
    en: 'In Tally, import the masters first and then the vouchers. Try a copy of the company first: these files have not been tested in Tally.',
    hi: 'Tally में पहले मास्टर, फिर वाउचर इम्पोर्ट करें। पहले कंपनी की कॉपी में आज़माएँ: ये फ़ाइलें Tally में परखी नहीं गई हैं।',
  },
  masters: { en: '1. Masters', hi: '1. मास्टर' },
  vouchers: { en: '2. Vouchers', hi: '2. वाउचर' },
  withOpening: { en: "Include parties' opening balances", hi: 'पार्टियों का शुरुआती बैलेंस भी भेजें' },
  withOpeningHint: {
    en: 'Only when the company in Tally starts with these days. They replace the opening balances there.',
    hi: 'सिर्फ़ तब, जब Tally में कंपनी इन्हीं दिनों से शुरू हो। ये वहाँ के शुरुआती बैलेंस की जगह ले लेंगे।',
  },
  names: { en: 'Ledger names', hi: 'लेजर के नाम' },
  namesHint: { en: 'Match the names that Tally already has', hi: 'Tally में पहले से बने नामों से मिलाएँ' },
  search: { en: 'Customer, supplier or ledger', hi: 'ग्राहक, सप्लायर या लेजर' },
  noLedger: { en: 'No ledger has that name', hi: 'इस नाम का कोई लेजर नहीं' },
  nameInTally: { en: 'Name in Tally', hi: 'Tally में नाम' },
  renameHint: {
    en: 'If it has already gone to Tally, rename it there too.',
    hi: 'अगर यह Tally में जा चुका है, तो वहाँ भी नाम बदलें।',
  },
} satisfies Record<string, Wording>;
