// The button that shares a reminder, and how a past one reads.
import { type Reminder, reminderApi } from '@pedhi/core/api/billing/reminders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button, type ButtonProps } from '@/src/components/button';
import { useDevice } from '@/src/device/device';
import { useFormat } from '@/src/i18n/use-format';

export function ShareReminderButton({
  customer,
  ...button
}: { customer: { id: string; name: string } } & Partial<ButtonProps>): ReactElement {
  const { t } = useTranslation('collecting');
  const write = useWrite();
  const { files } = useDevice();
  return (
    <Button
      kind="second"
      icon="share-social-outline"
      label={t('remind')}
      spokenLabel={`${t('remind')}: ${customer.name}`}
      {...button}
      onPress={async () =>
        files.shareText((await write(reminderApi.shareReminder, { id: customer.id })).text)
      }
    />
  );
}

/** "SMS · Asha · 3 Jan, 10:15". */
export function useReminderText(): (reminder: Reminder) => string {
  const { t } = useTranslation('collecting');
  const format = useFormat();
  return ({ channel, sentByName, at }) =>
    [t(`channel.${channel}`), sentByName, format.moment(at)].filter(Boolean).join(' · ');
}
