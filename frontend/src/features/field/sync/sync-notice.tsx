// Says that something has not reached the server, and leads to it.
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/list-row';
import { useQueueCounts } from '@/src/sync/use-queue';

export function SyncNotice({ attentionOnly }: { attentionOnly?: boolean }): ReactElement | null {
  const { t } = useTranslation('sync');
  const { waiting, attention } = useQueueCounts();
  const open = (): void => router.push('/sync');
  if (attention > 0)
    return (
      <ListRow
        icon="alert"
        tone="danger"
        title={t('attentionCount', { count: attention })}
        subtitle={t('attentionHint')}
        onPress={open}
      />
    );
  if (waiting === 0 || attentionOnly) return null;
  return (
    <ListRow
      icon="cloud-upload"
      tone="warning"
      title={t('waitingCount', { count: waiting })}
      subtitle={t('waitingHint')}
      onPress={open}
    />
  );
}
