// How a person's duty and last point read, in the list and on their own page.
import type { Whereabouts } from '@pedhi/core/api/field/tracking';
import { formatTime } from '@pedhi/core/rules/calendar';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePolling } from '@/src/api/use-polling';
import { Badge } from '@/src/components/badge';
import type { Tone } from '@/src/theme/tokens';

const POLL_MS = 20_000;

/** Refreshes a read for as long as its screen is in front, and gives the time that ages are counted from. */
export function useLive(refresh: () => unknown): number {
  const [now, setNow] = useState(Date.now);
  // The time changes only when it is stale, so that a screen that has just opened is not drawn twice.
  const catchUp = useCallback(() => {
    const time = Date.now();
    setNow((shown) => (time - shown > POLL_MS / 2 ? time : shown));
  }, []);
  useFocusEffect(catchUp);
  usePolling(POLL_MS, () => {
    catchUp();
    refresh();
  });
  return now;
}

export function toneOf({ onDuty, stale, duty }: Whereabouts): Tone {
  if (!onDuty) return 'neutral';
  return stale || !duty?.locationOn ? 'warning' : 'accent';
}

export function useLastSeen(now: number): (person: Whereabouts) => string | undefined {
  const { t } = useTranslation('tracking');
  return ({ lastPoint, onDuty }) => {
    if (!lastPoint) return onDuty ? t('noPoint') : undefined;
    const time = formatTime(lastPoint.at);
    if (!onDuty) return t('lastPoint', { time });
    const minutes = Math.floor((now - Date.parse(lastPoint.at)) / 60_000);
    const age =
      minutes < 1
        ? t('justNow')
        : minutes < 60
          ? t('minutesAgo', { minutes })
          : t('hoursAgo', { hours: Math.floor(minutes / 60) });
    return `${t('lastPoint', { time })} · ${age}`;
  };
}

export function StandingBadges({ person: { duty, onDuty, stale } }: { person: Whereabouts }): ReactElement {
  const { t } = useTranslation('tracking');
  if (!onDuty) return <Badge label={t(duty ? 'dutyEnded' : 'notOnDuty')} />;
  return (
    <>
      <Badge label={t('onDuty')} tone="accent" />
      {!duty?.locationOn && <Badge label={t('locationOff')} tone="danger" />}
      {stale && <Badge label={t('stale')} tone="warning" />}
    </>
  );
}
