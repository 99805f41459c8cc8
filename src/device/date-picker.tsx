import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '@/src/services/date-picker';

/** The library's own component resets the open dialog on every render, dropping the user's choice. */
function AndroidDialog({ mode, value, earliest, latest, onPick, onCancel }: DatePickerProps): null {
  const picked = useEffectEvent(onPick);
  const cancelled = useEffectEvent(onCancel);
  const start = useEffectEvent(() => ({ value, minimumDate: earliest, maximumDate: latest }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...start(),
      mode,
      onValueChange: (_event, date) => picked(date),
      onDismiss: () => cancelled(),
      onError: () => cancelled(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPicker({ mode, value, earliest, latest, locale, label, onPick }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      minimumDate={earliest}
      maximumDate={latest}
      locale={locale}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onPick(date)}
    />
  );
}

export const datePicker: DatePicker =
  Platform.OS === 'android'
    ? { opensDialog: true, Picker: AndroidDialog }
    : { opensDialog: false, Picker: IosPicker };
