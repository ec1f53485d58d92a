// The browser's date input.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '@/src/device/date-picker';

export function BrowserDatePicker({
  value,
  earliest,
  dark,
  onPick,
  inDialog,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation('common');
  return inDialog(
    <input
      type="date"
      aria-label={t('day')}
      required
      defaultValue={value}
      min={earliest ?? '2000-01-01'}
      onChange={({ target }) => target.validity.valid && onPick(target.value)}
      style={{
        colorScheme: dark ? 'dark' : 'light',
        font: '16px system-ui',
        padding: 12,
        borderRadius: 12,
        border: '1px solid grey',
      }}
    />,
    value,
  );
}
