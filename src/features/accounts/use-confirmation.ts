import { useState } from 'react';

import type { Confirmation } from '@/core/account';
import { refuse } from '@/core/errors';
import { rule } from '@/src/components/forms';
import { useAccount, useApi, useLanguage } from '@/src/providers';

import { accountRule } from './account-rules';
import { requestCode } from './sign-in-calls';
import { useAccountSafety } from './use-account-safety';

/** Only one of the two fields is shown, and `selectCredential` requires that one. */
export const CONFIRMATION_RULES = {
  currentPassword: rule.optional(accountRule.password),
  code: rule.optional(accountRule.code),
};

export interface ConfirmationFlow {
  /** `requestCode` is the first step for an account that has no password. */
  step: 'password' | 'requestCode' | 'code';
  email: string;
  sendCode: () => Promise<void>;
  /** Returns the field of the current step, or throws `required` for it. */
  selectCredential: (values: Confirmation) => Confirmation;
}

/** Re-authenticates a signed-in user by their password or a mailed code. `purpose` selects the mail's text. */
export function useConfirmation(purpose?: 'deletion'): ConfirmationFlow {
  const api = useApi();
  const email = useAccount()?.email ?? '';
  const { language } = useLanguage();
  // The password step also offers a code, so it is a safe default until the server responds.
  const hasPassword = useAccountSafety().data?.hasPassword ?? true;
  const [isCodeSent, setCodeSent] = useState(false);
  const firstStep = hasPassword ? 'password' : 'requestCode';

  return {
    step: isCodeSent ? 'code' : firstStep,
    email,
    async sendCode() {
      await requestCode(api, email, language, purpose);
      setCodeSent(true);
    },
    selectCredential(values) {
      const name = isCodeSent ? 'code' : 'currentPassword';
      return { [name]: values[name] ?? refuse('required', undefined, name) };
    },
  };
}
