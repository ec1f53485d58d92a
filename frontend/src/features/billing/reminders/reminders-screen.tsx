// The queue of overdue customers, reminded one at a time by the share sheet or all at once.
import { type OverdueCustomer, reminderApi } from '@pedhi/core/api/billing/reminders';
import { type BulkResult, MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { daysBetween } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { RefusedNotice } from '@/src/components/refused-notice';
import { useSearch } from '@/src/components/search-box';
import { useToast } from '@/src/components/toast';
import { today } from '@/src/i18n/use-format';
import { ShareReminderButton, useReminderText } from './reminder-parts';

function OverdueRow({ customer }: { customer: OverdueCustomer }): ReactElement {
  const { t } = useTranslation(['collecting', 'ledger']);
  const reminderText = useReminderText();
  const { id, name, overdue, firstDueOn, lastReminder } = customer;
  const daysLate = firstDueOn ? daysBetween(firstDueOn, today()) : 0;
  const age = daysLate > 0 ? t('ledger:daysLate', { count: daysLate }) : t('ledger:kind.opening');
  return (
    <ListRow
      title={name}
      subtitle={lastReminder ? `${age}\n${reminderText(lastReminder)}` : age}
      amount={formatRupees(overdue)}
      amountInk="warning"
      badges={
        <>
          <ShareReminderButton compact customer={customer} />
          <Button
            compact
            kind="quiet"
            label={t('details')}
            spokenLabel={`${t('details')}: ${name}`}
            onPress={() => router.push(`/reminder/${id}`)}
          />
        </>
      }
    />
  );
}

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation(['collecting', 'ledger']);
  const write = useWrite();
  const toast = useToast();
  const search = useSearch();
  const [reminded, setReminded] = useState(false);
  const [refused, setRefused] = useState<BulkResult['refused']>([]);
  const list = useList(reminderApi.listOverdue, { q: search.q, reminded, limit: MAX_AT_ONCE });
  const sendsSms = useRead(reminderApi.getReminderSettings, {}).data?.sms;

  function sendButton(channel: 'sms' | 'mail'): ReactElement | false {
    const reached = (list.data ?? []).filter(({ phone, email }) =>
      channel === 'sms' ? sendsSms && phone : email,
    );
    const customerIds = reached.slice(0, MAX_AT_ONCE).map(({ id }) => id);
    const count = customerIds.length;
    async function send(): Promise<void> {
      const result = await write(reminderApi.sendReminders, { customerIds, channel });
      setRefused(result.refused);
      if (result.done.length > 0) toast(t('remindersSent', { count: result.done.length }));
    }
    return (
      count > 0 && (
        <ConfirmButton
          grow
          kind={channel === 'sms' ? 'main' : 'second'}
          label={t(`send.${channel}`, { count })}
          title={t('send.title', { count })}
          message={t('send.message')}
          onPress={send}
        />
      )
    );
  }

  const [byMail, bySms] = [sendButton('mail'), sendButton('sms')];
  const views = [
    { value: false, label: t('toRemind') },
    { value: true, label: t('reminded') },
  ];
  return (
    <ListScreen
      title={t('reminders')}
      search={search}
      searchPlaceholder={t('ledger:search')}
      filters={<Chips scroll label={t('show')} options={views} value={reminded} onChange={setReminded} />}
      header={refused.length > 0 && <RefusedNotice title={t('notReminded')} refused={refused} />}
      footer={
        (byMail || bySms) && (
          <Row wrap>
            {byMail}
            {bySms}
          </Row>
        )
      }
      list={list}
      filtered={reminded}
      empty={{ icon: 'checkmark-done', title: t('noOneToRemind'), hint: t('noOneToRemindHint') }}
      renderRow={(customer) => <OverdueRow customer={customer} />}
    />
  );
}
