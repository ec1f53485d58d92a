// A driver's own deliveries for a day. Today's and later ones are on the phone; earlier days come from the server.
import type { DeliveryDetail } from '@pedhi/core/api/field/delivery-records';
import { allows, isOpen } from '@pedhi/core/rules/delivery-states';
import { sumBy } from '@pedhi/core/rules/exact';
import { formatRupees } from '@pedhi/core/rules/money';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayStepper } from '@/src/components/day-picker';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Tile, Tiles } from '@/src/components/tile';
import { useReturnableProducts } from '@/src/features/field/outlet-returns/returnable-picker';
import { SyncNotice } from '@/src/features/field/sync/sync-notice';
import { today } from '@/src/i18n/use-format';
import { DeliveryRow } from './delivery-row';
import { DeliveryScreen } from './delivery-screen';
import { LoadSheetButton } from './load-sheet-button';
import { StartTripButton } from './start-trip-button';
import { StopCard } from './stop-card';
import type { Shown } from './use-queued-outcomes';
import { useDeliveries, useRound } from './use-round';

const textOf = ({ place, orderNumber }: Shown): string =>
  `${place.name} ${place.phone ?? ''} ${place.address} ${orderNumber}`.toLowerCase();

const DOUBLE_TAP_MS = 700;

/** The next stop slides under the finger as one is finished, where the second half of a double tap would finish it too. */
function useJustFell(count: number): boolean {
  const [settled, setSettled] = useState(count);
  if (count > settled) setSettled(count);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(count), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count < settled;
}

export function RoundScreen(): ReactElement {
  const { t } = useTranslation('deliveries');
  const search = useSearch();
  // Until a day is chosen it is today, also on a phone that stays open past midnight.
  const [date = today(), setDate] = useState<string>();
  const isPast = date < today();
  const history = useDeliveries({ date, q: search.q }, { enabled: isPast });
  const round = useRound(date);
  useReturnableProducts();
  const stops = (!isPast && round.data) || [];
  const open = stops.filter(isOpen);
  const unstarted = open.filter((stop) => allows(stop, 'start'));
  const shifting = useJustFell(open.length);
  const wanted = search.text.trim().toLowerCase();

  const header = (
    <>
      <SyncNotice attentionOnly />
      <DayStepper value={date} onChange={setDate} />
      {stops.length > 0 && !wanted && (
        <Tiles>
          <Tile icon="flag" label={t('stopsLeft')} value={`${open.length} / ${stops.length}`} />
          {open.length > 0 ? (
            <Tile
              icon="cash"
              label={t('toCollect')}
              value={formatRupees(sumBy(open, (stop) => stop.amountDue))}
            />
          ) : (
            <Tile
              icon="cash"
              tone="accent"
              label={t('collected')}
              value={formatRupees(sumBy(stops, (stop) => stop.collected))}
            />
          )}
        </Tiles>
      )}
    </>
  );
  return (
    <ListScreen<Shown | Shown<DeliveryDetail>>
      title={t('title')}
      action={stops.length > 0 && <LoadSheetButton date={date} />}
      search={search}
      searchPlaceholder={t('search')}
      header={header}
      list={
        isPast ? history : { ...round, data: round.data?.filter((stop) => textOf(stop).includes(wanted)) }
      }
      empty={{ icon: 'car', title: t('noneForYou'), hint: t('noneForYouHint') }}
      detail={{ href: (id) => `/delivery/${id}`, Screen: DeliveryScreen }}
      renderRow={(stop, link) =>
        'lines' in stop && isOpen(stop) ? (
          <StopCard {...link} shifting={shifting} delivery={stop} />
        ) : (
          <DeliveryRow {...link} delivery={stop} subtitle={stop.orderNumber} />
        )
      }
      footer={unstarted.length > 0 && <StartTripButton unstarted={unstarted} />}
    />
  );
}
