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
  fssai: { en: 'FSSAI number', hi: 'FSSAI नंबर' },
  fssaiHint: {
    en: 'If you sell food. It is printed on your bills.',
    hi: 'खाने का सामान बेचते हों तो। यह आपके बिलों पर छपेगा।',
  },
  fyStartMonth: { en: 'Financial year starts in', hi: 'वित्त वर्ष शुरू होने का महीना' },
  identity: { en: 'Printed on your invoices', hi: 'आपके इनवॉइस पर छपेगा' },
  tax: { en: 'GST', hi: 'GST' },
  equalHalves: { en: 'Equal CGST and SGST', hi: 'CGST और SGST बराबर' },
  equalHalvesHint: {
    en: 'Rounds each half by itself, as Tally and the e-invoice portal do. Issued invoices do not change.',
    hi: 'Tally और ई-इनवॉइस पोर्टल की तरह दोनों हिस्से अलग-अलग राउंड होते हैं। जारी हो चुके इनवॉइस नहीं बदलते।',
  },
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
  cardSettings: { en: 'Card payments', hi: 'कार्ड से भुगतान' },
  cardSettingsHint: { en: 'Connect a gateway to send card links', hi: 'कार्ड लिंक भेजने के लिए गेटवे जोड़ें' },
  tradeFeatures: { en: 'For your trade', hi: 'आपके धंधे के लिए' },
  'feature.packs': { en: 'Cases and pieces', hi: 'पेटी और नग' },
  'feature.packs.hint': {
    en: 'Give products a pack size, and order by the case.',
    hi: 'प्रोडक्ट की पेटी का साइज़ रखें और पेटी से ऑर्डर लें।',
  },
  'feature.customer_prices': { en: 'Customer prices', hi: 'ग्राहक के खास दाम' },
  'feature.customer_prices.hint': {
    en: 'An agreed price for a customer fills in by itself.',
    hi: 'ग्राहक से तय दाम अपने आप लग जाता है।',
  },
  'feature.credit_limits': { en: 'Credit limits', hi: 'उधार की सीमा' },
  'feature.credit_limits.hint': {
    en: 'Set the most that each customer may owe.',
    hi: 'तय करें कि किस ग्राहक पर कितना उधार रह सकता है।',
  },
  'feature.containers': { en: 'Empties', hi: 'खाली सिलेंडर-क्रेट' },
  'feature.containers.hint': {
    en: 'Count the cylinders and crates that customers hold, and their deposits.',
    hi: 'ग्राहकों के पास पड़े सिलेंडर, क्रेट और उनकी जमानत का हिसाब रखें।',
  },
  'feature.schemes': { en: 'Schemes and price lists', hi: 'स्कीम और रेट लिस्ट' },
  'feature.schemes.hint': {
    en: '10 + 1, slabs and wholesale prices. None applies while this is off.',
    hi: '10 + 1, स्लैब और थोक के दाम। यह बंद हो तो कोई लागू नहीं होता।',
  },
  'feature.buying': { en: 'Purchases and expenses', hi: 'खरीद और खर्च' },
  'feature.buying.hint': {
    en: 'Suppliers, their bills and what you spend, for profit and input credit.',
    hi: 'सप्लायर, उनके बिल और आपके खर्च, ताकि मुनाफ़ा और इनपुट क्रेडिट पता चले।',
  },
  'feature.godowns': { en: 'Godowns and vans', hi: 'गोदाम और गाड़ियाँ' },
  'feature.godowns.hint': {
    en: 'Keep stock in more than one place, and transfer it between them.',
    hi: 'स्टॉक एक से ज़्यादा जगह रखें और एक से दूसरी जगह भेजें।',
  },
  'feature.batches': { en: 'Batches and expiry', hi: 'बैच और एक्सपायरी' },
  'feature.batches.hint': {
    en: 'Each batch has its own MRP and expiry. The earliest expiry is sold first.',
    hi: 'हर बैच की अपनी MRP और एक्सपायरी। जो पहले एक्सपायर होगा, वह पहले बिकेगा।',
  },
  'feature.link_orders': { en: 'Customers order by their link', hi: 'ग्राहक अपने लिंक से ऑर्डर करें' },
  'feature.link_orders.hint': {
    en: 'Every link, those already sent too, then takes orders and shows your products at that customer’s prices.',
    hi: 'फिर हर लिंक, पहले भेजे हुए भी, ऑर्डर लेता है और आपके प्रोडक्ट उसी ग्राहक के दाम पर दिखाता है।',
  },
  'feature.standing_orders': { en: 'Standing orders', hi: 'रोज़ के ऑर्डर' },
  'feature.standing_orders.hint': {
    en: 'Orders that repeat on set days, such as daily milk.',
    hi: 'तय दिनों पर दोहराए जाने वाले ऑर्डर, जैसे रोज़ का दूध।',
  },
  removedFrom: {
    en: 'You no longer have access to {{name}}. Its records have been cleared from this phone.',
    hi: 'अब आप {{name}} नहीं खोल सकते। उसके रिकॉर्ड इस फ़ोन से हटा दिए गए हैं।',
  },
  close: { en: 'Close business', hi: 'व्यापार बंद करें' },
  'close.title': { en: 'Close {{name}}?', hi: '{{name}} बंद करें?' },
  'close.final': { en: 'This cannot be undone.', hi: 'इसे वापस नहीं किया जा सकता।' },
  'close.effects': {
    en: 'Everyone on the team loses access at once, the online store shuts and card links are cancelled. All records are erased after {{days}} days. Let field phones sync first.',
    hi: 'टीम का कोई भी इसे नहीं खोल पाएगा, ऑनलाइन स्टोर बंद होगा और कार्ड लिंक रद्द होंगे। {{days}} दिन बाद सारे रिकॉर्ड मिट जाएँगे। पहले फ़ील्ड के फ़ोन सिंक होने दें।',
  },
  'close.exportFirst': { en: 'First export your records', hi: 'पहले अपने रिकॉर्ड एक्सपोर्ट करें' },
  'close.keepRecords': {
    en: 'Tax law asks you to keep your books for years after closing. Save the export somewhere safe.',
    hi: 'टैक्स कानून के तहत बंद होने के बाद भी बही-खाते सालों तक रखने होते हैं। एक्सपोर्ट को सुरक्षित जगह रखें।',
  },
  'close.name': { en: 'Name of the business', hi: 'व्यापार का नाम' },
  'close.type': { en: 'Type {{name}} to confirm.', hi: 'पक्का करने के लिए {{name}} लिखें।' },
  'close.confirm': { en: 'Close for good', hi: 'हमेशा के लिए बंद करें' },
} satisfies Record<string, Wording>;
