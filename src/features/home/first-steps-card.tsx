import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/src/components/layout';
import { MenuRow, RowGroup, SectionHeading, type IconName } from '@/src/components/ui';
import type { History } from '@/src/data/history';
import { useBooksState, useBusiness, useHistory, useMay } from '@/src/providers';

import { hasShopDetails, isNewShop, type FirstStep } from './first-steps';

const STEPS: { step: FirstStep; icon: IconName; href: Href }[] = [
  { step: 'notebook', icon: 'notebook-edit-outline', href: '/notebook' },
  { step: 'products', icon: 'tag-plus-outline', href: '/products/edit' },
  { step: 'sale', icon: 'receipt-text-outline', href: '/sell' },
  { step: 'details', icon: 'storefront-outline', href: '/settings' },
];

async function stepsInHistory(history: History): Promise<Record<'notebook' | 'sale', boolean>> {
  const openings = await history.latest('adjustments', { limit: 0, where: ({ kind }) => kind === 'opening' });
  const documents = await history.latest('list', { limit: 0 });
  return { notebook: openings.more, sale: documents.more };
}

interface FirstStepsCardProps {
  onDismiss: () => void;
}

export function FirstStepsCard(props: FirstStepsCardProps): ReactElement | null {
  const business = useBusiness();
  const isOwner = useMay('own');
  const isRestoring = useBooksState(({ sync }) => sync.progress !== null);
  return isOwner && !isRestoring && isNewShop(business) ? <Steps {...props} /> : null;
}

function Steps({ onDismiss }: FirstStepsCardProps): ReactElement | null {
  const { t } = useTranslation();
  const details = hasShopDetails(useBusiness());
  const products = useBooksState((state) => state.products).all().length > 0;
  const { data } = useHistory(stepsInHistory, []);
  if (!data) return null;

  const done: Record<FirstStep, boolean> = { ...data, products, details };
  if (Object.values(done).every(Boolean)) return null;
  return (
    <Column gap={2}>
      <SectionHeading
        title={t('home.steps.heading')}
        action={{ label: t('home.steps.dismiss'), onPress: onDismiss }}
      />
      <RowGroup testID="first-steps">
        {STEPS.map(({ step, icon, href }) => (
          <MenuRow
            key={step}
            icon={done[step] ? 'check' : icon}
            tone={done[step] ? 'good' : undefined}
            title={t(`home.steps.title.${step}`)}
            subtitle={done[step] ? t('common.done') : t(`home.steps.detail.${step}`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
