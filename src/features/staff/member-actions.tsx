import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/src/components/feedback';
import { MenuRow, RowGroup } from '@/src/components/ui';
import { usePremiumGuard } from '@/src/features/premium';
import { useSave } from '@/src/providers';

import { buildAccessIntent, getMemberName, type StaffMember } from './members';

interface MemberActionsProps {
  member: StaffMember;
  onRemoved: () => void;
}

/** Disabling and removing work without Premium. Enabling needs it. */
export function MemberActions({ member, onRemoved }: MemberActionsProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { save } = useSave();
  const { guard, prompt } = usePremiumGuard('staff');
  const name = getMemberName(member);
  const removalKey = member.uid ? 'remove' : 'cancelInvitation';

  async function disableMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staff.disable.title', { name }),
      message: t('staff.disable.effect'),
      confirmLabel: t('staff.disable.action'),
      danger: true,
    });
    if (!isConfirmed) return;
    const { ok } = await save(buildAccessIntent(member, { disabled: true }));
    if (ok) toast.show(t('staff.disable.done', { name }));
  }

  async function enableMember(): Promise<void> {
    const { ok } = await save(buildAccessIntent(member, { disabled: false }));
    if (ok) toast.show(t('staff.enable.done', { name }));
  }

  async function removeMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`staff.${removalKey}.title`, { name }),
      message: t(`staff.${removalKey}.effect`),
      confirmLabel: t(`staff.${removalKey}.action`),
      danger: true,
    });
    if (!isConfirmed) return;
    const { ok } = await save(buildAccessIntent(member, { deleted: true }));
    if (ok) onRemoved();
  }

  return (
    <>
      <RowGroup>
        {member.uid !== null && (
          <MenuRow
            icon="history"
            title={t('more.activity')}
            onPress={() => router.push(`/activity?uid=${member.uid}`)}
          />
        )}
        {member.status === 'active' && (
          <MenuRow icon="account-lock-outline" title={t('staff.disable.action')} onPress={disableMember} />
        )}
        {member.status === 'disabled' && (
          <MenuRow
            icon="account-check-outline"
            title={t('staff.enable.action')}
            onPress={guard(enableMember)}
          />
        )}
        <MenuRow
          icon="account-remove-outline"
          tone="bad"
          title={t(`staff.${removalKey}.action`)}
          onPress={removeMember}
        />
      </RowGroup>
      {prompt}
    </>
  );
}
