// Purchases: suppliers' bills, and the way to the rest of buying.
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { supplierApi } from '@pedhi/core/api/buying/suppliers';
import { formatRupees } from '@pedhi/core/rules/money';
import { PURCHASE_BILLS_TABLE } from '@pedhi/core/api/office/tables/buying';
import { router } from 'expo-router';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { Tile, Tiles } from '@/src/components/tile';
import { ReceiptsScreen } from '@/src/features/buying/goods-receipts/receipts-screen';
import { forSupplier, NewButton } from '@/src/features/buying/suppliers/document-parts';
import { PurchasesMenu } from '@/src/features/buying/suppliers/purchases-menu';
import { useSupplier } from '@/src/features/buying/suppliers/supplier-field';
import { useFormat } from '@/src/i18n/use-format';
import { BillBadge, BillScreen } from './bill-screen';

const FILTERS = ['unpaid', 'overdue', 'cancelled'] as const;

function Overview(): ReactElement {
  const { t } = useTranslation('purchases');
  const dues = useRead(supplierApi.getSupplierDues, {}).data;
  return (
    <>
      {!!dues?.owed && (
        <Tiles>
          <Tile
            icon="wallet"
            tone="danger"
            label={t('toPay')}
            value={formatRupees(dues.owed)}
            caption={t('supplierCount', { count: dues.owedTo })}
            onPress={() => router.push('/suppliers?show=owed')}
          />
        </Tiles>
      )}
      <PurchasesMenu />
    </>
  );
}

function BillsScreen({ supplierId }: { supplierId?: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const search = useSearchParam();
  const [show, setShow] = useParam('show', FILTERS);
  const { query, view } = useTable(PURCHASE_BILLS_TABLE, { q: search.q, supplierId, show });
  const list = useList(purchaseBillApi.listPurchaseBills, query);
  const filters = [
    { value: undefined, label: t('common:all') },
    ...FILTERS.map((value) => ({ value, label: t(value) })),
  ];
  return (
    <ListScreen
      title={t(supplierId ? 'bills' : 'title')}
      subtitle={useSupplier(supplierId).data?.name}
      action={<NewButton label={t('newBill')} href={forSupplier('/purchase-bill/new', supplierId)} />}
      search={search}
      searchPlaceholder={t('search')}
      filters={<Chips scroll label={t('show')} options={filters} value={show} onChange={setShow} />}
      header={!supplierId && !show && !search.q && <Overview />}
      list={list}
      table={view && { ...view, list, notice: !supplierId && <PurchasesMenu /> }}
      filtered={!!show}
      empty={{ icon: 'bag-handle', title: t('noBills'), hint: t('noBillsHint') }}
      detail={{ href: (id) => `/purchase-bill/${id}`, Screen: BillScreen }}
      renderRow={(bill, link) => (
        <ListRow
          {...link}
          icon="receipt"
          title={bill.supplierName}
          subtitle={`${bill.number} · ${format.day(bill.date)}`}
          amount={formatRupees(bill.total)}
          amountCaption={
            bill.due > 0 && bill.due < bill.total
              ? t('amountToPay', { amount: formatRupees(bill.due) })
              : undefined
          }
          badges={<BillBadge bill={bill} />}
        />
      )}
    />
  );
}

export function PurchasesScreen({ supplierId }: { supplierId?: string }): ReactElement {
  return useCan()('costs.read') ? (
    <BillsScreen supplierId={supplierId} />
  ) : (
    <ReceiptsScreen supplierId={supplierId} />
  );
}
