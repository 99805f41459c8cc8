import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Supplier } from '@/core/records';
import { BlankState, NoMatches } from '@/src/components/feedback';
import { SearchBox } from '@/src/components/forms';
import { ItemList, Page } from '@/src/components/layout';
import { Avatar, Button } from '@/src/components/ui';
import { CallButton } from '@/src/features/customers/call-button';
import { joinDetails } from '@/src/features/paper/paper';
import { PremiumGate, RoleGate, usePremiumGuard } from '@/src/features/premium';
import { MarkedRow } from '@/src/features/sync';
import { useSearch } from '@/src/hooks';
import { useFormat } from '@/src/i18n';

import { SupplierSheet } from './supplier-sheet';
import { useSuppliers } from './use-suppliers';

export function SuppliersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="catalog" title={t('premium.name.suppliers')}>
      <PremiumGate feature="suppliers">
        <SupplierList />
      </PremiumGate>
    </RoleGate>
  );
}

function getSupplierSearchText({ name, phone, note }: Supplier): string {
  return [name, phone, note].join(' ');
}

function SupplierList(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { guard, prompt } = usePremiumGuard('suppliers');
  const suppliers = useSuppliers();
  const [query, setQuery] = useState('');
  const [isCreating, setCreating] = useState(false);
  const [edited, setEdited] = useState<Supplier | null>(null);
  const { matches } = useSearch(suppliers, query, getSupplierSearchText);

  function renderSupplier(supplier: Supplier): ReactElement {
    const { id, name, phone, note } = supplier;
    return (
      <MarkedRow
        recordId={id}
        title={name}
        subtitle={joinDetails([phone && format.leftToRight(phone), note])}
        leading={<Avatar name={name} />}
        action={phone ? <CallButton name={name} phone={phone} /> : null}
        testID="supplier-row"
        onPress={() => setEdited(supplier)}
      />
    );
  }

  const noSuppliers = (
    <BlankState
      icon="truck-outline"
      title={t('inventory.supplier.emptyTitle')}
      message={t('premium.detail.suppliers')}
    />
  );

  return (
    <Page
      title={t('premium.name.suppliers')}
      scroll={false}
      pinned={suppliers.length > 0 && <SearchBox value={query} onChange={setQuery} />}
      footer={
        <Button icon="plus" label={t('inventory.supplier.new')} onPress={guard(() => setCreating(true))} />
      }
    >
      <ItemList
        items={matches}
        keyOf={({ id }) => id}
        renderItem={renderSupplier}
        resetKey={query}
        empty={suppliers.length > 0 ? <NoMatches /> : noSuppliers}
      />
      {isCreating && <SupplierSheet onSaved={() => setQuery('')} onClose={() => setCreating(false)} />}
      {edited && <SupplierSheet original={edited} onClose={() => setEdited(null)} />}
      {prompt}
    </Page>
  );
}
