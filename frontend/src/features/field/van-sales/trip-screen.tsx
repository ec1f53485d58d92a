// One trip of a van: its challans, goods and sales, and what its settlement found.
import { vanApi, vanDocumentApi, type VanSale, type VanTrip } from '@pedhi/core/api/field/van-sales';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import { Button } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { Notice } from '@/src/components/notice';
import { ReadScreen } from '@/src/components/read-states';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { GoodsCard, TripBadge, TripTiles, WaitingReturns } from './trip-parts';

function SaleRow({ sale }: { sale: VanSale }): ReactElement {
  const { t } = useTranslation('vans');
  const { id, customerName, invoiceNumber, total, usualTotal, collected, late } = sale;
  const remarks = [
    !invoiceNumber && t('notInvoiced'),
    usualTotal !== total && t('usually', { amount: formatRupees(usualTotal) }),
    late && t('late'),
  ].flatMap((label) => (label ? <Badge key={label} label={label} tone="warning" /> : []));
  return (
    <ListRow
      title={customerName}
      subtitle={invoiceNumber ?? sale.noteNumber}
      amount={formatRupees(total)}
      amountCaption={collected > 0 ? t('paid', { amount: formatRupees(collected) }) : t('onCredit')}
      badges={remarks.length > 0 && remarks}
      onPress={() => router.push(`/order/${id}`)}
    />
  );
}

function CountFact({
  label,
  count: { expected, counted },
  show,
}: {
  label: string;
  count: { expected: number; counted: number | null };
  show: (figure: number) => string;
}): ReactElement {
  const { t } = useTranslation('vans');
  if (counted === null || counted === expected) return <Fact label={label} value={show(expected)} />;
  return (
    <Fact
      label={label}
      ink="danger"
      value={t('countedOf', { counted: show(counted), expected: show(expected) })}
    />
  );
}

function Details({ trip }: { trip: VanTrip }): ReactElement {
  const { t } = useTranslation(['vans', 'common', 'portalFiles']);
  const format = useFormat();
  const { cash, empties, challans, goods, sales, settledAt } = trip;
  const large = challans.filter(({ needsEWayBill }) => needsEWayBill);
  return (
    <>
      <Card lead gap="sm">
        <Row wrap>
          <TripBadge status={trip.status} />
        </Row>
        <Text type="figure">{trip.vanName}</Text>
        <Fact label={t('common:role.salesperson')} value={trip.salespersonName} />
        <Fact label={t('loaded')} value={format.moment(trip.startedAt)} />
        {!!settledAt && <Fact label={t('status.settled')} value={format.moment(settledAt)} />}
        {cash && <CountFact label={t('cash')} count={cash} show={formatRupees} />}
        {empties.map((count) => (
          <CountFact
            key={count.containerId}
            label={t('emptiesOf', { name: count.name })}
            count={count}
            show={formatQuantity}
          />
        ))}
      </Card>
      {!settledAt && large.length > 0 && (
        <Notice
          icon="bus"
          title={t('portalFiles:needsEWayBill')}
          message={t('portalFiles:vanNeedsEWayBill', {
            numbers: large.map(({ number }) => number).join(', '),
          })}
        />
      )}
      <TripTiles trip={trip} />
      <WaitingReturns trip={trip} />
      <Section title={t('challans')}>
        {challans.map(({ id, number, at }) => (
          <ListRow
            key={id}
            icon="document-text"
            title={number}
            subtitle={format.moment(at)}
            trailing={
              <ShareDocumentButton
                iconOnly
                named
                label={t('challanNumbered', { number })}
                document={vanDocumentApi.printVanChallan}
                input={{ id }}
              />
            }
          />
        ))}
      </Section>
      <Section title={t('sales')}>
        {sales.map((sale) => (
          <SaleRow key={sale.id} sale={sale} />
        ))}
        {sales.length === 0 && <Text ink="secondary">{t('noSales')}</Text>}
      </Section>
      <Section title={t('goods')}>
        {goods.map((row) => (
          <GoodsCard key={row.productId + row.condition} row={row} />
        ))}
      </Section>
    </>
  );
}

export function TripScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('vans');
  const manages = useCan()(vanApi.settleVan);
  const read = useRead(vanApi.getVanTrip, { id });
  const trip = read.data;
  const footer = manages && trip?.status === 'out' && (
    <Row wrap>
      <Button
        grow
        kind="second"
        label={t('loadMore')}
        onPress={() => router.push(`/van-load?vanId=${trip.vanId}&salespersonId=${trip.salespersonId}`)}
      />
      <Button
        grow
        icon="checkmark"
        label={t('settle')}
        onPress={() => router.push(`/van-trip/${id}/settle`)}
      />
    </Row>
  );
  return (
    <ReadScreen title={t('trip')} subtitle={trip?.number} read={read} footer={footer}>
      {(loaded) => <Details trip={loaded} />}
    </ReadScreen>
  );
}
