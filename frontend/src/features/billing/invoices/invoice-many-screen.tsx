// The orders that have no invoice yet, to be ticked and invoiced together.
import { type BulkResult, MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { invoiceRunApi } from '@pedhi/core/api/billing/invoice-runs';
import { printRunApi } from '@pedhi/core/api/office/printing';
import { orderApi } from '@pedhi/core/api/selling/orders';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { ListScreen } from '@/src/components/list-screen';
import { RefusedNotice } from '@/src/components/refused-notice';
import { useSearch } from '@/src/components/search-box';
import { PrintButton } from '@/src/components/share-document-button';
import { useToast } from '@/src/components/toast';
import { OrderRow } from '@/src/features/selling/orders/order-row';
import { today } from '@/src/i18n/use-format';

export function InvoiceManyScreen(): ReactElement {
  const { t } = useTranslation(['invoices', 'printing']);
  const write = useWrite();
  const toast = useToast();
  const search = useSearch();
  const list = useList(orderApi.listOrders, { q: search.q, uninvoiced: true, limit: MAX_AT_ONCE });
  const [ticked, setTicked] = useState<string[]>([]);
  const [refused, setRefused] = useState<BulkResult['refused']>([]);
  const [issued, setIssued] = useState<string[]>([]);
  const shown = list.data?.map(({ id }) => id) ?? [];
  const count = ticked.length;
  const tick = (ids: string[]): void => setTicked(ids.slice(0, MAX_AT_ONCE));

  async function issue(): Promise<void> {
    const result = await write(invoiceRunApi.invoiceEachOrder, { orderIds: ticked });
    setTicked([]);
    setRefused(result.refused);
    setIssued(result.done);
    if (result.done.length > 0) toast(t('issuedMany', { count: result.done.length }));
  }

  return (
    <ListScreen
      title={t('many')}
      action={
        shown.length > 0 && (
          <Button
            compact
            kind="second"
            label={t(count > 0 ? 'tickNone' : 'tickAll')}
            onPress={() => tick(count > 0 ? [] : shown)}
          />
        )
      }
      search={search}
      searchPlaceholder={t('search')}
      header={<RefusedNotice title={t('notInvoiced')} refused={refused} />}
      list={list}
      empty={{ icon: 'checkmark-done', title: t('allInvoiced'), hint: t('allInvoicedHint') }}
      renderRow={(order) => (
        <OrderRow
          order={order}
          checked={ticked.includes(order.id)}
          onPress={() =>
            tick(ticked.includes(order.id) ? ticked.filter((id) => id !== order.id) : [...ticked, order.id])
          }
        />
      )}
      footer={
        count > 0 ? (
          <ConfirmButton
            label={t('issueMany', { count })}
            title={t('eachOrderQuestion')}
            message={t('neverEdited')}
            onPress={issue}
          />
        ) : issued.length > 0 ? (
          <PrintButton
            kind="main"
            document={printRunApi.printInvoices}
            input={{ orderIds: issued }}
            label={t('printing:bills', { count: issued.length })}
          />
        ) : (
          <PrintButton
            document={printRunApi.printInvoices}
            input={{ issuedOn: today() }}
            label={t('printing:todaysBills')}
          />
        )
      }
    />
  );
}
