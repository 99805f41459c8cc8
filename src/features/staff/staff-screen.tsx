import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { ItemList, Page } from '@/src/components/layout';
import { Button, MenuRow, RowGroup } from '@/src/components/ui';
import { usePremiumGuard } from '@/src/features/premium';
import { useBooksState } from '@/src/providers';

import { MemberRow } from './member-row';
import { listStaff, type StaffMember } from './members';
import { StaffGate } from './staff-gate';

const renderMember = (member: StaffMember): ReactElement => <MemberRow member={member} />;

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StaffGate title={t('premium.name.staff')}>
      <StaffList />
    </StaffGate>
  );
}

function StaffList(): ReactElement {
  const { t } = useTranslation();
  const { guard, prompt } = usePremiumGuard('staff');
  const members = useBooksState((state) => state.members).all();
  const staff = useMemo(() => listStaff(members), [members]);
  const hasAnyoneJoined = members.some(({ role, uid }) => role !== 'owner' && uid !== null);

  const activityLink = (
    <RowGroup>
      <MenuRow
        icon="history"
        title={t('more.activity')}
        subtitle={t('staff.activityHint')}
        onPress={() => router.push('/activity')}
      />
    </RowGroup>
  );

  return (
    <Page
      title={t('premium.name.staff')}
      scroll={false}
      footer={
        <Button
          icon="account-plus-outline"
          label={t('staff.invite')}
          onPress={guard(() => router.push('/staff/edit'))}
        />
      }
    >
      <ItemList
        items={staff}
        keyOf={({ id }) => id}
        renderItem={renderMember}
        header={hasAnyoneJoined && activityLink}
        empty={
          <BlankState
            icon="account-group-outline"
            title={t('staff.empty')}
            message={t('premium.detail.staff')}
          />
        }
      />
      {prompt}
    </Page>
  );
}
