import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import { lineTotal } from '@/core/pricing';
import { Badge, Icon, ListRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { useBooksState, useMe } from '@/src/providers';

import { isOverDiscountLimit, isPastStock } from '../cart/bill';
import { entryOfLine, type Cart, type CartLine } from '../cart/cart';
import { stockText } from '../wording';

interface LineRowProps {
  line: CartLine;
  cart: Cart;
  badge?: ReactElement;
  onPress: () => void;
}

export function LineRow({ line, cart, badge, onPress }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const product = useBooksState(({ products }) => products.get(line.productId ?? ''));
  const isOverLimit = isOverDiscountLimit(line, cart, useMe().maxDiscountPct);
  const isShort = product !== undefined && isPastStock(product, line.qty);
  const isDiscounted = signOf(line.discountPct) > 0;
  const entry = entryOfLine(line, cart.foreign);
  const currency = cart.foreign?.currency;
  const sum = { quantity: format.quantity(line.qty), price: format.money(entry.unitPrice, currency) };

  return (
    <ListRow
      title={line.name}
      subtitle={t('selling.line.sum', sum)}
      amount={format.money(lineTotal(entry), currency)}
      trailing={<Icon name="pencil-outline" size={18} tone="soft" />}
      onPress={onPress}
      badges={
        (badge || isDiscounted || isOverLimit || isShort) && (
          <>
            {badge}
            {isDiscounted && (
              <Badge
                tone="brand"
                label={t('selling.line.off', { percent: format.percent(line.discountPct) })}
              />
            )}
            {isOverLimit && <Badge tone="bad" label={t('selling.line.overLimit')} />}
            {isShort && (
              <Badge tone="caution" icon="alert-outline" label={stockText(product, line.qty, t, format)} />
            )}
          </>
        )
      }
    />
  );
}
