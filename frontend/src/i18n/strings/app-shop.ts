// The words of the App Shop.
import type { Wording } from '@pedhi/core/rules/language';

export const appShop = {
  intro: { en: 'Ready at once, for the whole team', hi: 'पूरी टीम के लिए, तुरंत तैयार' },
  ownerOnly: { en: "The Owner chooses this business's apps", hi: 'इस व्यापार के ऐप मालिक चुनते हैं' },
  installed: { en: 'Installed', hi: 'इंस्टॉल है' },
  notInstalled: { en: 'Available', hi: 'उपलब्ध' },
  install: { en: 'Install', hi: 'इंस्टॉल करें' },
  installApp: { en: 'Install {{app}}', hi: '{{app}} इंस्टॉल करें' },
  uninstall: { en: 'Uninstall', hi: 'अनइंस्टॉल करें' },
  uninstallApp: { en: 'Uninstall {{app}}', hi: '{{app}} अनइंस्टॉल करें' },
  uninstallTitle: { en: 'Uninstall {{app}}?', hi: '{{app}} अनइंस्टॉल करें?' },
  uninstallMessage: {
    en: 'It is hidden from the whole team. Its data is kept, and comes back when you install it again.',
    hi: 'यह पूरी टीम से छिप जाएगा। इसका डेटा बना रहेगा और दोबारा इंस्टॉल करने पर लौट आएगा।',
  },
  uninstallStoreMessage: {
    en: 'Your online store closes to shoppers. Its data is kept, and comes back when you install it again.',
    hi: 'आपका ऑनलाइन स्टोर ग्राहकों के लिए बंद हो जाएगा। इसका डेटा बना रहेगा और दोबारा इंस्टॉल करने पर लौट आएगा।',
  },
  continue: { en: 'Continue setting up', hi: 'आगे बढ़ें' },
  'distribution.for': {
    en: 'For distributors of consumer goods, gas and milk',
    hi: 'किराना माल, गैस और दूध के वितरकों के लिए',
  },
  'distribution.1': {
    en: 'Routes, field orders and salesperson tracking',
    hi: 'रूट, फ़ील्ड ऑर्डर और सेल्सपर्सन की ट्रैकिंग',
  },
  'distribution.2': {
    en: 'Deliveries and collections, even with no signal',
    hi: 'डिलीवरी और वसूली, बिना सिग्नल के भी',
  },
  'distribution.3': { en: 'Stock, invoices, dues and GST reports', hi: 'स्टॉक, इनवॉइस, बकाया और GST रिपोर्ट' },
  'ecommerce.for': { en: 'For selling from your own online store', hi: 'अपने ऑनलाइन स्टोर से बेचने के लिए' },
  'ecommerce.1': { en: 'A storefront with your name, logo and colour', hi: 'आपके नाम, लोगो और रंग वाला स्टोर' },
  'ecommerce.2': { en: 'Orders, shipping, returns and exchanges', hi: 'ऑर्डर, शिपिंग, वापसी और अदला-बदली' },
  'ecommerce.3': {
    en: 'Cash on delivery, UPI and cards, with GST bills',
    hi: 'कैश ऑन डिलीवरी, UPI और कार्ड, GST बिल के साथ',
  },
  'gst_invoicing.for': { en: 'Billing and returns for any business', hi: 'हर व्यापार के लिए बिलिंग और रिटर्न' },
  'gst_invoicing.1': {
    en: 'Invoices and credit notes, shared as PDF',
    hi: 'इनवॉइस और क्रेडिट नोट, PDF में शेयर करें',
  },
  'gst_invoicing.2': { en: 'Payments, advances and who owes what', hi: 'भुगतान, एडवांस और किस पर कितना बकाया' },
  'gst_invoicing.3': {
    en: "Each month's CGST, SGST and IGST, ready to export",
    hi: 'हर महीने का CGST, SGST और IGST, एक्सपोर्ट के लिए तैयार',
  },
} satisfies Record<string, Wording>;
