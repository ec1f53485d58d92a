// Lets a manager or a salesperson have a customer sent their link, which they may not open themselves.
import { reminderApi } from '@pedhi/core/api/billing/reminders';
import type { Customer } from '@pedhi/core/api/catalogue/customers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { useCan, useMember } from '@/src/auth/use-session';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { useToast } from '@/src/components/toast';

export function SendLinkButton({ customer }: { customer: Customer }): ReactElement | null {
  const { t } = useTranslation('collecting');
  const [can, write, toast] = [useCan(), useWrite(), useToast()];
  const { id, name, guest, archived } = customer;
  const orders = useMember().business.tradeFeatures.includes('link_orders') && !guest && !archived;
  if (!orders || !can(reminderApi.sendCustomerLink) || can(reminderApi.getCustomerLink)) return null;
  return (
    <ConfirmButton
      kind="second"
      icon="link"
      label={t('sendLink')}
      title={t('sendLink.title', { name })}
      message={t('sendLink.message')}
      onPress={async () => {
        const { sentTo } = await write(reminderApi.sendCustomerLink, { id });
        toast(t('linkSent', { to: sentTo.join(', ') }));
      }}
    />
  );
}
