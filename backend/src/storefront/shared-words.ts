// The words that the storefront and a customer's own pages share, and how either fills in its words.
import type { Language, Wording } from '@pedhi/core/rules/language';

export const SHARED_WORDS = {
  search: { en: 'Search', hi: 'खोजें' },
  searchProducts: { en: 'Search products', hi: 'प्रोडक्ट खोजें' },
  allProducts: { en: 'All products', hi: 'सभी प्रोडक्ट' },
  resultsFor: { en: 'Results for “{q}”', hi: '“{q}” के नतीजे' },
  noMatch: { en: 'Nothing matches that', hi: 'कुछ नहीं मिला' },
  noMatchHint: { en: 'Check the spelling, or try fewer words.', hi: 'वर्तनी जाँचें या कम शब्दों से खोजें।' },
  free: { en: 'Free', hi: 'मुफ़्त' },
  total: { en: 'Total', hi: 'कुल' },
  includesGst: { en: 'Includes {amount} GST', hi: 'इसमें {amount} GST शामिल है' },
  payByCard: { en: 'Pay by card', hi: 'कार्ड से भुगतान करें' },
  cancelOrder: { en: 'Cancel this order', hi: 'यह ऑर्डर रद्द करें' },
  confirmCancel: { en: 'Yes, cancel it', hi: 'हाँ, रद्द करें' },
  notFound: { en: 'We could not find that page', hi: 'वह पेज नहीं मिला' },
  failed: { en: 'That did not work', hi: 'यह नहीं हो सका' },
} satisfies Record<string, Wording>;

export type SharedWord = keyof typeof SHARED_WORDS;
export type Translator<Word> = (word: Word, values?: Record<string, string | number>) => string;

export function translator<Word extends string>(
  words: Record<Word, Wording>,
  language: Language,
): Translator<Word> {
  return (word, values) =>
    words[word][language].replace(/\{(\w+)\}/g, (_slot, name: string) => String(values?.[name]));
}
