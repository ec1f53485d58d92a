// Unsent entries of businesses other than the open one. For someone who has left a team, this is the only way to them.
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/src/auth/use-session';
import { Dialog } from '@/src/components/dialog';
import { ListRow } from '@/src/components/list-row';
import { localList, PagedList } from '@/src/components/paged-list';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';
import { type Entry, readUnsent } from '@/src/sync/entries';
import { ShareEntriesButton } from './share-entries-button';

export function UnsentElsewhere(): ReactElement | null {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { storage } = useDevice();
  const userId = useSession(({ user }) => user?.id);
  const openId = useSession(({ business }) => business?.id);
  const [unsent, setUnsent] = useState<Entry[]>([]);
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (userId) void readUnsent(storage, userId).then(setUnsent);
  }, [storage, userId]);

  const entries = unsent.filter(({ businessId }) => businessId !== openId);
  if (entries.length === 0) return null;
  const title = t('waitingCount', { count: entries.length });
  return (
    <>
      <ListRow
        icon="cloud-offline"
        tone="warning"
        title={title}
        subtitle={t(openId ? 'elsewhere' : 'seeOrShare')}
        onPress={() => setShown(true)}
      />
      {shown && (
        <Dialog
          title={title}
          scroll={false}
          footer={<ShareEntriesButton entries={entries} />}
          onClose={() => setShown(false)}
        >
          <PagedList
            list={localList(entries)}
            keyOf={({ id }) => id}
            header={<Text ink="secondary">{t('elsewhereHint')}</Text>}
            empty={{ icon: 'cloud-done', title: t('none') }}
            renderRow={({ title, subtitle, amount, details, queuedAt }) => (
              <ListRow
                title={title}
                subtitle={subtitle}
                amount={amount ? formatRupees(amount) : undefined}
                badges={
                  <Text type="caption" ink="secondary">
                    {[details, format.moment(queuedAt)].filter(Boolean).join('\n')}
                  </Text>
                }
              />
            )}
          />
        </Dialog>
      )}
    </>
  );
}
