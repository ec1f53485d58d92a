// What to know before issuing: that no GST is charged, or that this invoice fixes the year's numbers.
import { invoiceSettingsApi } from '@pedhi/core/api/billing/invoice-settings';
import { documentNumber } from '@pedhi/core/rules/numbering';
import { chargesGst } from '@pedhi/core/rules/pricing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';

function FirstOfYear(): ReactElement | null {
  const { t } = useTranslation('invoices');
  const maySet = useCan()(invoiceSettingsApi.updateInvoiceSettings);
  const settings = useRead(invoiceSettingsApi.getInvoiceSettings, {}).data;
  if (!settings || settings.numberingFixed) return null;
  const number = documentNumber(settings.prefix, settings.financialYear, settings.nextSequence);
  return (
    <Notice
      icon="receipt"
      title={t('firstOfYear', { number })}
      message={t(maySet ? 'firstOfYearHint' : 'firstOfYearAskOwner')}
    >
      {maySet && (
        <Button compact kind="quiet" label={t('setUp')} onPress={() => router.push('/invoice-settings')} />
      )}
    </Notice>
  );
}

export function BeforeIssuing(): ReactElement {
  const { t } = useTranslation('invoices');
  const { business } = useMember();
  return (
    <>
      <FirstOfYear />
      {!chargesGst(business) && <Notice message={t(business.gstin ? 'composition' : 'noGstin')} />}
    </>
  );
}
