// Goods, weekdays and changes of a standing order, in words.
import type { NamedGoods, StandingChange } from '@pedhi/core/api/field/standing-orders';
import { addDays, type Day } from '@pedhi/core/rules/calendar';
import { formatQuantity } from '@pedhi/core/rules/quantity';
import { useTranslation } from 'react-i18next';
import { WEEK } from '@/src/features/field/routes/repeat-badge';
import { today, useFormat } from '@/src/i18n/use-format';

export const tomorrow = (): Day => addDays(today(), 1);

interface PlanWords {
  day: (day: Day) => string;
  goods: (lines: NamedGoods[]) => string;
  weekdays: (weekdays: number[]) => string;
  span: (change: StandingChange) => string;
}

export function usePlanWords(): PlanWords {
  const { t } = useTranslation(['standingOrders', 'routes', 'common']);
  const format = useFormat();
  const day = (date: Day): string =>
    date === today() ? t('common:today') : date === tomorrow() ? t('tomorrow') : format.day(date, 'weekday');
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
    weekdays: (weekdays) =>
      weekdays.length === WEEK.length
        ? t('routes:everyDay')
        : WEEK.filter((weekday) => weekdays.includes(weekday))
            .map((weekday) => t(`routes:weekday.${weekday}`))
            .join(', '),
    span({ from, until }) {
      if (from === until) return day(from);
      const first = format.day(from, 'short');
      return until
        ? t('fromUntil', { from: first, until: format.day(until, 'short') })
        : t('fromOn', { from: first });
    },
  };
}
