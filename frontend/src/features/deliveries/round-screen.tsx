// A driver's own deliveries for a day, with those still to make on top.
import { deliveryApi } from '@pedhi/core/api/deliveries';
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { allows, isOpen } from '@pedhi/core/rules/delivery-states';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { DayStepper } from '@/src/components/day-picker';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Tile, Tiles } from '@/src/components/tile';
import { today } from '@/src/i18n/use-format';
import { DeliveryRow } from './delivery-row';
import { DeliveryScreen } from './delivery-screen';
import { StartTripButton } from './start-trip-button';
import { StopCard } from './stop-card';

export function RoundScreen(): ReactElement {
  const { t } = useTranslation('deliveries');
  const search = useSearch();
  // Until a day is chosen it is today, also on a phone that stays open past midnight.
  const [date = today(), setDate] = useState<string>();
  const list = useList(deliveryApi.listDeliveries, { date, q: search.q, limit: MAX_PAGE_SIZE });
  const stops = list.data ?? [];
  const open = stops.filter(isOpen);
  const unstarted = open.filter((stop) => allows(stop, 'start'));

  const header = (
    <>
      <DayStepper value={date} onChange={setDate} />
      {stops.length > 0 && !search.text && (
        <Tiles>
          <Tile
            icon="flag"
            label={t('stopsLeft')}
            value={t('outOf', { left: open.length, all: stops.length })}
          />
          <Tile
            icon="cash"
            label={t('toCollect')}
            value={formatRupees(sumBy(open, (stop) => stop.amountDue))}
          />
        </Tiles>
      )}
    </>
  );
  return (
    <ListScreen
      title={t('title')}
      search={search}
      searchPlaceholder={t('search')}
      header={header}
      list={{ ...list, data: list.data && [...open, ...stops.filter((stop) => !isOpen(stop))] }}
      empty={{ icon: 'car', title: t('noneForYou'), hint: t('noneForYouHint') }}
      detail={{ href: (id) => `/delivery/${id}`, Screen: DeliveryScreen }}
      renderRow={(stop, link) =>
        isOpen(stop) ? (
          <StopCard {...link} delivery={stop} />
        ) : (
          <DeliveryRow {...link} delivery={stop} subtitle={stop.orderNumber} />
        )
      }
      footer={unstarted.length > 0 && <StartTripButton unstarted={unstarted} />}
    />
  );
}
