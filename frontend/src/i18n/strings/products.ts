// The words of products and stock.
import type { Wording } from '@pedhi/core/rules/language';

export const products = {
  title: { en: 'Products', hi: 'प्रोडक्ट' },
  search: { en: 'Search by name or SKU', hi: 'नाम या SKU से खोजें' },
  none: { en: 'No products yet', hi: 'अभी कोई प्रोडक्ट नहीं' },
  noneHint: {
    en: 'Add what you sell, with its price and stock.',
    hi: 'आप जो बेचते हैं उसे दाम और स्टॉक के साथ जोड़ें।',
  },
  new: { en: 'New product', hi: 'नया प्रोडक्ट' },
  one: { en: 'Product', hi: 'प्रोडक्ट' },
  saved: { en: 'Product saved', hi: 'प्रोडक्ट सेव हो गया' },
  sku: { en: 'SKU', hi: 'SKU' },
  hsn: { en: 'HSN code', hi: 'HSN कोड' },
  unit: { en: 'Unit', hi: 'इकाई' },
  price: { en: 'Price', hi: 'दाम' },
  gstRate: { en: 'GST rate', hi: 'GST दर' },
  openingStock: { en: 'Opening stock', hi: 'शुरुआती स्टॉक' },
  choose: { en: 'Choose a product', hi: 'प्रोडक्ट चुनें' },
  'level.in': { en: 'In stock', hi: 'स्टॉक में' },
  'level.low': { en: 'Low stock', hi: 'कम स्टॉक' },
  'level.out': { en: 'Out of stock', hi: 'स्टॉक खत्म' },
} satisfies Record<string, Wording>;
