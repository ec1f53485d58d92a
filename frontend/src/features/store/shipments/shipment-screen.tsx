// One order's parcel: what goes in it, where it goes, and how far it has got.
import { documentApi } from '@pedhi/core/api/office/documents';
import { type ParcelDetail, shipmentApi } from '@pedhi/core/api/store/shipments';
import { formatRupees } from '@pedhi/core/rules/money';
import { formatPhone } from '@pedhi/core/rules/phone';
import { SHIPMENT_STATUSES } from '@pedhi/core/rules/shipment-states';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Button, IconButton } from '@/src/components/button';
import { CallButton } from '@/src/components/call-button';
import { Card, Section } from '@/src/components/card';
import { Fact } from '@/src/components/fact';
import { Column, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { ReadScreen } from '@/src/components/read-states';
import { Steps } from '@/src/components/steps';
import { Text } from '@/src/components/text';
import { useDevice } from '@/src/device/device';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { ReturnButton } from '@/src/features/selling/orders/return-button';
import { useFormat } from '@/src/i18n/use-format';
import { GoodsCard } from './goods-card';
import { ParcelBadges, stageOf } from './parcel-badges';
import { ParcelNotices } from './parcel-notices';
import { Corrections, NextStepButton } from './shipment-actions';

function Details({ parcel }: { parcel: ParcelDetail }): ReactElement {
  const { t } = useTranslation(['shipments', 'common']);
  const format = useFormat();
  const { id, shipment, shipTo } = parcel;
  const steps = SHIPMENT_STATUSES.map((status) => {
    const at = shipment?.[`${status}At`];
    return { label: t(`stage.${status}`), done: !!at, caption: at && format.moment(at) };
  });
  return (
    <>
      <Card lead gap="sm">
        <Row wrap>
          <ParcelBadges parcel={parcel} />
        </Row>
        <Text type="figure">{parcel.number}</Text>
        <Fact label={t('ordered')} value={format.moment(parcel.createdAt)} />
        {parcel.payBy === 'cod' && parcel.amountDue > 0 && stageOf(parcel) && (
          <Fact label={t('toCollect')} value={formatRupees(parcel.amountDue)} ink="warning" />
        )}
        {parcel.withCarrier > 0 && (
          <Fact label={t('dueFromCarrier')} value={formatRupees(parcel.withCarrier)} ink="warning" />
        )}
        {parcel.payBy && parcel.owedBack > 0 && (
          <Fact label={t('owedBack')} value={formatRupees(parcel.owedBack)} ink="warning" />
        )}
        {parcel.refunded > 0 && <Fact label={t('refunded')} value={formatRupees(parcel.refunded)} />}
        {!!shipment?.carrier && <Fact label={t('carrier')} value={shipment.carrier} />}
        {!!shipment?.trackingNo && <Fact label={t('trackingNo')} value={shipment.trackingNo} />}
      </Card>
      <ParcelNotices parcel={parcel} />
      <Section title={t('common:items')}>
        <GoodsCard lines={parcel.lines} />
      </Section>
      <Section title={t('shipTo')}>
        <Card>
          <Row gap="md">
            <Column gap="none" grow>
              <Text type="strong">{shipTo.name}</Text>
              <Text ink="secondary" selectable>
                {[shipTo.address, format.state(shipTo.stateCode), shipTo.phone && formatPhone(shipTo.phone)]
                  .filter(Boolean)
                  .join('\n')}
              </Text>
            </Column>
            <CallButton iconOnly name={shipTo.name} phone={shipTo.phone} />
          </Row>
        </Card>
      </Section>
      {stageOf(parcel) && (
        <Row wrap>
          <ShareDocumentButton
            grow
            kind="second"
            document={documentApi.printPackingSlip}
            input={{ id }}
            named
            label={t('packingSlip')}
          />
          {!!parcel.replacesOrderId && (
            <ShareDocumentButton
              grow
              kind="second"
              document={documentApi.printChallan}
              input={{ id }}
              named
              label={t('challan')}
            />
          )}
        </Row>
      )}
      {shipment && <Steps steps={steps} />}
      <ListRow
        icon="cart"
        title={t('openOrder')}
        amount={formatRupees(parcel.total)}
        onPress={() => router.push(`/order/${id}`)}
      />
      {stageOf(parcel) === 'to_pack' && (
        <Button
          kind="quiet"
          icon="car-outline"
          label={t('ownStaff')}
          onPress={() => router.push(`/delivery/new?orderId=${id}`)}
        />
      )}
      <Corrections parcel={parcel} />
      {parcel.orderStatus === 'delivered' && <ReturnButton orderId={id} />}
    </>
  );
}

export function ShipmentScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('shipments');
  const { files } = useDevice();
  const read = useRead(shipmentApi.getShipment, { orderId: id });
  const { data } = read;
  const stage = data && stageOf(data);
  return (
    <ReadScreen
      title={t('one')}
      read={read}
      action={
        !!data?.orderUrl && (
          <IconButton
            icon="share-social"
            label={t('shareOrderPage')}
            onPress={() => files.shareText(t('followOrder', { number: data.number, url: data.orderUrl }))}
          />
        )
      }
      footer={stage && stage !== 'delivered' && <NextStepButton parcel={data} />}
    >
      {(parcel) => <Details parcel={parcel} />}
    </ReadScreen>
  );
}
