// Chooses the dates of a table.
import type { DateRange } from '@pedhi/core/api/paging';
import type { ReactElement } from 'react';
import { useMember } from '@/src/auth/use-session';
import { PeriodChips, periodNamed } from '@/src/features/billing/ledger/period-chips';
import { today } from '@/src/i18n/use-format';

const NAMED = ['all', 'today', 'thisMonth', 'lastMonth', 'year'] as const;

export function RangeChip({
  value: { from, to },
  onChange,
}: {
  value: DateRange;
  onChange: (range: DateRange) => void;
}): ReactElement {
  const { fyStartMonth } = useMember().business;
  // Deliveries are planned ahead, so today must end as well as begin.
  const closed = ({ name, ...days }: ReturnType<typeof periodNamed>): DateRange =>
    name === 'today' ? { ...days, to: today() } : days;
  const name = NAMED.find((each) => {
    const days = closed(periodNamed(each, fyStartMonth));
    return days.from === from && days.to === to;
  });
  return (
    <PeriodChips
      names={[...NAMED, 'custom']}
      period={{ name: name ?? 'custom', from, to }}
      onChange={(period) => onChange(closed(period))}
    />
  );
}
