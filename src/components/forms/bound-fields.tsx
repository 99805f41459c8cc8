import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DecimalField, type DecimalFieldProps } from './decimal-field';
import { TextField } from './text-field';
import type { DraftsOf, NameOf, RuledForm, Rules } from './use-ruled-form';

interface BoundInputProps<R extends Rules> extends Omit<
  DecimalFieldProps,
  'kind' | 'value' | 'onChange' | 'error' | 'ref'
> {
  form: RuledForm<R>;
  name: NameOf<R>;
  /** The field that the return key moves to. */
  next?: NameOf<R>;
}

/** A form's typed field. Its rule decides whether it takes text, a decimal or a whole number. */
export function BoundInput<R extends Rules>({
  form,
  name,
  next,
  currency,
  ...rest
}: BoundInputProps<R>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name: name as string });
  const kind = form.rules[name]?.kind;
  const input = {
    onNext: next ? () => form.focus(next) : undefined,
    ...rest,
    ref,
    value,
    onChange,
    error: fieldState.error?.message,
  };

  if (kind === 'whole') return <TextField content="digits" selectTextOnFocus {...input} />;
  return kind ? <DecimalField kind={kind} currency={currency} {...input} /> : <TextField {...input} />;
}

interface BoundProps<R extends Rules, Name extends NameOf<R>> {
  form: RuledForm<R>;
  name: Name;
  children: (control: {
    value: DraftsOf<R>[Name];
    onChange: (draft: DraftsOf<R>[Name]) => void;
    error?: string;
  }) => ReactElement;
}

/** Joins any other control to a form. */
export function Bound<R extends Rules, Name extends NameOf<R>>({
  form,
  name,
  children,
}: BoundProps<R, Name>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: name as string });
  return children({ value: field.value, onChange: field.onChange, error: fieldState.error?.message });
}
