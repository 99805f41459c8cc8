import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NO_MONEY } from '@/core/decimal';
import { Row } from '@/src/components/layout';
import { Button, ValueRow } from '@/src/components/ui';
import { useFormat } from '@/src/i18n';

import type { Bill } from '../cart/bill';
import type { Cart } from '../cart/cart';
import { DoubleTapShield } from '../double-tap-shield';
import { useCharge } from '../use-charge';
import type { SaleSaver } from '../use-save-sale';
import { saveLabel } from '../wording';

interface CheckoutFooterProps {
  cart: Cart;
  bill: Bill;
  saver: SaleSaver;
  onPark?: () => unknown;
}

/** The change or the shortfall stays in view with the button, above the keyboard. */
export function CheckoutFooter({ cart, bill, saver, onPark }: CheckoutFooterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { chargeSale, picker } = useCharge(cart, saver);
  const hasShortfall = bill.shortfall !== NO_MONEY;

  return (
    <>
      {bill.change !== NO_MONEY && (
        <ValueRow
          strong
          tone="good"
          label={cart.keepsChange ? t('selling.pay.kept') : t('selling.pay.change')}
          amount={format.money(bill.change, bill.currency)}
        />
      )}
      {hasShortfall && (
        <ValueRow
          strong
          tone="bad"
          label={t('selling.pay.shortfall')}
          amount={format.money(bill.shortfall, bill.currency)}
        />
      )}
      <Row gap={2} align="stretch">
        {onPark && (
          <Button variant="secondary" icon="pause" label={t('selling.park.action')} onPress={onPark} />
        )}
        <Button
          label={saveLabel(bill, t, format)}
          onPress={hasShortfall ? chargeSale : () => saver.saveSale(cart)}
          style={styles.main}
        />
      </Row>
      {picker}
      <DoubleTapShield />
    </>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
