// The platform's own way of choosing a day.
import type { Day } from '@pedhi/core/rules/calendar';
import type { ComponentType, ReactElement, ReactNode } from 'react';

export interface DatePickerProps {
  value: Day;
  earliest?: Day;
  dark: boolean;
  onPick: (day: Day) => void;
  onDismiss: () => void;
  /** Puts a picker that has no window of its own in the app's dialog, whose Done button picks the `shown` day. */
  inDialog: (picker: ReactNode, shown: Day) => ReactElement;
}

/** Open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
