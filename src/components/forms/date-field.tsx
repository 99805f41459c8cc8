import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Day } from '@/core/dates';
import { useFormat } from '@/src/i18n';
import { useServices } from '@/src/services';
import type { DatePickerProps } from '@/src/services/date-picker';

import { Sheet } from '../feedback';
import { Button } from '../ui';
import { PickerField, type PickerWords } from './picker-field';

interface DateFieldProps extends PickerWords {
  value: Day | null;
  onChange: (day: Day) => void;
  earliest?: Day;
  latest?: Day;
}

export function DateField({ value, onChange, earliest, latest, ...words }: DateFieldProps): ReactElement {
  const format = useFormat();
  const [opened, setOpened] = useState<Date | null>(null);

  function allowedDay(date: Date): Day {
    const day = lightFormat(date, 'yyyy-MM-dd');
    if (earliest && day < earliest) return earliest;
    return latest && day > latest ? latest : day;
  }

  return (
    <>
      <PickerField
        {...words}
        icon="calendar-blank-outline"
        text={value && format.day(value)}
        onPress={() => setOpened(parseISO(value || allowedDay(new Date())))}
      />
      {opened && (
        <SystemPicker
          mode="date"
          label={words.label}
          value={opened}
          earliest={earliest ? parseISO(earliest) : undefined}
          latest={latest ? parseISO(`${latest}T23:59`) : undefined}
          onPick={(date) => onChange(allowedDay(date))}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

interface TimeFieldProps extends PickerWords {
  /** `HH:mm` */
  value: string | null;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...words }: TimeFieldProps): ReactElement {
  const format = useFormat();
  const [opened, setOpened] = useState<Date | null>(null);
  return (
    <>
      <PickerField
        {...words}
        icon="clock-outline"
        text={value && format.clock(value)}
        onPress={() =>
          setOpened(value ? parseISO(`${lightFormat(new Date(), 'yyyy-MM-dd')}T${value}`) : new Date())
        }
      />
      {opened && (
        <SystemPicker
          mode="time"
          label={words.label}
          value={opened}
          onPick={(date) => onChange(lightFormat(date, 'HH:mm'))}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}

interface SystemPickerProps extends Omit<DatePickerProps, 'locale' | 'onCancel'> {
  onClose: () => void;
}

function SystemPicker({ value, onPick, onClose, ...rest }: SystemPickerProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { Picker, opensDialog } = useServices().datePicker;
  const [draft, setDraft] = useState(value);

  function finish(date: Date): void {
    onClose();
    onPick(date);
  }

  const picker = (
    <Picker
      {...rest}
      locale={locale}
      value={draft}
      onPick={opensDialog ? finish : setDraft}
      onCancel={onClose}
    />
  );
  if (opensDialog) return picker;
  return (
    <Sheet
      title={rest.label}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => finish(draft)} />}
    >
      {picker}
    </Sheet>
  );
}
