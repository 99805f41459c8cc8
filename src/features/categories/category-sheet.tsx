import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { nameKey } from '@/core/catalog';
import { Refusal, problem } from '@/core/errors';
import { field } from '@/core/fields';
import type { Category } from '@/core/records';
import { Sheet } from '@/src/components/feedback';
import { BoundInput, rule, useRuledForm } from '@/src/components/forms';
import { Button } from '@/src/components/ui';
import { useBooks, useNewId } from '@/src/providers';

import { useCategories } from './use-categories';

interface CategorySheetProps {
  /** The category to rename. Undefined creates one. */
  category?: Pick<Category, 'id' | 'name'>;
  /** Called after `onClose`. */
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

const RULES = { name: rule.text(field.name) };

export function CategorySheet({ category, onSaved, onClose, children }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const books = useBooks();
  const categories = useCategories();
  const [newId] = useNewId();
  const id = category?.id ?? newId;
  const form = useRuledForm(RULES, category);

  const saveCategory = form.submit(async ({ name }) => {
    // Core merges a new duplicate silently, for offline devices. A duplicate known locally is reported instead.
    const duplicate = categories.find((other) => other.id !== id && nameKey(other.name) === nameKey(name));
    if (duplicate) throw new Refusal(problem('category_exists', { name: duplicate.name }, 'name'));
    await books.save([{ type: 'category.save', data: { id, name } }]);
    onClose();
    onSaved?.(id);
  });

  return (
    <Sheet
      title={category ? t('products.category.rename') : t('products.category.new')}
      dirty={form.dirty}
      error={form.failure}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveCategory} />}
    >
      <BoundInput
        form={form}
        name="name"
        label={t('common.name')}
        autoFocus={!category}
        onSubmitEditing={saveCategory}
      />
      {children}
    </Sheet>
  );
}
