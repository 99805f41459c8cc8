/** Opening floats and counts. They are stored on this phone and are never synced. */
import type { DayScope, DrawerCount } from '@/core/day-summary';
import { refuse } from '@/core/errors';
import type { Drafts } from '@/src/data/drafts';

type MonthCounts = Record<string, DrawerCount>;

/** One value per month: iOS keeps all small values in one file, which a value per day would keep growing. */
function getStorageKey({ day }: DayScope): string {
  return `drawer/${day.slice(0, 7)}`;
}

function getCountKey({ day, uid }: DayScope, currency: string): string {
  return `${day}/${uid ?? 'all'}/${currency}`;
}

export async function readDrawerCount(
  drafts: Drafts,
  scope: DayScope,
  currency: string,
): Promise<DrawerCount | undefined> {
  const counts = await drafts.read<MonthCounts>(getStorageKey(scope));
  return counts?.[getCountKey(scope, currency)];
}

/** Throws the `not_saved` refusal if storage fails. */
export async function saveDrawerCount(
  drafts: Drafts,
  scope: DayScope,
  currency: string,
  count: DrawerCount,
): Promise<void> {
  try {
    const counts = await drafts.read<MonthCounts>(getStorageKey(scope));
    await drafts.write(getStorageKey(scope), { ...counts, [getCountKey(scope, currency)]: count });
  } catch {
    refuse('not_saved');
  }
}
