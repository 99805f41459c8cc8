import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { signOf, type Decimal } from '@/core/decimal';
import type { Product } from '@/core/records';
import { AmountText, AppText, Icon, Stepper, Tappable } from '@/src/components/ui';
import { StoredPicture } from '@/src/features/pictures';
import { useFormat } from '@/src/i18n';
import { corner, size, space, themedStyles } from '@/src/theme';

import { isPastStock } from '../cart/bill';
import type { CartLine } from '../cart/cart';
import { stockText } from '../wording';

interface ProductTileProps {
  product: Product;
  /** Already formatted, in the sale's currency. */
  price: string;
  line: CartLine | undefined;
  onAdd: (product: Product) => void;
  onQuantity: (line: CartLine, qty: Decimal) => void;
  onEdit: (line: CartLine) => void;
}

/** From this width a tile has room for three whole targets side by side. */
const ROOMY_FROM = 360;

/** The stepper lies over room that is always kept for it, so adding an item moves nothing. */
export const ProductTile = memo(function ProductTile({
  product,
  price,
  line,
  onAdd,
  onQuantity,
  onEdit,
}: ProductTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isRoomy = useWindowDimensions().width >= ROOMY_FROM;
  const { name, photoUrl } = product;
  const qty = line?.qty ?? '0';
  const stock = product.trackStock ? stockText(product, qty, t, format) : undefined;
  const isShort = signOf(product.stockQty) <= 0 || isPastStock(product, qty);

  return (
    <View style={[styles.tile, line && styles.chosen]}>
      <Tappable
        aria-label={t('selling.addProduct', { name, price })}
        accessibilityHint={stock}
        onPress={() => onAdd(product)}
        style={styles.face}
        pressedStyle={styles.pressed}
      >
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.facts}>
          <View style={styles.figures}>
            <AmountText tone="brand" align="start">
              {price}
            </AmountText>
            {stock ? (
              <AppText variant="caption" tone={isShort ? 'caution' : 'soft'} numberOfLines={1}>
                {stock}
              </AppText>
            ) : null}
          </View>
          {photoUrl ? <StoredPicture name={name} url={photoUrl} /> : null}
        </View>
        {!line && (
          <View style={styles.plus}>
            <Icon name="plus" tone="brand" />
          </View>
        )}
      </Tappable>
      {line && (
        <View style={styles.stepper}>
          <Stepper
            fill
            name={name}
            value={qty}
            onChange={(next) => onQuantity(line, next)}
            onPressValue={isRoomy ? () => onEdit(line) : undefined}
          />
        </View>
      )}
    </View>
  );
});

const BORDER = 2;
const INSET = 3;

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: corner.card,
    borderWidth: BORDER,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.brand },
  face: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: space[3] - BORDER,
    paddingTop: space[3],
    paddingBottom: size.target + INSET + space[2],
  },
  pressed: { backgroundColor: colors.field },
  facts: { flexDirection: 'row', alignItems: 'flex-start', gap: space[1] },
  figures: { flex: 1 },
  plus: {
    position: 'absolute',
    bottom: space[2],
    end: space[2],
    padding: space[2],
    borderRadius: corner.pill,
    backgroundColor: colors.field,
  },
  stepper: { position: 'absolute', bottom: INSET, start: INSET, end: INSET },
}));
