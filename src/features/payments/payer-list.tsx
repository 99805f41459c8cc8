import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Customer } from '@/core/records';
import { BlankState } from '@/src/components/feedback';
import { SearchBox } from '@/src/components/forms';
import { ItemList, Page } from '@/src/components/layout';
import { ListRow, RowGroup } from '@/src/components/ui';
import { AddCustomerRows } from '@/src/features/customers/add-customer-rows';
import { useCustomerRow } from '@/src/features/customers/customer-row';
import { customerSearchText } from '@/src/features/customers/customer-search';
import { useSearch } from '@/src/hooks';
import { useBooksState } from '@/src/providers';

import { likelyPayers } from './payers';

interface PayerListProps {
  onPick: (customerId: string) => void;
}

export function PayerList({ onPick }: PayerListProps): ReactElement {
  const { t } = useTranslation();
  const rowOf = useCustomerRow();
  const [query, setQuery] = useState('');
  const customers = useBooksState((state) => state.customers);
  const payers = useMemo(() => likelyPayers(customers.all()), [customers]);
  const { matches } = useSearch(payers, query, customerSearchText);
  const renderItem = useCallback(
    (customer: Customer) => <ListRow {...rowOf(customer)} onPress={() => onPick(customer.id)} />,
    [onPick, rowOf],
  );

  return (
    <Page
      title={t('payments.title')}
      subtitle={t('payments.whoPays')}
      scroll={false}
      pinned={<SearchBox label={t('customers.search')} value={query} onChange={setQuery} />}
    >
      <ItemList
        items={matches}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        resetKey={query}
        empty={
          query === '' ? (
            <BlankState
              icon="hand-coin-outline"
              title={t('customers.list.emptyTitle')}
              message={t('payments.nobody')}
            />
          ) : null
        }
        footer={
          <RowGroup>
            <AddCustomerRows query={query.trim()} onPick={({ id }) => onPick(id)} />
          </RowGroup>
        }
      />
    </Page>
  );
}
