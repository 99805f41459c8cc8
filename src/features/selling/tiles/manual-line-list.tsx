import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemList } from '@/src/components/layout';
import { Button } from '@/src/components/ui';

import type { Cart, CartLine } from '../cart/cart';
import { LineRow } from '../lines/line-row';

interface ManualLineListProps {
  cart: Cart;
  onEdit: (line: CartLine) => void;
  onAdd: () => void;
}

/** Replaces the tile grid when the catalog is empty, so that the lines entered so far are visible. */
export function ManualLineList({ cart, onEdit, onAdd }: ManualLineListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemList
      items={cart.lines}
      keyOf={({ key }) => key}
      renderItem={(line) => <LineRow line={line} cart={cart} onPress={() => onEdit(line)} />}
      footer={
        <Button
          variant="secondary"
          icon="pencil-plus-outline"
          label={t('selling.line.add')}
          onPress={onAdd}
        />
      }
    />
  );
}
