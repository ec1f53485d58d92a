// Words a former and a present price. Where only one of them includes GST, each says whether it does.
import { formatRupees } from '@pedhi/core/rules/money';
import { useTranslation } from 'react-i18next';

export function usePriceChange(): (
  was: number,
  now: number,
  wasWithTax?: boolean,
) => { was: string; now: string } {
  const { t } = useTranslation('orders');
  const onTerms = (paise: number, withTax: boolean): string =>
    t(withTax ? 'priceWithGst' : 'pricePlusGst', { price: formatRupees(paise) });
  return (was, now, wasWithTax) =>
    wasWithTax === undefined
      ? { was: formatRupees(was), now: formatRupees(now) }
      : { was: onTerms(was, wasWithTax), now: onTerms(now, !wasWithTax) };
}
