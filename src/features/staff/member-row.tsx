import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, Icon } from '@/src/components/ui';
import { usePremium } from '@/src/features/premium';
import { MarkedRow } from '@/src/features/sync';
import { useFormat } from '@/src/i18n';

import { getMemberName, type StaffMember } from './members';

const STATUS_TONES = { active: 'good', invited: 'caution', disabled: 'bad', lockedOut: 'caution' } as const;

export function MemberRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { lapsed } = usePremium();
  const status = lapsed && member.status === 'active' ? 'lockedOut' : member.status;
  const name = getMemberName(member);

  return (
    <MarkedRow
      recordId={member.id}
      title={name}
      subtitle={member.name && format.leftToRight(member.email)}
      leading={<Avatar name={name} />}
      badges={
        <>
          <Badge tone="brand" label={t(`common.role.${member.role}`)} />
          <Badge tone={STATUS_TONES[status]} label={t(`staff.status.${status}`)} />
        </>
      }
      trailing={<Icon name="chevron-right" size={20} tone="soft" />}
      testID="member-row"
      onPress={() => router.push(`/staff/edit?id=${member.id}`)}
    />
  );
}
