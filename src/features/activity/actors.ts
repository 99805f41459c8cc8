import { compareText } from '@/core/dates';
import type { Member } from '@/core/records';
import { getMemberName, isStaffMember } from '@/src/features/staff/members';

/**
 * The name of everyone who has joined as staff, removed members included, by uid. A person who was removed
 * and joined again has two member records; the newer one gives the name.
 */
export function getActorNames(members: readonly Member[]): Map<string, string> {
  const names = new Map<string, string>();
  const staff = members
    .filter(isStaffMember)
    .sort((first, second) => compareText(first.createdAt, second.createdAt));
  for (const member of staff) {
    if (member.uid) names.set(member.uid, getMemberName(member));
  }
  return names;
}
