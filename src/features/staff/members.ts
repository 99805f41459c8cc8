import type { Member } from '@/core/records';
import type { Intent } from '@/src/data/saving';

export type StaffRole = Exclude<Member['role'], 'owner'>;
export type StaffMember = Member & { role: StaffRole };

const STATUS_ORDER: Record<Member['status'], number> = { active: 0, invited: 1, disabled: 2 };

export function getMemberName({ name, email }: Pick<Member, 'name' | 'email'>): string {
  return name ?? email;
}

export function isStaffMember(member: Member | undefined): member is StaffMember {
  return member !== undefined && member.role !== 'owner';
}

/** Excludes the owner and removed members. Sorted by status, then by name. */
export function listStaff(members: readonly Member[]): StaffMember[] {
  return members
    .filter(isStaffMember)
    .filter(({ deleted }) => !deleted)
    .sort(
      (first, second) =>
        STATUS_ORDER[first.status] - STATUS_ORDER[second.status] ||
        getMemberName(first).localeCompare(getMemberName(second)),
    );
}

/** A `member.save` that applies `change` and repeats the required fields unchanged. */
export function buildAccessIntent(
  { id, email, role, maxDiscountPct, canVoid }: StaffMember,
  change: { disabled: boolean } | { deleted: true },
): Intent<'member.save'> {
  return { type: 'member.save', data: { id, email, role, maxDiscountPct, canVoid, ...change } };
}
