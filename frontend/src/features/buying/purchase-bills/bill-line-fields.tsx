// The price, free goods, discounts and tax of one line of a supplier's bill.
import type { LastCost } from '@pedhi/core/api/buying/purchase-bills';
import { formatRupees } from '@pedhi/core/rules/money';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { parseRate } from '@pedhi/core/rules/typed-number';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { ChoiceField, SwitchField } from '@/src/components/form/choice-fields';
import { MoneyField, NumberField, QuantityField } from '@/src/components/form/number-fields';
import { Row } from '@/src/components/layout';
import { useFormat } from '@/src/i18n/use-format';
import type { TypedBillLine } from './bill-form';

interface LineProps {
  path: string;
  line: TypedBillLine;
  last: LastCost | undefined;
  taxed: boolean;
}

export function BillLineFields({ path, line, last, taxed }: LineProps): ReactElement {
  const { t } = useTranslation(['purchases', 'invoices', 'common']);
  const format = useFormat();
  const { business } = useMember();
  const { unit, packSize, pricedPer = 1, gstRate } = line;
  const [more, setMore] = useState(!!(line.discount || line.priceIncludesTax || line.creditBlocked));
  const perWords = (per: number): string =>
    per > 1 ? t('perCase', { size: per }) : t('perUnit', { unit: t(`common:units.${unit}`, { count: 1 }) });
  const pers = [...new Set([1, pricedPer, packSize ?? 1])].map((value) => ({
    value,
    label: perWords(value),
  }));
  const rates = [...new Set([...business.gstRates, gstRate ?? 0])].sort((a, b) => a - b);
  return (
    <>
      <MoneyField
        name={`${path}.unitPrice`}
        label={t('rate')}
        hint={
          last &&
          t('lastCost', {
            amount: formatRupees(last.unitPrice),
            per: perWords(last.pricedPer),
            day: format.day(last.date, 'short'),
          })
        }
      />
      {pers.length > 1 && <ChoiceField name={`${path}.pricedPer`} label={t('rateIs')} options={pers} />}
      <Row wrap gap="md" align="flex-start">
        <QuantityField grow name={`${path}.freeQty`} label={t('freeGoods')} unit={unit} blank={0} />
        <NumberField
          grow
          name={`${path}.discountPercent`}
          label={t('discountPercent')}
          parse={parseRate}
          blank={0}
        />
      </Row>
      {taxed && (
        <ChoiceField
          name={`${path}.gstRate`}
          label={t('invoices:gstRate')}
          options={rates.map((value) => ({ value, label: `${value}%` }))}
        />
      )}
      {!more && (
        <Button
          compact
          kind="quiet"
          icon="chevron-down"
          label={t('moreTerms')}
          onPress={() => setMore(true)}
        />
      )}
      {more && <MoneyField name={`${path}.discount`} label={t('discountAmount')} blank={0} />}
      {more && taxed && <SwitchField name={`${path}.priceIncludesTax`} label={t('invoices:includesTax')} />}
      {more && taxed && chargesGst(business) && (
        <SwitchField
          name={`${path}.creditBlocked`}
          label={t('creditBlocked')}
          hint={t('creditBlockedHint')}
        />
      )}
    </>
  );
}
