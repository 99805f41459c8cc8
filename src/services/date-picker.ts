import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'time';
  /** Dates are in the phone's own zone. */
  value: Date;
  earliest?: Date;
  latest?: Date;
  locale: string;
  label: string;
  onPick: (value: Date) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** True where mounting `Picker` opens the system's own dialog; otherwise it draws in place. */
  opensDialog: boolean;
  Picker: ComponentType<DatePickerProps>;
}
