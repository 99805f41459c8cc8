import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/src/components/layout';

export default function Screen(): ReactElement {
  const { t } = useTranslation();
  return <Page tab title={t('start.tabs.products')} />;
}
