// The money taken with goods, at a door or from a van: its form, and how it was paid.
import type { PaymentPart } from '@pedhi/core/api/billing/payments';
import * as field from '@pedhi/core/api/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { WayFields } from './way-fields';
import { splitFits, toParts, wayFields } from './ways';

const WAYS = ['cash', 'upi', 'cheque', 'split'] as const;

export const doorMoney = wayFields
  .extend({ collected: field.paise, way: z.enum(WAYS) })
  .check(splitFits('collected'));

export function toDoorMoney(values: z.output<typeof doorMoney>): {
  collected: number;
  method: 'cash' | 'upi';
  parts?: PaymentPart[];
} {
  const { collected, way } = values;
  if (way === 'cash' || way === 'upi') return { collected, method: way };
  return { collected, method: 'cash', parts: collected > 0 ? toParts(values, collected) : undefined };
}

export function DoorWayFields({
  collected,
  payer,
}: {
  collected: number;
  payer: string;
}): ReactElement | null {
  const { t } = useTranslation(['deliveries', 'common']);
  if (!(collected > 0)) return null;
  return (
    <>
      <ChoiceField
        name="way"
        label={t('paidBy')}
        options={WAYS.map((value) => ({ value, label: t(`common:method.${value}`) }))}
      />
      <WayFields total={collected} payer={payer} />
    </>
  );
}
