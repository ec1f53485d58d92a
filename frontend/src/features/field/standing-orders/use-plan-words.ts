// Goods, weekdays and changes of a standing order, in words.
import type { NamedGoods, StandingChange } from '@pedhi/core/api/field/standing-orders';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import type { Rhythm } from '@pedhi/core/rules/standing-orders';
import { useTranslation } from 'react-i18next';
import { WEEK } from '@/src/features/field/routes/repeat-badge';
import { today, useFormat } from '@/src/i18n/use-format';

export const tomorrow = (): Day => addDays(today(), 1);

interface PlanWords {
  day: (day: Day) => string;
  goods: (lines: NamedGoods[]) => string;
  /** The days on which any of these lines is sent. */
  rhythm: (lines: readonly Rhythm[]) => string;
  span: (change: StandingChange) => string;
}

export function usePlanWords(): PlanWords {
  const { t } = useTranslation(['standingOrders', 'routes', 'common']);
  const format = useFormat();
  const day = (date: Day): string =>
    date === today() ? t('common:today') : date === tomorrow() ? t('tomorrow') : format.day(date, 'weekday');
  const named = (weekdays: (typeof WEEK)[number][]): string =>
    weekdays.map((weekday) => t(`routes:weekday.${weekday}`)).join(', ');
  return {
    day,
    goods(lines) {
      const products = new Map(lines.map((line) => [line.productId, line]));
      const parts = [...products.values()].map(({ productId, name, unit }) => {
        const quantities = lines.filter((line) => line.productId === productId).map(({ qty }) => qty);
        const [least, most] = [Math.min(...quantities), Math.max(...quantities)];
        return `${least < most ? `${formatQuantity(least)}–` : ''}${format.quantity(most, unit)} ${name}`;
      });
      return parts.join(' · ') || t('nothing');
    },
    rhythm(lines) {
      const weekly = lines.filter(({ everyOtherDayFrom }) => !everyOtherDayFrom);
      const days = WEEK.filter((weekday) => weekly.some(({ weekdays }) => weekdays.includes(weekday)));
      if (days.length === WEEK.length) return t('routes:everyDay');
      const alternate = lines.flatMap(({ everyOtherDayFrom: first, weekdays }) => {
        if (!first) return [];
        const words = t('everyOtherDayFrom', { day: format.day(first, 'short') });
        const without = WEEK.filter((weekday) => !weekdays.includes(weekday));
        return without.length > 0 ? t('butNot', { rhythm: words, days: named(without) }) : words;
      });
      return [named(days), ...new Set(alternate)].filter(Boolean).join(' · ');
    },
    span({ from, until }) {
      if (from === until) return day(from);
      const first = format.day(from, 'short');
      return until
        ? t('fromUntil', { from: first, until: format.day(until, 'short') })
        : t('fromOn', { from: first });
    },
  };
}
