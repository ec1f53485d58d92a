// A product in the order form, with its price, its stock and how many are wanted.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { scale } from '@pedhi/core/rules/exact';
import { freeLineOf, orderedLines } from '@pedhi/core/rules/free-goods';
import { formatRupees } from '@pedhi/core/rules/money';
import {
  fitsUnit,
  formatQuantity,
  isMeasured,
  quantityByProduct,
  toThousandths,
} from '@pedhi/core/rules/quantity';
import { stockLevelOf } from '@pedhi/core/rules/stock-level';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMember } from '@/src/auth/use-session';
import { Icon } from '@/src/components/icon';
import { Beside, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, size, space } from '@/src/theme/tokens';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { LineSteppers } from './line-steppers';
import type { OrderSheet, SheetLine } from './use-order-sheet';

export interface RowTools {
  sheet: OrderSheet;
  /** Given when this member may set prices. */
  onPrice?: (line: SheetLine) => void;
}

interface TermsProps extends Required<Pick<SheetLine, 'product' | 'unitPrice' | 'discount'>> {
  freeQty: number;
  /** Its lines together, free goods included, want more than is in stock. */
  short: boolean;
  /** Price and stock share one line, when no stepper stands beside them. */
  wide: boolean;
  onPress?: () => void;
}

function Terms({ product, short, unitPrice, discount, freeQty, wide, onPress }: TermsProps): ReactElement {
  'use memo';
  const { t } = useTranslation(['orders', 'common']);
  const level = stockLevelOf(product);
  const price =
    unitPrice > 0
      ? `${formatRupees(unitPrice)} / ${t(`common:units.${product.unit}_one`)}`
      : t('common:free');
  const style = wide ? styles.wideTerms : styles.terms;
  const priceText = (
    <Text ink={onPress ? 'accent' : 'secondary'} style={styles.price}>
      {[
        price,
        discount > 0 && t('common:amountOff', { amount: formatRupees(discount) }),
        freeQty > 0 && t('plusFree', { qty: formatQuantity(freeQty) }),
      ]
        .filter(Boolean)
        .join(' · ')}
    </Text>
  );
  const words = (
    <>
      {onPress ? (
        <Row gap="xs">
          {priceText}
          <Icon name="create-outline" size={14} ink="accent" />
        </Row>
      ) : (
        priceText
      )}
      <Text type="caption" ink={short || level === 'out' ? 'danger' : level === 'low' ? 'warning' : 'faint'}>
        {t(level === 'out' ? 'outOfStock' : short ? 'onlyInStock' : 'inStock', {
          stock: formatQuantity(product.stock),
        })}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{words}</View>;
  return (
    <Touchable aria-label={t('priceOf', { name: product.name })} onPress={onPress} style={style}>
      {words}
    </Touchable>
  );
}

/** With no `index`, the row stands for the product's first line, and adds one when given a quantity. */
export const LineRow = memo(function LineRow({
  sheet,
  onPrice,
  product,
  index,
}: RowTools & { product: Product; index?: number }): ReactElement {
  'use memo';
  const { t } = useTranslation('orders');
  const { card, cardEdge, tones } = useTheme();
  const largeText = useTextScale() > LARGE_TEXT;
  const packSize = useMember().business.tradeFeatures.includes('packs') ? product.packSize : null;
  const lineIn = (lines: SheetLine[]): SheetLine | undefined =>
    index === undefined ? lines.find(({ productId }) => productId === product.id) : lines[index];
  const line = useStore(sheet.cart, ({ lines }) => lineIn(lines));
  const { qty = 0, discount = 0 } = line ?? {};
  const unitPrice = line?.unitPrice ?? sheet.usualPrice(line?.product ?? product).unitPrice;
  const inOrder = useStore(
    sheet.cart,
    ({ lines }) =>
      quantityByProduct(orderedLines(lines.filter(({ productId }) => productId === product.id))).get(
        product.id,
      ) || 0,
  );
  // Among the ordered lines, free goods have a row of their own.
  const freeQty = useStore(
    sheet.cart,
    ({ lines }) => (index === undefined && line?.qty && freeLineOf(line, lines)?.qty) || 0,
  );
  const invalid = !(qty >= 0 && fitsUnit(qty, product.unit));
  const wanted = qty > 0;

  function setQuantity(value: number): void {
    sheet.changeLines((lines) => {
      const own = lineIn(lines);
      const changed = { ...own, product, productId: product.id, qty: value };
      return own ? lines.map((other) => (other === own ? changed : other)) : [...lines, changed];
    });
  }

  function openPrice(): void {
    const own = lineIn(sheet.cart.getState().lines);
    if (own) onPrice?.(own);
  }

  const name = (
    <Text type="strong" numberOfLines={3} style={styles.wholeLine}>
      {product.name}
    </Text>
  );
  const amount = wanted && (
    <Text type="amount">
      {formatRupees(Math.max(scale(unitPrice, toThousandths(qty), 1000) - discount, 0))}
    </Text>
  );
  return (
    <View
      style={[
        styles.row,
        sharedStyle({ backgroundColor: card, borderColor: wanted ? tones.accent.ink : cardEdge }),
      ]}
    >
      {amount ? (
        <View style={styles.wholeLine}>
          <Beside end={amount}>{name}</Beside>
        </View>
      ) : (
        name
      )}
      <Terms
        product={product}
        short={inOrder > product.stock}
        freeQty={freeQty}
        unitPrice={unitPrice}
        discount={discount}
        wide={!!packSize || largeText}
        onPress={wanted && onPrice ? openPrice : undefined}
      />
      <LineSteppers
        product={product}
        packSize={packSize}
        value={qty}
        invalid={invalid}
        onChange={setQuantity}
      />
      {invalid && (
        <Text type="caption" ink="danger" align="right" role="alert" style={styles.wholeLine}>
          {t(isMeasured(product.unit) ? 'badMeasure' : 'badCount')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  price: { flexShrink: 1 },
  wholeLine: { width: '100%' },
  // The price row has one height whether or not it can be tapped, so that the steppers below it do not jump.
  terms: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  wideTerms: {
    width: '100%',
    minHeight: size.touch,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
});
