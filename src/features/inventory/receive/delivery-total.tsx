import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import { getDeliveryTotal, type Delivery } from './delivery';

export function DeliveryTotal({ delivery }: { delivery: Delivery }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ValueRow
      strong
      label={t('products.count', { count: delivery.lines.length })}
      amount={format.money(getDeliveryTotal(delivery))}
    />
  );
}
