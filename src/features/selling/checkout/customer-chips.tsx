import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf, unsigned, type Decimal } from '@/core/decimal';
import type { Customer } from '@/core/records';
import { Column } from '@/src/components/layout';
import { AppText, Chip, ChipRow } from '@/src/components/ui';
import { CustomerPicker } from '@/src/features/customers/customer-picker';
import { recentCustomers } from '@/src/features/customers/recent-customers';
import { useAnnouncement } from '@/src/hooks';
import { useFormat } from '@/src/i18n';
import { useBooks } from '@/src/providers';

import { passesCreditLimit } from '../cart/bill';
import { creditWarning } from '../wording';

interface CustomerChipsProps {
  buyer: Customer | undefined;
  /** What this sale would add to their balance. */
  debt: Decimal;
  onChange: (customerId: string | null) => void;
}

const RECENT_CUSTOMERS = 6;

/** Recent customers a tap away, and where the chosen one stands. A second tap makes it a walk-in sale again. */
export function CustomerChips({ buyer, debt, onChange }: CustomerChipsProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useBooks();
  // Read once, so that another phone's sale cannot move a name from under the thumb.
  const [recent] = useState(() => recentCustomers(store.getState().customers.all(), RECENT_CUSTOMERS));
  // Whoever was not chosen by a chip comes first, to be in view.
  const [first, setFirst] = useState(buyer);
  const [isPicking, setPicking] = useState(false);
  const offered = first ? [first, ...recent.filter(({ id }) => id !== first.id)] : recent;

  return (
    <Column gap={1}>
      <ChipRow scroll>
        <Chip
          icon="account-search-outline"
          label={t('selling.customer.find')}
          onPress={() => setPicking(true)}
        />
        {offered.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            selected={id === buyer?.id}
            onPress={() => onChange(id === buyer?.id ? null : id)}
          />
        ))}
      </ChipRow>
      {buyer && <BalanceText customer={buyer} debt={debt} />}
      <CustomerPicker
        visible={isPicking}
        selectedId={buyer?.id}
        onPick={(customer) => {
          setFirst(customer);
          onChange(customer.id);
        }}
        onClear={() => onChange(null)}
        onClose={() => setPicking(false)}
      />
    </Column>
  );
}

function BalanceText({ customer, debt }: { customer: Customer; debt: Decimal }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const sign = signOf(customer.balance);
  const words = { name: customer.name, amount: format.money(unsigned(customer.balance)) };
  const warning = passesCreditLimit(customer, debt) ? creditWarning(customer, debt, t, format).message : null;
  useAnnouncement(warning);

  if (warning) {
    return (
      <AppText role="alert" variant="label" tone="bad">
        {warning}
      </AppText>
    );
  }
  if (sign === 0) return null;
  return (
    <AppText variant="label" tone={sign > 0 ? 'bad' : 'good'}>
      {sign > 0 ? t('selling.customer.owes', words) : t('selling.customer.inCredit', words)}
    </AppText>
  );
}
