// The changes to a product's stock: the latest few, and all of them. Also all products' transfers, counts and write-offs.
import type { Product } from '@pedhi/core/api/catalogue/products';
import { ENTRY_KINDS, stockApi, type StockMovement } from '@pedhi/core/api/catalogue/stock';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { type Href, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useCan, useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/card';
import { Chips } from '@/src/components/chips';
import type { IconName } from '@/src/components/icon';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { NotLoaded } from '@/src/components/read-states';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useProduct } from '@/src/features/catalogue/products/use-products';
import { useFormat } from '@/src/i18n/use-format';
import type { Tone } from '@/src/theme/tokens';
import { joined, useLotWords } from './lot-words';

const RECENT = 5;

const LOOKS: Record<StockMovement['kind'], { icon: IconName; tone: Tone }> = {
  opening: { icon: 'flag', tone: 'neutral' },
  received: { icon: 'download', tone: 'accent' },
  count: { icon: 'clipboard', tone: 'violet' },
  write_off: { icon: 'trash', tone: 'danger' },
  reserved: { icon: 'cart', tone: 'info' },
  released: { icon: 'close-circle', tone: 'neutral' },
  returned: { icon: 'arrow-undo', tone: 'warning' },
  sent: { icon: 'arrow-up-circle', tone: 'info' },
  brought_back: { icon: 'arrow-undo', tone: 'neutral' },
  exchanged: { icon: 'repeat', tone: 'neutral' },
  transfer: { icon: 'swap-horizontal', tone: 'violet' },
  set_aside: { icon: 'warning', tone: 'warning' },
  sent_back: { icon: 'arrow-redo', tone: 'warning' },
  receipt_undone: { icon: 'close-circle', tone: 'danger' },
};

function MovementRow({ movement, title }: { movement: StockMovement; title?: string }): ReactElement {
  const { t } = useTranslation('products');
  const format = useFormat();
  const words = useLotWords();
  const readsInvoices = useCan()('invoices.manage');
  const { kind, onHandChange, orderId, sourceKind, sourceId } = movement;
  // Where goods were only held or freed, that is the change to show.
  const qty = onHandChange || -movement.reservedChange;
  const bill: Href | undefined =
    sourceKind === 'invoice'
      ? `/invoice/${sourceId}`
      : sourceKind === 'credit_note'
        ? `/credit-note/${sourceId}`
        : undefined;
  const href: Href | undefined = orderId ? `/order/${orderId}` : readsInvoices ? bill : undefined;
  return (
    <ListRow
      {...LOOKS[kind]}
      title={title ?? t(`movement.${kind}`)}
      subtitle={joined(movement.sourceNumber, words.name(movement), movement.reason)}
      amount={`${qty > 0 ? '+' : ''}${formatQuantity(qty)}`}
      amountInk={qty > 0 ? 'accent' : 'main'}
      amountCaption={t('stockAfter', { stock: formatQuantity(movement.stockAfter) })}
      badges={
        <Text type="caption" ink="faint">
          {[format.moment(movement.at), movement.createdByName].filter(Boolean).join(' · ')}
        </Text>
      }
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}

export function RecentMovements({ product: { id } }: { product: Product }): ReactElement {
  const { t } = useTranslation('products');
  const read = useRead(stockApi.listMovements, { id, limit: RECENT });
  return (
    <Section
      title={t('history')}
      action={
        !!read.data?.nextCursor && (
          <Button
            compact
            kind="quiet"
            label={t('seeAll')}
            onPress={() => router.push(`/product/${id}/history`)}
          />
        )
      }
    >
      {read.data?.items.map((movement) => <MovementRow key={movement.id} movement={movement} />) ?? (
        <NotLoaded read={read} />
      )}
      {read.data?.items.length === 0 && <Text ink="secondary">{t('noMovements')}</Text>}
    </Section>
  );
}

export function StockHistoryScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('products');
  const search = useSearch();
  return (
    <ListScreen
      title={t('history')}
      subtitle={useProduct(id).data?.name}
      search={search}
      searchPlaceholder={t('searchHistory')}
      list={useList(stockApi.listMovements, { id, q: search.q })}
      empty={{ icon: 'time', title: t('noMovements') }}
      renderRow={(movement) => <MovementRow movement={movement} />}
    />
  );
}

export function StockEntriesScreen(): ReactElement {
  const { t } = useTranslation(['stock', 'products']);
  const search = useSearch();
  const [kind, setKind] = useState<(typeof ENTRY_KINDS)[number]>('count');
  const hasPlaces = useMember().business.tradeFeatures.includes('godowns');
  const kinds = ENTRY_KINDS.filter((each) => each !== 'transfer' || hasPlaces);
  return (
    <ListScreen
      title={t('products:history')}
      search={search}
      searchPlaceholder={t('searchEntries')}
      filters={
        <Chips
          scroll
          label={t('products:show')}
          options={kinds.map((value) => ({ value, label: t(`entries.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      }
      list={useList(stockApi.listStockEntries, { kind, q: search.q })}
      empty={{ icon: 'time', title: t('products:noMovements') }}
      renderRow={(entry) => <MovementRow movement={entry} title={entry.productName} />}
    />
  );
}
