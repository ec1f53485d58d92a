// One day of a route: its map, its outlets in order, and how far the salesperson has got.
import { routeApi, type RouteDetail } from '@pedhi/core/api/field/routes';
import { hasPin } from '@pedhi/core/rules/tracking';
import { byOutlet } from '@pedhi/core/rules/visits';
import { router } from 'expo-router';
import { type ReactElement, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { useWrite } from '@/src/api/use-write';
import { useCan } from '@/src/auth/use-session';
import { Button, IconButton } from '@/src/components/button';
import { Card, Section } from '@/src/components/card';
import { ConfirmDialog } from '@/src/components/confirm-dialog';
import { Fact } from '@/src/components/fact';
import { Column, Row } from '@/src/components/layout';
import { ListRow } from '@/src/components/list-row';
import { localList, PagedList } from '@/src/components/paged-list';
import { Empty } from '@/src/components/read-states';
import { goBack, PlacementContext, Screen } from '@/src/components/screen';
import { Text } from '@/src/components/text';
import { Tiles } from '@/src/components/tile';
import { useToast } from '@/src/components/toast';
import { useFormat } from '@/src/i18n/use-format';
import { RepeatBadge } from './repeat-badge';
import { stopRow, StopsMap, TakingsTiles, type VisitedStop, VisitProgress } from './visit-parts';
import { WhichDays } from './which-days';

function Summary({ route, stops }: { route: RouteDetail; stops: VisitedStop[] }): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const format = useFormat();
  const unpinned = stops.length - stops.filter(hasPin).length;
  return (
    <Column gap="lg">
      <Card lead gap="sm">
        <Text type="figure">{route.name}</Text>
        {route.weekdays.length > 0 && (
          <Row>
            <RepeatBadge weekdays={route.weekdays} />
          </Row>
        )}
        <Fact label={t('common:date')} value={format.day(route.date, 'weekday')} />
        <Fact
          label={t('common:role.salesperson')}
          value={route.assigneeName ?? t('unassigned')}
          ink={route.assigneeName ? undefined : 'warning'}
        />
        <VisitProgress stops={stops} />
      </Card>
      {route.visits.length > 0 && (
        <Tiles>
          <TakingsTiles visits={route.visits} />
        </Tiles>
      )}
      <StopsMap stops={stops} />
      <Section title={t('outlets')}>
        {unpinned > 0 && (
          <Text type="caption" ink="secondary">
            {t('unpinned', { count: unpinned })}
          </Text>
        )}
      </Section>
    </Column>
  );
}

function Actions({
  route: { id, weekdays },
  onRemoved,
}: {
  route: RouteDetail;
  onRemoved: () => void;
}): ReactElement {
  const { t } = useTranslation(['routes', 'common']);
  const write = useWrite();
  const [removing, setRemoving] = useState(false);
  const [later, setLater] = useState(false);
  return (
    <Row wrap>
      <IconButton kind="danger" icon="trash-outline" label={t('remove')} onPress={() => setRemoving(true)} />
      <Button
        grow
        kind="second"
        icon="copy-outline"
        label={t('copy')}
        onPress={() => router.push(`/route/new?from=${id}`)}
      />
      <Button
        grow
        icon="create-outline"
        label={t('common:edit')}
        onPress={() => router.push(`/route/${id}/edit`)}
      />
      {removing && (
        <ConfirmDialog
          danger
          title={t('removeTitle')}
          message={t('removeMessage')}
          confirmLabel={t('common:remove')}
          onConfirm={() => write(routeApi.deleteRoute, { id, later }).then(onRemoved)}
          onClose={() => setRemoving(false)}
        >
          {weekdays.length > 0 && <WhichDays later={later} onChange={setLater} />}
        </ConfirmDialog>
      )}
    </Row>
  );
}

export function RouteScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('routes');
  const can = useCan();
  const toast = useToast();
  const inPane = use(PlacementContext) === 'pane';
  const [removed, setRemoved] = useState(false);
  const { data: route, ...read } = useRead(routeApi.getRoute, { id }, { enabled: !removed });
  const visits = byOutlet(route?.visits ?? []);
  const stops = route?.stops.map((stop, index) => ({
    ...stop,
    number: index + 1,
    visits: visits.get(stop.id) ?? [],
  }));

  function onRemoved(): void {
    setRemoved(true);
    if (inPane) return;
    toast(t('removed'));
    goBack();
  }

  if (removed)
    return (
      <Screen title={t('one')}>
        <Empty icon="trash" tone="neutral" title={t('removed')} />
      </Screen>
    );
  return (
    <Screen
      title={t('one')}
      scroll={false}
      footer={route && can(routeApi.updateRoute) && <Actions route={route} onRemoved={onRemoved} />}
    >
      <PagedList
        list={{ ...localList([]), ...read, data: stops }}
        keyOf={(stop) => stop.id}
        header={route && stops && <Summary route={route} stops={stops} />}
        empty={{ icon: 'storefront', title: t('noOutlets') }}
        renderRow={(stop) => (
          <ListRow {...stopRow(stop)} onPress={() => router.push(`/customer/${stop.id}`)} />
        )}
      />
    </Screen>
  );
}
