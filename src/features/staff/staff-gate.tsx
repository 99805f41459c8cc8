import type { ReactElement, ReactNode } from 'react';

import { PremiumGate, RoleGate } from '@/src/features/premium';

/** The staff screens and the activity log need the owner's role and Premium. */
export function StaffGate({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <RoleGate right="own" title={title}>
      <PremiumGate feature="staff" title={title}>
        {children}
      </PremiumGate>
    </RoleGate>
  );
}
