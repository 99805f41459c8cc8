import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/src/components/forms';

import { CategorySheet } from './category-sheet';
import { useCategories, useCategory } from './use-categories';

interface CategoryFieldProps {
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryField({ value, onChange }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = useCategories().map(({ id, name }) => ({ value: id, label: name }));
  const selected = useCategory(value);
  const [isCreating, setCreating] = useState(false);

  return (
    <>
      <SelectField
        label={t('products.category.label')}
        placeholder={t('common.none')}
        options={options}
        value={selected?.id ?? null}
        onChange={onChange}
        onClear={() => onChange(null)}
        createAction={{ label: t('products.category.new'), onPress: () => setCreating(true) }}
      />
      {isCreating && <CategorySheet onSaved={onChange} onClose={() => setCreating(false)} />}
    </>
  );
}
