import { useRef, useState } from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type FieldError,
  type FieldValues,
  type ResolverResult,
} from 'react-hook-form';

import { Refusal, problemOf } from '@/core/errors';
import type { Formatter } from '@/core/format/formatter';
import { problemText, useFormat } from '@/src/i18n';

import type { Rule } from './rules';

export type Rules = Record<string, Rule<unknown, unknown>>;
export type NameOf<R extends Rules> = keyof R & string;
export type DraftsOf<R extends Rules> = { [Name in keyof R]: ReturnType<R[Name]['draftOf']> };
export type ValuesOf<R extends Rules> = {
  [Name in keyof R]: R[Name] extends Rule<unknown, infer Value> ? Value : never;
};
type StartOf<R extends Rules> = { [Name in keyof R]?: ValuesOf<R>[Name] | null };

export interface RuledForm<R extends Rules> {
  rules: R;
  control: Control;
  /** True while something typed is neither saved nor being saved. */
  dirty: boolean;
  busy: boolean;
  /** Why the last save failed, unless that is shown beside a field. */
  failure: string | null;
  /**
   * Makes the handler that checks every field and then calls `save`, which may throw a `Refusal`.
   * Afterwards the form counts as saved, unless `save` threw or answered false.
   */
  submit: (save: (values: ValuesOf<R>) => unknown) => () => Promise<void>;
  set: <Name extends NameOf<R>>(name: Name, value: ValuesOf<R>[Name] | null) => void;
  setError: (name: NameOf<R>, message: string) => void;
  focus: (name: NameOf<R>) => void;
  reset: (start?: StartOf<R>) => void;
}

function draftsOf(rules: Rules, start: FieldValues | null | undefined, format: Formatter): FieldValues {
  return Object.fromEntries(
    Object.entries(rules).map(([name, rule]) => [name, rule.draftOf(start?.[name], format)]),
  );
}

function readAll(rules: Rules, drafts: FieldValues, format: Formatter): ResolverResult {
  const values: FieldValues = {};
  const errors: Record<string, FieldError> = {};
  for (const [name, rule] of Object.entries(rules)) {
    const { value, problem } = rule.read(drafts[name], format);
    if (problem) errors[name] = { type: problem.code, message: problemText(problem) };
    else values[name] = value;
  }
  return Object.keys(errors).length > 0 ? { values: {}, errors } : { values, errors: {} };
}

/** A flat form with one rule for each field. `start` holds stored values, and is read once. */
export function useRuledForm<R extends Rules>(rules: R, start?: NoInfer<StartOf<R>> | null): RuledForm<R> {
  const format = useFormat();
  const [failure, setFailure] = useState<string | null>(null);
  const saving = useRef(false);
  const form = useForm({
    defaultValues: draftsOf(rules, start, format),
    resolver: (drafts) => readAll(rules, drafts, format),
  });
  const { isDirty, isSubmitting } = form.formState;

  const setError = (name: string, message: string): void =>
    form.setError(name, { message }, { shouldFocus: true });

  function showFailure(error: unknown): void {
    if (!(error instanceof Refusal)) console.error(error);
    const problem = problemOf(error);
    const name = problem.field?.split('.').at(-1);
    if (name && name in rules) setError(name, problemText(problem));
    else setFailure(problemText(problem));
  }

  async function checkAndSave(save: (values: ValuesOf<R>) => unknown): Promise<void> {
    if (saving.current) return;
    saving.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(async (values) => {
        const isSaved = (await save(values as ValuesOf<R>)) !== false;
        if (isSaved) form.reset(form.getValues(), { keepValues: true, keepErrors: true });
      })();
    } catch (error) {
      showFailure(error);
    }
    saving.current = false;
  }

  return {
    rules,
    control: form.control,
    dirty: isDirty && !isSubmitting,
    busy: isSubmitting,
    failure,
    submit: (save) => () => checkAndSave(save),
    set: (name: string, value: unknown) =>
      form.setValue(name, rules[name]?.draftOf(value, format), {
        shouldDirty: true,
        shouldValidate: form.getFieldState(name).invalid,
      }),
    setError,
    focus: (name: string) => form.setFocus(name),
    reset: (next) => form.reset(draftsOf(rules, next, format), { keepFieldsRef: true }),
  };
}

/** A field's value as it is typed, for live totals and button labels. Undefined while it is not valid. */
export function useFormValue<R extends Rules, Name extends NameOf<R>>(
  form: RuledForm<R>,
  name: Name,
): ValuesOf<R>[Name] | undefined {
  const format = useFormat();
  const draft: unknown = useWatch({ control: form.control, name: name as string });
  return form.rules[name]?.read(draft, format).value as ValuesOf<R>[Name] | undefined;
}
