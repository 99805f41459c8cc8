/** Which rows are records that the shop already has. This is what makes a second import double nothing. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { nameKey } from '@/core/catalog';
import type { Table } from '@/src/data/state';

import { inSlices, type Pace } from '../slices';
import type { RowReader } from './row-reader';

export interface Named {
  id: string;
  name: string;
  deleted: boolean;
}

export interface Identity {
  name: string;
  /** The key of a barcode or a phone number. */
  code: string | null;
}

export interface Candidate<Values extends Identity, Existing> {
  reader: RowReader;
  values: Values;
  /** The id that a new record gets. */
  id: string;
  existing?: Existing;
}

/** The same words give the same id on any phone, so a record is found again even after it was renamed. */
export function idFrom(...words: string[]): string {
  const hex = bytesToHex(sha256(utf8ToBytes(words.join('\n'))));
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

export const identityKey = ({ name, code }: Identity): string => `${nameKey(name)}\n${code ?? ''}`;

/** Sets `existing`. Surer matches go first, and no record is given to two rows. */
export async function matchRecords<T extends Named>(
  candidates: readonly Candidate<Identity, T>[],
  records: Table<T>,
  codeOf: (record: T) => string | null,
  pace: Pace,
): Promise<void> {
  const taken = new Set<string>();
  const give = (candidate: Candidate<Identity, T>, record: T | undefined): void => {
    candidate.existing = record;
    if (record) taken.add(record.id);
  };
  await inSlices(
    candidates,
    (candidate) => {
      const record = records.get(candidate.id);
      if (!record?.deleted) give(candidate, record);
    },
    pace,
  );

  const others: (Identity & { record: T })[] = [];
  await inSlices(
    records.all(),
    (record) => {
      if (!record.deleted && !taken.has(record.id))
        others.push({ record, name: record.name, code: codeOf(record) });
    },
    pace,
  );

  type KeyOf = (identity: Identity) => string | null;
  const matchBy = async (ofRecord: KeyOf, ofRow = ofRecord): Promise<void> => {
    const free = new Map<string | null, T[]>();
    await inSlices(
      others,
      (other) => {
        const key = taken.has(other.record.id) ? null : ofRecord(other);
        if (key !== null && !free.get(key)?.push(other.record)) free.set(key, [other.record]);
      },
      pace,
    );
    const unmatched = free.size === 0 ? [] : candidates.filter(({ existing }) => !existing);
    await inSlices(unmatched, (candidate) => give(candidate, free.get(ofRow(candidate.values))?.pop()), pace);
  };

  const byName: KeyOf = ({ name }) => nameKey(name);
  const byNameAlone: KeyOf = ({ name, code }) => (code === null ? nameKey(name) : null);
  await matchBy(identityKey);
  await matchBy(({ code }) => code);
  // One name with two different codes is two records.
  await matchBy(byNameAlone, byName);
  await matchBy(byName, byNameAlone);
  // A deleted record comes back with its history.
  for (const candidate of candidates) candidate.existing ??= records.get(candidate.id);
}
