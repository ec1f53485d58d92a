// The weekdays that a route repeats on.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/src/components/badge';

export const WEEK = [1, 2, 3, 4, 5, 6, 0] as const;

export function RepeatBadge({ weekdays }: { weekdays: number[] }): ReactElement | null {
  const { t } = useTranslation('routes');
  if (weekdays.length === 0) return null;
  const days = WEEK.filter((day) => weekdays.includes(day)).map((day) => t(`weekday.${day}`));
  return (
    <Badge
      tone="info"
      label={days.length === WEEK.length ? t('everyDay') : t('every', { days: days.join(', ') })}
    />
  );
}
