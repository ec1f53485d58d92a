// A manager's terms for one line: its batch, its price, a discount, and goods given free with it.
import * as field from '@pedhi/core/api/fields';
import { priceOfLine, priceToKeep } from '@pedhi/core/rules/customer-prices';
import { freeLineOf } from '@pedhi/core/rules/free-goods';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SwitchField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { MoneyField, QuantityField } from '@/src/components/form/number-fields';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { BatchChoiceField } from '@/src/features/catalogue/stock/batch-fields';
import { DiscountField } from './discount-field';
import type { SheetLine } from './sheet-pricing';
import type { OrderSheet } from './use-order-sheet';

const lineTerms = z.object({
  batchId: field.id.nullish(),
  unitPrice: field.paise,
  priceIncludesTax: z.boolean(),
  discount: field.paise,
  discountPercent: field.percent.nullish(),
  noScheme: z.boolean(),
  freeQty: field.level,
});

interface LinePriceDialogProps {
  sheet: OrderSheet;
  line: SheetLine;
  onClose: () => void;
}

export function LinePriceDialog({ sheet, line, onClose }: LinePriceDialogProps): ReactElement {
  const { t } = useTranslation(['orders', 'products', 'schemes']);
  const { product, productId } = line;
  const usual = sheet.usualPrice(product);
  const price = priceOfLine(line, usual);
  const gift = freeLineOf(line, sheet.cart.getState().lines);
  const metScheme = !!sheet.benefits(sheet.cart.getState().lines).get(line)?.names.length;
  const form = useSchemaForm(lineTerms, {
    ...price,
    batchId: line.batchId,
    discount: line.discount ?? 0,
    discountPercent: line.discountPercent,
    noScheme: !!line.noScheme,
    freeQty: gift?.qty ?? 0,
  });

  function apply({
    freeQty,
    discount,
    discountPercent,
    noScheme,
    batchId,
    ...typed
  }: z.infer<typeof lineTerms>): void {
    const terms = {
      ...(batchId ? typed : priceToKeep(typed, usual)),
      discount,
      discountPercent,
      noScheme,
      batchId,
    };
    const free: SheetLine[] = freeQty > 0 ? [{ product, productId, qty: freeQty, unitPrice: 0 }] : [];
    sheet.changeLines((lines) =>
      lines
        .filter((other) => other !== gift)
        .flatMap((other): SheetLine[] => (other === line ? [{ ...line, ...terms }, ...free] : [other])),
    );
  }

  return (
    <FormDialog title={product.name} confirmLabel={t('apply')} form={form} onSubmit={apply} onClose={onClose}>
      <BatchChoiceField
        name="batchId"
        productId={productId}
        onChosen={(batch) => form.setValue('unitPrice', batch.price ?? usual.unitPrice)}
      />
      <MoneyField
        name="unitPrice"
        label={t('price')}
        hint={t(usual.priceIncludesTax ? 'usualPriceInclusive' : 'usualPrice', {
          price: formatRupees(usual.unitPrice),
        })}
      />
      {price.priceIncludesTax !== usual.priceIncludesTax && (
        <SwitchField name="priceIncludesTax" label={t('products:priceIncludesTax')} />
      )}
      <DiscountField name="discount" label={t('lineDiscount')} />
      <QuantityField
        name="freeQty"
        label={t('freeQty')}
        hint={t('freeQtyHint')}
        unit={product.unit}
        blank={0}
      />
      {(line.noScheme || metScheme) && <SwitchField name="noScheme" label={t('schemes:noScheme')} />}
    </FormDialog>
  );
}
