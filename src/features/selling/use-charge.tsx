import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/core/records';
import { useConfirm } from '@/src/components/feedback';
import { CustomerPicker } from '@/src/features/customers/customer-picker';
import { useFormat } from '@/src/i18n';

import { passesCreditLimit, type Bill } from './cart/bill';
import { onCredit, type Cart } from './cart/cart';
import { DoubleTapShield } from './double-tap-shield';
import { useBuyer } from './use-bill';
import type { Till } from './use-ring-up';
import { creditWarning } from './wording';

interface Charge {
  charge: () => unknown;
  /** Render it. */
  picker: ReactElement;
}

/** Puts the whole sale on credit with no checkout. It asks whose it is, and asks again past their limit. */
export function useCharge(cart: Cart, bill: Bill, { ringUp }: Till): Charge {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const buyer = useBuyer(cart);
  const [isPicking, setPicking] = useState(false);

  async function chargeTo(customer: Customer): Promise<void> {
    if (passesCreditLimit(customer, bill.baseTotal)) {
      const warning = creditWarning(customer, bill.baseTotal, t, format);
      if (!(await confirm({ ...warning, confirmLabel: t('selling.customer.chargeAnyway') }))) return;
    }
    await ringUp(onCredit(cart, customer.id));
  }

  return {
    charge: () => (buyer ? chargeTo(buyer) : setPicking(true)),
    picker: (
      <CustomerPicker
        visible={isPicking}
        title={t('selling.customer.chargeTo', { amount: format.money(bill.total, bill.currency) })}
        onPick={(customer) => void chargeTo(customer)}
        onClose={() => setPicking(false)}
      >
        <DoubleTapShield />
      </CustomerPicker>
    ),
  };
}
