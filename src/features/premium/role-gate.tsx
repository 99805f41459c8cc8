import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Right } from '@/core/rights';
import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { useMay } from '@/src/providers';

interface RoleGateProps {
  right: Right;
  title?: string;
  children: ReactNode;
}

/** For a screen reached by a link, or left open while the member's role changed. */
export function RoleGate({ right, title, children }: RoleGateProps): ReactNode {
  const { t } = useTranslation();
  if (useMay(right)) return children;
  return (
    <Page title={title}>
      <BlankState icon="lock-outline" title={t('premium.noAccess')} message={t('errors.not_allowed')} />
    </Page>
  );
}
