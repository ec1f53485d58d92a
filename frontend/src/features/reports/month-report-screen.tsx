// The frame of a report: a month to step through, and what was read for it.
import type { Endpoint, InputOf, OutputOf } from '@pedhi/core/api/endpoint';
import { type Month, monthOf } from '@pedhi/core/rules/calendar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useRead } from '@/src/api/use-read';
import { MonthStepper } from '@/src/components/day-picker';
import { Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { today } from '@/src/i18n/use-format';

interface MonthReportScreenProps<E extends Endpoint> {
  title: string;
  report: E;
  footer?: (month: Month) => ReactNode;
  children: (data: OutputOf<E>, month: Month) => ReactNode;
}

export function MonthReportScreen<E extends Endpoint>({
  title,
  report,
  footer,
  children,
}: MonthReportScreenProps<E>): ReactElement {
  const [month, setMonth] = useState(() => monthOf(today()));
  const read = useRead(report, { month } as InputOf<E>);
  return (
    <Screen title={title} onRefresh={read.refresh} footer={footer?.(month)}>
      <MonthStepper value={month} onChange={setMonth} />
      <Loaded read={read}>{(data) => children(data, month)}</Loaded>
    </Screen>
  );
}
