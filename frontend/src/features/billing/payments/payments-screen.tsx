// The list of payments, with those that are still on this phone above the rest.
import { type ListedPayment, PAYMENT_FILTERS, paymentApi } from '@pedhi/core/api/billing/payments';
import { ECOMMERCE } from '@pedhi/core/rules/apps';
import { PAYMENTS_TABLE } from '@pedhi/core/api/office/tables/billing';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { WaitingLine } from '@/src/components/table/table-tools';
import { useSearchParam } from '@/src/components/use-address';
import { useCustomer } from '@/src/features/catalogue/customers/use-customers';
import { usePaymentRow } from './payment-row';
import { PaymentScreen } from './payment-screen';
import { type QueuedPayment, useQueuedPayments } from './queued-payments';

export function PaymentsScreen(params: { status?: string; customerId?: string }): ReactElement {
  const { t } = useTranslation(['payments', 'collecting', 'common']);
  const can = useCan();
  const { customerId } = params;
  const status = PAYMENT_FILTERS.find((known) => known === params.status);
  const toClear = status === 'pending' || status === 'refund_due';
  const search = useSearchParam();
  const rowOf = usePaymentRow();
  const { query, view } = useTable(PAYMENTS_TABLE, { q: search.q, status, customerId });
  const list = useList(paymentApi.listPayments, query);
  const queued = useQueuedPayments().filter(
    (payment) =>
      !status &&
      (!customerId || payment.customerId === customerId) &&
      payment.row.title.toLowerCase().includes(search.q?.toLowerCase() ?? '') &&
      !list.data?.some(({ id }) => id === payment.id),
  );
  const data: (QueuedPayment | ListedPayment)[] | undefined =
    queued.length > 0 ? [...queued, ...(list.data ?? [])] : list.data;

  const filters = PAYMENT_FILTERS.filter(
    (filter) => filter !== 'refund_due' || can({ access: 'payments.manage', apps: ECOMMERCE }),
  );
  const options = [
    { value: undefined, label: t('common:all') },
    ...(can('payments.manage') ? [{ value: 'cheques', label: t('collecting:cheques') }] : []),
    ...filters.map((value) => ({ value, label: t(`status.${value}`) })),
    ...(can('payments.manage') ? [{ value: 'refunds', label: t('refunds') }] : []),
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
        <Chips<string | undefined>
          scroll
          label={t('status')}
          options={options}
          value={status}
          onChange={(chosen) =>
            chosen === 'refunds'
              ? router.push({ pathname: '/refunds', params: { customerId } })
              : chosen === 'cheques'
                ? router.push('/cheques')
                : router.setParams({ status: chosen })
          }
        />
      }
      list={{ ...list, data }}
      table={view && { ...view, list, notice: <WaitingLine count={queued.length} /> }}
      filtered={!!status && !toClear}
      empty={
        toClear
          ? { icon: 'checkmark-done', title: t(`none.${status}`) }
          : { icon: 'wallet', title: t('none'), hint: t('noneHint') }
      }
      detail={{ href: (id) => `/payment/${id}`, Screen: PaymentScreen }}
      renderRow={(payment, link) => (
        <ListRow {...link} {...('row' in payment ? payment.row : rowOf(payment))} />
      )}
    />
  );
}
