// Where a parcel is, and whether it has been paid for.
import type { Parcel } from '@pedhi/core/api/store/shipments';
import type { ShipmentStage } from '@pedhi/core/rules/shipment-states';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';
import type { Tone } from '@/src/theme/tokens';

const TONES: Record<ShipmentStage, Tone> = {
  to_pack: 'warning',
  packed: 'info',
  shipped: 'violet',
  delivered: 'accent',
};

/** Null for an order that has no shipment and cannot be packed now. */
export function stageOf({ shipment, orderStatus }: Parcel): ShipmentStage | null {
  return shipment?.status ?? (orderStatus === 'confirmed' ? 'to_pack' : null);
}

/** The shopper chose to pay first, and the money has not been seen. */
export function awaitsPayment({ payBy, amountDue }: Parcel): boolean {
  return amountDue > 0 && (payBy === 'upi' || payBy === 'card');
}

function MoneyBadge({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation(['shipments', 'store', 'orders']);
  if (parcel.replacesOrderId) return <Badge label={t('replacement')} />;
  if (parcel.withCarrier > 0) return <Badge label={t('dueFromCarrier')} tone="warning" />;
  if (parcel.owedBack > 0) return <Badge label={t('refundDue')} tone="warning" />;
  if (parcel.orderStatus === 'returned') return <Badge label={t('orders:status.returned')} />;
  if (parcel.unpaid === 0) return <Badge label={t('paid')} tone="accent" />;
  if (parcel.payBy === 'cod') return <Badge label={t('store:pay.cod')} />;
  return <Badge label={t('unpaid')} tone={awaitsPayment(parcel) ? 'danger' : 'neutral'} />;
}

export function ParcelBadges({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation(['shipments', 'orders']);
  const stage = stageOf(parcel);
  if (!stage) return <Badge label={t(`orders:status.${parcel.orderStatus}`)} />;
  return (
    <>
      <Badge label={t(`stage.${stage}`)} tone={TONES[stage]} />
      <MoneyBadge parcel={parcel} />
    </>
  );
}
