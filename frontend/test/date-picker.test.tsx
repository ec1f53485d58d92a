// The phone's date picker, with the library's native parts replaced.
import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PhoneDatePicker } from '@/src/device/expo/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Calendar',
  DateTimePickerAndroid: { open: jest.fn() },
}));

function open() {
  const heard = { onPick: jest.fn(), onDismiss: jest.fn(), inDialog: jest.fn((picker) => picker) };
  render(<PhoneDatePicker value="2027-01-10" earliest="2027-01-05" dark {...heard} />);
  return heard;
}

if (Platform.OS === 'ios')
  test('turning the month and year wheels picks nothing, and Done is given the day that shows', () => {
    const { onPick, inDialog } = open();
    for (const date of [new Date(2027, 1, 10), new Date(2028, 1, 10, 23, 59)])
      act(() => screen.root.props.onValueChange({}, date));
    expect(onPick).not.toHaveBeenCalled();
    expect(screen.root.props.value).toEqual(new Date(2028, 1, 10));
    expect(inDialog).toHaveBeenLastCalledWith(expect.anything(), '2028-02-10');
  });
else
  test("Android's dialog opens once on the local day, picks at OK, and closes on cancel or an error", () => {
    const { onPick, onDismiss } = open();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    const [[dialog]] = DateTimePickerAndroid.open.mock.calls;
    expect(dialog).toMatchObject({ value: new Date(2027, 0, 10), minimumDate: new Date(2027, 0, 5) });
    dialog.onValueChange({}, new Date(2027, 0, 31, 0, 5));
    expect(onPick).toHaveBeenCalledWith('2027-01-31');
    dialog.onDismiss();
    dialog.onError();
    expect(onDismiss).toHaveBeenCalledTimes(2);
  });
