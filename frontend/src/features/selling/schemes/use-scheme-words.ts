// Puts a scheme, and what it gives, into a few words.
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { NextStep, SchemeTerms } from '@pedhi/core/rules/schemes';
import { useTranslation } from 'react-i18next';

interface SchemeWords {
  /** "10 + 1", or "5% off from 24". */
  terms: (scheme: SchemeTerms) => string;
  /** "2 more for 1 free". */
  step: (step: NextStep) => string;
  /** "2 free" or "2 Mug free", and "₹20 off". Empty for nothing. */
  given: (given: { freeQty: number; gift?: string | null; discount: number }) => string;
}

const goods = (qty: number, gift?: string | null): string =>
  `${formatQuantity(qty)}${gift ? ` ${gift}` : ''}`;

export function useSchemeWords(): SchemeWords {
  const { t } = useTranslation(['schemes', 'common']);
  return {
    terms: ({ kind, buy, free, gift, slabs }) =>
      buy && free
        ? t('deal', { buy: formatQuantity(buy), free: goods(free, gift?.name) })
        : slabs
            .map(({ from, percent, amount }) =>
              t('slab', {
                off: amount ? formatRupees(amount) : `${percent}%`,
                from: kind === 'bill_value' ? formatRupees(from) : formatQuantity(from),
              }),
            )
            .join(', '),
    step: ({ more, free, gift, percent }) =>
      free
        ? t('moreForFree', { more: formatQuantity(more), free: goods(free, gift) })
        : t('moreForPercent', { more: formatQuantity(more), percent }),
    given: ({ freeQty, gift, discount }) =>
      [
        freeQty > 0 && t('gotFree', { free: goods(freeQty, gift) }),
        discount > 0 && t('common:amountOff', { amount: formatRupees(discount) }),
      ]
        .filter(Boolean)
        .join(' · '),
  };
}
