// One customer's private link, and the reminders that they have had.
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { useReminderText } from './reminder-parts';

function LinkCard({ id, url }: { id: string; url: string | null }): ReactElement {
  const { t } = useTranslation('collecting');
  const write = useWrite();
  const { files } = useDevice();
  return (
    <Card lead>
      <Text type="heading">{t('link')}</Text>
      <Text ink="secondary">{t('linkHint')}</Text>
      {!!url && (
        <Text type="caption" ink="accent" selectable>
          {url}
        </Text>
      )}
      <Button
        icon="share-social-outline"
        label={t('shareLink')}
        onPress={async () => files.shareText((await write(reminderApi.makeCustomerLink, { id })).url)}
      />
      {!!url && (
        <ConfirmButton
          kind="danger"
          label={t('withdraw')}
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          onPress={() => write(reminderApi.withdrawCustomerLink, { id })}
        />
      )}
    </Card>
  );
}

export function CustomerRemindersScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['collecting', 'customers', 'payments']);
  const reminderText = useReminderText();
  const sent = useList(reminderApi.listReminders, { id });
  return (
    <ReadScreen
      title={t('customers:linkAndReminders')}
      subtitle={useCustomer(id).data?.name}
      read={useRead(reminderApi.getCustomerLink, { id })}
    >
      {({ url }) => (
        <>
          <LinkCard id={id} url={url} />
          <ListRow
            icon="book"
            title={t('customers:statement')}
            onPress={() => router.push(`/statement/${id}`)}
          />
          <Section title={t('reminders')}>
            {sent.data?.length === 0 && <Text ink="secondary">{t('neverReminded')}</Text>}
            {sent.data?.map((reminder, place) => (
              <ListRow
                key={place}
                icon="notifications"
                tone="info"
                title={formatRupees(reminder.amount)}
                subtitle={reminderText(reminder)}
              />
            ))}
            {sent.hasMore && <Button kind="quiet" label={t('payments:showMore')} onPress={sent.loadMore} />}
          </Section>
        </>
      )}
    </ReadScreen>
  );
}
