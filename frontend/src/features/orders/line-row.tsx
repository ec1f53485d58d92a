// A product in the order form, with its price, its stock and how many are wanted.
import type { Product } from '@pedhi/core/api/products';
import { scale } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { fitsUnit, formatQuantity, isMeasured, toThousandths } from '@pedhi/core/rules/quantity';
import { stockLevelOf } from '@pedhi/core/rules/stock-level';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useMember } from '@/src/auth/use-session';
import { Icon } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { radius, size, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { PackSteppers } from './pack-steppers';
import { QuantityStepper } from './quantity-stepper';
import type { OrderSheet, SheetLine } from './use-order-sheet';

export interface RowTools {
  sheet: OrderSheet;
  /** Given when this member may set prices. */
  onPrice?: (line: SheetLine) => void;
}

interface TermsProps extends Required<Omit<SheetLine, 'productId'>> {
  /** Price and stock share one line, when no stepper stands beside them. */
  wide: boolean;
  onPress?: () => void;
}

function Terms({ product, qty, unitPrice, discount, wide, onPress }: TermsProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const level = stockLevelOf(product);
  const short = qty > product.stock;
  const price =
    unitPrice > 0
      ? `${formatRupees(unitPrice)} / ${t(`common:units.${product.unit}_one`)}`
      : t('common:free');
  const style = [styles.terms, wide && styles.wideTerms];
  const words = (
    <>
      <Row gap="xs">
        <Text ink={onPress ? 'accent' : 'secondary'}>
          {discount > 0 ? `${price} · ${t('common:amountOff', { amount: formatRupees(discount) })}` : price}
        </Text>
        {onPress && <Icon name="create-outline" size={14} ink="accent" />}
      </Row>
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
  const { t } = useTranslation('orders');
  const { card, cardEdge, tones } = useTheme();
  const packSize = useMember().business.tradeFeatures.includes('packs') ? product.packSize : null;
  const lineIn = (lines: SheetLine[]): SheetLine | undefined =>
    index === undefined ? lines.find(({ productId }) => productId === product.id) : lines[index];
  const line = useStore(sheet.cart, ({ lines }) => lineIn(lines));
  const { qty = 0, discount = 0, unitPrice = sheet.usualPrice(line?.product ?? product) } = line ?? {};
  const invalid = !(qty >= 0 && fitsUnit(qty, product.unit));
  const wanted = qty > 0;

  function setQuantity(value: number): void {
    sheet.changeLines((lines) => {
      const own = lineIn(lines);
      const changed = { ...own, product, productId: product.id, qty: value };
      return own ? lines.map((other) => (other === own ? changed : other)) : [...lines, changed];
    });
  }

  const quantity = { value: qty, invalid, onChange: setQuantity };
  return (
    <Column
      gap="xs"
      style={[styles.row, { backgroundColor: card, borderColor: wanted ? tones.accent.ink : cardEdge }]}
    >
      <Row spread gap="md" align="flex-start">
        <Text type="strong">{product.name}</Text>
        {wanted && (
          <Text type="amount" style={styles.amount}>
            {formatRupees(Math.max(scale(unitPrice, toThousandths(qty), 1000) - discount, 0))}
          </Text>
        )}
      </Row>
      <Row>
        <Terms
          product={product}
          qty={qty}
          unitPrice={unitPrice}
          discount={discount}
          wide={!!packSize}
          onPress={line && wanted && onPrice ? () => onPrice(line) : undefined}
        />
        {!packSize && (
          <View style={styles.stepper}>
            <QuantityStepper label={product.name} decimals={isMeasured(product.unit)} {...quantity} />
          </View>
        )}
      </Row>
      {!!packSize && <PackSteppers product={product} packSize={packSize} {...quantity} />}
      {invalid && (
        <Text type="caption" ink="danger" align="right" role="alert">
          {t(isMeasured(product.unit) ? 'badMeasure' : 'badCount')}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.md, borderWidth: 1 },
  amount: { flexShrink: 0 },
  // As high when plain as when it can be tapped, so that the steppers stay under the thumb.
  terms: { flex: 1, minHeight: size.touch, justifyContent: 'center' },
  wideTerms: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -space.sm,
  },
  stepper: { width: 152 },
});
