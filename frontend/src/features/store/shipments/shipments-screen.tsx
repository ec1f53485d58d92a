// Store orders to pack, oldest first, and the parcels at each later stage.
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { printRunApi } from '@pedhi/core/api/office/printing';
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
import { PrintButton } from '@/src/components/share-document-button';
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
  const { t } = useTranslation(['shipments', 'navigation', 'printing']);
  const format = useFormat();
  const search = useSearch();
  const [status, setStatus] = useState<ShipmentStage>('to_pack');
  const stages = SHIPMENT_STAGES.map((value) => ({ value, label: t(`stage.${value}`) }));
  const parcels = useParcels(status, search.q);
  const toPack = status === 'to_pack' && !search.q ? (parcels.data ?? []) : [];
  const orderIds = toPack.slice(0, MAX_AT_ONCE).map(({ id }) => id);
  return (
    <ListScreen
      title={t('navigation:shipments')}
      search={search}
      searchPlaceholder={t('search')}
      filters={
        !search.q && <Chips scroll label={t('stage')} options={stages} value={status} onChange={setStatus} />
      }
      list={parcels}
      footer={
        orderIds.length > 1 && (
          <PrintButton
            document={printRunApi.printPackingSlips}
            input={{ orderIds }}
            label={t('printing:slips', { count: orderIds.length })}
          />
        )
      }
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
