// Makes a claim on a company, showing what it comes to as the period is chosen.
import { claimApi, type ClaimLine, claimFields } from '@pedhi/core/api/buying/claims';
import * as field from '@pedhi/core/api/fields';
import { CLAIM_KINDS } from '@pedhi/core/rules/claims';
import { sumBy } from '@pedhi/core/rules/exact';
import { lineAmount } from '@pedhi/core/rules/pricing';
import { groupsOf } from '@pedhi/core/rules/tax-sums';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Card, Section } from '@/src/components/card';
import { ChoiceField, ManyChoicesField } from '@/src/components/form/choice-fields';
import { FormScreen } from '@/src/components/form/form-screen';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Notice } from '@/src/components/notice';
import { useToast } from '@/src/components/toast';
import { PinnedTotal } from '@/src/features/billing/invoices/bill-parts';
import { SupplierField } from '@/src/features/buying/suppliers/supplier-field';
import { useCompanies } from '@/src/features/catalogue/products/company-filter';
import { today } from '@/src/i18n/use-format';
import { ClaimLines } from './claim-parts';

/** `rateOf` is by product, for goods that have no purchase rate. */
const typedClaim = claimFields.safeExtend({ rateOf: z.record(z.string(), field.positivePaise.nullish()) });

const lacksRate = ({ qty, rate }: ClaimLine): boolean => qty > 0 && rate === null;

export function ClaimFormScreen(start: { supplierId?: string }): ReactElement {
  const { t } = useTranslation(['claims', 'common']);
  const write = useWrite();
  const toast = useToast();
  const companies = useCompanies();
  const form = useSchemaForm(typedClaim, {
    supplierId: start.supplierId,
    from: `${today().slice(0, 7)}-01`,
    to: today(),
    kinds: [...CLAIM_KINDS],
    rateOf: {},
  });
  const [supplierId, company, from, to, kinds = [], rateOf] = useWatch({
    control: form.control,
    name: ['supplierId', 'company', 'from', 'to', 'kinds', 'rateOf'],
  });
  const ready = !!supplierId && !!company && from <= to;
  const preview = useRead(claimApi.previewClaim, { supplierId, company, from, to }, { enabled: ready });
  const chosen = ready ? (preview.data?.lines ?? []).filter(({ kind }) => kinds.includes(kind)) : [];
  const unpriced = groupsOf(chosen.filter(lacksRate), ({ productId }) => productId).map(([line]) => line);
  const lines = chosen.map((line) => {
    const rate = lacksRate(line) && rateOf[line.productId];
    return rate ? { ...line, rate, amount: lineAmount({ qty: line.qty, unitPrice: rate }) } : line;
  });

  async function claim({ rateOf: typed, ...fields }: z.output<typeof typedClaim>): Promise<void> {
    const rates = unpriced.flatMap(({ productId }) => {
      const rate = typed[productId];
      return rate ? [{ productId, rate }] : [];
    });
    const { id } = await write(claimApi.createClaim, { ...fields, rates });
    toast(t('made'));
    router.replace(`/claim/${id}`);
  }

  return (
    <FormScreen
      title={t('new')}
      form={form}
      footer={<PinnedTotal label={t('total')} total={sumBy(lines, ({ amount }) => amount)} />}
      submitLabel={t('make')}
      onSubmit={claim}
    >
      <Card>
        <SupplierField />
        <ChoiceField
          name="company"
          label={t('company')}
          hint={companies.length === 0 ? t('noCompanies') : undefined}
          options={companies.map((value) => ({ value, label: value }))}
        />
        <DayField name="from" label={t('from')} />
        <DayField name="to" label={t('to')} />
        <ManyChoicesField
          name="kinds"
          label={t('claimFor')}
          options={CLAIM_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
        />
        <TextField name="note" label={t('common:note')} optional />
      </Card>
      {ready && preview.data && lines.length === 0 && <Notice message={t('nothing')} />}
      {unpriced.length > 0 && (
        <Section title={t('ratesNeeded')}>
          <Card>
            {unpriced.map(({ productId, description }) => (
              <MoneyField
                key={productId}
                name={`rateOf.${productId}`}
                label={description}
                hint={t('rateHint')}
              />
            ))}
          </Card>
        </Section>
      )}
      <ClaimLines lines={lines} />
    </FormScreen>
  );
}
