// What can be done to a parcel at each stage.
import { type ParcelDetail, shipmentApi } from '@pedhi/core/api/store/shipments';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWrite } from '@/src/api/use-write';
import { Button, type ButtonProps } from '@/src/components/button';
import { ConfirmButton } from '@/src/components/confirm-dialog';
import { ChoiceField } from '@/src/components/form/choice-fields';
import { FormDialog } from '@/src/components/form/form-dialog';
import { ReasonDialog } from '@/src/components/form/reason-dialog';
import { TextField } from '@/src/components/form/text-field';
import { useSchemaForm } from '@/src/components/form/use-schema-form';
import { Row } from '@/src/components/layout';
import { awaitsPayment, stageOf } from './parcel-badges';

const USUAL_CARRIERS = ['India Post', 'Delhivery', 'Blue Dart', 'DTDC'];

interface ParcelProps {
  parcel: ParcelDetail;
}

function TrackingDialog({ parcel, onClose }: ParcelProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['shipments', 'common']);
  const write = useWrite();
  const { shipment, recentCarriers } = parcel;
  const leaving = stageOf(parcel) === 'packed';
  const carriers = [...new Set([...recentCarriers, ...USUAL_CARRIERS])].slice(0, USUAL_CARRIERS.length);
  const form = useSchemaForm(shipmentApi.shipShipment.input, {
    ...shipment,
    carrier: shipment?.carrier ?? recentCarriers[0],
  });
  return (
    <FormDialog
      title={t(leaving ? 'handOver' : 'editTracking')}
      confirmLabel={t(leaving ? 'markShipped' : 'common:save')}
      form={form}
      onSubmit={(values) => write(shipmentApi.shipShipment, values)}
      onClose={onClose}
    >
      <ChoiceField
        quiet
        name="carrier"
        label={t('usualCarriers')}
        options={carriers.map((label) => ({ value: label, label }))}
      />
      <TextField name="carrier" label={t('carrier')} />
      <TextField
        name="trackingNo"
        label={t('trackingNo')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField name="trackingUrl" label={t('trackingUrl')} optional inputMode="url" autoCapitalize="none" />
    </FormDialog>
  );
}

function TrackingButton({ parcel, ...button }: ParcelProps & Omit<ButtonProps, 'onPress'>): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && <TrackingDialog parcel={parcel} onClose={() => setAsking(false)} />}
    </>
  );
}

export function NextStepButton({ parcel }: ParcelProps): ReactElement {
  const { t } = useTranslation('shipments');
  const write = useWrite();
  const stage = stageOf(parcel);
  const order = { orderId: parcel.id };
  if (stage === 'packed') return <TrackingButton parcel={parcel} icon="paper-plane" label={t('ship')} />;
  if (stage === 'shipped')
    return (
      <ConfirmButton
        icon="checkmark"
        label={t('deliver')}
        title={t('deliver.title')}
        message={t('deliver.message')}
        onPress={() => write(shipmentApi.deliverShipment, order)}
      />
    );
  const pack: ButtonProps = {
    icon: 'cube',
    label: t('pack'),
    onPress: () => write(shipmentApi.packShipment, order),
  };
  return awaitsPayment(parcel) ? (
    <ConfirmButton {...pack} title={t('packUnpaid.title')} message={t('packUnpaid.message')} />
  ) : (
    <Button {...pack} />
  );
}

export function Corrections({ parcel }: ParcelProps): ReactElement | null {
  const { t } = useTranslation('shipments');
  const write = useWrite();
  const [takingBack, setTakingBack] = useState(false);
  const stage = stageOf(parcel);
  const orderId = parcel.id;
  if (stage === 'packed')
    return (
      <Button
        kind="quiet"
        label={t('unpack')}
        onPress={() => write(shipmentApi.unpackShipment, { orderId })}
      />
    );
  if (stage !== 'shipped') return null;
  return (
    <Row wrap>
      <TrackingButton parcel={parcel} grow kind="quiet" label={t('editTracking')} />
      <Button grow kind="danger" label={t('takeBack')} onPress={() => setTakingBack(true)} />
      {takingBack && (
        <ReasonDialog
          title={t('takeBack.title')}
          message={t('takeBack.message')}
          confirmLabel={t('takeBack')}
          suggestions={[t('reason.refused'), t('reason.address'), t('reason.away')]}
          onSubmit={(reason) => write(shipmentApi.takeBackShipment, { orderId, reason })}
          onClose={() => setTakingBack(false)}
        />
      )}
    </Row>
  );
}
