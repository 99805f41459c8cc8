import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category, Product } from '@/core/records';
import { BlankState, useConfirm } from '@/src/components/feedback';
import { ItemList, Page } from '@/src/components/layout';
import { Button, Icon, IconDisc } from '@/src/components/ui';
import { PremiumGate, RoleGate, usePremiumGuard } from '@/src/features/premium';
import { useProductCountFormat } from '@/src/features/products/use-product-count-format';
import { MarkedRow, useCorrection } from '@/src/features/sync';
import { useBooksState, useSave } from '@/src/providers';

import { CategorySheet } from './category-sheet';
import { useCategories } from './use-categories';

export function CategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RoleGate right="catalog" title={t('premium.name.categories')}>
      <PremiumGate feature="categories">
        <CategoryList />
      </PremiumGate>
    </RoleGate>
  );
}

function countProductsByCategory(products: readonly Product[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { categoryId, deleted } of products) {
    if (categoryId && !deleted) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts;
}

function CategoryList(): ReactElement {
  const { t } = useTranslation();
  const formatProductCount = useProductCountFormat();
  const confirm = useConfirm();
  const { save } = useSave();
  const { active, guard, prompt } = usePremiumGuard('categories');
  const categories = useCategories();
  const products = useBooksState((state) => state.products);
  const productCounts = useMemo(() => countProductsByCategory(products.all()), [products]);
  const correction = useCorrection('category.save');
  const [isCreating, setCreating] = useState(false);
  const [edited, setEdited] = useState<Pick<Category, 'id' | 'name'> | undefined>(correction);
  const editedRecord = categories.find(({ id }) => id === edited?.id);

  async function deleteCategory({ id, name }: Category): Promise<void> {
    const count = productCounts.get(id) ?? 0;
    const isConfirmed = await confirm({
      title: t('products.delete.title', { name }),
      message:
        count > 0 ? t('products.category.deleteMessage', { count }) : t('products.category.deleteEmpty'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    const result = await save({ type: 'category.save', data: { id, name, deleted: true } });
    if (result.ok) setEdited(undefined);
  }

  return (
    <Page
      title={t('premium.name.categories')}
      scroll={false}
      footer={
        <Button icon="plus" label={t('products.category.new')} onPress={guard(() => setCreating(true))} />
      }
    >
      <ItemList
        items={categories}
        keyOf={({ id }) => id}
        renderItem={(category) => (
          <MarkedRow
            recordId={category.id}
            title={category.name}
            subtitle={formatProductCount(productCounts.get(category.id) ?? 0)}
            leading={<IconDisc name="shape-outline" />}
            trailing={<Icon name={active ? 'pencil-outline' : 'lock-outline'} size={20} tone="soft" />}
            testID="category-row"
            onPress={guard(() => setEdited(category))}
          />
        )}
        empty={
          <BlankState
            icon="shape-outline"
            title={t('products.category.emptyTitle')}
            message={t('premium.detail.categories')}
          />
        }
      />
      {isCreating && <CategorySheet onClose={() => setCreating(false)} />}
      {active && edited && (
        <CategorySheet category={edited} onClose={() => setEdited(undefined)}>
          {editedRecord && (
            <Button
              variant="danger"
              icon="trash-can-outline"
              label={t('products.category.delete')}
              onPress={() => deleteCategory(editedRecord)}
            />
          )}
        </CategorySheet>
      )}
      {prompt}
    </Page>
  );
}
