// What My day and an outlet's screen show of the van.
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/src/components/list-row';
import { PendingBadge } from '@/src/sync/pending-badge';
import { type PhoneSale, useOwnVan, useVanSales } from './use-own-van';

export function MyVanRow(): ReactElement | null {
  const { t } = useTranslation('vans');
  const van = useOwnVan();
  if (!van) return null;
  return (
    <ListRow
      icon="bus"
      tone="info"
      title={van.name}
      subtitle={t('productsOnBoard', { count: van.stock.size })}
      amount={formatRupees(sumBy(van.sales, ({ total }) => total))}
      amountCaption={t('sold')}
      onPress={() => router.push('/my-van')}
    />
  );
}

export function NoteRow({ sale, title }: { sale: PhoneSale; title: string }): ReactElement {
  return (
    <ListRow
      icon="document-text"
      title={title}
      subtitle={sale.noteNumber}
      amount={formatRupees(sale.total)}
      badges={sale.pending && <PendingBadge state={sale.pending} />}
      onPress={() => router.push(`/van-sale/${sale.id}`)}
    />
  );
}

export function NotesAtOutlet({ customerId }: { customerId: string }): ReactElement[] {
  const { t } = useTranslation('vans');
  return useVanSales()
    .filter((sale) => sale.customerId === customerId)
    .map((sale) => <NoteRow key={sale.id} sale={sale} title={t('note')} />);
}
