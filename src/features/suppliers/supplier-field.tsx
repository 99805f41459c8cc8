import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/src/components/forms';

import { SupplierSheet } from './supplier-sheet';
import { useSuppliers } from './use-suppliers';

interface SupplierFieldProps {
  value: string | null;
  onChange: (supplierId: string | null) => void;
}

export function SupplierField({ value, onChange }: SupplierFieldProps): ReactElement {
  const { t } = useTranslation();
  const suppliers = useSuppliers();
  const [isCreating, setCreating] = useState(false);

  return (
    <>
      <SelectField
        label={t('inventory.supplier.label')}
        placeholder={t('common.none')}
        options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        createAction={{ label: t('inventory.supplier.new'), onPress: () => setCreating(true) }}
      />
      {isCreating && <SupplierSheet onSaved={onChange} onClose={() => setCreating(false)} />}
    </>
  );
}
