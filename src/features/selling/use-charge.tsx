import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Customer } from '@/core/records';
import { useConfirm } from '@/src/components/feedback';
import { CustomerPicker } from '@/src/features/customers/customer-picker';
import { useFormat } from '@/src/i18n';

import { passesCreditLimit } from './cart/bill';
import { setCustomer, type Cart } from './cart/cart';
import { DoubleTapShield } from './double-tap-shield';
import { useBill, useBuyer } from './use-bill';
import type { SaleSaver } from './use-save-sale';
import { creditWarning } from './wording';

interface Charge {
  chargeSale: () => Promise<void>;
  /** The customer picker. The caller must render it. */
  picker: ReactElement;
}

/**
 * Saves `cart` with its shortfall as debt. Opens the customer picker if `cart` has no customer, and asks for
 * confirmation if the debt would exceed the customer's credit limit.
 */
export function useCharge(cart: Cart, { validateSale, saveSale }: SaleSaver): Charge {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const bill = useBill(cart);
  const buyer = useBuyer(cart);
  const [isPicking, setPicking] = useState(false);

  async function chargeCustomer(customer: Customer): Promise<void> {
    if (passesCreditLimit(customer, bill.debt)) {
      const warning = creditWarning(customer, bill.debt, t, format);
      if (!(await confirm({ ...warning, confirmLabel: t('selling.customer.chargeAnyway') }))) return;
    }
    await saveSale(setCustomer(cart, customer.id));
  }

  async function chargeSale(): Promise<void> {
    if (!validateSale(cart)) return;
    Keyboard.dismiss();
    if (buyer) await chargeCustomer(buyer);
    else setPicking(true);
  }

  return {
    chargeSale,
    picker: (
      <CustomerPicker
        visible={isPicking}
        title={t('selling.customer.chargeTo', { amount: format.money(bill.shortfall, bill.currency) })}
        onPick={(customer) => void chargeCustomer(customer)}
        onClose={() => setPicking(false)}
      >
        <DoubleTapShield />
      </CustomerPicker>
    ),
  };
}
