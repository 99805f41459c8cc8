/** Who may do and see what. The server enforces it; screens ask it what to offer. */
import { COLLECTIONS, type Changes, type Collection } from './collections';
import type { Instant } from './dates';
import type { ErrorCode } from './errors';
import { isPremiumAt, isWithinGrace } from './premium';
import type { Business, Document, Member, Role } from './records';

export type Right = 'sell' | 'catalog' | 'return' | 'void' | 'own';

/**
 * `sell` covers payments and customers; `catalog` products, categories, suppliers, stock and costs; `void`
 * adjustments too; `own` settings, staff, the activity log, reports, export and reminders.
 */
export function may(member: Pick<Member, 'role' | 'canVoid'>, right: Right): boolean {
  if (member.role === 'owner' || right === 'sell') return true;
  if (member.role === 'manager' && (right === 'catalog' || right === 'return')) return true;
  return member.canVoid && (right === 'void' || right === 'return');
}

/** Why a member is shut out of a whole call, or null. During a lapse, staff may still upload for a while. */
export function lockout(
  member: Pick<Member, 'role' | 'status'>,
  business: Pick<Business, 'premiumUntil'>,
  purpose: 'read' | 'upload',
  now: Instant,
): ErrorCode | null {
  if (member.status === 'disabled') return 'member_disabled';
  if (member.role === 'owner') return null;
  return (purpose === 'read' ? isPremiumAt : isWithinGrace)(business, now) ? null : 'premium_lapsed';
}

const HIDDEN: Record<Role, readonly Collection[]> = {
  owner: [],
  manager: ['reminders', 'activity'],
  cashier: ['reminders', 'activity', 'suppliers', 'stockMovements'],
};

export function visibleCollections(role: Role): Collection[] {
  return COLLECTIONS.filter((collection) => !HIDDEN[role].includes(collection));
}

export function seesCosts(role: Role): boolean {
  return role !== 'cashier';
}

/** A manager needs colleagues' names for the day summary. These values replace what only the owner may read. */
export const REDACTED_MEMBER_FIELDS = {
  email: '',
  maxDiscountPct: '0',
  canVoid: false,
} satisfies Partial<Member>;

/** Staff receive their own record. A manager also receives a redacted one for everyone else who has joined. */
function filterMembersForStaff(
  members: readonly Member[],
  { role, uid }: Pick<Member, 'role' | 'uid'>,
): Member[] {
  return members.flatMap((member) => {
    if (member.uid === uid) return member;
    return role === 'manager' && member.uid !== null ? { ...member, ...REDACTED_MEMBER_FIELDS } : [];
  });
}

/** The part of `changes` that a member's phone may hold. */
export function visibleChanges(changes: Changes, { role, uid }: Pick<Member, 'role' | 'uid'>): Changes {
  if (role === 'owner') return changes;
  const visible = { ...changes };
  for (const collection of HIDDEN[role]) delete visible[collection];
  visible.members &&= filterMembersForStaff(visible.members, { role, uid });
  if (seesCosts(role)) return visible;
  visible.products &&= visible.products.map(({ cost, ...product }) => product);
  visible.documents &&= visible.documents.map(
    (document) => ({ ...document, lines: document.lines.map(({ unitCost, ...line }) => line) }) as Document,
  );
  return visible;
}
