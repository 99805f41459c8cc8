import { accountField } from '@/core/account';
import { Refusal, problemOf, type ErrorCode } from '@/core/errors';
import { field } from '@/core/fields';
import { rule } from '@/src/components/forms';

export const accountRule = {
  email: rule.text(field.email),
  password: rule.text(accountField.password),
  newPassword: rule.text(accountField.newPassword),
  code: rule.text(accountField.code),
  invitationCode: rule.text(accountField.invitationCode),
};

/** For `catch`: makes a form show each of these refusals beside the field that it is about. */
export function mapErrorsToFields(fields: Partial<Record<ErrorCode, string>>): (error: unknown) => never {
  return (error) => {
    const reason = problemOf(error);
    const name = fields[reason.code];
    throw name ? new Refusal({ ...reason, field: name }) : error;
  };
}
