// Warns, while an order's goods have not left, that they need an e-way bill.
import type { Order } from '@pedhi/core/api/selling/orders';
import { needsEWayBill } from '@pedhi/core/rules/e-way-bill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/src/components/notice';

export function EWayNotice({
  order,
}: {
  order: Pick<Order, 'status' | 'lines' | 'taxTotal'>;
}): ReactElement | null {
  const { t } = useTranslation('portalFiles');
  const toLeave = order.status === 'confirmed' || order.status === 'scheduled';
  if (!toLeave || order.taxTotal === 0 || !needsEWayBill(order.lines)) return null;
  return <Notice icon="bus" title={t('eWayBill')} message={t('needsEWayBillHint')} />;
}
