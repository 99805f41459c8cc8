import { z } from 'zod';

import { accountField } from '@/core/account';
import { Refusal, problemOf, type ErrorCode } from '@/core/errors';
import { field } from '@/core/fields';
import { latinDigits, withoutDirectionMarks } from '@/core/format/digits';
import { rule } from '@/src/components/forms';

/** Codes come from keypads of any script, or pasted with whatever the mail put around them. */
function typedOrPasted(code: z.ZodString): z.ZodType<string> {
  return z
    .string()
    .overwrite((text) => latinDigits(withoutDirectionMarks(text)).replace(/[\s-]/g, ''))
    .pipe(code);
}

export const accountRule = {
  email: rule.text(field.email),
  password: rule.text(accountField.password),
  newPassword: rule.text(accountField.newPassword),
  code: rule.text(typedOrPasted(accountField.code)),
  invitationCode: rule.text(typedOrPasted(accountField.invitationCode)),
};

/** For `catch`: makes a form show each of these refusals beside the field that it is about. */
export function besideFields(fields: Partial<Record<ErrorCode, string>>): (error: unknown) => never {
  return (error) => {
    const reason = problemOf(error);
    const name = fields[reason.code];
    throw name ? new Refusal({ ...reason, field: name }) : error;
  };
}
