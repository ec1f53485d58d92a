// Opens the phone's date picker, and steps through days or months.
import { addDays, addMonths, type Day, type Month, monthOf } from '@pedhi/core/rules/calendar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/src/auth/use-session';
import { useDevice } from '@/src/device/device';
import { today, useFormat } from '@/src/i18n/use-format';
import { Button, IconButton } from './button';
import { Dialog } from './dialog';
import { Column, Row } from './layout';
import { Text } from './text';

interface DayPickerProps {
  title: string;
  value: Day;
  earliest?: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

export function DayPicker({ title, value, earliest, onPick, onClose }: DayPickerProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useDevice();
  const dark = useSession(({ theme }) => theme === 'dark');
  function pick(day: Day): void {
    onClose();
    onPick(day);
  }
  // A calendar says nothing when the day it opened on is tapped, so Done takes that day.
  const inDialog = (picker: ReactNode): ReactElement => (
    <Dialog title={title} onClose={onClose} footer={<Button label={t('done')} onPress={() => pick(value)} />}>
      {picker}
    </Dialog>
  );
  return (
    <DatePicker
      value={value}
      earliest={earliest}
      dark={dark}
      onPick={pick}
      onDismiss={onClose}
      inDialog={inDialog}
    />
  );
}

function Stepper({
  onStep,
  atEnd,
  children,
}: {
  onStep: (by: number) => void;
  atEnd?: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton icon="chevron-back" label={t('previous')} onPress={() => onStep(-1)} />
      <Column grow>{children}</Column>
      <IconButton icon="chevron-forward" label={t('next')} disabled={atEnd} onPress={() => onStep(1)} />
    </Row>
  );
}

export function DayStepper({ value, onChange }: { value: Day; onChange: (day: Day) => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [picking, setPicking] = useState(false);
  const label =
    value === today() ? `${t('today')}, ${format.day(value, 'short')}` : format.day(value, 'weekday');
  return (
    <Stepper onStep={(by) => onChange(addDays(value, by))}>
      <Button compact kind="quiet" icon="calendar-outline" label={label} onPress={() => setPicking(true)} />
      {picking && (
        <DayPicker title={t('date')} value={value} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </Stepper>
  );
}

/** Stops at the present month. */
export function MonthStepper({
  value,
  onChange,
}: {
  value: Month;
  onChange: (month: Month) => void;
}): ReactElement {
  const format = useFormat();
  return (
    <Stepper onStep={(by) => onChange(addMonths(value, by))} atEnd={value >= monthOf(today())}>
      <Text type="heading" align="center">
        {format.month(value)}
      </Text>
    </Stepper>
  );
}
