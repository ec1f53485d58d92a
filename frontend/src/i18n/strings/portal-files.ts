// The words of e-invoices and e-way bills.
import type { Wording } from '@pedhi/core/rules/language';

export const portalFiles = {
  eInvoicing: { en: 'E-invoicing', hi: 'ई-इनवॉइस' },
  eInvoicingHint: {
    en: 'For turnover above ₹5 crore. Bills to buyers with a GSTIN wait for an IRN, and CGST and SGST are made equal.',
    hi: '₹5 करोड़ से ऊपर के टर्नओवर के लिए। GSTIN वाले खरीदारों के बिल IRN का इंतज़ार करेंगे, और CGST और SGST बराबर होंगे।',
  },
  needsIrn: { en: 'Needs IRN', hi: 'IRN बाकी' },
  needsIrnHint: {
    en: 'It is not valid until the e-invoice portal has given its IRN.',
    hi: 'ई-इनवॉइस पोर्टल से IRN मिलने तक यह मान्य नहीं है।',
  },
  getIrn: { en: 'Get the IRN', hi: 'IRN लें' },
  irnSteps: {
    en: "Download the file, upload it on the e-invoice portal, then bring the portal's result back here. A file holds 1 MB of bills, oldest first, and none that is held back.",
    hi: 'फ़ाइल डाउनलोड करें, उसे ई-इनवॉइस पोर्टल पर अपलोड करें, फिर पोर्टल का नतीजा यहाँ लाएँ। एक फ़ाइल में 1 MB तक के बिल आते हैं, पुराने पहले। रुके हुए बिल उसमें नहीं जाते।',
  },
  noneNeedIrn: { en: 'Nothing in these days needs an IRN', hi: 'इन दिनों का कोई IRN बाकी नहीं' },
  download: { en: 'Download file', hi: 'फ़ाइल डाउनलोड करें' },
  uploadResult: { en: 'Upload result', hi: 'नतीजा अपलोड करें' },
  recorded: { en: 'IRNs recorded: {{number}}', hi: 'दर्ज हुए IRN: {{number}}' },
  alreadyRecorded: { en: 'Recorded before: {{number}}', hi: 'पहले से दर्ज: {{number}}' },
  'result.unknown': { en: 'Not from this business: {{numbers}}', hi: 'इस व्यापार के नहीं: {{numbers}}' },
  'result.differs': {
    en: 'Not recorded, since the buyer or total differs from the bill: {{numbers}}',
    hi: 'दर्ज नहीं हुए, क्योंकि खरीदार या कुल रकम बिल से अलग है: {{numbers}}',
  },
  'result.cancelled': {
    en: 'Cancelled here, so cancel on the portal too: {{numbers}}',
    hi: 'यहाँ रद्द हैं, इसलिए पोर्टल पर भी रद्द करें: {{numbers}}',
  },
  heldBack: { en: 'Held back', hi: 'रुका हुआ' },
  'kind.credit_note': { en: 'Credit note', hi: 'क्रेडिट नोट' },
  'kind.debit_note': { en: 'Debit note', hi: 'डेबिट नोट' },
  'mend.business': { en: 'Open Business settings', hi: 'व्यापार की सेटिंग खोलें' },
  'mend.customer': { en: 'Edit the customer', hi: 'ग्राहक की जानकारी बदलें' },
  eInvoice: { en: 'E-invoice', hi: 'ई-इनवॉइस' },
  ackNumber: { en: 'Ack no.', hi: 'Ack नंबर' },
  ackAt: { en: 'Given on', hi: 'कब मिला' },
  cancelOnPortal: {
    en: 'Cancel its IRN on the portal too. The portal allows that until {{until}}.',
    hi: 'इसका IRN पोर्टल पर भी रद्द करें। पोर्टल पर यह {{until}} तक हो सकता है।',
  },
  eWayBills: { en: 'E-way bills', hi: 'ई-वे बिल' },
  eWayBill: { en: 'E-way bill', hi: 'ई-वे बिल' },
  needsEWayBill: { en: 'Needs an e-way bill', hi: 'ई-वे बिल चाहिए' },
  needsEWayBillHint: {
    en: 'Taxed goods above ₹50,000 need one before they leave, unless your state sets a higher limit.',
    hi: '₹50,000 से ऊपर का टैक्स वाला माल निकलने से पहले यह चाहिए, जब तक आपके राज्य की सीमा इससे ऊँची न हो।',
  },
  vanNeedsEWayBill: {
    en: '{{numbers}} has taxed goods above ₹50,000. Before the van leaves, make one for Line Sales on the portal and write its number on the challan, unless your state sets a higher limit.',
    hi: '{{numbers}} में ₹50,000 से ऊपर का टैक्स वाला माल है। गाड़ी निकलने से पहले पोर्टल पर Line Sales का ई-वे बिल बनाएँ और उसका नंबर चालान पर लिखें, जब तक आपके राज्य की सीमा इससे ऊँची न हो।',
  },
  eWaySteps: {
    en: "Tick one vehicle's bills and upload their file on the e-way bill portal. Then enter each number here.",
    hi: 'एक गाड़ी के बिल चुनें और उनकी फ़ाइल ई-वे बिल पोर्टल पर अपलोड करें। फिर हर नंबर यहाँ लिखें।',
  },
  noneNeedEWayBill: {
    en: 'Nothing in these days needs an e-way bill',
    hi: 'इन दिनों का कोई ई-वे बिल बाकी नहीं',
  },
  makeFile: { en: 'Make the file', hi: 'फ़ाइल बनाएँ' },
  vehicle: { en: 'Vehicle number', hi: 'गाड़ी का नंबर' },
  number: { en: 'E-way bill number', hi: 'ई-वे बिल नंबर' },
  enterNumber: { en: 'Enter number', hi: 'नंबर लिखें' },
  enterNumberOf: { en: 'Enter number for {{number}}', hi: '{{number}} का नंबर लिखें' },
  cancelEWayBill: { en: 'Cancel it on the portal too.', hi: 'इसे पोर्टल पर भी रद्द करें।' },
} satisfies Record<string, Wording>;
