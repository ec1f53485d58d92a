// The frame of a report: a month to step through, what was read for it, and its file.
import type { Endpoint, InputOf, OutputOf } from '@pedhi/core/api/endpoint';
import type { Month } from '@pedhi/core/rules/calendar';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { MonthStepper } from '@/src/components/day-picker';
import { Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { type FileEndpoint, useExport } from '@/src/features/documents/use-export';
import { useReportMonth } from './use-report-month';

interface MonthReportScreenProps<E extends Endpoint> {
  title: string;
  report: E;
  file?: { endpoint: FileEndpoint; label: string };
  children: (data: OutputOf<E>, month: Month) => ReactNode;
}

export function MonthReportScreen<E extends Endpoint>({
  title,
  report,
  file,
  children,
}: MonthReportScreenProps<E>): ReactElement {
  const [month, setMonth] = useReportMonth();
  const read = useRead(report, { month } as InputOf<E>);
  const exportFile = useExport();
  const footer = file && read.data !== undefined && (
    <Button icon="share-outline" label={file.label} onPress={() => exportFile(file.endpoint, { month })} />
  );
  return (
    <Screen title={title} onRefresh={read.refresh} footer={footer}>
      <MonthStepper value={month} onChange={setMonth} />
      <Loaded read={read}>{(data) => children(data, month)}</Loaded>
    </Screen>
  );
}
