// Payments that are on this phone and not yet in the server's lists.
import { paymentApi } from '@pedhi/core/api/billing/payments';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { Screen } from '@/src/components/screen';
import { useFormat } from '@/src/i18n/use-format';
import type { EntryState } from '@/src/sync/entries';
import { PendingBadge } from '@/src/sync/pending-badge';
import { usePendingWrites } from '@/src/sync/use-queue';
import { METHOD_ICONS, useMethodName } from './payment-row';

export interface QueuedPayment {
  id: string;
  customerId: string | null | undefined;
  state: EntryState;
  row: ListRowProps;
}

/** Newest first. */
export function useQueuedPayments(): QueuedPayment[] {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const methodName = useMethodName();
  const entries = [
    ...usePendingWrites(paymentApi.handInPayment),
    ...usePendingWrites(paymentApi.createPayment),
  ];
  return entries.reverse().map(({ id, input, subtitle, queuedAt, state }) => ({
    id: input.id ?? id,
    customerId: input.customerId,
    state,
    row: {
      icon: METHOD_ICONS[input.method],
      tone: 'warning',
      title: subtitle ?? t('unknownPayer'),
      subtitle: `${methodName(input)} · ${format.moment(input.at ?? queuedAt)}`,
      amount: formatRupees(input.amount),
      badges: <PendingBadge state={state} />,
    },
  }));
}

export function QueuedPaymentScreen({ payment }: { payment: QueuedPayment }): ReactElement {
  const { t } = useTranslation('payments');
  const refused = payment.state === 'attention';
  return (
    <Screen
      title={t('one')}
      footer={
        <Button kind="second" icon="sync" label={t('queued.openSync')} onPress={() => router.push('/sync')} />
      }
    >
      <ListRow {...payment.row} />
      <Notice tone={refused ? 'danger' : 'info'} message={t(refused ? 'queued.refused' : 'queued.waiting')} />
    </Screen>
  );
}
