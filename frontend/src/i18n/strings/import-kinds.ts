// The words of importing suppliers and unpaid bills, which join those of `imports.ts`.
import type { Wording } from '@pedhi/core/rules/language';

const BILLS_NEED = {
  en: 'Name, Bill date and Unpaid amount. Bills Receivable and Bills Payable from Tally work as they are.',
  hi: 'Name, Bill date और Unpaid amount। Tally की Bills Receivable और Bills Payable रिपोर्ट जैसी हैं, वैसी ही चलेंगी।',
};
const BILLS_WELCOME = {
  en: 'Bill number and Due date. Write money paid on account with a minus sign.',
  hi: 'Bill number और Due date। खाते में जमा रकम को माइनस के साथ लिखें।',
};
const BILLS_AGAIN = {
  en: 'Bills give dates to opening dues that are already in, and are not added on top. A bill with the same number is updated.',
  hi: 'पुराना बकाया पहले से दर्ज हो, तो बिल उसे तारीखें देते हैं, ऊपर से नहीं जुड़ते। उसी नंबर वाला बिल अपडेट होता है।',
};
const BILLS_DONE = { en: 'Bills imported', hi: 'बिल इंपोर्ट हो गए' };

export const importKinds = {
  bringBills: { en: 'Then your unpaid bills', hi: 'फिर अपने बाकी बिल' },
  'import.suppliers': { en: 'Import suppliers', hi: 'सप्लायर इंपोर्ट करें' },
  'import.customer-bills': { en: 'Import bills to collect', hi: 'वसूली के बिल इंपोर्ट करें' },
  'import.supplier-bills': { en: 'Import bills to pay', hi: 'देनदारी के बिल इंपोर्ट करें' },
  'importHint.suppliers': { en: 'With GSTIN and what you owe', hi: 'GSTIN और आपकी देनदारी के साथ' },
  'importHint.customer-bills': {
    en: "Customers' old bills, with dates",
    hi: 'ग्राहकों के पुराने बिल, तारीख के साथ',
  },
  'importHint.supplier-bills': {
    en: "Suppliers' old bills, with dates",
    hi: 'सप्लायरों के पुराने बिल, तारीख के साथ',
  },
  'needed.suppliers': {
    en: 'Name. Usual headings such as Party Name and Vendor work too.',
    hi: 'Name। Party Name और Vendor जैसे आम शीर्षक भी चलते हैं।',
  },
  'needed.customer-bills': BILLS_NEED,
  'needed.supplier-bills': BILLS_NEED,
  'welcome.suppliers': {
    en: 'Phone, GSTIN, State, Address, Credit days and Opening dues. Write an advance that you paid with a minus sign or Dr.',
    hi: 'Phone, GSTIN, State, Address, Credit days और Opening dues। अपना दिया एडवांस माइनस या Dr के साथ लिखें।',
  },
  'welcome.customer-bills': BILLS_WELCOME,
  'welcome.supplier-bills': BILLS_WELCOME,
  'again.suppliers': {
    en: 'A supplier with the same name and GSTIN is updated, and their dues are not added twice.',
    hi: 'उसी नाम और GSTIN वाला सप्लायर अपडेट होता है, और बकाया दो बार नहीं जुड़ता।',
  },
  'again.customer-bills': BILLS_AGAIN,
  'again.supplier-bills': BILLS_AGAIN,
  'done.suppliers': { en: 'Suppliers imported', hi: 'सप्लायर इंपोर्ट हो गए' },
  'done.customer-bills': BILLS_DONE,
  'done.supplier-bills': BILLS_DONE,
  'see.suppliers': { en: 'See suppliers', hi: 'सप्लायर देखें' },
  'see.customer-bills': { en: 'See what is owed to you', hi: 'अपनी वसूली देखें' },
  'see.supplier-bills': { en: 'See what you owe', hi: 'अपनी देनदारी देखें' },
  'export.suppliers': { en: 'Export suppliers', hi: 'सप्लायर एक्सपोर्ट करें' },
} satisfies Record<string, Wording>;
