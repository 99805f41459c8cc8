import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { problemOf, refuse } from '@/core/errors';
import { field } from '@/core/fields';
import { useToast } from '@/src/components/feedback';
import {
  Bound,
  BoundInput,
  Labelled,
  SwitchRow,
  rule,
  useLeaveGuard,
  useRuledForm,
} from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { Button, ChoiceCards } from '@/src/components/ui';
import { usePremiumGuard } from '@/src/features/premium';
import { SyncNotice } from '@/src/features/sync';
import { useBooks, useNewId } from '@/src/providers';

import { MemberActions } from './member-actions';
import { MemberNotice } from './member-notice';
import { getMemberName, type StaffMember, type StaffRole } from './members';
import { RemoveMemberButton } from './remove-member-button';

const ROLES: readonly StaffRole[] = ['cashier', 'manager'];

const RULES = {
  email: rule.text(field.email),
  name: rule.optional(rule.text(field.shortText)),
  role: rule.choice<StaffRole>('cashier'),
  maxDiscountPct: rule.decimal('percent', field.percent),
  canVoid: rule.flag,
};

/** Rethrows `error`, attaching a `member_exists` refusal to the email field. */
function rethrowWithField(error: unknown): never {
  const { code, params } = problemOf(error);
  if (code === 'member_exists') refuse(code, params, 'email');
  throw error;
}

/** Without `member`, saving creates an invitation. */
export function MemberForm({ member }: { member?: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const toast = useToast();
  const { active: isPremium, guard, prompt } = usePremiumGuard('staff');
  const [newId] = useNewId();
  const form = useRuledForm(RULES, member ?? { maxDiscountPct: '0' });
  const leave = useLeaveGuard(form.dirty);
  const hasJoined = Boolean(member?.uid);
  const roleOptions = ROLES.map((role) => ({
    value: role,
    label: t(`common.role.${role}`),
    description: t(`staff.roleDescription.${role}`),
  }));

  const saveMember = form.submit(async (values) => {
    const data = { ...values, id: member?.id ?? newId };
    await books.save([{ type: 'member.save', data }]).catch(rethrowWithField);
    leave();
    toast.show(member ? t('common.saved') : t('staff.invitation.saved'));
  });

  return (
    <Page
      title={member ? getMemberName(member) : t('staff.invite')}
      error={form.failure}
      footer={
        isPremium && (
          <Button label={member ? t('common.save') : t('staff.invitation.send')} onPress={saveMember} />
        )
      }
    >
      {member && <SyncNotice recordId={member.id} />}
      {member && <MemberNotice member={member} />}
      {member && <MemberActions member={member} />}
      <BoundInput
        form={form}
        name="email"
        label={t('common.email')}
        hint={hasJoined ? undefined : t('staff.form.emailHint')}
        content="email"
        autoComplete="off"
        next="name"
        autoFocus={!member && isPremium}
        readOnly={hasJoined || !isPremium}
      />
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        hint={t('staff.form.nameHint')}
        content="name"
        readOnly={!isPremium}
      />
      <Bound form={form} name="role">
        {({ value, onChange }) => (
          <Labelled label={t('staff.form.role')}>
            <ChoiceCards
              label={t('staff.form.role')}
              options={roleOptions}
              value={value}
              onChange={guard(onChange)}
            />
          </Labelled>
        )}
      </Bound>
      <BoundInput
        form={form}
        name="maxDiscountPct"
        label={t('staff.form.discountLimit')}
        hint={t('staff.form.discountHint')}
        readOnly={!isPremium}
      />
      <Bound form={form} name="canVoid">
        {({ value, onChange }) => (
          <SwitchRow
            label={t('staff.form.canVoid')}
            hint={t('staff.form.voidHint')}
            value={value}
            onChange={guard(onChange)}
          />
        )}
      </Bound>
      {member && <RemoveMemberButton member={member} onRemoved={() => leave()} />}
      {prompt}
    </Page>
  );
}
