import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NO_MONEY } from '@/core/decimal';
import { Row } from '@/src/components/layout';
import { Button, ValueRow } from '@/src/components/ui';
import { useWideScreen } from '@/src/hooks';
import { useFormat } from '@/src/i18n';

import type { Bill } from '../cart/bill';
import { isPaymentUntouched, markUnpaid, type Cart } from '../cart/cart';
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
  // A wide screen has no cart bar, which is where a phone shows Credit.
  const hasCreditButton = useWideScreen() && isPaymentUntouched(cart);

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
        {hasCreditButton && <CreditButton cart={cart} saver={saver} />}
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

function CreditButton({ cart, saver }: Pick<CheckoutFooterProps, 'cart' | 'saver'>): ReactElement {
  const { t } = useTranslation();
  const { chargeSale, picker } = useCharge(markUnpaid(cart), saver);
  return (
    <>
      <Button variant="secondary" label={t('selling.credit')} onPress={chargeSale} />
      {picker}
    </>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 } });
