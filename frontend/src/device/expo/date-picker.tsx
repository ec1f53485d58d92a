// The date picker: Android's own dialog, or iOS's calendar inside ours.
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import type { DatePicker, DatePickerProps } from '../date-picker';

interface NativeOptions {
  mode: 'date';
  value: Date;
  minimumDate?: Date;
  onValueChange: (event: unknown, date: Date) => void;
}

// The picker works in the phone's zone, so days go in and come out as local dates.
function nativeOptions({ value, earliest, onPick }: DatePickerProps): NativeOptions {
  return {
    mode: 'date',
    value: dayjs(value).toDate(),
    minimumDate: earliest ? dayjs(earliest).toDate() : undefined,
    onValueChange: (_event, date) => onPick(dayjs(date).format('YYYY-MM-DD')),
  };
}

function AndroidDatePicker(props: DatePickerProps): null {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...nativeOptions(props),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );
  useEffect(() => open(), []);
  return null;
}

/** The calendar reports every turn of its month and year wheels as a change, so only Done picks the day. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const [shown, setShown] = useState(props.value);
  return props.inDialog(
    <DateTimePicker
      {...nativeOptions({ ...props, value: shown, onPick: setShown })}
      display="inline"
      themeVariant={props.dark ? 'dark' : 'light'}
    />,
    shown,
  );
}

export const PhoneDatePicker: DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
