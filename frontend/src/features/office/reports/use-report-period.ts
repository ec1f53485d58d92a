// The period being reported on. It is kept in the address, so that it carries from one report to the next.
import * as field from '@pedhi/core/api/fields';
import { type Month, monthOf } from '@pedhi/core/rules/calendar';
import { type PeriodName, quarterOf, taxPeriod } from '@pedhi/core/rules/tax-periods';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { today, useFormat } from '@/src/i18n/use-format';

export type PeriodLength = keyof PeriodName;

interface ReportPeriod {
  month: Month;
  by: PeriodLength;
  period: PeriodName;
  change: (choice: { month?: Month; by?: PeriodLength }) => void;
}

export function useReportPeriod(): ReportPeriod {
  const [thisMonth] = useState(() => monthOf(today()));
  const params = useLocalSearchParams();
  const month = field.month.safeParse(params.month).data ?? thisMonth;
  const by = params.by === 'quarter' ? 'quarter' : 'month';
  return {
    month,
    by,
    period: by === 'quarter' ? { quarter: quarterOf(month) } : { month },
    change: (choice) => router.setParams(choice),
  };
}

export function usePeriodName(period: PeriodName): string {
  const format = useFormat();
  const { months, lastMonth } = taxPeriod(period);
  return [...new Set([months[0] ?? lastMonth, lastMonth])].map((month) => format.month(month)).join(' – ');
}
