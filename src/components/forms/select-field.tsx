import { useState, type ReactElement } from 'react';

import { Button, IconDisc, type Action, type Choice, type ListRowProps } from '../ui';
import { PickerField, type PickerWords } from './picker-field';
import { PickerSheet } from './picker-sheet';

export interface SelectOption<T> extends Choice<T> {
  detail?: string;
}

export interface SelectFieldProps<T> extends PickerWords {
  options: readonly SelectOption<T>[];
  value: T | null;
  onChange: (value: NoInfer<T>) => void;
  /** Creates an option. It is a button under the list, and replaces the list when `options` is empty. */
  createAction?: Action;
}

const MOST_WITHOUT_SEARCH = 10;

const keyOf = ({ value }: SelectOption<unknown>): string => String(value);
const searchText = ({ label, detail = '' }: SelectOption<unknown>): string => `${label} ${detail}`;

function rowOf({ label, detail, icon }: SelectOption<unknown>): ListRowProps {
  return { title: label, subtitle: detail, leading: icon && <IconDisc name={icon} /> };
}

export function SelectField<T extends string | number | null>({
  options,
  value,
  onChange,
  createAction,
  ...words
}: SelectFieldProps<T>): ReactElement {
  const [open, setOpen] = useState(false);

  function createOption(): void {
    setOpen(false);
    createAction?.onPress();
  }

  return (
    <>
      <PickerField
        {...words}
        text={options.find((option) => option.value === value)?.label}
        onPress={createAction && options.length === 0 ? createOption : () => setOpen(true)}
      />
      <PickerSheet<SelectOption<T>>
        visible={open}
        title={words.label}
        items={options}
        keyOf={keyOf}
        rowOf={rowOf}
        searchText={options.length > MOST_WITHOUT_SEARCH ? searchText : undefined}
        selectedKey={String(value)}
        onPick={(option) => onChange(option.value)}
        onClose={() => setOpen(false)}
        footer={
          createAction && (
            <Button variant="secondary" icon="plus" label={createAction.label} onPress={createOption} />
          )
        }
      />
    </>
  );
}
