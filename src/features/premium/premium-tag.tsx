import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/src/components/ui';

import { usePremium } from './use-premium';

/** Marks what is locked, so a shop with Premium does not see it. */
export function PremiumTag(): ReactElement | null {
  const { t } = useTranslation();
  return usePremium().active ? null : <Badge tone="brand" icon="crown-outline" label={t('common.premium')} />;
}
