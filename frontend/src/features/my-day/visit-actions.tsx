// What can be done at an outlet: order, order the same again, collect, or record that there was no order.
import { routeApi } from '@pedhi/core/api/routes';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { Row } from '@/src/components/layout';
import type { PhoneOutlet } from '@/src/sync/queued-outlets';
import { useQueuedWrite } from '@/src/sync/use-queue';

const USUAL_REASONS = ['stocked', 'closed', 'away', 'dues', 'price'] as const;

export function VisitActions({
  outlet: { id, name, lastOrder },
  settled,
}: {
  outlet: PhoneOutlet;
  settled: boolean;
}): ReactElement {
  const { t } = useTranslation(['myDay', 'common']);
  const queue = useQueuedWrite();
  const [asking, setAsking] = useState(false);

  const recordNoOrder = (reason: string): Promise<unknown> =>
    queue(
      routeApi.recordNoOrder,
      { id: randomUUID(), customerId: id, reason, at: new Date().toISOString() },
      { title: t('noOrder'), subtitle: name, details: reason, dependsOn: [id] },
    );

  return (
    <>
      {(!settled || lastOrder) && (
        <Row>
          {!settled && (
            <Button grow compact kind="quiet" label={t('noOrder')} onPress={() => setAsking(true)} />
          )}
          {lastOrder && (
            <Button
              grow
              compact
              kind="second"
              icon="repeat"
              label={t('repeat')}
              onPress={() => router.push(`/order/new?customerId=${id}&repeat=1`)}
            />
          )}
        </Row>
      )}
      <Row>
        <Button
          grow
          kind="second"
          icon="wallet-outline"
          label={t('collect')}
          onPress={() => router.push(`/payment/new?customerId=${id}`)}
        />
        <Button
          grow
          icon="cart"
          label={t('newOrder')}
          onPress={() => router.push(`/order/new?customerId=${id}`)}
        />
      </Row>
      {asking && (
        <ReasonDialog
          danger={false}
          title={t('noOrderTitle')}
          confirmLabel={t('common:save')}
          suggestions={USUAL_REASONS.map((reason) => t(`reason.${reason}`))}
          onSubmit={recordNoOrder}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

