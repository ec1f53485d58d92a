// Opens the phone's date picker, and steps through days or months.
import { addDays, addMonths, type Day, type Month, monthOf } from '@pedhi/core/rules/calendar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '@/src/auth/use-session';
import { useDevice } from '@/src/device/device';
import { today, useFormat } from '@/src/i18n/use-format';
import { radius, space } from '@/src/theme/tokens';
import { useTheme } from '@/src/theme/use-theme';
import { Button } from './button';
import { Dialog } from './dialog';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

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
  const inDialog = (picker: ReactNode, shown: Day): ReactElement => (
    <Dialog title={title} onClose={onClose} footer={<Button label={t('done')} onPress={() => pick(shown)} />}>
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

export function Stepper({
  onStep,
  atEnd,
  children,
}: {
  onStep: (by: number) => void;
  atEnd?: boolean;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { card, cardEdge } = useTheme();
  return (
    <Row gap="none" style={[styles.tray, { backgroundColor: card, borderColor: cardEdge }]}>
      <Touchable aria-label={t('previous')} onPress={() => onStep(-1)} style={styles.part}>
        <Icon name="caret-back" size={16} ink="accent" />
      </Touchable>
      <Column grow>{children}</Column>
      <Touchable
        aria-label={t('next')}
        disabled={atEnd}
        onPress={() => onStep(1)}
        style={[styles.part, atEnd && styles.disabled]}
      >
        <Icon name="caret-forward" size={16} ink="accent" />
      </Touchable>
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
      <Touchable aria-label={label} onPress={() => setPicking(true)} style={styles.part}>
        <Icon name="calendar-outline" size={18} ink="main" />
        <Text type="button">{label}</Text>
      </Touchable>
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
      <Text type="button" align="center">
        {format.month(value)}
      </Text>
    </Stepper>
  );
}

const styles = StyleSheet.create({
  tray: { marginVertical: space.xs, paddingHorizontal: space.xs, borderRadius: radius.round, borderWidth: 1 },
  part: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  disabled: { opacity: 0.25 },
});
