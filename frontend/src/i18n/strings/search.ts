// The words of the search box.
import type { Wording } from '@pedhi/core/rules/language';

export const search = {
  title: { en: 'Search everything', hi: 'सब में खोजें' },
  placeholder: { en: 'Name or number', hi: 'नाम या नंबर' },
  hint: {
    en: 'Find a customer, supplier or product by name, phone or code, and a document by its number, such as 42 or inv 42.',
    hi: 'ग्राहक, सप्लायर या प्रोडक्ट को नाम, फ़ोन या कोड से खोजें, और दस्तावेज़ को उसके नंबर से, जैसे 42 या inv 42।',
  },
  choose: { en: 'Choose', hi: 'चुनें' },
  open: { en: 'Open', hi: 'खोलें' },
  cancelled: { en: 'Cancelled', hi: 'रद्द' },
  archived: { en: 'Archived', hi: 'आर्काइव में' },
  'kind.customer': { en: 'Customer', hi: 'ग्राहक' },
  'kind.supplier': { en: 'Supplier', hi: 'सप्लायर' },
  'kind.product': { en: 'Product', hi: 'प्रोडक्ट' },
  'kind.invoice': { en: 'Invoice', hi: 'इनवॉइस' },
  'kind.debit_note': { en: 'Debit note', hi: 'डेबिट नोट' },
  'kind.order': { en: 'Order', hi: 'ऑर्डर' },
  'kind.credit_note': { en: 'Credit note', hi: 'क्रेडिट नोट' },
  'kind.payment': { en: 'Receipt', hi: 'रसीद' },
  'kind.purchase_bill': { en: 'Purchase bill', hi: 'खरीद का बिल' },
  'kind.purchase_order': { en: 'Purchase order', hi: 'खरीद का ऑर्डर' },
  'kind.goods_receipt': { en: 'Goods receipt', hi: 'माल की रसीद' },
  'kind.supplier_note': { en: "Supplier's note", hi: 'सप्लायर का नोट' },
  'kind.claim': { en: 'Claim', hi: 'क्लेम' },
  'kind.expense': { en: 'Expense', hi: 'खर्च' },
  'kind.outlet_return': { en: 'Return from an outlet', hi: 'दुकान से वापसी' },
  'kind.shipment': { en: 'Shipment', hi: 'शिपमेंट' },
} satisfies Record<string, Wording>;
