/** What all `*.save` writes share. */
import { later } from '../dates';
import type { Editable } from '../records';
import type { Outcome, WriteContext } from './step';

/** The last write wins, and a phone always wins over its own earlier writes, whatever its clock did. */
export function loses(existing: Editable | null | undefined, context: WriteContext): boolean {
  return Boolean(existing && existing.savedBy !== context.deviceId && context.at < existing.savedAt);
}

export function firstStamp(id: string, { at, deviceId }: WriteContext): Editable {
  return { id, savedAt: at, savedBy: deviceId, createdAt: at };
}

/** A field left out stays. `null` clears it, and so does empty text. */
export function edited<T extends Editable>(record: T, fields: Partial<T>, context: WriteContext): T {
  const result: T = { ...record, savedAt: later(record.savedAt, context.at), savedBy: context.deviceId };
  for (const [key, value] of Object.entries(fields)) {
    if (value !== undefined) result[key as keyof T] = value === '' ? null : value;
  }
  return result;
}

export function editDeed(
  subject: string,
  before: { deleted: boolean } | null | undefined,
  after: { name: string; deleted: boolean },
): Outcome['deed'] {
  const change = after.deleted && !before?.deleted ? 'delete' : 'edit';
  return { action: `${subject}.${before ? change : 'create'}`, params: { name: after.name } };
}
