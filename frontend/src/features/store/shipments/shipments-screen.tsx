// Store orders to pack, oldest first, and the parcels at each later stage.
import { MAX_AT_ONCE } from '@pedhi/core/api/bulk';
import { printRunApi } from '@pedhi/core/api/office/printing';
import { type Parcel, shipmentApi } from '@pedhi/core/api/store/shipments';
import { formatRupees } from '@pedhi/core/rules/money';
import { dayOf } from '@pedhi/core/rules/calendar';
import { SHIPMENT_STAGES } from '@pedhi/core/rules/shipment-states';
import { SHIPMENTS_TABLE } from '@pedhi/core/api/office/tables/selling';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Chips } from '@/src/components/chips';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useTable } from '@/src/components/table/use-table';
import { useParam, useSearchParam } from '@/src/components/use-address';
import { PrintButton } from '@/src/components/share-document-button';
import { useFormat } from '@/src/i18n/use-format';
import { ParcelBadges } from './parcel-badges';
import { ShipmentScreen } from './shipment-screen';

function SlipsButton({ parcels, compact }: { parcels: Parcel[]; compact?: boolean }): ReactElement {
  const { t } = useTranslation('printing');
  const orderIds = parcels.slice(0, MAX_AT_ONCE).map(({ id }) => id);
  return (
    <PrintButton
      compact={compact}
      document={printRunApi.printPackingSlips}
      input={{ orderIds }}
      label={t('slips', { count: orderIds.length })}
    />
  );
}

export function ShipmentsScreen(): ReactElement {
  const { t } = useTranslation(['shipments', 'navigation']);
  const format = useFormat();
  const search = useSearchParam();
  const [status = 'to_pack', setStatus] = useParam('status', SHIPMENT_STAGES);
  const stages = SHIPMENT_STAGES.map((value) => ({ value, label: t(`stage.${value}`) }));
  // A search looks through every stage, since whoever asks after a parcel does not know where it is.
  const { query, view } = useTable(SHIPMENTS_TABLE, { q: search.q, status: search.q ? 'any' : status });
  const parcels = useList(shipmentApi.listShipments, query);
  const toPack = status === 'to_pack' && !search.q ? (parcels.data ?? []) : [];
  return (
    <ListScreen
      title={t('navigation:shipments')}
      search={search}
      searchPlaceholder={t('search')}
      filters={
        !search.q && <Chips scroll label={t('stage')} options={stages} value={status} onChange={setStatus} />
      }
      list={parcels}
      table={
        view && { ...view, list: parcels, actions: (ticked) => <SlipsButton compact parcels={ticked} /> }
      }
      footer={toPack.length > 1 && <SlipsButton parcels={toPack} />}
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
