// Says how the tax on an invoice about to be issued differs from what its orders showed.
import type { InvoicePreview } from '@pedhi/core/api/billing/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

export function SinceOrder({ bill }: { bill: InvoicePreview }): ReactElement | null {
  const { t } = useTranslation('invoices');
  const format = useFormat();
  const { formerPlace, rates, keepsTotal } = bill.sinceOrder;
  const moved = formerPlace && bill.taxMode !== 'none';
  if (!moved && rates.length === 0) return null;
  return (
    <Notice tone="warning" title={t('sinceOrder')}>
      {moved && (
        <Text>
          {t('placeChanged', { from: format.state(formerPlace), to: format.state(bill.placeOfSupply) })}
        </Text>
      )}
      {rates.map((change, index) => (
        <Text key={index}>{t('rateChanged', change)}</Text>
      ))}
      {keepsTotal && rates.length > 0 && <Text>{t('keepsTotal')}</Text>}
    </Notice>
  );
}
