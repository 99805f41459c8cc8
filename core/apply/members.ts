import { refuse } from '../errors';
import type { Member } from '../records';
import type { WriteData } from '../writes';
import { edited, firstStamp, loses } from './editing';
import type { Outcome, Step } from './step';

function statusOf(member: Member, disabled = member.status === 'disabled'): Member['status'] {
  if (disabled) return 'disabled';
  return member.uid ? 'active' : 'invited';
}

export async function saveMember(step: Step, data: WriteData<'member.save'>): Promise<Outcome> {
  const { context } = step;
  const { disabled, ...fields } = data;
  const members = await step.books.list('members');
  const existing = members.find(({ id }) => id === data.id);
  if (existing?.role === 'owner') refuse('owner_fixed');
  // A removed member's account may have joined another shop since.
  if (existing?.deleted) return data.deleted ? { changes: {} } : refuse('member_removed');

  // Taking access away is always free; nothing else about the member changes without Premium.
  const withdraws = existing && (disabled || data.deleted);
  if (!step.premium && !withdraws) refuse('premium_required');
  if (loses(existing, context)) return { changes: {} };

  const before: Member = existing ?? {
    ...firstStamp(data.id, context),
    ...fields,
    uid: null,
    businessId: step.business.id,
    name: null,
    status: 'invited',
    deleted: false,
  };
  const wanted: Partial<Member> = step.premium
    ? { ...fields, email: before.uid ? before.email : data.email, status: statusOf(before, disabled) }
    : { deleted: data.deleted, status: 'disabled' };
  const member = edited(before, wanted, context);

  if (members.some((other) => other.id !== member.id && !other.deleted && other.email === member.email)) {
    refuse('member_exists', { email: member.email });
  }
  return { changes: { members: [member] } };
}
