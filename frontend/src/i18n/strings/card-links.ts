// The words of card links.
import type { Wording } from '@pedhi/core/rules/language';

export const cardLinks = {
  new: { en: 'Send a card link', hi: 'कार्ड लिंक भेजें' },
  send: { en: 'Send card link', hi: 'कार्ड लिंक भेजें' },
  sendAnother: { en: 'Send a new link', hi: 'नया लिंक भेजें' },
  goesTo: {
    en: 'The link goes by text message to {{phone}}, and can be paid for 7 days.',
    hi: 'लिंक {{phone}} पर SMS से जाएगा और 7 दिन तक उससे भुगतान हो सकेगा।',
  },
  noPhone: {
    en: 'This customer has no phone number, so share the link yourself once it is made.',
    hi: 'इस ग्राहक का फ़ोन नंबर नहीं है, इसलिए लिंक बनने पर उसे खुद शेयर करें।',
  },
  offline: {
    en: 'A card link needs a connection. Take cash or UPI, or try again when you have signal.',
    hi: 'कार्ड लिंक के लिए इंटरनेट चाहिए। नकद या UPI लें, या सिग्नल आने पर फिर कोशिश करें।',
  },
  notSetUp: { en: 'Card links are not set up', hi: 'कार्ड लिंक सेट नहीं हैं' },
  noServerGateway: {
    en: 'This server has no card gateway. Ask whoever runs it to add one.',
    hi: 'इस सर्वर पर कार्ड गेटवे नहीं है। सर्वर चलाने वाले से इसे जोड़ने को कहें।',
  },
  noKey: {
    en: 'The Owner needs to enter the merchant key from the card gateway.',
    hi: 'मालिक को कार्ड गेटवे से मिली मर्चेंट कुंजी डालनी होगी।',
  },
  setUp: { en: 'Set up card payments', hi: 'कार्ड से भुगतान सेट करें' },
  making: {
    en: 'The gateway has not answered yet. The link will be made and sent as soon as it does.',
    hi: 'गेटवे ने अभी जवाब नहीं दिया। जवाब आते ही लिंक बनाकर भेज दिया जाएगा।',
  },
  waiting: { en: 'Waiting for the customer to pay', hi: 'ग्राहक के भुगतान का इंतज़ार है' },
  sentTo: { en: 'Sent by text message to {{phone}}.', hi: '{{phone}} पर SMS से भेजा गया।' },
  notSent: { en: 'No text message was sent.', hi: 'कोई SMS नहीं भेजा गया।' },
  validUntil: { en: 'It can be paid until {{time}}.', hi: 'इससे {{time}} तक भुगतान हो सकता है।' },
  share: { en: 'Share link', hi: 'लिंक शेयर करें' },
  shareText: {
    en: '{{business}} requests {{amount}}. Pay by card: {{url}}',
    hi: '{{business}} को {{amount}} का भुगतान कार्ड से करें: {{url}}',
  },
  cancel: { en: 'Cancel link', hi: 'लिंक रद्द करें' },
  'cancel.title': { en: 'Cancel this link?', hi: 'यह लिंक रद्द करें?' },
  'cancel.message': {
    en: 'The customer will no longer be able to pay by it.',
    hi: 'ग्राहक इससे भुगतान नहीं कर पाएगा।',
  },
  settings: { en: 'Card payments', hi: 'कार्ड से भुगतान' },
  ready: { en: 'Card links are on', hi: 'कार्ड लिंक चालू हैं' },
  'ready.ownKey': {
    en: 'Your merchant key was saved on {{time}}.',
    hi: 'आपकी मर्चेंट कुंजी {{time}} को सेव हुई थी।',
  },
  'ready.serverKey': {
    en: "They use this server's gateway account. Enter a key to use your own instead.",
    hi: 'ये इस सर्वर के गेटवे खाते से चलते हैं। अपना खाता इस्तेमाल करने के लिए कुंजी डालें।',
  },
  enterKey: {
    en: 'Enter the merchant key from your card gateway. Customers can then pay by a link sent to their phone.',
    hi: 'अपने कार्ड गेटवे से मिली मर्चेंट कुंजी डालें। फिर ग्राहक फ़ोन पर आए लिंक से भुगतान कर सकेंगे।',
  },
  keyUnreadable: {
    en: 'The saved key can no longer be read. Enter it again.',
    hi: 'सेव की हुई कुंजी अब पढ़ी नहीं जा सकती। इसे फिर डालें।',
  },
  key: { en: 'Merchant key', hi: 'मर्चेंट कुंजी' },
  keyHint: {
    en: 'It is stored encrypted and is never shown again.',
    hi: 'यह एन्क्रिप्ट करके रखी जाती है और दोबारा कभी नहीं दिखती।',
  },
  saveKey: { en: 'Save key', hi: 'कुंजी सेव करें' },
  keySaved: { en: 'Merchant key saved', hi: 'मर्चेंट कुंजी सेव हो गई' },
  removeKey: { en: 'Remove key', hi: 'कुंजी हटाएँ' },
  'removeKey.title': { en: 'Remove the merchant key?', hi: 'मर्चेंट कुंजी हटाएँ?' },
  'removeKey.message': {
    en: 'No new link will use your gateway account. Links already sent can still be paid.',
    hi: 'नए लिंक आपके गेटवे खाते से नहीं बनेंगे। भेजे जा चुके लिंक से भुगतान होता रहेगा।',
  },
} satisfies Record<string, Wording>;
