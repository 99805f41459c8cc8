import { dayIn } from '../dates';
import english from '../locales/en/activity.json';
import type { Activity } from '../records';
import { fillIn } from '../wording';
import type { Outcome, Step } from './step';

const NAMED_ITEMS = 10;

/** A list short enough for one sentence. */
export function someOf(items: readonly string[]): string {
  const rest = items.length - NAMED_ITEMS;
  return items.slice(0, NAMED_ITEMS).join(', ') + (rest > 0 ? ` (+${rest})` : '');
}

/** The keys of the sentences that tell an entry. `params.amount` is in `params.currency`. */
export function sentenceKeys({ action, params }: Pick<Activity, 'action' | 'params'>): string[] {
  return [action, ...['manual', 'underpriced'].filter((flag) => params[flag]).map((flag) => `sale.${flag}`)];
}

export function activityOf(
  { business, context }: Step,
  deed: NonNullable<Outcome['deed']>,
  targetId: string,
): Activity {
  const sentences: Record<string, Record<string, string>> = english;
  const params = 'amount' in deed.params ? { currency: business.currency, ...deed.params } : deed.params;
  const spelled = { ...params, amount: `${params.currency} ${deed.params.amount}` };
  const detail = sentenceKeys(deed)
    .map((key) => key.split('.'))
    .map(([subject = '', verb = '']) => fillIn(sentences[subject]?.[verb] ?? '', spelled))
    .join(' ');
  const { writeId, uid, at } = context;
  const date = dayIn(business.timeZone, Date.parse(at));
  return { id: writeId, uid, action: deed.action, targetId, date, at, detail, params };
}
