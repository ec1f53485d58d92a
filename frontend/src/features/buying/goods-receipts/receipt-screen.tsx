// One goods receipt.
import { goodsReceiptApi, type ListedReceipt } from '@pedhi/core/api/buying/goods-receipts';
import { purchaseBillApi } from '@pedhi/core/api/buying/purchase-bills';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { EditButton } from '@/src/components/edit-button';
import { Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { CancelButton, DocumentHead, GoodsList } from '@/src/features/buying/suppliers/document-parts';

export function ReceiptBadge({ receipt }: { receipt: ListedReceipt }): ReactElement {
  const { t } = useTranslation('purchases');
  if (receipt.cancelledAt) return <Badge label={t('cancelled')} tone="danger" />;
  return receipt.billId ? (
    <Badge label={t('billed')} tone="accent" />
  ) : (
    <Badge label={t('awaitsBill')} tone="warning" />
  );
}

export function ReceiptScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['purchases', 'common']);
  const write = useWrite();
  const bills = useCan()(purchaseBillApi.createPurchaseBill);
  const read = useRead(goodsReceiptApi.getGoodsReceipt, { id });
  const isOpen = !!read.data && !read.data.billId && !read.data.cancelledAt;
  return (
    <ReadScreen
      title={t('receipt')}
      read={read}
      action={isOpen && <EditButton label={t('correct')} href={`/goods-receipt/${id}/edit`} />}
      footer={
        isOpen &&
        bills && (
          <Button
            icon="receipt-outline"
            label={t('addItsBill')}
            onPress={() => router.push(`/purchase-bill/new?receiptId=${id}`)}
          />
        )
      }
    >
      {(receipt) => (
        <>
          <DocumentHead
            document={receipt}
            heading={receipt.number}
            badge={<ReceiptBadge receipt={receipt} />}
          >
            <Fact label={t('challan')} value={receipt.reference} />
          </DocumentHead>
          {bills && !!receipt.billId && (
            <ListRow
              icon="receipt"
              title={t('bill')}
              onPress={() => router.push(`/purchase-bill/${receipt.billId}`)}
            />
          )}
          <Section title={t('common:items')}>
            <GoodsList lines={receipt.lines} />
          </Section>
          {isOpen && (
            <CancelButton
              label={t('cancelReceipt')}
              message={t('cancelReceiptMessage')}
              onCancel={(reason) => write(goodsReceiptApi.cancelGoodsReceipt, { id, reason })}
            />
          )}
        </>
      )}
    </ReadScreen>
  );
}
