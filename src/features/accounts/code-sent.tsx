import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

export function CodeSent({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Notice
      icon="email-outline"
      title={t('accounts.code.check')}
      message={t('accounts.code.sentTo', { email: format.leftToRight(email) })}
    />
  );
}
