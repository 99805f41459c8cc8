import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Page } from '@/src/components/layout';
import { AppText, Button } from '@/src/components/ui';
import { useAccount, useApi } from '@/src/providers';

interface HoldingPageProps extends ComponentProps<typeof BlankState> {
  onRetry?: () => unknown;
}

/** Stands in place of the shop when that cannot be shown, and always leaves a way out. */
export function HoldingPage({ onRetry, ...state }: HoldingPageProps): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const email = useAccount()?.email;
  return (
    <Page
      onBack={null}
      footer={
        <>
          {onRetry && <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />}
          <Button variant="quiet" label={t('start.signOut')} onPress={() => api.signOut()} />
        </>
      }
    >
      <BlankState {...state} />
      <AppText variant="small" tone="soft" align="center">
        {t('start.signedInAs', { email })}
      </AppText>
    </Page>
  );
}
