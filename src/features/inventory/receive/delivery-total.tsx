import type { ReactElement } from 'react';

import { ValueRow } from '@/src/components/ui';
import { useProductCountFormat } from '@/src/features/products/use-product-count-format';
import { useFormat } from '@/src/i18n';

import { getDeliveryTotal, type Delivery } from './delivery';

export function DeliveryTotal({ delivery }: { delivery: Delivery }): ReactElement {
  const formatProductCount = useProductCountFormat();
  const format = useFormat();
  return (
    <ValueRow
      strong
      label={formatProductCount(delivery.lines.length)}
      amount={format.money(getDeliveryTotal(delivery))}
    />
  );
}
