// How a product and its stock read in a list.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { formatRupees } from '@pedhi/core/rules/money';
import { type StockLevel, stockLevelOf } from '@pedhi/core/rules/stock-level';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { ListRowProps } from '@/src/components/list-row';
import { useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';

export const STOCK_TONES: Record<StockLevel, Tone> = { in: 'accent', low: 'warning', out: 'danger' };

export function useProductRow(): (product: Product) => ListRowProps {
  'use memo';
  const { t } = useTranslation('products');
  const format = useFormat();
  return (product) => {
    const level = stockLevelOf(product);
    return {
      icon: 'cube',
      tone: product.archived ? 'neutral' : STOCK_TONES[level],
      title: product.name,
      subtitle: product.company ? `${product.sku} · ${product.company}` : product.sku,
      amount: formatRupees(product.price),
      amountCaption: format.quantity(product.stock, product.unit),
      badges: level !== 'in' && !product.archived && (
        <Badge label={t(`level.${level}`)} tone={STOCK_TONES[level]} />
      ),
    };
  };
}
