// The list of payments to suppliers, and one of them.
import { type ListedSupplierPayment, supplierPaymentApi } from '@pedhi/core/api/buying/supplier-payments';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { SUPPLIER_PAYMENTS_TABLE } from '@pedhi/core/api/office/tables/buying';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Badge } from '@/src/components/badge';
import { Fact } from '@/src/components/fact';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { ReadScreen } from '@/src/components/read-states';
import { useTable } from '@/src/components/table/use-table';
import { useSearchParam } from '@/src/components/use-address';
import {
  CancelButton,
  DocumentHead,
  forSupplier,
  NewButton,
} from '@/src/features/buying/suppliers/document-parts';
import { useSupplier } from '@/src/features/buying/suppliers/supplier-field';
import { useFormat } from '@/src/i18n/use-format';

function PaymentBadge({ payment }: { payment: ListedSupplierPayment }): ReactElement {
  const { t } = useTranslation('purchases');
  if (payment.cancelledAt) return <Badge label={t('reversed')} tone="danger" />;
  return payment.amount < 0 ? (
    <Badge label={t('kind.refund')} tone="info" />
  ) : (
    <Badge label={t('paid')} tone="accent" />
  );
}

export function SupplierPaymentScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  return (
    <ReadScreen title={t('kind.payment')} read={useRead(supplierPaymentApi.getSupplierPayment, { id })}>
      {(payment) => {
        const onAccount = payment.amount - sumBy(payment.bills, ({ amount }) => amount);
        return (
          <>
            <DocumentHead
              document={payment}
              heading={formatRupees(Math.abs(payment.amount))}
              badge={<PaymentBadge payment={payment} />}
            >
              <Fact label={t('method')} value={t(`common:method.${payment.method}`)} />
              {!!payment.reference && <Fact label={t('reference')} value={payment.reference} />}
              {onAccount > 0 && <Fact label={t('onAccount')} value={formatRupees(onAccount)} />}
            </DocumentHead>
            {payment.bills.map(({ billId, number, amount }) => (
              <ListRow
                key={billId}
                icon="receipt"
                title={`${t('bill')} ${number}`}
                amount={formatRupees(amount)}
                onPress={() => router.push(`/purchase-bill/${billId}`)}
              />
            ))}
            {!payment.cancelledAt && (
              <CancelButton
                label={t('reverse')}
                message={t('reverseMessage')}
                onCancel={(reason) => write(supplierPaymentApi.reverseSupplierPayment, { id, reason })}
              />
            )}
          </>
        );
      }}
    </ReadScreen>
  );
}

export function SupplierPaymentsScreen({ supplierId }: { supplierId?: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const search = useSearchParam();
  const { query, view } = useTable(SUPPLIER_PAYMENTS_TABLE, { q: search.q, supplierId });
  const list = useList(supplierPaymentApi.listSupplierPayments, query);
  return (
    <ListScreen
      title={t('payments')}
      subtitle={useSupplier(supplierId).data?.name}
      action={<NewButton label={t('newPayment')} href={forSupplier('/supplier-payment/new', supplierId)} />}
      search={search}
      searchPlaceholder={t('search')}
      list={list}
      table={view && { ...view, list }}
      empty={{ icon: 'wallet', title: t('noPayments'), hint: t('noPaymentsHint') }}
      detail={{ href: (id) => `/supplier-payment/${id}`, Screen: SupplierPaymentScreen }}
      renderRow={(payment, link) => (
        <ListRow
          {...link}
          icon="wallet"
          title={payment.supplierName}
          subtitle={`${t(`common:method.${payment.method}`)} · ${format.day(payment.date)}`}
          amount={formatRupees(Math.abs(payment.amount))}
          badges={<PaymentBadge payment={payment} />}
        />
      )}
    />
  );
}
