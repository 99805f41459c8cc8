import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlankState } from '@/src/components/feedback';
import { Column, Page } from '@/src/components/layout';
import { AppText, Button } from '@/src/components/ui';
import { useAccount, useApi } from '@/src/providers';

interface HoldingPageProps extends ComponentProps<typeof BlankState> {
  onRetry?: () => unknown;
  /** Rendered under the signed-in address. */
  accountAction?: ReactNode;
}

/** Replaces the shop's screens when they cannot be shown, and always offers sign-out. */
export function HoldingPage({ onRetry, accountAction, ...state }: HoldingPageProps): ReactElement {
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
      <Column gap={0} align="center">
        <AppText variant="small" tone="soft" align="center">
          {t('start.signedInAs', { email })}
        </AppText>
        {accountAction}
      </Column>
    </Page>
  );
}
