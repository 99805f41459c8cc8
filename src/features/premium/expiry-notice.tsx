import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui';
import { useMay } from '@/src/providers';

import { usePremium } from './use-premium';

/** Renders only while `expiresSoon` is true. `onRenew` adds a button, for the owner only. */
export function ExpiryNotice({ onRenew }: { onRenew?: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const { daysLeft, expiresSoon } = usePremium();
  const isOwner = useMay('own');
  if (!expiresSoon) return null;
  return (
    <Notice
      tone="caution"
      title={daysLeft ? t('premium.expiry.inDays', { count: daysLeft }) : t('premium.expiry.today')}
      message={isOwner ? t('premium.expiry.forOwner') : t('premium.expiry.forStaff')}
      action={isOwner && onRenew ? { label: t('premium.renew'), onPress: onRenew } : undefined}
    />
  );
}
