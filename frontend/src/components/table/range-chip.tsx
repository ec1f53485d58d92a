// Chooses the dates of a table.
import type { DateRange } from '@pedhi/core/api/paging';
import { type ReactElement, useState } from 'react';
import { useMember } from '@/src/auth/use-session';
import { type Period, PeriodChips, periodNamed } from '../period-chips';
import { today } from '@/src/i18n/use-format';

const NAMED = ['all', 'today', 'thisMonth', 'lastMonth', 'year'] as const;

export function RangeChip({
  value: { from, to },
  onChange,
  names = NAMED,
}: {
  names?: readonly Period['name'][];
  value: DateRange;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const { fyStartMonth } = useMember().business;
  // Deliveries are planned ahead, so today must end as well as begin.
  const closed = ({ name, ...days }: ReturnType<typeof periodNamed>): DateRange =>
    name === 'today' ? { ...days, to: today() } : days;
  // Two names can mean the same days, as this month and this quarter do in January.
  const [chosen, setChosen] = useState<Period['name']>();
  const name = [...names.filter((each) => each === chosen), ...names].find((each) => {
    const days = closed(periodNamed(each, fyStartMonth));
    return days.from === from && (days.to === to || (!!from && !days.to && to === today()));
  });
  return (
    <PeriodChips
      names={[...names, 'custom']}
      period={{ name: name ?? 'custom', from, to }}
      onChange={(period) => {
        setChosen(period.name);
        onChange(closed(period));
      }}
    />
  );
}
