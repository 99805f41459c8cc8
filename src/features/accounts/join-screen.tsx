import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundInput, useLeaveGuard, useRuledForm } from '@/src/components/forms';
import { Page } from '@/src/components/layout';
import { AppText, Button } from '@/src/components/ui';
import { useApi } from '@/src/providers';

import { accountRule, mapErrorsToFields } from './account-rules';
import { joinShop } from './sign-in-calls';

const RULES = { code: accountRule.invitationCode };

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const form = useRuledForm(RULES);
  const join = form.submit((claim) =>
    joinShop(api, claim).catch(mapErrorsToFields({ invitation_unknown: 'code' })),
  );
  useLeaveGuard(form.dirty);

  return (
    <Page
      title={t('accounts.join.title')}
      error={form.failure}
      footer={<Button label={t('accounts.join.action')} busy={form.busy} onPress={join} />}
    >
      <AppText tone="soft">{t('accounts.join.intro')}</AppText>
      <BoundInput
        form={form}
        name="code"
        label={t('accounts.join.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={join}
      />
    </Page>
  );
}
