// What every report's screen has: its dates, its notes and its files.
import type { InputOf } from '@pedhi/core/api/endpoint';
import { AS_ON_REPORTS, type ReportSummary, reportTableApi } from '@pedhi/core/api/office/report-tables';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type FileEndpoint, useExport } from '@/src/api/use-export';
import { Button } from '@/src/components/button';
import { DayStepper, MonthStepper } from '@/src/components/day-picker';
import { Row, useWide } from '@/src/components/layout';
import { ShareDocumentButton } from '@/src/components/share-document-button';
import { RangeChip } from '@/src/components/table/range-chip';
import { Text } from '@/src/components/text';
import { NoCostNotice } from '@/src/features/office/profit/no-cost-notice';
import { useSetParams } from '@/src/components/use-address';
import { today } from '@/src/i18n/use-format';
import type { ReportRead } from './use-report';

const PERIODS = ['today', 'thisMonth', 'lastMonth', 'quarter', 'year'] as const;

export function ReportDates({ query }: Pick<ReportRead, 'query'>): ReactElement | null {
  const setParams = useSetParams();
  // The documents of a return go by its tax period.
  if (query.name === 'gst-documents' || query.claimed) return null;
  if (AS_ON_REPORTS.includes(query.name))
    return <DayStepper value={query.to} onChange={(to) => setParams({ to })} />;
  const month = monthOf(query.to);
  return (
    <>
      <RangeChip names={PERIODS} value={query} onChange={({ from, to }) => setParams({ from, to })} />
      {query.name === 'gst' && query.from === daysOfMonth(month).first && (
        <MonthStepper
          value={month}
          onChange={(chosen) => {
            const { first, last } = daysOfMonth(chosen);
            setParams({ from: first, to: last < today() ? last : today() });
          }}
        />
      )}
    </>
  );
}

export function ReportNotes({ notes }: Pick<ReportSummary, 'notes'>): ReactElement[] {
  return notes.map(({ text, lacksCost }) =>
    lacksCost ? (
      <NoCostNotice key={text} message={text} />
    ) : (
      <Text key={text} type="caption" ink="secondary">
        {text}
      </Text>
    ),
  );
}

/** In the header of a wide screen, and at the foot of a phone's. */
export function ReportFiles({ query }: Pick<ReportRead, 'query'>): ReactElement {
  const { t } = useTranslation('tables');
  const save = useExport();
  const wide = useWide();
  const look = wide ? { compact: true } : { grow: true };
  return (
    <Row wrap={!wide}>
      <Button
        {...look}
        kind="second"
        icon="download-outline"
        label={t('excel')}
        spokenLabel={t('export')}
        onPress={() => save(reportTableApi.getReportFile, query)}
      />
      <ShareDocumentButton {...look} document={reportTableApi.printReport} input={query} label="PDF" />
    </Row>
  );
}

export function CsvButton<File extends FileEndpoint>({
  file,
  input,
}: {
  file: File;
  input: InputOf<File>;
}): ReactElement {
  const { t } = useTranslation('reportTables');
  const save = useExport();
  return (
    <Button
      compact
      kind="second"
      icon="download-outline"
      label="CSV"
      spokenLabel={t('exportCsv')}
      onPress={() => save(file, input)}
    />
  );
}
