import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Decimal } from '@/core/decimal';
import type { Customer } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { Button, ListRow, RowGroup } from '@/src/components/ui';
import { useCustomerRow } from '@/src/features/customers/customer-row';
import { useFormat } from '@/src/i18n';

interface KnownCustomerSheetProps {
  customers: readonly Customer[];
  amount: Decimal;
  /** With no customer, the debt is somebody else's. */
  onChoose: (customer?: Customer) => void;
  onClose: () => void;
}

const MOST_SHOWN = 20;

export function KnownCustomerSheet({
  customers,
  amount,
  onChoose,
  onClose,
}: KnownCustomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rowOf = useCustomerRow();
  return (
    <Sheet
      title={t('transfer.notebook.known')}
      subtitle={t('transfer.notebook.knownHelp', { amount: format.money(amount) })}
      onClose={onClose}
      footer={
        <Button variant="secondary" label={t('transfer.notebook.someoneElse')} onPress={() => onChoose()} />
      }
    >
      <RowGroup>
        {customers.slice(0, MOST_SHOWN).map((customer) => (
          <ListRow key={customer.id} {...rowOf(customer)} onPress={() => onChoose(customer)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
