import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/src/components/layout';
import { AppText, Card, IconDisc, SectionHeading } from '@/src/components/ui';
import { PREMIUM_FEATURES, type PremiumFeature } from '@/src/features/premium';

const FEATURE_NAMES = Object.keys(PREMIUM_FEATURES) as PremiumFeature[];

export function BenefitList(): ReactElement {
  const { t } = useTranslation();
  const benefits = [
    ...FEATURE_NAMES.map((feature) => ({
      icon: PREMIUM_FEATURES[feature].icon,
      title: t(`premium.name.${feature}`),
      description: t(`premium.promise.${feature}`),
    })),
    {
      icon: 'advertisements-off',
      title: t('shop.noAds.title'),
      description: t('shop.noAds.description'),
    } as const,
  ];

  return (
    <Column gap={2}>
      <SectionHeading title={t('shop.benefits')} />
      <Card>
        {benefits.map(({ icon, title, description }) => (
          <Row key={icon}>
            <IconDisc name={icon} size={36} />
            <Column gap={0} fill>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="small" tone="soft">
                {description}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Column>
  );
}
