// The fields of one line of a blank invoice. A product's line takes its name, code, unit and rate from the product.
import { invoiceApi } from '@pedhi/core/api/billing/invoices';
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst, UNTAXED_KINDS } from '@pedhi/core/rules/pricing';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { ChoiceField, SwitchField } from '@/src/components/form/choice-fields';
import { useField } from '@/src/components/form/field';
import { MoneyField, QuantityField } from '@/src/components/form/number-fields';
import { TextField } from '@/src/components/form/text-field';
import { UnitField } from '@/src/components/form/unit-field';
import { Column, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { useSearch } from '@/src/components/search-box';
import { BatchChoiceField } from '@/src/features/catalogue/stock/batch-fields';
import { DiscountField } from '@/src/features/selling/orders/discount-field';
import type { TypedInvoice, TypedLine } from './typed-lines';

const MOST_SUGGESTIONS = 3;

interface LineProps {
  path: `lines.${number}`;
  line: TypedLine;
}

/** Until the line has a price, earlier lines that match are offered, and one tap fills in all their terms. */
function DescriptionField({ path, line }: LineProps): ReactElement {
  const { t } = useTranslation('invoices');
  const form = useFormContext<TypedInvoice>();
  const name = `${path}.description`;
  const { setValue } = useField<string>(name);
  const search = useSearch();
  const suggesting = typeof line.unitPrice !== 'number';
  const earlier = useList(
    invoiceApi.listBilledItems,
    { q: search.q, limit: MOST_SUGGESTIONS },
    { enabled: suggesting },
  );

  function type(text: string): void {
    setValue(text);
    search.setText(text);
  }

  return (
    <Column gap="sm">
      <TextField name={name} label={t('description')} maxLength={200} onChangeText={type} />
      {suggesting &&
        earlier.data?.map((item) => (
          <ListRow
            key={item.description}
            icon="time-outline"
            tone="neutral"
            title={item.description}
            amount={formatRupees(item.unitPrice)}
            onPress={() =>
              form.setValue(
                path,
                { ...line, ...item },
                { shouldDirty: true, shouldValidate: form.formState.isSubmitted },
              )
            }
          />
        ))}
    </Column>
  );
}

/** The server prices a line that `isQuoted`: it knows its batch's price, and takes a percentage off after schemes. */
export function LineFields({ path, line, isQuoted }: LineProps & { isQuoted: boolean }): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const { business } = useMember();
  const freeText = !line.productId;
  const taxed = chargesGst(business);
  const form = useFormContext<TypedInvoice>();
  const fromStock = useWatch<TypedInvoice, 'fromStock'>({ name: 'fromStock' });
  return (
    <>
      {freeText && <DescriptionField path={path} line={line} />}
      <Row wrap gap="md" align="flex-start">
        <QuantityField grow name={`${path}.qty`} label={t('common:quantity')} unit={line.unit ?? 'pcs'} />
        <MoneyField grow name={`${path}.unitPrice`} label={t('price')} />
      </Row>
      {freeText && <UnitField name={`${path}.unit`} label={t('unit')} />}
      {freeText && taxed && (
        <ChoiceField
          name={`${path}.gstRate`}
          label={t('gstRate')}
          options={business.gstRates.map((rate) => ({ value: rate, label: `${rate}%` }))}
        />
      )}
      {freeText && taxed && line.gstRate === 0 && (
        <ChoiceField
          name={`${path}.untaxedKind`}
          label={t('untaxedKind')}
          options={UNTAXED_KINDS.map((kind) => ({ value: kind, label: t(`untaxed.${kind}`) }))}
        />
      )}
      {isQuoted ? (
        <DiscountField name={`${path}.discount`} label={t('discount')} />
      ) : (
        <Row wrap gap="md" align="flex-start">
          {freeText && !!business.gstin && (
            <TextField grow name={`${path}.hsn`} label={t('hsn')} inputMode="numeric" />
          )}
          <MoneyField grow name={`${path}.discount`} label={t('discount')} blank={0} />
        </Row>
      )}
      {fromStock && !!line.productId && (
        <BatchChoiceField
          name={`${path}.batchId`}
          productId={line.productId}
          onChosen={({ price }) => !isQuoted && price !== null && form.setValue(`${path}.unitPrice`, price)}
        />
      )}
      {taxed && <SwitchField name={`${path}.priceIncludesTax`} label={t('includesTax')} />}
    </>
  );
}
