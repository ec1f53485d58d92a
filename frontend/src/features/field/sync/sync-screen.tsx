// What waits to be sent, what needs attention, and what this phone holds for working with no signal.
import { formatRupees, groupDigits } from '@pedhi/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '@/src/api/use-api';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { localList, PagedList } from '@/src/components/paged-list';
import { Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';
import { type Entry, isUnsent } from '@/src/sync/entries';
import { PendingBadge } from '@/src/sync/pending-badge';
import { useSync } from '@/src/sync/sync-provider';
import { useMirror } from '@/src/sync/use-mirror';
import { useEntries, useQueueCounts } from '@/src/sync/use-queue';
import { RefusedEntry } from './refused-entry';

function Standing(): ReactElement {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const can = useCan();
  const online = useOnline();
  const sync = useSync();
  const { waiting, attention } = useQueueCounts();
  const { data: work, updatedAt } = useMirror(sync.work.mirror, (copy) => copy);
  const products = useMirror(sync.products.mirror, ({ data }) => data);
  return (
    <Card lead gap="sm">
      <Row>
        <Badge label={t(online ? 'online' : 'offline')} tone={online ? 'accent' : 'warning'} />
      </Row>
      {attention > 0 && (
        <Text type="heading" ink="danger">
          {t('attentionCount', { count: attention })}
        </Text>
      )}
      {waiting > 0 && <Text type="heading">{t('waitingCount', { count: waiting })}</Text>}
      {attention + waiting === 0 && <Text type="heading">{t('allSent')}</Text>}
      {work && (
        <>
          <Divider />
          {products && <Fact label={t('productsHeld')} value={groupDigits(products.count)} />}
          {work.outlets.count > 0 && (
            <Fact label={t('outletsHeld')} value={groupDigits(work.outlets.count)} />
          )}
          {can('deliveries.work') && (
            <Fact label={t('deliveriesHeld')} value={groupDigits(work.deliveries.length)} />
          )}
          <Fact
            label={t('refreshed')}
            value={updatedAt ? format.moment(new Date(updatedAt).toISOString()) : null}
          />
        </>
      )}
    </Card>
  );
}

function WaitingEntry({ entry: { title, subtitle, amount, queuedAt } }: { entry: Entry }): ReactElement {
  const format = useFormat();
  return (
    <ListRow
      icon="cloud-upload"
      tone="warning"
      title={title}
      subtitle={subtitle}
      amount={amount ? formatRupees(amount) : undefined}
      badges={
        <>
          <PendingBadge />
          <Text type="caption" ink="faint">
            {format.moment(queuedAt)}
          </Text>
        </>
      }
    />
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation(['sync', 'navigation']);
  const toast = useToast();
  const { run, queue } = useSync();
  const entries = useEntries();
  const rows = (['attention', 'waiting'] as const).flatMap((wanted) =>
    entries.filter(({ state }) => state === wanted),
  );
  const refused = rows.filter(({ problem }) => problem);

  async function retryAll(): Promise<void> {
    for (const { id } of refused) await queue.retry(id);
  }

  async function syncNow(): Promise<void> {
    if (!(await run())) toast(t('notSynced'), 'warning');
    else if (!queue.mirror.getState().entries.some(isUnsent)) toast(t('synced'));
  }

  return (
    <Screen
      title={t('navigation:sync')}
      scroll={false}
      footer={
        <Row wrap>
          {refused.length > 1 && <Button grow kind="second" label={t('retryAll')} onPress={retryAll} />}
          <Button grow icon="sync" label={t('syncNow')} onPress={syncNow} />
        </Row>
      }
    >
      <PagedList
        list={{ ...localList(rows), refresh: run }}
        keyOf={({ id }) => id}
        header={<Standing />}
        empty={{ icon: 'cloud-done', title: t('none'), hint: t('noneHint') }}
        renderRow={(entry) =>
          entry.state === 'attention' ? (
            <RefusedEntry key={entry.id} entry={entry} />
          ) : (
            <WaitingEntry entry={entry} />
          )
        }
      />
    </Screen>
  );
}
