import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumGate, RoleGate } from '@/src/features/premium';

export function InventoryGate({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="catalog" title={t('premium.name.inventory')}>
      <PremiumGate feature="inventory">{children}</PremiumGate>
    </RoleGate>
  );
}
