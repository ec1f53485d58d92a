// Reads the report that the address asks for. Its dates, grouping, order and filters are all kept there.
import {
  AS_ON_REPORTS,
  type ReportName,
  type ReportQuery,
  type ReportRow,
  type ReportSummary,
  reportTableApi,
} from '@pedhi/core/api/office/report-tables';
import { daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { taxPeriod } from '@pedhi/core/rules/tax-periods';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { type ListRead, useList } from '@/src/api/use-read';
import { today, useFormat } from '@/src/i18n/use-format';

const ROWS_AT_ONCE = 200;

export interface ReportRead {
  query: ReportQuery & { from: string; to: string };
  list: ListRead<ReportRow>;
  summary?: ReportSummary;
  /** Its days and what it is narrowed to, in words. */
  subtitle: string;
}

/** Whatever a link holds that no report takes is left out. */
export function useQueryInAddress(name: ReportName): ReportRead['query'] {
  const params = useLocalSearchParams();
  const fields = Object.entries(reportTableApi.getReportFile.input.shape);
  const given = Object.fromEntries(
    fields.map(([key, field]) => [key, field.safeParse(params[key]).data]),
  ) as ReportQuery;
  const { month, quarter } = given;
  const period = (month ?? quarter) ? taxPeriod({ month, quarter }) : undefined;
  const to = period?.last ?? given.to ?? today();
  const from =
    period?.first ?? (given.from && given.from <= to ? given.from : daysOfMonth(monthOf(to)).first);
  return { ...given, name, from, to };
}

export function useDaysInWords({ name, from, to }: ReportRead['query']): string {
  const { t } = useTranslation('reportTables');
  const format = useFormat();
  return AS_ON_REPORTS.includes(name)
    ? t('asOn', { day: format.day(to) })
    : [...new Set([from, to])].map((day) => format.day(day)).join(' – ');
}

export function useReport(name: ReportName, q?: string): ReportRead {
  const query = { ...useQueryInAddress(name), q };
  const { firstPage, ...list } = useList(reportTableApi.getReport, { ...query, limit: ROWS_AT_ONCE });
  const summary = list.data && firstPage?.summary;
  return { query, list, summary, subtitle: [...(summary?.about ?? []), useDaysInWords(query)].join(' · ') };
}
