// The charges, place and days of a supplier's whole bill.
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MoneyField } from '@/src/components/form/number-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { Row } from '@/src/components/layout';
import { PlaceField } from '@/src/features/catalogue/stock/places';
import type { TypedBill } from './bill-form';

export function WholeBillFields({ isNew }: { isNew: boolean }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const receiptIds = useWatch<TypedBill, 'receiptIds'>({ name: 'receiptIds' });
  return (
    <>
      <Row wrap gap="md" align="flex-start">
        <MoneyField grow name="billDiscount" label={t('billDiscount')} blank={0} />
        <MoneyField grow name="freight" label={t('freight')} blank={0} />
      </Row>
      {isNew && !receiptIds?.length && <PlaceField name="placeId" label={t('receivedInto')} />}
      {!receiptIds?.length && (
        <DayField optional name="receivedOn" label={t('receivedOn')} hint={t('receivedOnHint')} />
      )}
      <DayField optional name="dueOn" label={t('dueOn')} hint={t('dueOnHint')} />
      <TextField name="note" label={t('common:note')} optional />
    </>
  );
}
