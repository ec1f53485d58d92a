// The date of an invoice that is about to be issued, and what an earlier one does to the order of numbers.
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DayField } from '@/src/components/form/picker-fields';
import { today } from '@/src/i18n/use-format';
import type { TypedInvoice } from './typed-lines';

export function InvoiceDateField(): ReactElement {
  const { t } = useTranslation('invoices');
  const day = useWatch<TypedInvoice, 'issuedOn'>({ name: 'issuedOn' });
  return (
    <DayField
      optional
      name="issuedOn"
      label={t('date')}
      hint={t('dateHint')}
      warning={day && day < today() ? t('datedEarlier') : undefined}
    />
  );
}
