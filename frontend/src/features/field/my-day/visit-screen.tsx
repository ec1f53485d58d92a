// Standing at an outlet: its dues, what was done there today, and its last order.
import { dayOf, formatTime } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { hasPin } from '@pedhi/core/rules/tracking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { CallButton } from '@/src/components/call-button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Avatar } from '@/src/components/icon';
import { Column, Divider, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import { usePacks } from '@/src/components/use-packs';
import { HoldingsCard } from '@/src/features/field/containers/holdings-card';
import { MapButton } from '@/src/features/catalogue/customers/map-button';
import { SetPinButton } from '@/src/features/catalogue/customers/outlet-pin';
import { useOrderTerms } from '@/src/features/selling/orders/use-order-terms';
import { useVisitRow } from '@/src/features/field/routes/visit-parts';
import { ReturnsAtOutlet } from '@/src/features/field/outlet-returns/return-parts';
import { NotesAtOutlet } from '@/src/features/field/van-sales/van-parts';
import { useFormat } from '@/src/i18n/use-format';
import { PendingBadge } from '@/src/sync/pending-badge';
import type { PhoneOutlet } from '@/src/sync/queued-outlets';
import { useCopiedOutlet, useCopiedProductLookup } from '@/src/sync/use-copy';
import { BillList, useUnpaidBills } from '@/src/features/billing/payments/unpaid-bills';
import { useTodaysVisits } from './use-my-day';
import { VisitActions } from './visit-actions';

function Identity({ outlet }: { outlet: PhoneOutlet }): ReactElement {
  const { t } = useTranslation('myDay');
  const { tradeFeatures } = useMember().business;
  const { name, address, phone, balance, creditLimit, pending } = outlet;
  const { unbilled } = useOrderTerms(outlet.id) ?? outlet;
  const creditLeft = (creditLimit ?? 0) - balance - unbilled;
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
        {(!!(phone ?? pending) || hasPin(outlet)) && (
          <Row wrap>
            {!!phone && <CallButton name={name} phone={phone} label={formatPhone(phone)} />}
            <MapButton place={outlet} />
            {pending && <PendingBadge state={pending} />}
          </Row>
        )}
      </Card>
      <Tiles>
        <Tile
          tone={balance > 0 ? 'warning' : 'accent'}
          label={t(balance < 0 ? 'advance' : 'dues')}
          value={formatRupees(Math.abs(balance))}
          caption={unbilled > 0 ? t('unbilled', { amount: formatRupees(unbilled) }) : undefined}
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
  const inPacks = usePacks();
  const productOf = useCopiedProductLookup().data;
  const lines = order.lines.flatMap(({ productId, qty }) => {
    const product = productOf?.(productId);
    return product
      ? { label: product.name, value: inPacks(qty, product) ?? format.quantity(qty, product.unit) }
      : [];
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

export function VisitScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation(['myDay', 'common']);
  const read = useCopiedOutlet(id);
  const unpaid = useUnpaidBills(id);
  const visitRow = useVisitRow();
  const visits = useTodaysVisits().filter(({ customerId }) => customerId === id);
  const settled = visits.some(({ kind }) => kind !== 'payment');
  return (
    <ReadScreen
      title={t('outlet')}
      read={read}
      footer={read.data && <VisitActions outlet={read.data} settled={settled} />}
    >
      {(outlet) => (
        <>
          <Identity outlet={outlet} />
          {visits.length > 0 && (
            <Section title={t('common:today')}>
              {visits.map((visit) => (
                <ListRow
                  key={visit.kind + visit.id}
                  {...visitRow(visit)}
                  subtitle={[formatTime(visit.at), visit.reason].filter(Boolean).join(' · ')}
                />
              ))}
            </Section>
          )}
          <NotesAtOutlet customerId={id} />
          <BillList
            {...unpaid}
            actionOf={(bill) => ({
              onPress: () => router.push(`/payment/new?customerId=${id}&billId=${bill.id}`),
            })}
          />
          {!hasPin(outlet) && (
            <Card>
              <Text ink="secondary">{t('noPin')}</Text>
              <SetPinButton customer={outlet} />
            </Card>
          )}
          {!outlet.pending && <HoldingsCard customerId={id} />}
          {outlet.lastOrder && <LastOrder order={outlet.lastOrder} />}
          <ReturnsAtOutlet customerId={id} />
        </>
      )}
    </ReadScreen>
  );
}
