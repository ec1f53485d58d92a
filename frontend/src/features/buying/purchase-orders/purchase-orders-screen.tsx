// The list of purchase orders, and one of them.
import { purchaseDocumentApi } from '@pedhi/core/api/buying/purchase-documents';
import { type PurchaseOrder, purchaseOrderApi } from '@pedhi/core/api/buying/purchase-orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList, useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useMember } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { ReadScreen } from '@/src/components/read-states';
import { useSearch } from '@/src/components/search-box';
import { useDevice } from '@/src/device/device';
import {
  CancelButton,
  DocumentHead,
  GoodsList,
  useGoodsWords,
} from '@/src/features/buying/suppliers/document-parts';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';

function OrderBadge({ order }: { order: PurchaseOrder }): ReactElement {
  const { t } = useTranslation('purchases');
  if (order.cancelledAt) return <Badge label={t('cancelled')} tone="danger" />;
  return order.arrivedAt ? (
    <Badge label={t('arrived')} tone="accent" />
  ) : (
    <Badge label={t('onItsWay')} tone="info" />
  );
}

export function PurchaseOrderScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common', 'ledger']);
  const { files } = useDevice();
  const { legalName } = useMember().business;
  const format = useFormat();
  const write = useWrite();
  const goodsWords = useGoodsWords();
  const read = useRead(purchaseOrderApi.getPurchaseOrder, { id });
  const open = read.data && !read.data.arrivedAt && !read.data.cancelledAt ? read.data : undefined;
  const textOf = ({ number, date, lines, note }: PurchaseOrder): string =>
    [
      t('orderHeading', { number, business: legalName, day: format.day(date) }),
      ...lines.map((line) => `• ${line.description}: ${goodsWords(line)}`),
      note,
    ]
      .filter(Boolean)
      .join('\n');
  const footer = open && (
    <Row wrap>
      <ShareDocumentButton
        grow
        icon="document-text"
        document={purchaseDocumentApi.printPurchaseOrder}
        input={{ id }}
        label={t('ledger:pdf')}
        spokenLabel={t('ledger:sharePdf')}
      />
      <Button
        grow
        icon="chatbubble-ellipses"
        label={t('common:share')}
        onPress={() => files.shareText(textOf(open))}
      />
    </Row>
  );
  return (
    <ReadScreen title={t('order')} read={read} footer={footer}>
      {(order) => (
        <>
          <DocumentHead document={order} heading={order.number} badge={<OrderBadge order={order} />}>
            <Fact label={t('common:items')} value={String(order.lines.length)} />
          </DocumentHead>
          <GoodsList lines={order.lines} />
          {open && (
            <>
              <Button
                kind="second"
                icon="download-outline"
                label={t('newReceipt')}
                onPress={() => router.push(`/goods-receipt/new?orderId=${id}`)}
              />
              <CancelButton
                label={t('cancelOrder')}
                message={t('cancelOrderMessage')}
                onCancel={(reason) => write(purchaseOrderApi.cancelPurchaseOrder, { id, reason })}
              />
            </>
          )}
        </>
      )}
    </ReadScreen>
  );
}

export function PurchaseOrdersScreen(): ReactElement {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const search = useSearch();
  return (
    <ListScreen
      title={t('orders')}
      search={search}
      searchPlaceholder={t('search')}
      footer={
        <Button
          icon="clipboard-outline"
          label={t('toOrder')}
          onPress={() => router.push('/purchase-order/new')}
        />
      }
      list={useList(purchaseOrderApi.listPurchaseOrders, { q: search.q })}
      empty={{ icon: 'clipboard', title: t('noOrders'), hint: t('noOrdersHint') }}
      detail={{ href: (id) => `/purchase-order/${id}`, Screen: PurchaseOrderScreen }}
      renderRow={(order, link) => (
        <ListRow
          {...link}
          icon="clipboard"
          title={order.supplierName}
          subtitle={`${order.number} · ${format.day(order.date)}`}
          badges={<OrderBadge order={order} />}
        />
      )}
    />
  );
}
