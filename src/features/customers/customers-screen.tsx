import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOf } from '@/core/decimal';
import { debtTotals } from '@/core/ledger';
import type { Customer } from '@/core/records';
import { BlankState, NoMatches, Sheet } from '@/src/components/feedback';
import { SearchBox } from '@/src/components/forms';
import { ItemList, Page } from '@/src/components/layout';
import { Badge, Button, ChoiceChips, FigureCard, IconButton } from '@/src/components/ui';
import { AdSlot } from '@/src/features/premium';
import { MarkedRow } from '@/src/features/sync';
import { useSearch } from '@/src/hooks';
import { useFormat } from '@/src/i18n';
import { useBooksState } from '@/src/providers';

import { AddManyRows } from './add-many-rows';
import { isOverLimit, listCustomersByBalance, usefulFilters, type CustomerFilter } from './customer-list';
import { useCustomerRow } from './customer-row';
import { customerSearchText } from './customer-search';

export function CustomersScreen(): ReactElement {
  const { t } = useTranslation();
  const all = useBooksState((state) => state.customers).all();
  if (all.length > 0) return <CustomerList all={all} />;
  return (
    <Page tab title={t('customers.title')} footer={<AddButton />}>
      <BlankState
        icon="account-group-outline"
        title={t('customers.list.emptyTitle')}
        message={t('customers.list.emptyMessage')}
      />
      <AddManyRows />
    </Page>
  );
}

function AddButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon="account-plus-outline"
      label={t('customers.add')}
      onPress={() => router.push('/customers/edit')}
    />
  );
}

function CustomerList({ all }: { all: readonly Customer[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const rowOf = useCustomerRow();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<CustomerFilter>('all');
  const [isAddingMany, setAddingMany] = useState(false);

  const totals = useMemo(() => debtTotals(all), [all]);
  const filters = useMemo(() => usefulFilters(all, filter), [all, filter]);
  const sorted = useMemo(() => listCustomersByBalance(all, filter), [all, filter]);
  const { matches } = useSearch(sorted, query, customerSearchText);

  const renderItem = useCallback(
    (customer: Customer) => {
      const row = rowOf(customer);
      return (
        <MarkedRow
          {...row}
          recordId={customer.id}
          badges={
            row.badges ||
            (isOverLimit(customer) && <Badge tone="bad" label={t('customers.list.filter.overLimit')} />)
          }
          testID="customer-row"
          onPress={() => router.push(`/customers/${customer.id}`)}
        />
      );
    },
    [rowOf, t],
  );

  const figures = (
    <FigureCard
      label={t('customers.list.owed')}
      amount={format.money(totals.owed)}
      caption={totals.debtors > 0 ? t('customers.list.debtors', { count: totals.debtors }) : undefined}
      testID="customers-owed"
      foot={
        signOf(totals.credit) > 0
          ? {
              label: t('customers.standing.credit'),
              amount: format.money(totals.credit),
              testID: 'customers-credit',
            }
          : undefined
      }
    />
  );
  const nobody = (
    <BlankState
      icon="account-search-outline"
      title={t('customers.list.noneTitle')}
      action={
        filter === 'all' ? undefined : { label: t('customers.list.showAll'), onPress: () => setFilter('all') }
      }
    />
  );

  return (
    <Page
      tab
      title={t('customers.title')}
      scroll={false}
      actions={
        <IconButton
          variant="tinted"
          icon="account-multiple-plus-outline"
          label={t('customers.many.title')}
          onPress={() => setAddingMany(true)}
        />
      }
      pinned={
        <>
          <SearchBox label={t('customers.search')} value={query} onChange={setQuery} />
          <ChoiceChips
            scroll
            label={t('customers.list.show')}
            options={filters.map((value) => ({ value, label: t(`customers.list.filter.${value}`) }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      footer={<AddButton />}
    >
      <ItemList
        items={matches}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        resetKey={`${filter} ${query}`}
        header={query === '' && figures}
        footer={<AdSlot />}
        empty={query !== '' && filter === 'all' ? <NoMatches /> : nobody}
      />
      <Sheet visible={isAddingMany} title={t('customers.many.title')} onClose={() => setAddingMany(false)}>
        <AddManyRows onLeave={() => setAddingMany(false)} />
      </Sheet>
    </Page>
  );
}
