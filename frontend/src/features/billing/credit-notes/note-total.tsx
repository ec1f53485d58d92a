// What a credit note comes to, pinned above its form's button.
import type { Invoice } from '@pedhi/core/api/billing/invoices';
import { amountDue } from '@pedhi/core/rules/invoice-states';
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PinnedTotal } from '@/src/features/billing/invoices/bill-parts';

export function NoteTotal({ invoice, total }: { invoice: Invoice; total: number }): ReactElement {
  const { t } = useTranslation('creditNotes');
  const advance = total - amountDue(invoice);
  return (
    <PinnedTotal
      label={advance > 0 ? t('becomesAdvance', { amount: formatRupees(advance) }) : t('comesOff')}
      total={total}
    />
  );
}
