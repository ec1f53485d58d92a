// A return's row and badge, and what an outlet's own screen shows of its returns.
import { outletReturnApi } from '@pedhi/core/api/field/outlet-returns';
import type { OutletReturnStatus } from '@pedhi/core/rules/outlet-returns';
import { type Condition, CONDITIONS } from '@pedhi/core/rules/stock-lots';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ItemOf, useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { IconButton } from '@/src/components/button';
import type { Option } from '@/src/components/chips';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { isUnsent } from '@/src/sync/entries';
import { PendingBadge } from '@/src/sync/pending-badge';
import { usePendingWrites } from '@/src/sync/use-queue';

const TONES = { waiting: 'warning', approved: 'accent', rejected: 'danger' } as const;

export function useConditions(): Option<Condition>[] {
  const { t } = useTranslation('stock');
  return CONDITIONS.map((value) => ({ value, label: t(`condition.${value}`) }));
}

export function ReturnBadge({ status }: { status: OutletReturnStatus }): ReactElement {
  const { t } = useTranslation('outletReturns');
  return <Badge label={t(`status.${status}`)} tone={TONES[status]} />;
}

export function ReturnRow({
  request: { customerName, number, productNames, status, at },
  ...link
}: { request: ItemOf<typeof outletReturnApi.listOutletReturns> } & Partial<ListRowProps>): ReactElement {
  const format = useFormat();
  return (
    <ListRow
      {...link}
      icon="arrow-undo"
      tone={TONES[status]}
      title={customerName}
      subtitle={`${number} · ${productNames.join(', ')}`}
      badges={
        <>
          <ReturnBadge status={status} />
          <Text type="caption" ink="faint">
            {format.moment(at)}
          </Text>
        </>
      }
    />
  );
}

/** Those that the server does not have yet, of one outlet or of all. */
export function QueuedReturns({ customerId }: { customerId?: string }): ReactElement[] {
  return usePendingWrites(outletReturnApi.recordOutletReturn)
    .filter((entry) => isUnsent(entry) && (!customerId || entry.input.customerId === customerId))
    .map(({ id, title, subtitle, details, state }) => (
      <ListRow
        key={id}
        icon="arrow-undo"
        tone="warning"
        title={subtitle ?? title}
        subtitle={details}
        badges={<PendingBadge state={state} />}
      />
    ));
}

/** The way to record a return, above those already recorded, so that none is recorded twice. */
export function ReturnsAtOutlet({ customerId }: { customerId: string }): ReactElement | null {
  const { t } = useTranslation('outletReturns');
  const enabled = useCan()(outletReturnApi.recordOutletReturn);
  const waiting = useList(outletReturnApi.listOutletReturns, { customerId, status: 'waiting' }, { enabled });
  if (!enabled) return null;
  return (
    <>
      <ListRow
        icon="arrow-undo"
        title={t('takeBack')}
        subtitle={t('takeBackHint')}
        onPress={() => router.push(`/outlet-return/new?customerId=${customerId}`)}
      />
      <QueuedReturns customerId={customerId} />
      {waiting.data?.map((request) => (
        <ReturnRow
          key={request.id}
          request={request}
          onPress={() => router.push(`/outlet-return/${request.id}`)}
        />
      ))}
    </>
  );
}

export function ReturnsButton(): ReactElement | null {
  const { t } = useTranslation('outletReturns');
  if (!useCan()(outletReturnApi.listOutletReturns)) return null;
  return (
    <IconButton icon="arrow-undo-outline" label={t('title')} onPress={() => router.push('/outlet-returns')} />
  );
}
