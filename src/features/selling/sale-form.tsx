import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/src/components/feedback';
import { Page, Row } from '@/src/components/layout';
import { useWideScreen } from '@/src/hooks';

import { CartBar } from './cart-bar';
import type { Cart, ChangeCart } from './cart/cart';
import { Checkout } from './checkout/checkout';
import { CheckoutFooter } from './checkout/checkout-footer';
import { CheckoutPane } from './checkout/checkout-pane';
import type { TileOrder } from './tiles/tile-order';
import { TilePane } from './tiles/tile-pane';
import { useBill, useBuyer } from './use-bill';
import { useSaveSale } from './use-save-sale';

interface SaleFormProps {
  title: string;
  actions?: ReactNode;
  draftName: string;
  cart: Cart;
  change: ChangeCart;
  order: TileOrder;
  /** Rendered at the top of the checkout. When set, the checkout starts open. */
  notice?: ReactElement;
  onPark?: () => unknown;
  onClear?: () => unknown;
}

/** Tiles over a cart bar, with the checkout in a sheet. A wide screen has the checkout beside the tiles. */
export function SaleForm({
  draftName,
  cart,
  change,
  order,
  notice,
  onPark,
  onClear,
  ...header
}: SaleFormProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useWideScreen();
  const bill = useBill(cart);
  const buyer = useBuyer(cart);
  const saver = useSaveSale(draftName, cart, 'sell');
  const [isCheckingOut, setCheckingOut] = useState(notice !== undefined);
  const isEmpty = cart.lines.length === 0;
  if (isCheckingOut && isEmpty) setCheckingOut(false);

  const checkout = {
    error: saver.failure,
    footer: <CheckoutFooter cart={cart} bill={bill} saver={saver} onPark={onPark} />,
    children: (
      <>
        {notice}
        <Checkout cart={cart} bill={bill} change={change} onClear={onClear} />
      </>
    ),
  };

  return (
    <Page
      {...header}
      subtitle={buyer?.name}
      wide={isWide}
      scroll={false}
      error={isWide || isCheckingOut ? null : saver.failure}
      dock={
        !isWide && <CartBar cart={cart} bill={bill} saver={saver} onCheckout={() => setCheckingOut(true)} />
      }
    >
      <Row fill gap={0} align="stretch">
        <TilePane cart={cart} bill={bill} change={change} order={order} />
        {isWide && <CheckoutPane isEmpty={isEmpty} {...checkout} />}
      </Row>
      <Sheet
        visible={isCheckingOut && !isWide}
        title={t('selling.checkout')}
        subtitle={buyer?.name}
        onClose={() => setCheckingOut(false)}
        {...checkout}
      />
    </Page>
  );
}
