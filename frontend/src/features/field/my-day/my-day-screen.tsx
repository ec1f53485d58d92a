// A salesperson's day: duty, progress, and the outlets to visit. All of it works with no signal.
import { hasPin } from '@pedhi/core/rules/tracking';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Tiles } from '@/src/components/tile';
import { useDevice } from '@/src/device/device';
import { useCustomerRow } from '@/src/features/catalogue/customers/customer-row';
import { stopRow, StopsMap, TakingsTiles, VisitProgress } from '@/src/features/field/routes/visit-parts';
import { SyncNotice } from '@/src/features/field/sync/sync-notice';
import { MyVanRow } from '@/src/features/field/van-sales/van-parts';
import { useFormat } from '@/src/i18n/use-format';
import { toRecords } from '@/src/sync/record-shelf';
import { useMatches, useWorksFromCopy } from '@/src/sync/use-copy';
import { outletText } from '@/src/sync/work-copy';
import { DutyStatus, StartDutyButton, useDuty } from './duty-parts';
import { useMyDay, useToday, useTodaysVisits } from './use-my-day';
import { VisitScreen } from './visit-screen';

export function MyDayScreen(): ReactElement {
  'use memo';
  const { t } = useTranslation(['myDay', 'navigation']);
  const format = useFormat();
  const day = useToday();
  const duty = useDuty();
  const visits = useTodaysVisits();
  const { data, ...read } = useMyDay();
  const search = useSearch({ onPhone: true });
  const customerRow = useCustomerRow();
  const addsToRoute = useWorksFromCopy();
  const [mapShown, setMapShown] = useState(false);
  const stops = data?.stops ?? [];
  const canMap = useDevice().Map !== null && stops.some(hasPin);
  const records = useMemo(() => data && toRecords(data.stops, outletText), [data]);
  const list = useMatches({ ...read, data: records }, { q: search.text });

  const action = (
    <>
      {canMap && (
        <IconButton
          kind={mapShown ? 'second' : 'quiet'}
          icon="map-outline"
          label={t(mapShown ? 'hideMap' : 'showMap')}
          onPress={() => setMapShown(!mapShown)}
        />
      )}
      {addsToRoute && (
        <Button
          compact
          kind="second"
          icon="add"
          label={t('outlet')}
          spokenLabel={t('addOutlet')}
          onPress={() => router.push('/customer/new')}
        />
      )}
    </>
  );
  const summary = (
    <>
      <SyncNotice attentionOnly />
      {mapShown && <StopsMap stops={stops} />}
      <Card lead>
        <DutyStatus duty={duty} />
        <VisitProgress stops={stops} />
      </Card>
      <MyVanRow />
      {visits.length > 0 && (
        <Tiles>
          <TakingsTiles visits={visits} />
        </Tiles>
      )}
    </>
  );
  return (
    <ListScreen
      title={t('navigation:my-day')}
      subtitle={[format.day(day, 'short'), ...(data?.routeNames ?? [])].join(' · ')}
      action={action}
      footer={(!duty || !!duty.endedAt) && <StartDutyButton />}
      search={search}
      searchPlaceholder={t('search')}
      header={search.text === '' && summary}
      list={{ ...list, asked: mapShown }}
      empty={{ icon: 'map', title: t('none'), hint: t(addsToRoute ? 'noneHint' : 'noneHintOwner') }}
      detail={{ href: (id) => `/visit/${id}`, Screen: VisitScreen }}
      renderRow={(stop, link) => (
        <ListRow {...link} {...customerRow(stop)} {...stopRow(stop)} avatar={false} />
      )}
    />
  );
}
