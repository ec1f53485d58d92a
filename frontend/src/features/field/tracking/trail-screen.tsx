// One person's day: where they went, and the visits, orders and collections on the way.
import { trackingApi, type Trail } from '@pedhi/core/api/field/tracking';
import { type Day, formatTime, type Moment } from '@pedhi/core/rules/calendar';
import { hasPin, metresTravelled } from '@pedhi/core/rules/tracking';
import { byOutlet } from '@pedhi/core/rules/visits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '@/src/api/use-read';
import { Card, Section } from '@/src/components/card';
import { Avatar } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import { ListRow, type ListRowProps } from '@/src/components/list-row';
import { MapCard } from '@/src/components/map-card';
import { Empty, ReadScreen } from '@/src/components/read-states';
import { Text } from '@/src/components/text';
import { Tile, Tiles } from '@/src/components/tile';
import type { MapPin } from '@/src/device/map';
import { TakingsTiles, toneOfVisits, useVisitRow } from '@/src/features/field/routes/visit-parts';
import { today, useFormat } from '@/src/i18n/use-format';
import { StandingBadges, useLastSeen, useLive } from './standing';

function pinsOf({ id, name, visits, lastPoint }: Trail, caption: string | undefined): MapPin[] {
  const outlets = [...byOutlet(visits)].flatMap(([customerId, calls], index): MapPin[] => {
    const [first] = calls;
    if (!first || !hasPin(first)) return [];
    const { lat, lng, customerName, at } = first;
    return [
      {
        id: customerId,
        lat,
        lng,
        title: customerName,
        caption: formatTime(at),
        number: index + 1,
        tone: toneOfVisits(calls),
      },
    ];
  });
  return lastPoint ? [...outlets, { ...lastPoint, id, title: name, caption, tone: 'violet' }] : outlets;
}

function Timeline({ trail: { duties, visits } }: { trail: Trail }): ReactElement {
  const { t } = useTranslation('tracking');
  const visitRow = useVisitRow();
  const events: (ListRowProps & { at: Moment })[] = [
    ...duties.map(({ startedAt }) => ({
      at: startedAt,
      icon: 'play' as const,
      tone: 'neutral' as const,
      title: t('dutyStarted'),
    })),
    ...visits.map((visit) => ({
      ...visitRow(visit),
      at: visit.at,
      subtitle: [visit.customerName, visit.reason].filter(Boolean).join(' · '),
    })),
    ...duties.flatMap(({ endedAt }) =>
      endedAt ? { at: endedAt, icon: 'stop' as const, tone: 'neutral' as const, title: t('dutyEnded') } : [],
    ),
  ];
  if (events.length === 0)
    return <Empty icon="footsteps" tone="neutral" title={t('quietDay')} hint={t('quietDayHint')} />;
  return (
    <Section title={t('timeline')}>
      {events
        .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
        .map(({ at, subtitle, ...row }, index) => (
          <ListRow key={index} {...row} subtitle={[formatTime(at), subtitle].filter(Boolean).join(' · ')} />
        ))}
    </Section>
  );
}

export function TrailScreen({ id, date = today() }: { id: string; date?: Day }): ReactElement {
  const { t } = useTranslation('tracking');
  const format = useFormat();
  const read = useRead(trackingApi.getTrail, { id, date });
  const lastSeen = useLastSeen(useLive(read.refresh));
  return (
    <ReadScreen title={t('trail')} subtitle={format.day(date, 'weekday')} read={read}>
      {(trail) => (
        <>
          <Card lead>
            <Row gap="md">
              <Avatar name={trail.name} size={48} />
              <Column gap="none" grow>
                <Text type="title">{trail.name}</Text>
                {!!lastSeen(trail) && <Text ink="secondary">{lastSeen(trail)}</Text>}
              </Column>
            </Row>
            <Row wrap>
              <StandingBadges person={trail} />
            </Row>
          </Card>
          <MapCard label={t('trailMap')} pins={pinsOf(trail, lastSeen(trail))} path={trail.points} />
          <Tiles>
            <Tile
              icon="storefront"
              label={t('visited')}
              value={String(byOutlet(trail.visits).size)}
              caption={t('planned', { planned: trail.outletsPlanned })}
            />
            <Tile
              icon="walk"
              label={t('travelled')}
              value={t('km', { km: (metresTravelled(trail.points) / 1000).toFixed(1) })}
              caption={t('pointToPoint')}
            />
            <TakingsTiles visits={trail.visits} />
          </Tiles>
          <Timeline trail={trail} />
        </>
      )}
    </ReadScreen>
  );
}
