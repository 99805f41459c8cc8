import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/core/records';
import { PickerSheet } from '@/src/components/forms';
import { IconDisc, ListRow } from '@/src/components/ui';
import { useBooksState } from '@/src/providers';

import { AddCustomerRows } from './add-customer-rows';
import { useCustomerRow } from './customer-row';
import { customerSearchText } from './customer-search';
import { sortByRecency } from './recent-customers';

interface CustomerPickerProps {
  /** May be left out by a caller that mounts the picker only while it is open. */
  visible?: boolean;
  /** For a choice that does more than choose. */
  title?: string;
  selectedId?: string | null;
  /** Called after `onClose`. A new customer is already saved. */
  onPick: (customer: Customer) => void;
  /** Offers "Walk-in customer" while one is selected. Called after `onClose`. */
  onClear?: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function CustomerPicker({ visible = true, ...picker }: CustomerPickerProps): ReactElement | null {
  return visible ? <OpenPicker {...picker} /> : null;
}

function OpenPicker({
  title,
  selectedId,
  onPick,
  onClear,
  onClose,
  children,
}: CustomerPickerProps): ReactElement {
  const { t } = useTranslation();
  const rowOf = useCustomerRow();
  const table = useBooksState((state) => state.customers);
  const customers = useMemo(() => sortByRecency(table.all()).filter(({ deleted }) => !deleted), [table]);

  const header = (query: string): ReactElement => (
    <>
      <AddCustomerRows
        query={query}
        onPick={(customer) => {
          onClose();
          onPick(customer);
        }}
      />
      {onClear && selectedId && query === '' ? (
        <ListRow
          title={t('common.walkIn')}
          leading={<IconDisc name="walk" tone="soft" />}
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      ) : null}
    </>
  );

  return (
    <PickerSheet
      title={title ?? t('customers.picker.title')}
      items={customers}
      keyOf={({ id }) => id}
      rowOf={rowOf}
      selectedKey={selectedId}
      searchText={customerSearchText}
      searchLabel={t('customers.search')}
      header={header}
      onPick={onPick}
      onClose={onClose}
    >
      {children}
    </PickerSheet>
  );
}
