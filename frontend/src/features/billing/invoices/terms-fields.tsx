// What the accountant may choose on any invoice before it is issued.
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { addDays } from '@pedhi/core/rules/calendar';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { type ReactElement, useEffect, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useMember } from '@/src/auth/use-session';
import { Card, Section } from '@/src/components/card';
import { StateField } from '@/src/components/form/party-fields';
import { DayField } from '@/src/components/form/picker-fields';
import { TextField } from '@/src/components/form/text-field';
import { Text } from '@/src/components/text';
import { today, useFormat } from '@/src/i18n/use-format';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { InvoiceDateField } from './invoice-date-field';
import type { TypedInvoice } from './typed-lines';

/** `usualPlace` is the customer's or the order's own state, to which the field goes back when it or the customer changes. */
export function TermsFields({
  usualPlace,
  customerId,
}: {
  usualPlace: string | undefined;
  customerId: string | undefined;
}): ReactElement {
  const { t } = useTranslation(['invoices', 'common']);
  const format = useFormat();
  const { business } = useMember();
  const { getValues, setValue } = useFormContext<{ placeOfSupply?: string }>();
  const settings = useRead(invoiceSettingsApi.getInvoiceSettings, {}).data;
  const creditDays = useCustomer(customerId).data?.creditDays;
  const issuedOn = useWatch<TypedInvoice, 'issuedOn'>({ name: 'issuedOn' }) ?? today();
  const offered = useRef<string>(undefined);
  useEffect(() => {
    // A place that was chosen while the customer was still loading stays.
    if (offered.current || !getValues('placeOfSupply')) setValue('placeOfSupply', usualPlace);
    offered.current = usualPlace;
  }, [getValues, setValue, usualPlace, customerId]);
  return (
    <Section title={t('details')}>
      <Card>
        {chargesGst(business) && (
          <StateField name="placeOfSupply" label={t('placeOfSupply')} hint={t('placeOfSupplyHint')} />
        )}
        <InvoiceDateField />
        <DayField
          name="dueOn"
          label={t('dueDate')}
          optional
          earliest={issuedOn}
          hint={
            settings &&
            t('dueDateHint', { day: format.day(addDays(issuedOn, creditDays ?? settings.dueDays)) })
          }
        />
        <TextField name="note" label={t('common:note')} hint={t('noteHint')} optional multiline />
      </Card>
      <Text type="caption" ink="secondary">
        {t('neverEdited')}
      </Text>
    </Section>
  );
}
