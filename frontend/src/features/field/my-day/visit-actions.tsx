// What can be done at an outlet: order or sell from the van, do the same again, collect, or record that there was no order.
import { routeApi } from '@pedhi/core/api/field/routes';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/button';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { Row } from '@/src/components/layout';
import { PlacementContext } from '@/src/components/screen';
import { useOwnVan } from '@/src/features/field/van-sales/use-own-van';
import type { PhoneOutlet } from '@/src/sync/queued-outlets';
import { useQueuedWrite } from '@/src/sync/use-queue';
import { useMyDay } from './use-my-day';

const USUAL_REASONS = ['stocked', 'closed', 'away', 'dues', 'price'] as const;

/** The first outlet after this one that has not been visited, or else one that was passed over. */
function NextOutletButton({ afterId }: { afterId: string }): ReactElement | null {
  const { t } = useTranslation('myDay');
  const stops = useMyDay().data?.stops ?? [];
  const here = stops.find(({ id }) => id === afterId)?.number ?? 0;
  const unvisited = stops.filter(({ visits }) => visits.length === 0);
  const next = unvisited.find(({ number }) => number > here) ?? unvisited[0];
  if (use(PlacementContext) === 'pane' || !next) return null;
  return (
    <Button
      grow
      compact
      kind="second"
      icon="arrow-forward"
      label={t('nextOutlet')}
      onPress={() => router.replace(`/visit/${next.id}`)}
    />
  );
}

/** `settled` says that today's visit has brought an order, or a reason for none. */
export function VisitActions({
  outlet: { id, name, lastOrder },
  settled,
}: {
  outlet: PhoneOutlet;
  settled: boolean;
}): ReactElement {
  const { t } = useTranslation(['myDay', 'vans', 'common']);
  const queue = useQueuedWrite();
  const hasVan = !!useOwnVan();
  const form = `${hasVan ? '/van-sale' : '/order'}/new?customerId=${id}` as const;
  const [asking, setAsking] = useState(false);

  const recordNoOrder = (reason: string): Promise<unknown> =>
    queue(
      routeApi.recordNoOrder,
      { id: randomUUID(), customerId: id, reason, at: new Date().toISOString() },
      { title: t('noOrder'), subtitle: name, details: reason, dependsOn: [id] },
    );

  return (
    <>
      <Row wrap>
        {settled ? (
          <NextOutletButton afterId={id} />
        ) : (
          <>
            <Button grow compact kind="quiet" label={t('noOrder')} onPress={() => setAsking(true)} />
            {lastOrder && (
              <Button
                grow
                compact
                kind="second"
                icon="repeat"
                label={t(hasVan ? 'vans:repeat' : 'repeat')}
                onPress={() => router.push(`${form}&repeat=1`)}
              />
            )}
          </>
        )}
        {hasVan && (
          <Button
            compact
            grow={settled}
            iconOnly={!settled}
            kind="quiet"
            icon="cart-outline"
            label={t('vans:orderForLater')}
            onPress={() => router.push(`/order/new?customerId=${id}`)}
          />
        )}
      </Row>
      <Row wrap>
        <Button
          grow
          kind="second"
          icon="wallet-outline"
          label={t('collect')}
          onPress={() => router.push(`/payment/new?customerId=${id}`)}
        />
        <Button
          grow
          icon={hasVan ? 'bus' : 'cart'}
          label={t(hasVan ? 'vans:sell' : 'newOrder')}
          onPress={() => router.push(form)}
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
