// Live tracking: where each person of the field team last was, and when.
import { MAX_PAGE_SIZE } from '@pedhi/core/api/paging';
import { trackingApi } from '@pedhi/core/api/field/tracking';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/src/api/use-read';
import { DayStepper } from '@/src/components/day-picker';
import { ListRow } from '@/src/components/list-row';
import { ListScreen } from '@/src/components/list-screen';
import { MapCard } from '@/src/components/map-card';
import { useSearch } from '@/src/components/search-box';
import { today } from '@/src/i18n/use-format';
import { StandingBadges, toneOf, useLastSeen, useLive } from './standing';
import { TrailScreen } from './trail-screen';

export function TrackingScreen(): ReactElement {
  const { t } = useTranslation(['tracking', 'navigation']);
  const search = useSearch();
  const [date, setDate] = useState(today);
  const list = useList(trackingApi.listWhereabouts, { q: search.q, date, limit: MAX_PAGE_SIZE });
  const lastSeen = useLastSeen(useLive(list.refresh));
  const Trail = useCallback(({ id }: { id: string }) => <TrailScreen id={id} date={date} />, [date]);

  const live = date === today();
  const people =
    list.data &&
    [...list.data].sort((a, b) => Number(b.onDuty) - Number(a.onDuty) || a.name.localeCompare(b.name));
  const mapped = (people ?? []).filter(({ onDuty }) => onDuty || !live);
  const pins = mapped.flatMap((person) =>
    person.lastPoint
      ? {
          ...person.lastPoint,
          id: person.id,
          title: person.name,
          caption: lastSeen(person),
          tone: toneOf(person),
        }
      : [],
  );
  return (
    <ListScreen
      title={t('navigation:tracking')}
      subtitle={live && people ? t('onDutyCount', { onDuty: mapped.length, all: people.length }) : undefined}
      search={search}
      searchPlaceholder={t('search')}
      filters={<DayStepper value={date} onChange={setDate} />}
      list={{ ...list, data: people }}
      header={pins.length > 0 && <MapCard label={t('teamMap')} pins={pins} />}
      empty={{ icon: 'navigate', title: t('none'), hint: t('noneHint') }}
      detail={{ href: (id) => `/trail/${id}?date=${date}`, Screen: Trail }}
      renderRow={(person, link) => (
        <ListRow
          {...link}
          avatar
          title={person.name}
          subtitle={lastSeen(person)}
          badges={<StandingBadges person={person} />}
        />
      )}
    />
  );
}
