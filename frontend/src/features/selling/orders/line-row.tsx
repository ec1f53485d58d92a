// A product in the order form. It is three short lines until some of it is wanted.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { sumBy } from '@pedhi/core/rules/exact';
import { freeLineOf, orderedLines } from '@pedhi/core/rules/free-goods';
import { formatRupees } from '@pedhi/core/rules/money';
import { lineAmount } from '@pedhi/core/rules/pricing';
import { addQuantities, fitsUnit, formatQuantity, isMeasured } from '@pedhi/core/rules/quantity';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useMember } from '@/src/auth/use-session';
import { Icon } from '@/src/components/icon';
import { Row } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { Touchable } from '@/src/components/touchable';
import { sharedStyle } from '@/src/theme/shared-style';
import { radius, space } from '@/src/theme/tokens';
import { LARGE_TEXT, useTextScale } from '@/src/theme/use-text-scale';
import { useTheme } from '@/src/theme/use-theme';
import { LineSteppers } from './line-steppers';
import { type LineFacts, LineTerms } from './line-terms';
import type { SheetLine } from './sheet-pricing';
import type { OrderSheet } from './use-order-sheet';

export interface RowTools {
  sheet: OrderSheet;
  /** Given when this member may set prices. */
  onPrice?: (line: SheetLine) => void;
}

function factsOf(
  sheet: OrderSheet,
  lines: SheetLine[],
  line: SheetLine | undefined,
  product: Product,
): LineFacts {
  const qty = line?.qty ?? 0;
  const parts = line ? sheet.partsOf(line, lines) : [];
  const unitPrice =
    parts[0]?.unitPrice ?? line?.unitPrice ?? sheet.usualPrice(line?.product ?? product).unitPrice;
  const benefits = sheet.benefits(lines);
  const benefit = line && benefits.get(line);
  const own = orderedLines(lines.filter(({ productId }) => productId === product.id));
  const given = [...benefits.values()].flatMap(({ free }) => (free?.productId === product.id ? free : []));
  const total = (goods: { qty: number }[]): number => addQuantities(...goods.map((each) => each.qty || 0));
  return {
    qty,
    unitPrice,
    noScheme: !!line?.noScheme,
    discount: sumBy(parts, (part) => part.discount ?? 0),
    amount: Math.max(sumBy(parts, lineAmount), 0),
    byPrice:
      parts.length > 1 &&
      parts.map((part) => `${formatQuantity(part.qty)} × ${formatRupees(part.unitPrice)}`).join(' + '),
    schemeDiscount: benefit?.discount ?? 0,
    schemeFree: benefit?.free?.qty ?? 0,
    giftId: benefit?.free?.productId,
    freeByHand: (line?.qty && freeLineOf(line, lines)?.qty) || 0,
    paidQty: total(own.filter((each) => each.unitPrice !== 0)),
    inOrder: total([...own, ...given]),
  };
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
  const facts = useStore(
    sheet.cart,
    useShallow(({ lines }) => factsOf(sheet, lines, lineIn(lines), product)),
  );
  const { qty } = facts;
  const invalid = !(qty >= 0 && fitsUnit(qty, product.unit));
  const wanted = qty > 0;
  // Once opened it stays so, and does not move under the thumb while its quantity is retyped.
  const open = useStore(sheet.cart, ({ lines }) => !!lineIn(lines));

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

  const words = (
    <>
      <Text type="value" numberOfLines={3}>
        {product.name}
      </Text>
      {/* Among the ordered lines, goods given by hand have a row of their own. */}
      <LineTerms
        sheet={sheet}
        product={product}
        facts={index === undefined ? facts : { ...facts, freeByHand: 0 }}
      />
      {wanted && (
        <Row gap="xs">
          <Text type="amount" ink={onPrice ? 'accent' : 'main'}>
            {formatRupees(facts.amount)}
          </Text>
          {onPrice && <Icon name="create-outline" size={14} ink="accent" />}
        </Row>
      )}
    </>
  );
  const stacked = largeText || (open && !!packSize);
  const wordsStyle = stacked ? styles.wholeLine : styles.beside;
  return (
    <View
      style={[
        styles.row,
        stacked && styles.stacked,
        sharedStyle({ backgroundColor: card, borderColor: wanted ? tones.accent.ink : cardEdge }),
      ]}
    >
      {wanted && onPrice ? (
        <Touchable aria-label={t('priceOf', { name: product.name })} onPress={openPrice} style={wordsStyle}>
          {words}
        </Touchable>
      ) : (
        <View style={wordsStyle}>{words}</View>
      )}
      <LineSteppers
        product={product}
        packSize={packSize}
        value={qty}
        invalid={invalid}
        narrow={!open && !largeText}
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
    // Aligned to the top, so that the + button stays under the thumb when the words beside it grow.
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  beside: { flex: 1, paddingLeft: space.xs },
  stacked: { padding: space.sm },
  wholeLine: { width: '100%' },
});
