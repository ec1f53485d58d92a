// A manager's terms for one line: its price, a discount, and goods given free with it.
import * as field from '@pedhi/core/api/fields';
import type { Product } from '@pedhi/core/api/products';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField, QuantityField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import type { OrderSheet } from './use-order-sheet';

const lineTerms = z.object({ unitPrice: field.paise, discount: field.paise, freeQty: field.level });

interface LinePriceDialogProps {
  sheet: OrderSheet;
  product: Product;
  index: number;
  onClose: () => void;
}

export function LinePriceDialog({ sheet, product, index, onClose }: LinePriceDialogProps): ReactElement {
  const { t } = useTranslation('orders');
  const lines = sheet.form.getValues('lines');
  const usual = sheet.usualPrice(product);
  // Free goods are a second line of the same product at no price.
  const freeIndex = lines.findIndex(
    (line, at) => at !== index && line.productId === product.id && line.unitPrice === 0,
  );
  const form = useSchemaForm(lineTerms, {
    unitPrice: lines[index]?.unitPrice ?? usual,
    discount: lines[index]?.discount ?? 0,
    freeQty: lines[freeIndex]?.qty ?? 0,
  });

  function apply({ unitPrice, discount, freeQty }: z.infer<typeof lineTerms>): void {
    const free = freeQty > 0 ? [{ productId: product.id, qty: freeQty, unitPrice: 0 }] : [];
    sheet.changeLines((current) =>
      current.flatMap((line, at) =>
        at === index ? [{ ...line, unitPrice, discount }, ...free] : at === freeIndex ? [] : [line],
      ),
    );
  }

  return (
    <FormDialog title={product.name} confirmLabel={t('apply')} form={form} onSubmit={apply} onClose={onClose}>
      <MoneyField
        name="unitPrice"
        label={t('price')}
        hint={t(product.priceIncludesTax ? 'usualPriceInclusive' : 'usualPrice', {
          price: formatRupees(usual),
        })}
      />
      <MoneyField name="discount" label={t('lineDiscount')} blank={0} />
      <QuantityField
        name="freeQty"
        label={t('freeQty')}
        hint={t('freeQtyHint')}
        unit={product.unit}
        blank={0}
      />
    </FormDialog>
  );
}
