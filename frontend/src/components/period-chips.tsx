// Chooses the period of a statement.
import { type StatementPeriod, statementPeriod } from '@pedhi/core/api/billing/ledger';
import { day } from '@pedhi/core/api/fields';
import { addMonths, daysOfMonth, monthOf } from '@pedhi/core/rules/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMember } from '@/src/auth/use-session';
import { Chips } from './chips';
import { FormDialog } from './form/form-dialog';
import { DayField } from './form/picker-fields';
import { useSchemaForm } from './form/use-schema-form';
import { today } from '@/src/i18n/use-format';

const NAMES = ['recent', 'thisMonth', 'lastMonth', 'year', 'all', 'custom'] as const;

export interface Period extends StatementPeriod {
  name: (typeof NAMES)[number] | 'today' | 'quarter';
}

const monthsBack = (months: number): ReturnType<typeof daysOfMonth> =>
  daysOfMonth(addMonths(monthOf(today()), -months));

/** The last three months, or those that end on a day. */
export function recentPeriod(to?: string): Period {
  if (to && to < today() && day.safeParse(to).success)
    return { name: 'custom', from: daysOfMonth(addMonths(monthOf(to), -2)).first, to };
  return { name: 'recent', from: monthsBack(2).first };
}

export function periodNamed(name: Period['name'], fyStartMonth: number): Period {
  if (name === 'today') return { name, from: today() };
  if (name === 'recent') return recentPeriod();
  if (name === 'thisMonth') return { name, from: monthsBack(0).first };
  if (name === 'lastMonth') return { name, from: monthsBack(1).first, to: monthsBack(1).last };
  const monthsIntoYear = (Number(today().slice(5, 7)) - fyStartMonth + 12) % 12;
  if (name === 'quarter') return { name, from: monthsBack(monthsIntoYear % 3).first };
  if (name === 'year') return { name, from: monthsBack(monthsIntoYear).first };
  return { name };
}

interface Props {
  period: Period;
  onChange: (period: Period) => void;
}

function DatesDialog({ period, onChange, onClose }: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('ledger');
  const form = useSchemaForm(statementPeriod, { from: period.from, to: period.to ?? today() });
  return (
    <FormDialog
      title={t('period')}
      confirmLabel={t('showPeriod')}
      form={form}
      onSubmit={(days) => onChange({ name: 'custom', ...days })}
      onClose={onClose}
    >
      <DayField name="from" label={t('from')} />
      <DayField name="to" label={t('to')} />
    </FormDialog>
  );
}

export function PeriodChips({
  period,
  onChange,
  names = NAMES,
}: Props & { names?: readonly Period['name'][] }): ReactElement {
  const { t } = useTranslation('ledger');
  const { fyStartMonth } = useMember().business;
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Chips
        scroll
        label={t('period')}
        options={names.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={period.name}
        onChange={(name) =>
          name === 'custom' ? setPicking(true) : onChange(periodNamed(name, fyStartMonth))
        }
      />
      {picking && <DatesDialog period={period} onChange={onChange} onClose={() => setPicking(false)} />}
    </>
  );
}
