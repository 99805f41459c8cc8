import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/src/components/layout';
import { SyncChip } from '@/src/features/sync';

export default function Screen(): ReactElement {
  const { t } = useTranslation();
  return <Page tab actions={<SyncChip />} title={t('start.tabs.index')} />;
}
