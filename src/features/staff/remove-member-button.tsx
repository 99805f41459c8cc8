import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/src/components/feedback';
import { Button } from '@/src/components/ui';
import { useSave } from '@/src/providers';

import { buildAccessIntent, getMemberName, type StaffMember } from './members';

interface RemoveMemberButtonProps {
  member: StaffMember;
  onRemoved: () => void;
}

/** Removes a member who has joined, or cancels the invitation of one who has not. Works without Premium. */
export function RemoveMemberButton({ member, onRemoved }: RemoveMemberButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { save } = useSave();
  const textKey = member.uid ? 'remove' : 'cancelInvitation';
  const label = t(`staff.${textKey}.action`);

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`staff.${textKey}.title`, { name: getMemberName(member) }),
      message: t(`staff.${textKey}.effect`),
      confirmLabel: label,
      danger: true,
    });
    if (!isConfirmed) return;
    const { ok } = await save(buildAccessIntent(member, { deleted: true }));
    if (ok) onRemoved();
  }

  return <Button variant="danger" icon="account-remove-outline" label={label} onPress={removeMember} />;
}
