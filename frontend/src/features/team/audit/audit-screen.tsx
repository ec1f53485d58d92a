// The Owner's record of who changed what, newest first.
import {
  AUDIT_TOPIC_NAMES,
  AUDIT_TOPICS,
  type AuditAction,
  auditApi,
  type AuditEntry,
  type AuditTopic,
} from '@pedhi/core/api/team/audit';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Chips } from '@/src/components/chips';
import type { IconName } from '@/src/components/icon';
import { Column } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';
import { useAuditWords } from './use-audit-words';

const LOOKS: Record<AuditTopic, { icon: IconName; tone: Tone }> = {
  team: { icon: 'people', tone: 'violet' },
  prices: { icon: 'pricetag', tone: 'info' },
  stock: { icon: 'cube', tone: 'warning' },
  cancellations: { icon: 'close-circle', tone: 'danger' },
  money: { icon: 'wallet', tone: 'accent' },
  purchases: { icon: 'bag-handle', tone: 'info' },
  business: { icon: 'settings', tone: 'neutral' },
};

/** The route of the record that an entry is about. */
const RECORDS: Partial<Record<AuditAction, string>> = {
  member_invited: 'member',
  role_changed: 'member',
  member_renamed: 'member',
  email_changed: 'member',
  price_changed: 'product',
  cost_given: 'product',
  price_includes_tax_changed: 'product',
  gst_rate_changed: 'product',
  stock_received: 'product',
  stock_counted: 'product',
  stock_set_aside: 'product',
  stock_transferred: 'product',
  batch_changed: 'product',
  stock_written_off: 'product',
  order_price_set: 'order',
  order_cancelled: 'order',
  invoice_cancelled: 'invoice',
  credit_note_issued: 'credit-note',
  debit_note_issued: 'invoice',
  claim_closed: 'claim',
  claim_cancelled: 'claim',
  payment_reversed: 'payment',
  bounce_charge_waived: 'payment',
  customer_link_sent: 'customer',
  customer_link_withdrawn: 'customer',
  credit_limit_changed: 'customer',
  opening_dues_changed: 'customer',
};

function EntryRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const { subject, change } = useAuditWords()(entry);
  const topic = AUDIT_TOPIC_NAMES.find((name) =>
    AUDIT_TOPICS[name].some((action) => action === entry.action),
  );
  const record = entry.recordId && RECORDS[entry.action];
  return (
    <ListRow
      {...LOOKS[topic ?? 'business']}
      title={t(entry.action)}
      subtitle={subject}
      onPress={record ? () => router.push(`/${record}/${entry.recordId}`) : undefined}
      badges={
        <Column gap="none" grow>
          {!!change && <Text type="value">{change}</Text>}
          {!!entry.reason && <Text>“{format.reason(entry.reason)}”</Text>}
          <Text type="caption" ink="secondary">
            {entry.actorName ?? t('automatic')} · {format.moment(entry.at)}
          </Text>
        </Column>
      }
    />
  );
}

export function AuditScreen(): ReactElement {
  const { t } = useTranslation(['audit', 'navigation', 'common']);
  const search = useSearch();
  const [topic, setTopic] = useState<AuditTopic>();
  const topics = [
    { value: undefined, label: t('common:all') },
    ...AUDIT_TOPIC_NAMES.map((value) => ({ value, label: t(`topic.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('navigation:audit')}
      subtitle={t('navigation:audit.hint')}
      search={search}
      searchPlaceholder={t('search')}
      filters={<Chips scroll label={t('topic')} options={topics} value={topic} onChange={setTopic} />}
      list={useList(auditApi.listAuditEntries, { q: search.q, topic })}
      filtered={topic !== undefined}
      empty={{ icon: 'shield-checkmark', title: t('common:nothingYet'), hint: t('noneHint') }}
      renderRow={(entry) => <EntryRow entry={entry} />}
    />
  );
}
