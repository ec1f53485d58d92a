// A manager's terms for one line: its price, a discount, and goods given free with it.
import * as field from '@pedhi/core/api/fields';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField, QuantityField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import type { OrderSheet, SheetLine } from './use-order-sheet';

const lineTerms = z.object({ unitPrice: field.paise, discount: field.paise, freeQty: field.level });

interface LinePriceDialogProps {
  sheet: OrderSheet;
  line: SheetLine;
  onClose: () => void;
}

export function LinePriceDialog({ sheet, line, onClose }: LinePriceDialogProps): ReactElement {
  const { t } = useTranslation('orders');
  const { product, productId } = line;
  const usual = sheet.usualPrice(product);
  // Free goods are a second line of the same product at no price.
  const gift = sheet.cart
    .getState()
    .lines.find((other) => other !== line && other.productId === productId && other.unitPrice === 0);
  const form = useSchemaForm(lineTerms, {
    unitPrice: line.unitPrice ?? usual,
    discount: line.discount ?? 0,
    freeQty: gift?.qty ?? 0,
  });

  function apply({ freeQty, ...terms }: z.infer<typeof lineTerms>): void {
    const free: SheetLine[] = freeQty > 0 ? [{ product, productId, qty: freeQty, unitPrice: 0 }] : [];
    sheet.changeLines((lines) =>
      lines
        .filter((other) => other !== gift)
        .flatMap((other): SheetLine[] => (other === line ? [{ ...line, ...terms }, ...free] : [other])),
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
