// One customer's private link, and the reminders that they have had.
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { LinkCard } from './link-card';
import { useReminderText } from './reminder-parts';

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
