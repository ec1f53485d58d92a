// What each way of paying asks for: a QR code for UPI, a cheque's details, or the parts of a split.
import { isStale } from '@pedhi/core/rules/cheques';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/src/components/fact';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { today } from '@/src/i18n/use-format';
import { ReferenceField } from './payment-fields';
import { UpiCode } from './upi-code';
import { cashOf, type Ways } from './ways';

export function ChequeFields(): ReactElement {
  const { t } = useTranslation('collecting');
  const date = useWatch<Ways, 'chequeDate'>({ name: 'chequeDate' });
  return (
    <>
      <ReferenceField cheque />
      <TextField optional name="chequeBank" label={t('chequeBank')} autoCapitalize="words" />
      <DayField
        name="chequeDate"
        label={t('chequeDate')}
        hint={date && date > today() ? t('postDatedHint') : undefined}
        warning={date && isStale(date, today()) ? t('staleHint') : undefined}
      />
    </>
  );
}

/** For a form that has `way` and `wayFields`. `payer` names the money in the business's UPI app. */
export function WayFields({ total, payer }: { total: number; payer: string }): ReactElement | null {
  const { t } = useTranslation(['collecting', 'common']);
  const [way, byUpi, byCheque] = useWatch<Ways, ['way', 'byUpi', 'byCheque']>({
    name: ['way', 'byUpi', 'byCheque'],
  });
  if (way === 'cheque') return <ChequeFields />;
  if (way === 'upi') return <UpiCode amount={total} note={payer} />;
  if (way !== 'split') return null;
  const cash = cashOf({ byUpi, byCheque }, total);
  return (
    <>
      <MoneyField name="byUpi" label={t('byUpi')} blank={0} />
      <MoneyField name="byCheque" label={t('byCheque')} blank={0} />
      {cash >= 0 && <Fact label={t('restInCash')} value={formatRupees(cash)} />}
      {cash >= 0 && <UpiCode amount={byUpi ?? 0} note={payer} />}
      {!!byCheque && <ChequeFields />}
    </>
  );
}
