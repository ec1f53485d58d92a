// A product in the order form, with its price, its stock and how many are wanted.
import type { Product } from '@pedhi/core/api/products';
import { scale } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { fitsUnit, formatQuantity, isMeasured, toThousandths } from '@pedhi/core/rules/quantity';
import { stockLevelOf } from '@pedhi/core/rules/stock-level';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMember } from '@/src/auth/use-session';
import { Icon } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { PackSteppers } from './pack-steppers';
import { QuantityStepper } from './quantity-stepper';

interface LineRowProps {
  product: Product;
  /** The line's place in the form, or -1 for a product that is not in the order. */
  index: number;
  qty: number;
  unitPrice: number;
  discount: number;
  onQuantity: (product: Product, index: number, qty: number) => void;
  /** Given when this member may set prices. */
  onPrice?: (index: number) => void;
}

function Terms({
  product,
  qty,
  unitPrice,
  discount,
  editable,
}: Pick<LineRowProps, 'product' | 'qty' | 'unitPrice' | 'discount'> & { editable?: boolean }): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const level = stockLevelOf(product);
  const short = qty > product.stock;
  const price =
    unitPrice > 0
      ? `${formatRupees(unitPrice)} / ${t(`common:units.${product.unit}`, { count: 1 })}`
      : t('common:free');
  return (
    <>
      <Row gap="xs">
        <Text ink={editable ? 'accent' : 'secondary'}>
          {discount > 0 ? `${price} · ${t('common:amountOff', { amount: formatRupees(discount) })}` : price}
        </Text>
        {editable && <Icon name="create-outline" size={14} ink="accent" />}
      </Row>
      <Text type="caption" ink={short || level === 'out' ? 'danger' : level === 'low' ? 'warning' : 'faint'}>
        {t(level === 'out' ? 'outOfStock' : short ? 'onlyInStock' : 'inStock', {
          stock: formatQuantity(product.stock),
        })}
      </Text>
    </>
  );
}

/** Its props are plain values and lasting functions, so a keystroke draws one row again and not the list. */
export const LineRow = memo(function LineRow({
  index,
  onQuantity,
  onPrice,
  ...line
}: LineRowProps): ReactElement {
  const { t } = useTranslation('orders');
  const { card, cardEdge, tones } = useTheme();
  const { product, qty, unitPrice, discount } = line;
  const invalid = !(qty >= 0 && fitsUnit(qty, product.unit));
  const wanted = qty > 0;
  const packSize = useMember().business.tradeFeatures.includes('packs') ? product.packSize : null;
  const quantity = { value: qty, invalid, onChange: (value: number) => onQuantity(product, index, value) };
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
        {wanted && onPrice ? (
          <Touchable
            aria-label={t('priceOf', { name: product.name })}
            onPress={() => onPrice(index)}
            style={styles.terms}
          >
            <Terms {...line} editable />
          </Touchable>
        ) : (
          <View style={styles.terms}>
            <Terms {...line} />
          </View>
        )}
        {/* The list reuses rows. The key stops a box that has the keyboard from passing to another product. */}
        {!packSize && (
          <View key={product.id} style={styles.stepper}>
            <QuantityStepper label={product.name} decimals={isMeasured(product.unit)} {...quantity} />
          </View>
        )}
      </Row>
      {!!packSize && <PackSteppers key={product.id} product={product} packSize={packSize} {...quantity} />}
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
  terms: { flex: 1, justifyContent: 'center' },
  stepper: { width: 152 },
});
