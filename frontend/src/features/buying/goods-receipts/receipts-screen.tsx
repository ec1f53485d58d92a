// The list of goods receipts. For a store manager it is the whole of Purchases.
import { goodsReceiptApi } from '@pedhi/core/api/buying/goods-receipts';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { forSupplier, NewButton } from '@/src/features/buying/suppliers/document-parts';
import { PurchasesMenu } from '@/src/features/buying/suppliers/purchases-menu';
import { useSupplier } from '@/src/features/buying/suppliers/supplier-field';
import { useFormat } from '@/src/i18n/use-format';
import { ReceiptBadge, ReceiptScreen } from './receipt-screen';

export function ReceiptsScreen({
  supplierId,
  show,
}: {
  supplierId?: string;
  show?: 'unbilled';
}): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const search = useSearch();
  const isTop = !useCan()('costs.read') && !supplierId;
  const [unbilled, setUnbilled] = useState(show === 'unbilled');
  const filters = [
    { value: false, label: t('common:all') },
    { value: true, label: t('awaitsBill') },
  ];
  return (
    <ListScreen
      title={t(isTop ? 'title' : 'receipts')}
      subtitle={useSupplier(supplierId).data?.name}
      action={<NewButton label={t('newReceipt')} href={forSupplier('/goods-receipt/new', supplierId)} />}
      search={search}
      searchPlaceholder={t('search')}
      filters={<Chips scroll label={t('show')} options={filters} value={unbilled} onChange={setUnbilled} />}
      header={isTop && !search.q && <PurchasesMenu />}
      list={useList(goodsReceiptApi.listGoodsReceipts, { q: search.q, supplierId, unbilled })}
      filtered={unbilled}
      empty={{ icon: 'download', title: t('noReceipts'), hint: t('noReceiptsHint') }}
      detail={{ href: (id) => `/goods-receipt/${id}`, Screen: ReceiptScreen }}
      renderRow={(receipt, link) => (
        <ListRow
          {...link}
          icon="download"
          title={receipt.supplierName}
          subtitle={`${receipt.number} · ${format.day(receipt.date)}`}
          badges={<ReceiptBadge receipt={receipt} />}
        />
      )}
    />
  );
}
