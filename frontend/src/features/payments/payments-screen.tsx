// The list of payments.
import { paymentApi } from '@pedhi/core/api/payments';
import { PAYMENT_STATUSES } from '@pedhi/core/rules/payment-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { useCustomer } from '@/src/features/customers/use-customers';
import { usePaymentRow } from './payment-row';
import { PaymentScreen } from './payment-screen';

export function PaymentsScreen(params: { status?: string; customerId?: string }): ReactElement {
  const { t } = useTranslation(['payments', 'common']);
  const { customerId } = params;
  const status = PAYMENT_STATUSES.find((known) => known === params.status);
  const search = useSearch();
  const rowOf = usePaymentRow();
  const list = useList(paymentApi.listPayments, { q: search.q, status, customerId });
  const options = [
    { value: undefined, label: t('common:all') },
    ...PAYMENT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
  ];
  return (
    <ListScreen
      title={t('title')}
      subtitle={useCustomer(customerId).data?.name}
      action={
        <Button
          compact
          icon="add"
          label={t('common:new')}
          spokenLabel={t('new')}
          onPress={() => router.push({ pathname: '/payment/new', params: { customerId } })}
        />
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={
        <Chips
          scroll
          label={t('status')}
          options={options}
          value={status}
          onChange={(chosen) => router.setParams({ status: chosen })}
        />
      }
      list={list}
      narrowed={!!status}
      empty={{ icon: 'wallet', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/payment/${id}`, Screen: PaymentScreen }}
      renderRow={(payment, link) => <ListRow {...link} {...rowOf(payment)} />}
    />
  );
}
