import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isLowStock } from '@/core/catalog';
import { MenuRow, Notice, RowGroup } from '@/src/components/ui';
import { usePremium } from '@/src/features/premium';
import { openBackup } from '@/src/features/sync';
import { useBooksState, useMay } from '@/src/providers';

export function RefusedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const count = useBooksState(({ refused }) => refused.length);
  if (count === 0) return null;
  return (
    <Notice
      tone="bad"
      icon="cloud-alert-outline"
      message={t('home.refused', { count })}
      action={{ label: t('home.review'), onPress: openBackup }}
    />
  );
}

export function LowStockRow(): ReactElement | null {
  const { t } = useTranslation();
  const { active } = usePremium();
  const isShown = useMay('catalog') && active;
  const products = useBooksState((state) => state.products);
  const count = useMemo(() => (isShown ? products.all().filter(isLowStock).length : 0), [isShown, products]);
  if (count === 0) return null;
  return (
    <RowGroup>
      <MenuRow
        icon="package-variant"
        tone="caution"
        title={t('home.lowStock', { count })}
        onPress={() => router.navigate('/inventory?low=1')}
      />
    </RowGroup>
  );
}
