// Store orders to pack, oldest first, and the parcels at each later stage.
import { type Parcel, shipmentApi } from '@pedhi/core/api/store/shipments';
import { formatRupees } from '@pedhi/core/rules/money';
import { dayOf } from '@pedhi/core/rules/calendar';
import { SHIPMENT_STAGES, type ShipmentStage } from '@pedhi/core/rules/shipment-states';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRead, useList } from '@/src/api/use-read';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { useFormat } from '@/src/i18n/use-format';
import { ParcelBadges } from './parcel-badges';
import { ShipmentScreen } from './shipment-screen';

/** A search looks through every stage, since whoever asks after a parcel does not know where it is. */
function useParcels(status: ShipmentStage, q: string | undefined): ListRead<Parcel> {
  const parcels = useList(shipmentApi.listShipments, q ? { q } : { status });
  const unpacked = useList(shipmentApi.listShipments, { q, status: 'to_pack' }, { enabled: !!q });
  if (!q || !parcels.data) return parcels;
  const found = new Map([...(unpacked.data ?? []), ...parcels.data].map((parcel) => [parcel.id, parcel]));
  return { ...parcels, data: [...found.values()] };
}

export function ShipmentsScreen(): ReactElement {
  const { t } = useTranslation(['shipments', 'navigation']);
  const format = useFormat();
  const search = useSearch();
  const [status, setStatus] = useState<ShipmentStage>('to_pack');
  const stages = SHIPMENT_STAGES.map((value) => ({ value, label: t(`stage.${value}`) }));
  return (
    <ListScreen
      title={t('navigation:shipments')}
      search={search}
      searchPlaceholder={t('search')}
      filters={
        !search.q && <Chips scroll label={t('stage')} options={stages} value={status} onChange={setStatus} />
      }
      list={useParcels(status, search.q)}
      empty={{
        icon: 'paper-plane',
        title: t(`none.${status}`),
        hint: t(status === 'to_pack' ? 'noneToPackHint' : 'noneHint'),
      }}
      detail={{ href: (id) => `/shipment/${id}`, Screen: ShipmentScreen }}
      renderRow={(parcel, link) => (
        <ListRow
          {...link}
          icon="cube"
          title={parcel.customerName}
          subtitle={[parcel.number, parcel.shipment?.carrier, parcel.shipment?.trackingNo]
            .filter(Boolean)
            .join(' · ')}
          badges={<ParcelBadges parcel={parcel} />}
          amount={formatRupees(parcel.total)}
          amountCaption={format.day(dayOf(parcel.createdAt), 'short')}
        />
      )}
    />
  );
}
