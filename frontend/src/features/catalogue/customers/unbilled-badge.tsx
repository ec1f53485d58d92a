// Stands beside a balance in a list, for goods that are delivered and on no invoice yet.
import { formatRupees } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';

export function UnbilledBadge({ amount }: { amount: number }): ReactElement {
  const { t } = useTranslation('ledger');
  return <Badge tone="info" label={t('unbilled.amount', { amount: formatRupees(amount) })} />;
}
