// Standing at an outlet: its dues, its last order, and everything that can be done there.
import { routeApi } from '@pedhi/core/api/routes';
import { dayOf, formatTime } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { hasPin } from '@pedhi/core/rules/tracking';
import { totalOf } from '@pedhi/core/rules/visits';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Button } from '@/src/components/button';
import { CallButton } from '@/src/components/call-button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { Avatar } from '@/src/components/icon';
import { Column, Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { SetPinButton } from '@/src/features/customers/outlet-pin';
import { type ShownVisit, useVisitRow } from '@/src/features/routes/visit-parts';
import { useFormat } from '@/src/i18n/use-format';
import { PendingBadge } from '@/src/sync/pending-badge';
import type { PhoneOutlet } from '@/src/sync/queued-outlets';
import { useCopiedOutlet, useCopiedProductLookup } from '@/src/sync/use-copy';
import { useQueuedWrite } from '@/src/sync/use-queue';
import { useTodaysVisits } from './use-my-day';

const USUAL_REASONS = ['stocked', 'closed', 'away', 'dues', 'price'] as const;

function Identity({ outlet, visits }: { outlet: PhoneOutlet; visits: ShownVisit[] }): ReactElement {
  const { t } = useTranslation('myDay');
  const { tradeFeatures } = useMember().business;
  const { name, address, phone, balance, unbilled, creditLimit, pending } = outlet;
  const unsent = totalOf(
    visits.filter((visit) => visit.pending === 'waiting'),
    'order',
  );
  const creditLeft = (creditLimit ?? 0) - balance - unbilled - unsent.amount;
  return (
    <>
      <Card lead>
        <Row gap="md">
          <Avatar name={name} size={48} />
          <Column gap="none" grow>
            <Text type="title">{name}</Text>
            {!!address && <Text ink="secondary">{address}</Text>}
          </Column>
        </Row>
        {!!(phone ?? pending) && (
          <Row wrap spread>
            {!!phone && <CallButton name={name} phone={phone} label={formatPhone(phone)} />}
            {pending && <PendingBadge state={pending} />}
          </Row>
        )}
      </Card>
      <Tiles>
        <Tile
          tone={balance > 0 ? 'warning' : 'accent'}
          label={t(balance < 0 ? 'advance' : 'dues')}
          value={formatRupees(Math.abs(balance))}
        />
        {creditLimit !== null && tradeFeatures.includes('credit_limits') && (
          <Tile
            tone={creditLeft < 0 ? 'danger' : undefined}
            label={t(creditLeft < 0 ? 'overLimit' : 'creditLeft')}
            value={formatRupees(Math.abs(creditLeft))}
            caption={t('limit', { amount: formatRupees(creditLimit) })}
          />
        )}
      </Tiles>
    </>
  );
}

function LastOrder({ order }: { order: NonNullable<PhoneOutlet['lastOrder']> }): ReactElement {
  const { t } = useTranslation(['myDay', 'common']);
  const format = useFormat();
  const productOf = useCopiedProductLookup().data;
  const lines = order.lines.flatMap(({ productId, qty }) => {
    const product = productOf?.(productId);
    return product ? { label: product.name, value: format.quantity(qty, product.unit) } : [];
  });
  return (
    <Section title={t('lastOrder', { day: format.day(dayOf(order.createdAt)) })}>
      <Card gap="sm">
        {lines.map((line, index) => (
          <Fact key={index} {...line} />
        ))}
        {lines.length > 0 && <Divider />}
        <Fact
          label={t('common:itemCount', { count: order.lines.length })}
          value={formatRupees(order.total)}
        />
      </Card>
    </Section>
  );
}

function Actions({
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

export function VisitScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['myDay', 'common']);
  const read = useCopiedOutlet(id);
  const visitRow = useVisitRow();
  const visits = useTodaysVisits().filter(({ customerId }) => customerId === id);
  const settled = visits.some(({ kind }) => kind !== 'payment');
  return (
    <ReadScreen
      title={t('outlet')}
      read={read}
      footer={read.data && <Actions outlet={read.data} settled={settled} />}
    >
      {(outlet) => (
        <>
          <Identity outlet={outlet} visits={visits} />
          {visits.length > 0 && (
            <Section title={t('common:today')}>
              {visits.map((visit) => (
                <ListRow
                  key={visit.id}
                  {...visitRow(visit)}
                  subtitle={[formatTime(visit.at), visit.reason].filter(Boolean).join(' · ')}
                />
              ))}
            </Section>
          )}
          {!hasPin(outlet) && (
            <Card>
              <Text ink="secondary">{t('noPin')}</Text>
              <SetPinButton customer={outlet} />
            </Card>
          )}
          {outlet.lastOrder && <LastOrder order={outlet.lastOrder} />}
        </>
      )}
    </ReadScreen>
  );
}
