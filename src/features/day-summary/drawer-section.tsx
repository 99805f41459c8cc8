import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Drawer, DrawerCount } from '@/core/day-summary';
import { signOf, type Decimal } from '@/core/decimal';
import { AppText, Button, Card, Notice, SectionHeading } from '@/src/components/ui';
import { FigureRows } from '@/src/features/reports/figure-rows';
import { useFormat } from '@/src/i18n';
import { useBusiness } from '@/src/providers';
import type { Mood } from '@/src/theme';

import { buildDrawerFigures, formatDrawerHeading, formatVariance } from './day-figures';
import { DrawerSheet } from './drawer-sheet';

interface DrawerSectionProps {
  drawer: Drawer;
  onSave: (count: DrawerCount) => Promise<void>;
}

function getVarianceTone(variance: Decimal): Mood {
  if (signOf(variance) === 0) return 'good';
  return signOf(variance) > 0 ? 'caution' : 'bad';
}

export function DrawerSection({ drawer, onSave }: DrawerSectionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const business = useBusiness();
  const [isEditing, setEditing] = useState(false);
  const { currency, variance } = drawer;
  const heading = formatDrawerHeading(drawer, business.currency, t);

  return (
    <>
      <SectionHeading title={heading} />
      <Card testID={`drawer-${currency}`}>
        {currency !== business.currency && (
          <AppText variant="small" tone="soft">
            {t('day.drawer.foreignHint', { currency: business.currency })}
          </AppText>
        )}
        <FigureRows figures={buildDrawerFigures(drawer, { t, format })} />
        {variance !== null && (
          <Notice
            tone={getVarianceTone(variance)}
            message={formatVariance(variance, currency, { t, format })}
          />
        )}
        <Button
          variant="secondary"
          icon="cash-multiple"
          label={t('day.drawer.edit')}
          onPress={() => setEditing(true)}
        />
      </Card>
      {isEditing && (
        <DrawerSheet title={heading} drawer={drawer} onSave={onSave} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
