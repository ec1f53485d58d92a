// Puts a scheme, and what it gives, into a few words.
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { freeGoodsText, schemeText } from '@pedhi/core/rules/scheme-words';
import type { NextStep, SchemeTerms } from '@pedhi/core/rules/schemes';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/src/i18n/use-format';

interface SchemeWords {
  /** "10 + 1", or "5% off from 24". */
  terms: (scheme: SchemeTerms) => string;
  /** "2 more for 1 free". */
  step: (step: NextStep) => string;
  /** "2 free" or "2 Mug free", and "₹20 off". Empty for nothing. */
  given: (given: { freeQty: number; gift?: string | null; discount: number }) => string;
}

export function useSchemeWords(): SchemeWords {
  const { t } = useTranslation(['schemes', 'common']);
  const language = useLanguage();
  return {
    terms: (scheme) => schemeText(scheme, language),
    step: ({ more, free, gift, percent }) =>
      free
        ? t('moreForFree', { more: formatQuantity(more), free: freeGoodsText(free, gift) })
        : t('moreForPercent', { more: formatQuantity(more), percent }),
    given: ({ freeQty, gift, discount }) =>
      [
        freeQty > 0 && t('gotFree', { free: freeGoodsText(freeQty, gift) }),
        discount > 0 && t('common:amountOff', { amount: formatRupees(discount) }),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
