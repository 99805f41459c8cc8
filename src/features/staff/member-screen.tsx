import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { useBooksState } from '@/src/providers';

import { MemberForm } from './member-form';
import { isStaffMember } from './members';
import { StaffGate } from './staff-gate';

/** Edits the member named by the `id` parameter, or invites a new one when it is absent. */
export function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <StaffGate title={t('premium.name.staff')}>
      {id ? <ExistingMember key={id} id={id} /> : <MemberForm />}
    </StaffGate>
  );
}

function ExistingMember({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const member = useBooksState(({ members }) => members.get(id));
  // Read once, so that the form stays mounted while the screen closes after a removal.
  const [wasRemoved] = useState(member?.deleted);
  if (isStaffMember(member) && !wasRemoved) return <MemberForm member={member} />;
  return (
    <Page title={t('premium.name.staff')}>
      <BlankState
        icon="account-question-outline"
        title={t('staff.notFound')}
        action={{ label: t('common.seeAll'), onPress: () => router.dismissTo('/staff') }}
      />
    </Page>
  );
}
