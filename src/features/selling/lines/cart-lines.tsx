import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, RowGroup } from '@/src/components/ui';
import { useWideScreen } from '@/src/hooks';

import type { Cart, CartLine, ChangeCart } from '../cart/cart';
import { EditLineSheet } from './edit-line-sheet';
import { LineRow } from './line-row';

interface CartLinesProps {
  cart: Cart;
  change: ChangeCart;
}

const FIRST_LINES = 3;
const MORE_LINES = 50;
/** Below this window height, only one row fits above the tender fields. */
const MIN_HEIGHT_FOR_LINES = 700;

/** A long sale shows its latest lines and folds the rest, so that the payment stays within reach. */
export function CartLines({ cart, change }: CartLinesProps): ReactElement {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_LINES;
  const [room, setRoom] = useState(useWideScreen() || isTall ? FIRST_LINES : 0);
  const [edited, setEdited] = useState<CartLine | null>(null);
  const folded = cart.lines.length > room + 1 ? cart.lines.length - room : 0;
  const count = Math.min(folded, MORE_LINES);

  return (
    <>
      <RowGroup>
        {folded > 0 && (
          <Button
            variant="quiet"
            icon="unfold-more-horizontal"
            label={room > 0 ? t('selling.line.more', { count }) : t('selling.line.all')}
            onPress={() => setRoom(room + MORE_LINES)}
          />
        )}
        {cart.lines.slice(folded).map((line) => (
          <LineRow key={line.key} line={line} cart={cart} onPress={() => setEdited(line)} />
        ))}
      </RowGroup>
      {edited && <EditLineSheet line={edited} cart={cart} change={change} onClose={() => setEdited(null)} />}
    </>
  );
}
