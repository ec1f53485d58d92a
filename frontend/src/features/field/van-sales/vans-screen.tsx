// The vans' trips, newest first.
import { vanApi } from '@pedhi/core/api/field/van-sales';
import { dayOf } from '@pedhi/core/rules/calendar';
import { formatRupees } from '@pedhi/core/rules/money';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { Text } from '@/src/components/text';
import { useFormat } from '@/src/i18n/use-format';
import { TripBadge } from './trip-parts';
import { TripScreen } from './trip-screen';

export function VansScreen(): ReactElement {
  const { t } = useTranslation(['vans', 'navigation']);
  const format = useFormat();
  const search = useSearch();
  return (
    <ListScreen
      title={t('navigation:vans')}
      action={
        <Button
          compact
          icon="add"
          label={t('load')}
          spokenLabel={t('loadTitle')}
          onPress={() => router.push('/van-load')}
        />
      }
      search={search}
      searchPlaceholder={t('search')}
      list={useList(vanApi.listVanTrips, { q: search.q })}
      empty={{ icon: 'bus', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/van-trip/${id}`, Screen: TripScreen }}
      renderRow={(trip, link) => (
        <ListRow
          {...link}
          icon="bus"
          title={trip.vanName}
          subtitle={trip.salespersonName}
          amount={formatRupees(trip.soldFor)}
          badges={
            <>
              <TripBadge status={trip.status} />
              <Text type="caption" ink="faint">
                {format.day(dayOf(trip.startedAt), 'short')}
              </Text>
            </>
          }
        />
      )}
    />
  );
}
