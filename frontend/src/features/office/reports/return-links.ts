// Opens the documents behind a figure of GSTR-1 or GSTR-3B.
import type { ReportName } from '@pedhi/core/api/office/report-tables';
import type { ReturnPart } from '@pedhi/core/rules/return-parts';
import { type PeriodName, taxPeriod } from '@pedhi/core/rules/tax-periods';
import { router } from 'expo-router';

export function openReturnPart(period: PeriodName, part: ReturnPart, placeOfSupply?: string): void {
  router.push({
    pathname: '/report/gst-documents',
    params: { ...period, part, ...(placeOfSupply && { placeOfSupply }) },
  });
}

export function openRegister(
  period: PeriodName,
  name: ReportName,
  filters: Record<string, string> = {},
): void {
  const { first: from, last: to } = taxPeriod(period);
  router.push({ pathname: `/report/${name}`, params: { from, to, ...filters } });
}
