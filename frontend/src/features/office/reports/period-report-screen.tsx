// The frame of a GST return: a period to step through, what was read for it, and its files.
import type { Endpoint, InputOf, OutputOf } from '@pedhi/core/api/endpoint';
import type { PeriodName } from '@pedhi/core/rules/tax-periods';
import type { ReactElement, ReactNode } from 'react';
import { useRead } from '@/src/api/use-read';
import { Button } from '@/src/components/button';
import { Loaded } from '@/src/components/read-states';
import { Screen } from '@/src/components/screen';
import { type FileEndpoint, useExport } from '@/src/api/use-export';
import { PeriodPicker } from './period-picker';
import { useReportPeriod } from './use-report-period';

interface PeriodReportScreenProps<E extends Endpoint> {
  title: string;
  report: E;
  file: { endpoint: FileEndpoint; label: string; hidden?: (data: OutputOf<E>) => boolean };
  children: (data: OutputOf<E>, period: PeriodName) => ReactNode;
}

export function PeriodReportScreen<E extends Endpoint>({
  title,
  report,
  file,
  children,
}: PeriodReportScreenProps<E>): ReactElement {
  const { period } = useReportPeriod();
  const read = useRead(report, period as InputOf<E>);
  const exportFile = useExport();
  const footer = read.data !== undefined && !file.hidden?.(read.data) && (
    <Button icon="share-outline" label={file.label} onPress={() => exportFile(file.endpoint, period)} />
  );
  return (
    <Screen title={title} onRefresh={read.refresh} footer={footer}>
      <PeriodPicker />
      <Loaded read={read}>{(data) => children(data, period)}</Loaded>
    </Screen>
  );
}
