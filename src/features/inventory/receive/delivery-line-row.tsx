import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, IconButton, ListRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBooksState } from '@/src/providers';

import { getCostTotal } from '../stock-value';
import type { DeliveryLine } from './delivery';

interface DeliveryLineRowProps {
  line: DeliveryLine;
  onEdit: (productId: string) => void;
  onRemove: (line: DeliveryLine) => void;
}

export function DeliveryLineRow({ line, onEdit, onRemove }: DeliveryLineRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { productId, qty, unitCost } = line;
  // Undefined if the server refused the write that created the product.
  const product = useBooksState(({ products }) => products.get(productId));
  const name = product?.name ?? t('inventory.receive.unknownProduct');

  return (
    <ListRow
      title={name}
      subtitle={t('inventory.receive.lineDetail', {
        quantity: format.quantity(qty),
        cost: format.money(unitCost),
      })}
      badges={
        (!product || product.deleted) && <Badge tone="bad" label={t('inventory.receive.notInCatalog')} />
      }
      amount={format.money(getCostTotal(qty, unitCost))}
      action={
        <IconButton
          icon="close"
          tone="soft"
          label={t('inventory.receive.removeLine', { name })}
          onPress={() => onRemove(line)}
        />
      }
      testID="delivery-line"
      onPress={product && (() => onEdit(productId))}
    />
  );
}
