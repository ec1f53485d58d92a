// The words of customers.
import type { Wording } from '@pedhi/core/rules/language';

export const customers = {
  new: { en: 'New customer', hi: 'नया ग्राहक' },
  choose: { en: 'Choose a customer', hi: 'ग्राहक चुनें' },
  addAndChoose: { en: 'Add customer', hi: 'ग्राहक जोड़ें' },
  'filter.guest': { en: 'Store shoppers', hi: 'स्टोर के खरीदार' },
  'none.all': { en: 'No customers yet', hi: 'अभी कोई ग्राहक नहीं' },
  'none.guest': { en: 'No one has ordered from the store yet', hi: 'अभी स्टोर से किसी ने ऑर्डर नहीं किया' },
  due: { en: 'Due', hi: 'बाकी' },
  advance: { en: 'Advance', hi: 'एडवांस' },
  phoneHint: { en: 'Used only for orders, links and invoices.', hi: 'सिर्फ़ ऑर्डर, लिंक और इनवॉइस के लिए।' },
  gstinHint: { en: 'Leave it empty if they are not registered.', hi: 'GST में रजिस्टर्ड न हों तो खाली छोड़ दें।' },
} satisfies Record<string, Wording>;
