// The month being reported on. It is kept in the address, so that it carries from one report to the next.
import * as field from '@pedhi/core/api/fields';
import { type Month, monthOf } from '@pedhi/core/rules/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { today } from '@/src/i18n/use-format';

export function useReportMonth(): [Month, (month: Month) => void] {
  const [thisMonth] = useState(() => monthOf(today()));
  const chosen = field.month.safeParse(useLocalSearchParams().month).data;
  return [chosen ?? thisMonth, (month) => router.setParams({ month })];
}
