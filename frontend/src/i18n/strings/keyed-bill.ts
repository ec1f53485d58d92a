// The words of bills that are typed at a computer.
import type { Wording } from '@pedhi/core/rules/language';

export const keyedBill = {
  product: { en: 'Product', hi: 'प्रोडक्ट' },
  productFor: { en: 'Product for “{{typed}}”', hi: '“{{typed}}” का प्रोडक्ट' },
  productHint: { en: 'Scan, or type a code or a name', hi: 'स्कैन करें, या कोड या नाम लिखें' },
  partyHint: { en: 'Type a name or a phone number', hi: 'नाम या फ़ोन नंबर लिखें' },
  dateHint: { en: 'Such as 5, 5/1 or 5/1/27', hi: 'जैसे 5, 5/1 या 5/1/27' },
  casesHint: { en: 'type 2c for two cases of {{size}}', hi: '{{size}} की दो पेटी के लिए 2c लिखें' },
  unchosenHint: {
    en: 'Its product is not chosen yet. Go on, or press Esc to take it back',
    hi: 'इसका प्रोडक्ट अभी चुना नहीं गया। आगे लिखें, या हटाने के लिए Esc दबाएँ',
  },
  inStock: { en: '{{qty}} in stock', hi: 'स्टॉक में {{qty}}' },
  rate: { en: 'Rate', hi: 'रेट' },
  discount: { en: 'Discount %', hi: 'छूट %' },
  empty: {
    en: 'Type a code or a name, Enter, the quantity, Enter. A barcode reader works at any step.',
    hi: 'कोड या नाम लिखें, Enter दबाएँ, मात्रा लिखें, Enter दबाएँ। बारकोड रीडर कभी भी चला सकते हैं।',
  },
  'trouble.none': { en: 'Nothing matches this', hi: 'इससे कुछ नहीं मिला' },
  'trouble.unsure': { en: 'Choose which one is meant', hi: 'चुनें कि कौन-सा चाहिए' },
  'trouble.unreached': {
    en: 'Not looked up: the server did not answer',
    hi: 'खोजा नहीं जा सका: सर्वर से जवाब नहीं आया',
  },
  unreadCell: { en: '{{label}} cannot be “{{typed}}”', hi: '{{label}} में “{{typed}}” नहीं चलेगा' },
  missingCell: { en: '{{label}} is needed', hi: '{{label}} लिखना बाकी है' },
  gap: {
    en: 'Not saved yet. The box above asks for what is missing.',
    hi: 'अभी सेव नहीं हुआ। जो बाकी है, वह ऊपर के खाने में लिखें।',
  },
  mistake: {
    en: 'The full form cannot take what is in red. Put it right or remove it first.',
    hi: 'जो लाल है, वह पूरे फ़ॉर्म में नहीं जा सकता। पहले उसे ठीक करें या हटाएँ।',
  },
  dropped: {
    en: 'Type these again once this bill is saved: {{typed}}',
    hi: 'यह बिल सेव होने के बाद इन्हें फिर लिखें: {{typed}}',
  },
  withTax: { en: 'with {{amount}} GST', hi: '{{amount}} GST सहित' },
  withGst: { en: 'with GST', hi: 'GST सहित' },
  free: { en: '{{qty}} free', hi: '{{qty}} मुफ़्त' },
  placeHint: {
    en: "The customer's state, unless you choose another.",
    hi: 'ग्राहक का राज्य, जब तक आप दूसरा न चुनें।',
  },
  details: { en: 'More details', hi: 'और जानकारी' },
  fullForm: { en: 'Full form', hi: 'पूरा फ़ॉर्म' },
  saveBill: { en: 'Save bill', hi: 'बिल सेव करें' },
  confirmOrder: { en: 'Confirm order', hi: 'ऑर्डर पक्का करें' },
  confirmedFor: { en: '{{number}} confirmed for {{name}}', hi: '{{name}} का {{number}} पक्का हुआ' },
  leftDraft: {
    en: '{{number}} for {{name}} is a draft, because goods are short',
    hi: 'माल कम है, इसलिए {{name}} का {{number}} ड्राफ़्ट है',
  },
  open: { en: 'Open', hi: 'खोलें' },
  issuedTo: { en: '{{number}} issued to {{name}}', hi: '{{name}} को {{number}} जारी हुआ' },
  savedFor: { en: '{{number}} saved for {{name}}', hi: '{{name}} का {{number}} सेव हुआ' },
  'key.next': { en: 'Next', hi: 'आगे' },
  'key.cells': { en: 'Rate, discount', hi: 'रेट, छूट' },
  'key.line': { en: 'Choose a line', hi: 'पंक्ति चुनें' },
  'key.remove': { en: 'Remove it', hi: 'उसे हटाएँ' },
  'key.back': { en: 'Take back', hi: 'वापस लें' },
} satisfies Record<string, Wording>;
