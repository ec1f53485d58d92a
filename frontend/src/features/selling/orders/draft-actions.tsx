// Edit and Confirm, and the notice that blocks a confirm when stock is short.
import { type Order, orderApi } from '@pedhi/core/api/selling/orders';
import type { Shortage } from '@pedhi/core/api/catalogue/stock';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Refused } from '@/src/api/client';
import { useWrite } from '@/src/api/use-write';
import { Button } from '@/src/components/button';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import type { Versioned } from '@/src/components/form/use-editing';
import { Row } from '@/src/components/layout';
import { Notice } from '@/src/components/notice';
import { useToast } from '@/src/components/toast';
import { ShortLines } from './order-notices';

export function DraftActions({
  order: { id, notices, replacesOrderId, standingDay, version },
}: {
  order: Order & Versioned;
}): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const write = useWrite();
  const toast = useToast();
  const [short, setShort] = useState<Shortage[]>();
  const priceChanged = notices.some(({ kind }) => kind === 'price_changed' || kind === 'scheme_changed');
  const edit = (): void => router.push(`/order/${id}/edit`);

  async function confirm(atQuotedPrices: boolean): Promise<void> {
    try {
      await write(orderApi.confirmOrder, { id, atQuotedPrices, version });
      toast(t('confirmed'));
    } catch (failure) {
      if (!(failure instanceof Refused && failure.code === 'short_stock')) throw failure;
      setShort(failure.details.lines as Shortage[]);
    }
  }

  return (
    <>
      {priceChanged && <Button kind="second" label={t('confirmQuoted')} onPress={() => confirm(true)} />}
      {!!standingDay && (
        <Button
          kind="second"
          icon="calendar-outline"
          label={t('openRound')}
          onPress={() => router.push(`/round/${standingDay}`)}
        />
      )}
      <Row wrap>
        {!replacesOrderId && (
          <Button kind="quiet" icon="create-outline" label={t('common:edit')} onPress={edit} />
        )}
        <Button grow label={t(priceChanged ? 'confirmCurrent' : 'confirm')} onPress={() => confirm(false)} />
      </Row>
      {short && (
        <ConfirmDialog
          title={t('notice.short_stock')}
          message={t('blocked')}
          confirmLabel={t(replacesOrderId ? 'openProduct' : 'edit')}
          onConfirm={replacesOrderId ? () => router.push(`/product/${short[0]?.productId}`) : edit}
          onClose={() => setShort(undefined)}
        >
          <Notice tone="danger">
            <ShortLines lines={short} />
          </Notice>
        </ConfirmDialog>
      )}
    </>
  );
}
