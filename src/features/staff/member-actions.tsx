import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/src/components/feedback';
import { Button, ButtonRow } from '@/src/components/ui';
import { usePremiumGuard } from '@/src/features/premium';
import { useSave } from '@/src/providers';

import { buildAccessIntent, getMemberName, type StaffMember } from './members';

/** Disabling works without Premium. Enabling needs it. */
export function MemberActions({ member }: { member: StaffMember }): ReactElement | null {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const { save } = useSave();
  const { guard, prompt } = usePremiumGuard('staff');
  const name = getMemberName(member);

  async function disableMember(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('staff.disable.title', { name }),
      message: t('staff.disable.effect'),
      confirmLabel: t('staff.disable.action'),
      danger: true,
    });
    if (isConfirmed) await save(buildAccessIntent(member, { disabled: true }));
  }

  async function enableMember(): Promise<void> {
    const { ok } = await save(buildAccessIntent(member, { disabled: false }));
    if (ok) toast.show(t('staff.enable.done', { name }));
  }

  if (member.status === 'invited') return null;
  return (
    <>
      <ButtonRow>
        {member.uid !== null && (
          <Button
            variant="secondary"
            compact
            icon="history"
            label={t('more.activity')}
            onPress={() => router.push(`/activity?uid=${member.uid}`)}
          />
        )}
        {member.status === 'active' ? (
          <Button
            variant="secondary"
            compact
            icon="account-lock-outline"
            label={t('staff.disable.action')}
            onPress={disableMember}
          />
        ) : (
          <Button
            variant="secondary"
            compact
            icon="account-check-outline"
            label={t('staff.enable.action')}
            onPress={guard(enableMember)}
          />
        )}
      </ButtonRow>
      {prompt}
    </>
  );
}
