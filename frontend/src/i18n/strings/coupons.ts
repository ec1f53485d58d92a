// The words of the Coupons screens.
import type { Wording } from '@pedhi/core/rules/language';

export const coupons = {
  title: { en: 'Coupons', hi: 'कूपन' },
  hint: { en: 'Codes that shoppers type for a discount', hi: 'छूट के लिए ग्राहक जो कोड लिखते हैं' },
  new: { en: 'New coupon', hi: 'नया कूपन' },
  edit: { en: 'Edit coupon', hi: 'कूपन बदलें' },
  none: { en: 'No coupons yet', hi: 'अभी कोई कूपन नहीं' },
  noneHint: {
    en: 'Make a code such as DIWALI10 and share it. Shoppers type it in their cart.',
    hi: 'DIWALI10 जैसा कोड बनाकर शेयर करें। ग्राहक इसे कार्ट में लिखेंगे।',
  },
  off: { en: '{{off}} off', hi: '{{off}} की छूट' },
  offFrom: { en: '{{off}} off from {{minimum}}', hi: '{{minimum}} से {{off}} की छूट' },
  used: { en: 'Used', hi: 'इस्तेमाल' },
  'state.live': { en: 'Running', hi: 'चालू' },
  'state.coming': { en: 'To come', hi: 'आने वाला' },
  'state.ended': { en: 'Ended', hi: 'खत्म' },
  'state.used_up': { en: 'Used up', hi: 'सीमा पूरी' },
  code: { en: 'Code', hi: 'कोड' },
  codeHint: {
    en: 'Capitals, spaces and dashes make no difference.',
    hi: 'छोटे-बड़े अक्षर, स्पेस और डैश से फ़र्क नहीं पड़ता।',
  },
  gives: { en: 'It takes off', hi: 'छूट किस रूप में' },
  'kind.percent': { en: 'A percentage', hi: 'प्रतिशत' },
  'kind.amount': { en: 'An amount', hi: 'रकम' },
  discount: { en: 'Discount', hi: 'छूट' },
  discountHint: {
    en: 'Off the goods with tax, after any scheme. Not off shipping.',
    hi: 'स्कीम के बाद, टैक्स सहित सामान पर। शिपिंग पर नहीं।',
  },
  minimum: { en: 'Smallest order', hi: 'कम से कम ऑर्डर' },
  minimumHint: { en: 'Goods with tax.', hi: 'टैक्स सहित सामान।' },
  from: { en: 'First day', hi: 'पहला दिन' },
  to: { en: 'Last day', hi: 'आख़िरी दिन' },
  maxUses: { en: 'Most orders', hi: 'अधिकतम ऑर्डर' },
  maxUsesHint: { en: 'A cancelled order gives its use back.', hi: 'रद्द हुआ ऑर्डर गिनती में नहीं आता।' },
  usedSoFar: { en: 'Used so far: {{used}}.', hi: 'अब तक इस्तेमाल: {{used}}।' },
  oncePerPhone: { en: 'Once for each mobile number', hi: 'एक मोबाइल नंबर पर एक ही बार' },
  saved: { en: 'Coupon saved', hi: 'कूपन सेव हो गया' },
  remove: { en: 'Remove coupon', hi: 'कूपन हटाएँ' },
  'remove.title': { en: 'Remove {{code}}?', hi: '{{code}} हटाएँ?' },
  'remove.message': {
    en: 'It stops working at once. Orders keep the discount that it gave.',
    hi: 'यह तुरंत बंद हो जाएगा। जिन ऑर्डर पर छूट मिली है वह बनी रहेगी।',
  },
} satisfies Record<string, Wording>;
