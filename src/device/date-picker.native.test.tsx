import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const [earliest, value, latest] = [new Date(2026, 0, 1), new Date(2026, 0, 5), new Date(2026, 0, 9)];
const props = {
  mode: 'date',
  value,
  earliest,
  latest,
  locale: 'fr',
  label: 'Due',
  onPick: jest.fn(),
  onCancel: jest.fn(),
} as const;
const range = { mode: 'date', value, minimumDate: earliest, maximumDate: latest };

if (Platform.OS === 'android') {
  test('the dialog opens once, answers the latest handlers, and closes with its screen', () => {
    const onPick = jest.fn();
    const view = render(<datePicker.Picker {...props} />);
    view.rerender(<datePicker.Picker {...props} onPick={onPick} />);

    const { calls } = jest.mocked(DateTimePickerAndroid.open).mock;
    expect(calls).toMatchObject([[range]]);
    calls[0]?.[0].onValueChange?.({} as never, latest);
    calls[0]?.[0].onDismiss?.();
    calls[0]?.[0].onError?.(new Error('No activity'));
    view.unmount();

    expect(datePicker.opensDialog).toBe(true);
    expect(onPick).toHaveBeenCalledWith(latest);
    expect(props.onCancel).toHaveBeenCalledTimes(2);
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
} else {
  test("the calendar draws in place, named and in the app's language", () => {
    render(<datePicker.Picker {...props} />);

    const given = jest.mocked(DateTimePicker).mock.lastCall?.[0];
    given?.onValueChange?.({} as never, latest);

    expect(datePicker.opensDialog).toBe(false);
    expect(given).toMatchObject({ ...range, display: 'inline', locale: 'fr', accessibilityLabel: 'Due' });
    expect(props.onPick).toHaveBeenCalledWith(latest);
  });
}
