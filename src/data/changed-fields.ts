/**
 * Returns the fields of `values` that differ from `original`. A `*.save` write that omits the unchanged
 * fields cannot overwrite a concurrent edit of them from another device.
 */
export function pickChangedFields<T extends object>(values: T, original: Partial<T> | undefined): Partial<T> {
  const changed = Object.entries(values).filter(
    ([name, value]) => value !== (original?.[name as keyof T] ?? null),
  );
  return Object.fromEntries(changed) as Partial<T>;
}
