import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { CSSProperties, ReactElement } from 'react';

import type { DatePicker, DatePickerProps } from '@/src/services/date-picker';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function DateInput({ mode, value, earliest, latest, label, onPick }: DatePickerProps): ReactElement {
  const pattern = PATTERNS[mode];
  const bound = (date?: Date): string | undefined =>
    mode === 'date' && date ? format(date, pattern) : undefined;

  function changed(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    const picked = parse(input.value, pattern, value);
    // A phone's picker keeps the half of the value that it does not show.
    if (mode === 'date') picked.setHours(value.getHours(), value.getMinutes());
    onPick(picked);
  }

  return (
    <input
      required
      type={mode}
      aria-label={label}
      defaultValue={format(value, pattern)}
      // A year that is still being typed, such as 0020, is not a choice.
      min={bound(earliest ?? new Date(1900, 0))}
      max={bound(latest ?? new Date(9999, 0))}
      onChange={(event) => changed(event.target)}
      style={INPUT}
    />
  );
}

const INPUT: CSSProperties = { minHeight: 48, paddingInline: 12, font: '18px system-ui' };

export const browserDatePicker: DatePicker = { opensDialog: false, Picker: DateInput };
