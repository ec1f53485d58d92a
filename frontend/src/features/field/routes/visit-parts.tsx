// How outlets and what was done at them show, alike on a route, My day and the trail.
import type { Stop, Visit } from '@pedhi/core/api/field/routes';
import { formatRupees } from '@pedhi/core/rules/money';
import { hasPin } from '@pedhi/core/rules/tracking';
import { totalOf, type VisitKind } from '@pedhi/core/rules/visits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCan } from '@/src/auth/use-session';
import { Badge } from '@/src/components/badge';
import type { IconName } from '@/src/components/icon';
import { Column, Row } from '@/src/components/layout';
import type { ListRowProps } from '@/src/components/list-row';
import { MapCard } from '@/src/components/map-card';
import { Text } from '@/src/components/text';
import { Tile } from '@/src/components/tile';
import type { EntryState } from '@/src/sync/entries';
import { PendingBadge } from '@/src/sync/pending-badge';
import { radius, type Tone } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';

/** `pending` is set on a visit that the server does not have yet. */
export type ShownVisit = Visit & { pending?: EntryState; refused?: boolean };

export type VisitedStop<Outlet extends Stop = Stop> = Outlet & {
  number: number;
  visits: ShownVisit[];
  pending?: EntryState;
};

const LOOKS: Record<VisitKind, { icon: IconName; tone: Tone }> = {
  order: { icon: 'cart', tone: 'info' },
  payment: { icon: 'wallet', tone: 'accent' },
  no_order: { icon: 'remove', tone: 'neutral' },
  colleague: { icon: 'people', tone: 'neutral' },
};

export function toneOfVisits(visits: Visit[]): Tone {
  if (visits.length === 0) return 'info';
  return visits.some(({ kind }) => kind === 'order' || kind === 'payment') ? 'accent' : 'neutral';
}

export function useVisitRow(): (visit: ShownVisit) => ListRowProps {
  const { t } = useTranslation('routes');
  const can = useCan();
  return ({ id, kind, amount, held, pending }) => {
    const opens = !pending && (kind === 'order' || (kind === 'payment' && can('payments.collect')));
    return {
      ...LOOKS[kind],
      title: t(`visit.${kind}`),
      amount: kind === 'order' || kind === 'payment' ? formatRupees(amount) : undefined,
      badges: pending ? (
        <PendingBadge state={pending} />
      ) : (
        held && <Badge tone="warning" label={t('waitsForManager')} />
      ),
      onPress: opens ? () => router.push(`/${kind}/${id}`) : pending && (() => router.push('/sync')),
    };
  };
}

function StopBadges({ stop: { visits, pending } }: { stop: VisitedStop }): ReactElement {
  const { t } = useTranslation('routes');
  const ordered = totalOf(
    visits.filter((visit) => !visit.held),
    'order',
  );
  const held = totalOf(
    visits.filter((visit) => visit.held),
    'order',
  );
  const paid = totalOf(visits, 'payment');
  const states = [pending, ...visits.map((visit) => visit.pending)];
  const unsent = (['attention', 'waiting'] as const).find((state) => states.includes(state));
  return (
    <>
      {ordered.count > 0 && (
        <Badge tone={LOOKS.order.tone} label={t('ordered', { amount: formatRupees(ordered.amount) })} />
      )}
      {held.count > 0 && <Badge tone="warning" label={t('held', { amount: formatRupees(held.amount) })} />}
      {totalOf(visits, 'colleague').count > 0 && <Badge label={t('visit.colleague')} />}
      {ordered.count + held.count === 0 && totalOf(visits, 'no_order').count > 0 && (
        <Badge label={t('visit.no_order')} />
      )}
      {paid.count > 0 && (
        <Badge tone={LOOKS.payment.tone} label={t('paid', { amount: formatRupees(paid.amount) })} />
      )}
      {unsent && <PendingBadge state={unsent} />}
    </>
  );
}

export function stopRow(stop: VisitedStop): ListRowProps {
  const visited = stop.visits.length > 0;
  return {
    icon: visited ? 'checkmark' : 'storefront-outline',
    tone: toneOfVisits(stop.visits),
    title: `${stop.number}. ${stop.name}`,
    subtitle: stop.address.replace(/\s+/g, ' '),
    badges: (visited || stop.pending) && <StopBadges stop={stop} />,
  };
}

export function StopsMap({ stops }: { stops: VisitedStop[] }): ReactElement {
  const { t } = useTranslation('routes');
  const pins = stops.filter(hasPin).map(({ id, lat, lng, name, address, number, visits }) => ({
    id,
    lat,
    lng,
    number,
    title: name,
    caption: address,
    tone: toneOfVisits(visits),
  }));
  return <MapCard label={t('map')} pins={pins} path={pins} />;
}

export function VisitProgress({ stops }: { stops: VisitedStop[] }): ReactElement | null {
  const { t } = useTranslation('routes');
  const { action, hairline } = useTheme();
  if (stops.length === 0) return null;
  const visited = stops.filter(({ visits }) => visits.length > 0).length;
  const label = t('progress', { visited, count: stops.length });
  const percent = Math.floor((100 * visited) / stops.length);
  return (
    <Column gap="xs">
      <Row spread>
        <Text type="value">{label}</Text>
        <Text type="value" ink="accent">
          {percent}%
        </Text>
      </Row>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: hairline }]}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: action }]} />
      </View>
    </Column>
  );
}

/** Two tiles, for a `Tiles` grid. */
export function TakingsTiles({ visits }: { visits: Visit[] }): ReactElement {
  const { t } = useTranslation('routes');
  return (
    <>
      {(['order', 'payment'] as const).map((kind) => {
        const { count, amount } = totalOf(visits, kind);
        const held = visits.filter((visit) => visit.kind === kind && visit.held).length;
        return (
          <Tile
            key={kind}
            {...LOOKS[kind]}
            label={t(`total.${kind}`)}
            value={formatRupees(amount)}
            caption={t(`count.${kind}`, { count }) + (held > 0 ? ` · ${t('heldCount', { held })}` : '')}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.round } });
