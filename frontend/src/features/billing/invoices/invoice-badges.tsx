// An invoice's status in words, and how late it is.
import type { InvoiceSummary } from '@pedhi/core/api/billing/invoices';
import { daysOverdue, type InvoiceStatus } from '@pedhi/core/rules/invoice-states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import { today } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';

export const INVOICE_TONES: Record<InvoiceStatus, Tone> = {
  issued: 'info',
  partly_paid: 'violet',
  paid: 'accent',
  cancelled: 'danger',
};

export function InvoiceBadges({ invoice }: { invoice: InvoiceSummary }): ReactElement {
  const { t } = useTranslation('invoices');
  const { status, credited, total } = invoice;
  const late = daysOverdue(invoice, today());
  if (credited > 0 && credited === total) return <Badge label={t('creditedInFull')} />;
  return (
    <>
      <Badge label={t(`status.${status}`)} tone={INVOICE_TONES[status]} />
      {late > 0 && <Badge label={t('daysLate', { count: late })} tone="warning" />}
    </>
  );
}
