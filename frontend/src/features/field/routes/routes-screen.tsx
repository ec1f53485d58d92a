// The routes of one day.
import { routeApi } from '@pedhi/core/api/field/routes';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { Badge } from '@/src/components/badge';
import { Button, IconButton } from '@/src/components/button';
import { DayStepper } from '@/src/components/day-picker';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { useSearch } from '@/src/components/search-box';
import { useLeftWorkNotice } from '@/src/features/team/members/left-work-notice';
import { today } from '@/src/i18n/use-format';
import { RepeatBadge } from './repeat-badge';
import { RouteScreen } from './route-screen';

export function RoutesScreen(): ReactElement {
  const { t } = useTranslation(['routes', 'common', 'navigation', 'targets']);
  const search = useSearch();
  const [date, setDate] = useState(today);
  const list = useList(routeApi.listRoutes, { q: search.q, date });
  return (
    <ListScreen
      // Another day's route must not stay open beside this day's list.
      key={date}
      title={t('navigation:routes')}
      action={
        <>
          <IconButton
            icon="flag-outline"
            label={t('targets:title')}
            onPress={() => router.push('/targets')}
          />
          <Button
            compact
            icon="add"
            label={t('common:new')}
            spokenLabel={t('new')}
            onPress={() => router.push(`/route/new?date=${date}`)}
          />
        </>
      }
      search={search}
      searchPlaceholder={t('search')}
      filters={<DayStepper value={date} onChange={setDate} />}
      header={useLeftWorkNotice()}
      list={list}
      empty={{ icon: 'map', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/route/${id}`, Screen: RouteScreen }}
      renderRow={({ name, assigneeName, customerIds, weekdays }, link) => (
        <ListRow
          {...link}
          icon="map"
          title={name}
          subtitle={[assigneeName, t('outletCount', { count: customerIds.length })]
            .filter(Boolean)
            .join(' · ')}
          badges={
            (!assigneeName || weekdays.length > 0) && (
              <>
                {!assigneeName && <Badge tone="warning" label={t('unassigned')} />}
                <RepeatBadge weekdays={weekdays} />
              </>
            )
          }
        />
      )}
    />
  );
}
