// An entry that needs attention: why, and each way out.
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Beside, Column, Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import type { Entry } from '@/src/sync/entries';
import { holdsMoney, isHandIn } from '@/src/sync/hand-in';
import { PendingBadge } from '@/src/sync/pending-badge';
import { useSync } from '@/src/sync/sync-provider';
import { ShareEntriesButton } from './share-entries-button';

export function RefusedEntry({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const format = useFormat();
  const { queue } = useSync();
  const { id, title, subtitle, details, problem, mendHref } = entry;
  const amount = entry.amount ? formatRupees(entry.amount) : '';
  const time = format.moment(entry.queuedAt);
  const wayOut = holdsMoney(entry) ? 'handIn' : 'discard';

  return (
    <Column role="group" aria-label={[title, subtitle].filter(Boolean).join(', ')}>
      <Card>
        <Row spread wrap>
          <PendingBadge state="attention" />
          <Text type="caption" ink="secondary">
            {time}
          </Text>
        </Row>
        <Beside end={<Text type="amount">{amount}</Text>}>
          <Text type="strong">{title}</Text>
          {!!subtitle && <Text ink="secondary">{subtitle}</Text>}
        </Beside>
        {!!details && (
          <Text type="caption" ink="secondary" numberOfLines={6}>
            {details}
          </Text>
        )}
        <Notice tone={problem ? 'danger' : 'warning'} message={problem?.message ?? t('heldBack')}>
          {problem?.code === 'not_found' && <Text ink="secondary">{t('notFoundHint')}</Text>}
        </Notice>
        <Row wrap>
          {!!mendHref && (
            <Button
              grow
              compact
              kind={problem ? 'main' : 'quiet'}
              icon="create-outline"
              label={t('mend')}
              onPress={() => router.push(`${mendHref}${mendHref.includes('?') ? '&' : '?'}mend=${id}`)}
            />
          )}
          {!!problem && (
            <Button
              grow
              compact
              kind="second"
              icon="refresh"
              label={t('common:retry')}
              onPress={() => queue.retry(id)}
            />
          )}
          <ShareEntriesButton grow compact kind="quiet" entries={[entry]} />
          {!isHandIn(entry) && (
            <ConfirmButton
              grow
              compact
              kind={wayOut === 'handIn' ? 'second' : 'danger'}
              icon={wayOut === 'handIn' ? 'wallet-outline' : 'trash-outline'}
              label={t(wayOut)}
              title={t(`${wayOut}.title`, { amount })}
              message={t(`${wayOut}.message`)}
              onPress={() => queue.giveUp(id)}
            />
          )}
        </Row>
      </Card>
    </Column>
  );
}
