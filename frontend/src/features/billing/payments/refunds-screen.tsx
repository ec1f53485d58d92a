// The list of refunds.
import { refundApi } from '@pedhi/core/api/billing/refunds';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';

export function RefundsScreen({ customerId }: { customerId?: string }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const format = useFormat();
  const search = useSearch();
  const startRefund = (): void => router.push({ pathname: '/refund/new', params: { customerId } });
  return (
    <ListScreen
      title={t('refunds')}
      action={
        <Button
          compact
          icon="add"
          label={t('common:new')}
          spokenLabel={t('refund.new')}
          onPress={startRefund}
        />
      }
      search={search}
      searchPlaceholder={t('refund.search')}
      list={useList(refundApi.listRefunds, { q: search.q, customerId })}
      empty={{ icon: 'return-up-back', title: t('refund.none'), hint: t('refund.noneHint') }}
      renderRow={(refund) => (
        <ListRow
          icon="return-up-back"
          tone="danger"
          title={refund.customerName}
          subtitle={`${t(`common:method.${refund.method}`)} · ${format.moment(refund.at)}`}
          amount={formatRupees(refund.amount)}
          amountInk="danger"
          badges={
            <Text type="caption" ink="faint">
              {[refund.madeByName, refund.reference, refund.note].filter(Boolean).join(' · ')}
            </Text>
          }
          onPress={() => router.push(`/statement/${refund.customerId}`)}
        />
      )}
    />
  );
}
