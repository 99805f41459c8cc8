import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/src/components/feedback';
import { Notice } from '@/src/components/ui';
import { useMark } from '@/src/features/sync';
import { translatorFor } from '@/src/i18n';
import { useBusiness } from '@/src/providers';
import { useServices } from '@/src/services';

import type { StaffMember } from './members';

/** Explains an `invited` or `disabled` status, which takes effect only once the server has the write. */
export function MemberNotice({ member }: { member: StaffMember }): ReactElement | null {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const toast = useToast();
  const business = useBusiness();
  const isPending = useMark(member.id) === 'pending';

  function shareInstructions(): Promise<void> {
    const translate = translatorFor(business.language);
    const text = translate('staff.invitation.instructions', { shop: business.name, email: member.email });
    return sharing.shareText(text).catch(toast.fail);
  }

  if (member.status === 'active') return null;
  if (member.status === 'disabled') {
    return (
      <Notice
        tone="caution"
        icon="account-lock-outline"
        title={t('staff.status.disabled')}
        message={isPending ? t('staff.disable.pending') : t('staff.disable.effect')}
      />
    );
  }
  return (
    <Notice
      icon="email-outline"
      title={t('staff.status.invited')}
      message={isPending ? t('staff.invitation.pending') : t('staff.invitation.nextStep')}
      action={{
        label: t('staff.invitation.share'),
        icon: 'share-variant-outline',
        onPress: shareInstructions,
      }}
    />
  );
}
