import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/src/components/ui';

import { useCategories } from './use-categories';

interface CategoryChipsProps {
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Only Premium creates categories, so a free shop has no chips. */
export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const options = useCategories().map(({ id, name }) => ({ value: id, label: name }));

  if (options.length === 0 && value === null) return null;
  return (
    <ChoiceChips
      scroll
      label={t('products.category.label')}
      options={[{ value: null, label: t('common.all') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
