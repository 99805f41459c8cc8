import { dayIn } from '../dates';
import { formatActivityDetail } from '../format/activity-text';
import type { Activity, ActivityItem, ActivityItemList, Business } from '../records';
import type { Outcome, WriteContext } from './step';

const MAX_LISTED_ITEMS = 10;

/** Keeps the first `MAX_LISTED_ITEMS`, so that an entry's size does not depend on its document's. */
export function truncateItems(items: readonly ActivityItem[]): ActivityItemList {
  return { items: items.slice(0, MAX_LISTED_ITEMS), totalCount: items.length };
}

interface ActivitySource {
  business: Business;
  context: Pick<WriteContext, 'writeId' | 'uid' | 'at'>;
}

export function buildActivity(
  { business, context }: ActivitySource,
  { action, params: actionParams }: NonNullable<Outcome['deed']>,
  targetId: string,
): Activity {
  const params = actionParams.amount ? { currency: business.currency, ...actionParams } : actionParams;
  const detail = formatActivityDetail({ action, params });
  const { writeId, uid, at } = context;
  const date = dayIn(business.timeZone, Date.parse(at));
  return { id: writeId, uid, action, targetId, date, at, detail, params };
}
