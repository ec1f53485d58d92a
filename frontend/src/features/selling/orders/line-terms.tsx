// The small print of a product in the order form: its price, stock and scheme, and what was ordered last time.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { nextStep, schemesOn } from '@pedhi/core/rules/schemes';
import { stockLevelOf } from '@pedhi/core/rules/stock-level';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/src/components/text';
import { useSchemeWords } from '@/src/features/selling/schemes/use-scheme-words';
import type { OrderSheet } from './use-order-sheet';

export interface LineFacts {
  qty: number;
  unitPrice: number;
  /** After `discount`. */
  amount: number;
  /** "5 × ₹90 + 3 × ₹100", when its batches sell at different prices. */
  byPrice: string | false;
  noScheme: boolean;
  /** All that comes off, of which `schemeDiscount` is by scheme. */
  discount: number;
  schemeDiscount: number;
  schemeFree: number;
  giftId: string | undefined;
  /** What a manager gave free with it. */
  freeByHand: number;
  /** The product's paid lines together, and all of its goods in the order. */
  paidQty: number;
  inOrder: number;
}

const joined = (parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

export function LineTerms({
  sheet,
  product,
  facts,
}: {
  sheet: OrderSheet;
  product: Product;
  facts: LineFacts;
}): ReactElement {
  'use memo';
  const { t } = useTranslation(['orders', 'common']);
  const words = useSchemeWords();
  const { qty, unitPrice, noScheme, schemeDiscount, freeByHand, giftId } = facts;
  const byHand = facts.discount - schemeDiscount;
  const price = joined([
    facts.byPrice ||
      (unitPrice > 0
        ? `${formatRupees(unitPrice)} / ${t(`common:units.${product.unit}_one`)}`
        : t('common:free')),
    !facts.byPrice && !!product.mrp && t('mrp', { price: formatRupees(product.mrp) }),
    byHand > 0 && t('common:amountOff', { amount: formatRupees(byHand) }),
    freeByHand > 0 && t('plusFree', { qty: formatQuantity(freeByHand) }),
  ]);

  const goods = { ...product, productId: product.id, qty: facts.paidQty, unitPrice, noScheme };
  const step = qty > 0 ? nextStep(sheet.schemes, goods) : undefined;
  const offer = schemesOn(sheet.schemes, goods).find(({ productId, company }) => productId ?? company);
  const gift = giftId && giftId !== product.id ? sheet.giftOf(giftId)?.name : undefined;
  const scheme =
    qty > 0
      ? joined([
          words.given({ freeQty: facts.schemeFree, gift, discount: schemeDiscount }),
          step && words.step(step),
        ])
      : offer && words.terms({ ...offer, slabs: offer.slabs.slice(0, 1) });

  const available = sheet.stockOf(product);
  const level = stockLevelOf({ ...product, stock: available });
  const short = facts.inOrder > available;
  const lastQty = sheet.usual.lastQty.get(product.id);
  const stock = t(level === 'out' ? 'outOfStock' : short ? 'onlyInStock' : 'inStock', {
    stock: formatQuantity(available),
  });
  return (
    <>
      <Text type="caption" ink="secondary">
        {price}
      </Text>
      <Text type="caption" ink="faint">
        {!!scheme && (
          <>
            <Text type="caption" ink="accent">
              {scheme}
            </Text>
            {' · '}
          </>
        )}
        {!!lastQty && `${t('lastQty', { qty: formatQuantity(lastQty) })} · `}
        <Text
          type="caption"
          ink={short || level === 'out' ? 'danger' : level === 'low' ? 'warning' : 'faint'}
        >
          {stock}
        </Text>
      </Text>
    </>
  );
}
