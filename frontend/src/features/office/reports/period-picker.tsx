// Steps through the months or quarters of a report.
import { addMonths, monthOf } from '@pedhi/core/rules/calendar';
import { quarterOf } from '@pedhi/core/rules/tax-periods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips } from '@/src/components/chips';
import { MonthStepper, Stepper } from '@/src/components/day-picker';
import { Column } from '@/src/components/layout';
import { Text } from '@/src/components/text';
import { today } from '@/src/i18n/use-format';
import { usePeriodName, useReportPeriod } from './use-report-period';

export function PeriodPicker(): ReactElement {
  const { t } = useTranslation('reports');
  const { month, by, period, change } = useReportPeriod();
  const name = usePeriodName(period);
  const thisMonth = monthOf(today());
  function stepQuarters(steps: number): void {
    const quarter = addMonths(quarterOf(month), 3 * steps);
    change({ month: quarter < thisMonth ? quarter : thisMonth });
  }
  return (
    <Column gap="none">
      <Chips
        label={t('period')}
        options={(['month', 'quarter'] as const).map((value) => ({ value, label: t(`by.${value}`) }))}
        value={by}
        onChange={(length) => change({ by: length })}
      />
      {by === 'month' ? (
        <MonthStepper value={month} onChange={(chosen) => change({ month: chosen })} />
      ) : (
        <Stepper onStep={stepQuarters} atEnd={quarterOf(month) >= thisMonth}>
          <Text type="button" align="center">
            {name}
          </Text>
        </Stepper>
      )}
    </Column>
  );
}
