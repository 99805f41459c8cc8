import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Row } from '@/src/components/layout';
import { AmountText, AppText, Icon, Tappable } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';
import { corner, lift, size, space, themedStyles, useTheme } from '@/src/theme';

import type { Bill } from './cart/bill';
import { countItems, isPaymentUntouched, markUnpaid, type Cart } from './cart/cart';
import { DoubleTapShield } from './double-tap-shield';
import { useCharge } from './use-charge';
import type { SaleSaver } from './use-save-sale';

interface CartBarProps {
  cart: Cart;
  bill: Bill;
  saver: SaleSaver;
  onCheckout: () => void;
}

/**
 * Rendered while the cart is empty too, so that Cash never appears where the user is tapping tiles. After a
 * tender is edited, only the checkout can save the sale.
 */
export function CartBar({ cart, bill, saver, onCheckout }: CartBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const amount = useFormat().money(bill.total, bill.currency);
  const onLight = useTheme().scheme === 'dark' ? 'onBrand' : 'ink';
  const { chargeSale, picker } = useCharge(markUnpaid(cart), saver);
  const isEmpty = cart.lines.length === 0;
  const isOneTap = isPaymentUntouched(cart);
  const items = isEmpty ? t('selling.noItems') : t('selling.items', { count: countItems(cart) });

  function openCheckout(): void {
    Keyboard.dismiss();
    onCheckout();
  }

  return (
    <View style={styles.bar}>
      <Tappable
        aria-label={t('common.labelledValue', { label: t('selling.checkout'), value: items })}
        disabled={isEmpty}
        onPress={openCheckout}
        style={styles.summary}
      >
        <AppText variant="caption" tone="onDarkSoft">
          {items}
        </AppText>
        <Row gap={0}>
          <AppText variant="strong" tone="onDark">
            {t('selling.checkout')}
          </AppText>
          <Icon name="chevron-up" size={18} tone="onDarkSoft" />
        </Row>
      </Tappable>
      {isOneTap && (
        <Tappable disabled={isEmpty} onPress={chargeSale} style={[styles.button, styles.credit]}>
          <AppText variant="label" tone="onDark" align="center">
            {t('selling.credit')}
          </AppText>
        </Tappable>
      )}
      <Tappable
        aria-label={isOneTap ? t('selling.save.cash', { amount }) : undefined}
        disabled={isEmpty}
        onPress={isOneTap ? () => saver.saveSale(cart) : openCheckout}
        style={[styles.button, styles.main]}
      >
        <AppText variant="caption" tone={onLight} align="center">
          {isOneTap ? t('common.method.cash') : t('common.total')}
        </AppText>
        <AmountText variant="heading" tone={onLight} align="center">
          {amount}
        </AmountText>
      </Tappable>
      {picker}
      <DoubleTapShield />
    </View>
  );
}

const useStyles = themedStyles(({ colors, scheme }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space[2],
    padding: space[2],
    borderRadius: corner.card,
    backgroundColor: colors.slate,
    ...lift.floating,
  },
  summary: { flexGrow: 2, minHeight: size.control, justifyContent: 'center', paddingStart: space[2] },
  button: {
    minHeight: size.control,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space[2],
    borderRadius: corner.control,
  },
  credit: { flexGrow: 1, borderWidth: 1, borderColor: colors.tan },
  // Its width does not follow the total, so the buttons keep their places as items are added.
  main: { flexGrow: 2, flexBasis: 108, backgroundColor: scheme === 'dark' ? colors.brand : colors.chip },
}));
