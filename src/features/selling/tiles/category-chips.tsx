import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/src/components/ui';
import { useBooksState } from '@/src/providers';

interface CategoryChipsProps {
  value: string | null;
  onChange: (categoryId: string | null) => void;
}

/** Only Premium makes categories, so a free shop has no chips. */
export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const table = useBooksState(({ categories }) => categories);
  const options = useMemo(
    () =>
      table
        .all()
        .filter(({ deleted }) => !deleted)
        .map(({ id, name }) => ({ value: id, label: name }))
        .sort((first, second) => first.label.localeCompare(second.label)),
    [table],
  );

  if (options.length === 0 && value === null) return null;
  return (
    <ChoiceChips
      scroll
      label={t('selling.category')}
      options={[{ value: null, label: t('common.all') }, ...options]}
      value={value}
      onChange={onChange}
    />
  );
}
