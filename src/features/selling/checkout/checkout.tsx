import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NO_MONEY } from '@/core/decimal';
import { DateField, SwitchRow } from '@/src/components/forms';
import { Column } from '@/src/components/layout';
import { AppText, MenuRow, RowGroup } from '@/src/components/ui';

import type { Bill } from '../cart/bill';
import { setCustomer, type Cart, type ChangeCart } from '../cart/cart';
import { CartLines } from '../lines/cart-lines';
import { useBuyer } from '../use-bill';
import { BillTotals } from './bill-totals';
import { CustomerChips } from './customer-chips';
import { TenderFields } from './tender-fields';
import { TermsSheet } from './terms-sheet';

interface CheckoutProps {
  cart: Cart;
  bill: Bill;
  change: ChangeCart;
  onClear?: () => unknown;
}

export function Checkout({ onClear, ...sale }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const { cart, bill, change } = sale;
  const buyer = useBuyer(cart);
  const [isSettingTerms, setSettingTerms] = useState(false);

  return (
    <>
      <CartLines cart={cart} change={change} />
      <BillTotals bill={bill} />
      <TenderFields bill={bill} change={change} />
      <Column gap={1}>
        <AppText variant="label" tone="soft">
          {t('common.customer')}
        </AppText>
        <CustomerChips
          buyer={buyer}
          debt={bill.debt}
          onChange={(id) => change((now) => setCustomer(now, id))}
        />
      </Column>
      {buyer && bill.change !== NO_MONEY && (
        <SwitchRow
          label={t('selling.pay.keep')}
          value={cart.keepsChange}
          onChange={(keepsChange) => change((now) => ({ ...now, keepsChange }))}
        />
      )}
      {bill.dueDate !== null && (
        <DateField
          label={t('selling.terms.dueDate')}
          value={bill.dueDate}
          earliest={bill.date}
          onChange={(dueDate) => change((now) => ({ ...now, dueDate }))}
        />
      )}
      <RowGroup>
        <MenuRow icon="tune-variant" title={t('selling.terms.more')} onPress={() => setSettingTerms(true)} />
        {onClear && (
          <MenuRow icon="delete-outline" tone="bad" title={t('selling.clear.action')} onPress={onClear} />
        )}
      </RowGroup>
      {isSettingTerms && <TermsSheet {...sale} onClose={() => setSettingTerms(false)} />}
    </>
  );
}
